import { SIGN_IN_CODE_LENGTH } from '@family-safety/contract/auth';
import { normalizeDigits } from '@family-safety/contract/text';

function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns the code after the input has changed to `text`. A complete code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedDigits = text.startsWith(previousCode) ? extractDigits(text.slice(previousCode.length)) : '';
  return appendedDigits.length === SIGN_IN_CODE_LENGTH ? appendedDigits : extractDigits(text);
}
