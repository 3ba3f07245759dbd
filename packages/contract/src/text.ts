import * as v from 'valibot';

/** Counts Unicode code points; `String.prototype.length` counts an emoji as 2 UTF-16 code units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Converts `text` to one trimmed line in NFC. Control characters and unpaired surrogates become spaces, because
 * PostgreSQL rejects NUL in `text` and unpaired surrogates in `jsonb`.
 */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Unicode encodes the digits of each script as 10 consecutive code points from 0 to 9. Two such ranges can be adjacent. */
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let firstCodePoint = codePoint;
  while (/\p{Nd}/u.test(String.fromCodePoint(firstCodePoint - 1))) firstCodePoint -= 1;
  return String((codePoint - firstCodePoint) % 10);
}

/**
 * Converts `text` to NFKC, and then what NFKC keeps: the decimal digits of every script, and Arabic's decimal separator,
 * thousands separator and comma, become ASCII.
 */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/(?![0-9])\p{Nd}/gu, convertDigitToAscii)
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u060c]/g, ',');
}

/** Removes the separators and invisible characters of a typed or pasted code, and converts its digits to ASCII. */
export function removeSeparators(text: string): string {
  return normalizeDigits(text).replace(/[\s\p{Pd}\p{Cf}./]/gu, '');
}

/** Parses a non-negative integer with optional group separators ("6,000", "6.000", "6 000"). Returns NaN otherwise. */
export function parseTypedInteger(text: string): number {
  const normalizedText = normalizeDigits(text).trim();
  const isInteger = /^(\d+|[1-9]\d{0,2}([,.'’ ]\d{3})+)$/.test(normalizedText);
  return isInteger ? Number(normalizedText.replace(/\D/g, '')) : Number.NaN;
}

/** One line of at most `maxLength` code points, which may be empty. */
export function createLineSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeLine),
    v.check((line) => countCodePoints(line) <= maxLength, `Use at most ${maxLength} characters`),
  );
}

export const MAX_NAME_LENGTH = 40;

/** The name of a person, family or zone, in any script. */
export const NameSchema = v.pipe(
  createLineSchema(MAX_NAME_LENGTH),
  v.check((name) => /[^\s\p{Cf}]/u.test(name), 'Enter a name'),
);
