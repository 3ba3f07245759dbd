import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { jwtVerify, SignJWT } from 'jose';
import { AppError } from '../../app-error';
import { deriveKey } from '../auth/derive-key';

export const DELETION_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const TOKEN_PURPOSE = 'delete-account';
const ALGORITHM = 'HS256';

/** Carries a verified code to the confirmation form. It is not a session, so it reads none of the family's data. */
export function signDeletionToken(secretKey: string, userId: string, now: Date): Promise<string> {
  return new SignJWT({ sub: userId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(addMilliseconds(now, DELETION_TOKEN_LIFETIME_MS))
    .sign(deriveKey(secretKey, TOKEN_PURPOSE));
}

/** Returns the user's id. */
export async function verifyDeletionToken(secretKey: string, token: string, now: Date): Promise<string> {
  const options = { algorithms: [ALGORITHM], currentDate: now };
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, deriveKey(secretKey, TOKEN_PURPOSE), options);
    return payload.sub;
  } catch (cause) {
    throw new AppError('unauthenticated', 'Invalid token: expected an unexpired deletion token', { cause });
  }
}
