import { ImeiSchema } from '@family-safety/contract/devices';
import * as v from 'valibot';

const CONTIGUOUS_DIGITS_PATTERN = /\d+/g;
const GROUPED_DIGITS_PATTERN = /\d+(?:[ -]\d+)*/g;
const PERCENT_ESCAPE_PATTERN = /%[\da-f]{2}/gi;

function matchImeis(text: string, pattern: RegExp): string[] {
  const imeis = (text.match(pattern) ?? []).flatMap((candidate) => {
    const result = v.safeParse(ImeiSchema, candidate);
    return result.success ? [result.output] : [];
  });
  return [...new Set(imeis)];
}

/** Returns the distinct IMEIs in `qrText`, which can be a bare IMEI, a URL or any other text. */
export function extractImeis(qrText: string): string[] {
  // The digits of an escape such as "%20" would otherwise extend the number that follows it.
  const text = qrText.replace(PERCENT_ESCAPE_PATTERN, ' ');
  const contiguousImeis = matchImeis(text, CONTIGUOUS_DIGITS_PATTERN);
  // Grouped digits are the second choice, because adjacent numbers can add up to 15 digits by chance.
  return contiguousImeis.length > 0 ? contiguousImeis : matchImeis(text, GROUPED_DIGITS_PATTERN);
}
