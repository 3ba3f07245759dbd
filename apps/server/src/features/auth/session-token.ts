import { jwtVerify, SignJWT } from 'jose';
import { AppError } from '../../app-error';
import { deriveKey } from './derive-key';

const TOKEN_PURPOSE = 'session';
const ALGORITHM = 'HS256';

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

/** The token has no expiry of its own: the session row that it refers to decides. */
export function signSessionToken(secretKey: string, { userId, sessionId }: SessionClaims): Promise<string> {
  return new SignJWT({ sub: userId, sid: sessionId, aud: TOKEN_PURPOSE })
    .setProtectedHeader({ alg: ALGORITHM })
    .sign(deriveKey(secretKey, TOKEN_PURPOSE));
}

/** Verifies the signature only. `requireActiveSession` checks revocation and expiry. */
export async function verifySessionToken(secretKey: string, token: string): Promise<SessionClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, deriveKey(secretKey, TOKEN_PURPOSE), {
      algorithms: [ALGORITHM],
      audience: TOKEN_PURPOSE,
    });
    return { userId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    throw new AppError('unauthenticated', 'Invalid token: expected a session token signed by this server', {
      cause: error,
    });
  }
}
