import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { NameSchema, normalizeLine, parseTypedInteger, removeSeparators } from './text';

const anyUtf16Text = fc
  .array(fc.integer({ min: 0, max: 0xffff }))
  .map((codeUnits) => String.fromCharCode(...codeUnits));

test('a normalized line has no control character or unpaired surrogate', () => {
  fc.assert(
    fc.property(anyUtf16Text, (text) => {
      expect(normalizeLine(`\u0000${text}\ud800`)).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    }),
  );
});

test('normalizing a line twice equals normalizing it once', () => {
  fc.assert(
    fc.property(anyUtf16Text, (text) => {
      expect(normalizeLine(normalizeLine(text))).toBe(normalizeLine(text));
    }),
  );
});

test('a name typed with combining accents equals the precomposed name', () => {
  expect(v.parse(NameSchema, ' Ba\u0309o ')).toBe('B\u1ea3o');
});

test('the length of a name is counted in code points', () => {
  expect([40, 41].map((length) => v.is(NameSchema, '😀'.repeat(length)))).toEqual([true, false]);
});

test.for(['', '   ', '\u200b', '\n'])('a name without a visible character is rejected: %j', (name) => {
  expect(v.is(NameSchema, name)).toBe(false);
});

test.for(['123 456', '123-456', '123–456', '\u200e123456\n', '１２３４５６'])(
  'a code typed as %j loses its separators',
  (code) => {
    expect(removeSeparators(code)).toBe('123456');
  },
);

test.for(['en-US', 'de-DE', 'fr-FR', 'de-CH'])('an integer formatted for %s parses to itself', (locale) => {
  fc.assert(
    fc.property(fc.nat(), (integer) => {
      expect(parseTypedInteger(integer.toLocaleString(locale))).toBe(integer);
    }),
  );
});

test.for(['', '1.5', '6,00', '0.500', '-5', '1e3', 'five'])('%j is not a typed integer', (text) => {
  expect(parseTypedInteger(text)).toBeNaN();
});
