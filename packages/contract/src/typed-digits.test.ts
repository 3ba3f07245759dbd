import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createIdentifierSchema, SignInCodeSchema } from './auth';
import { BindCodeInputSchema, ImeiSchema } from './devices';
import { InviteCodeSchema } from './family';
import { createPhoneNumberSchema } from './phone-number';
import { normalizeDigits, parseTypedInteger } from './text';

function transliterateDigits(text: string, numberingSystem: string) {
  const format = new Intl.NumberFormat('en', { numberingSystem });
  return text.replace(/\d/g, (digit) => format.format(Number(digit)));
}

/** The digits of `hanidec` are ideographs, which Unicode does not classify as decimal digits. */
const NUMBERING_SYSTEMS = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');

test('the digits of every numbering system become ASCII digits', () => {
  const normalizedTexts = NUMBERING_SYSTEMS.map((name) => normalizeDigits(transliterateDigits('0123456789', name)));

  expect(new Set(normalizedTexts)).toEqual(new Set(['0123456789']));
});

test('normalizing digits keeps the text around them', () => {
  expect(normalizeDigits('Bảo ٣ م')).toBe('Bảo 3 م');
});

test.for([
  { name: 'a sign-in code', schema: SignInCodeSchema, pattern: /^\d{6}$/ },
  { name: 'an invite code', schema: InviteCodeSchema, pattern: /^[A-Z\d]{6}$/ },
  { name: 'an IMEI', schema: ImeiSchema, pattern: /^\d{15}$/ },
  { name: 'a bind code', schema: BindCodeInputSchema.entries.code, pattern: /^\d{6}$/ },
  { name: 'a phone number', schema: createPhoneNumberSchema(null), pattern: /^\+8490\d{7}$/ },
  { name: 'a sign-in identifier', schema: createIdentifierSchema(null), pattern: /^\+8490\d{7}$/ },
])('$name is accepted in any numbering system', ({ schema, pattern }) => {
  fc.assert(
    fc.property(fc.stringMatching(pattern), fc.constantFrom(...NUMBERING_SYSTEMS), (text, numberingSystem) => {
      expect(v.parse(schema, transliterateDigits(text, numberingSystem))).toBe(text);
    }),
  );
});

test('an integer formatted in any numbering system parses to itself', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...NUMBERING_SYSTEMS), (integer, numberingSystem) => {
      expect(parseTypedInteger(integer.toLocaleString('en', { numberingSystem }))).toBe(integer);
    }),
  );
});
