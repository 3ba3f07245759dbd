import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeHexText } from '../../../test/setracker-watch';
import { encodeName, encodeTextCommands } from './encode-text';

const FAMILY_EMOJI = '👨‍👩‍👧';

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom(' ', ',', '\u0301', FAMILY_EMOJI, '][3G*4700000017*0007*FACTORY]'),
  ),
  minLength: 10,
  size: 'medium',
});

function splitMessage(text: string) {
  return encodeTextCommands(text).map((command) => decodeHexText(command.slice('MESSAGE,'.length)));
}

test('any text becomes commands of at most 94 hexadecimal code units and nothing else', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      for (const command of encodeTextCommands(text)) expect(command).toMatch(/^MESSAGE,([\dA-F]{4}){1,94}$/);
    }),
  );
});

test('the parts of any text join into that text', () => {
  fc.assert(fc.property(textArbitrary, (text) => void expect(splitMessage(text).join('')).toBe(text)));
});

test('any name becomes at most 10 hexadecimal code units and nothing else', () => {
  fc.assert(fc.property(textArbitrary, (name) => void expect(encodeName(name, 10)).toMatch(/^([\dA-F]{4}){1,10}$/)));
});

test('text is encoded as UTF-16BE', () => {
  expect(encodeTextCommands('Hi')).toEqual(['MESSAGE,00480069']);
});

test('a long text is split between words', () => {
  expect(splitMessage(`${'a'.repeat(90)} tomorrow`)).toEqual([`${'a'.repeat(90)} `, 'tomorrow']);
});

test('an emoji sequence stays in one part', () => {
  expect(splitMessage(FAMILY_EMOJI.repeat(12))).toEqual([FAMILY_EMOJI.repeat(11), FAMILY_EMOJI]);
});

test('a name is truncated before a character that does not fit', () => {
  expect(decodeHexText(encodeName('Grandmama😀', 10))).toBe('Grandmama');
});
