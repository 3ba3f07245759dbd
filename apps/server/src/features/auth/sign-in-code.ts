import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@family-safety/contract/auth';
import { deriveKey } from './derive-key';

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** The hash is keyed, because an unkeyed hash of a 6-digit code can be reversed by trying every code. */
export function hashSignInCode(secretKey: string, challengeId: string, code: string): string {
  return createHmac('sha256', deriveKey(secretKey, 'sign-in-code')).update(`${challengeId}:${code}`).digest('hex');
}

export function isSignInCodeCorrect(
  secretKey: string,
  challenge: { id: string; codeHash: string },
  code: string,
): boolean {
  return timingSafeEqual(Buffer.from(challenge.codeHash), Buffer.from(hashSignInCode(secretKey, challenge.id, code)));
}
