import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractSearchWords } from './search-words';

test.for([
  ['Phó Đức Chính', ['pho', 'duc', 'chinh']],
  ['Königstraße 5', ['konigstrasse', '5']],
  ["St. Mary's", ['st', 'marys']],
] as const)('%s loses its case, accents and punctuation', ([text, expectedWords]) => {
  expect(extractSearchWords(text)).toEqual(expectedWords);
});

test('a digit of another script becomes its ASCII digit', () => {
  expect(extractSearchWords('شارع ٣')).toEqual(['شارع', '3']);
});

test('no word contains an operator of a text search query', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(extractSearchWords(text).join('')).not.toMatch(/[\s&|!():*<>'\\]/);
    }),
  );
});
