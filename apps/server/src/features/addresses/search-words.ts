import { normalizeDigits } from '@family-safety/contract/text';

/** The lower-case letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Splits `text` into lower-case words without accents. They contain only letters and numbers, with ASCII decimal digits. */
export function extractSearchWords(text: string): string[] {
  const plainText = normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\p{L}/gu, (letter) => BASE_LETTERS[letter] ?? letter);
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
