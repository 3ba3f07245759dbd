import { randomUUID } from 'node:crypto';
import {
  isEmailIdentifier,
  SIGN_IN_CODE_LIFETIME_MS,
  type Challenge,
  type Session,
  type SessionInput,
} from '@family-safety/contract/auth';
import { addMilliseconds } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { lockKey, runTransaction, type Database, type Transaction } from '../../database/database';
import type { Logger } from '../../logger';
import type { Mailer } from '../../mail/mailer';
import { findEmailAddressByPhone, findOrInsertUser } from '../account/account.queries';
import { deriveDisplayName } from '../account/default-display-name';
import type { SignInChallengeRow } from './auth.tables';
import { signSessionToken } from './session-token';
import { insertSession } from './sessions.queries';
import { generateSignInCode, hashSignInCode, isSignInCodeCorrect } from './sign-in-code';
import { requireAccountUnlocked, requireCodeQuota, requireRemainingAttempt } from './sign-in-limits';
import { buildSignInMail } from './sign-in-mail';
import { deleteChallenge, findChallenge, insertChallenge, updateChallenge } from './sign-in.queries';

interface ChallengeDependencies {
  database: Database;
  secretKey: string;
}

export interface SignInDependencies extends ChallengeDependencies {
  mailer: Mailer;
  logger: Logger;
}

function createChallenge(
  { database, secretKey }: ChallengeDependencies,
  accountKey: string,
  now: Date,
): Promise<SessionInput> {
  return runTransaction(database, async (transaction) => {
    await lockKey(transaction, `sign-in:${accountKey}`);
    await requireAccountUnlocked(transaction, accountKey, now);
    await requireCodeQuota(transaction, accountKey, now);
    const challengeId = randomUUID();
    const code = generateSignInCode();
    await insertChallenge(transaction, {
      id: challengeId,
      accountKey,
      codeHash: hashSignInCode(secretKey, challengeId, code),
      createdAt: now,
      expiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MS),
    });
    return { challengeId, code };
  });
}

async function sendCodeByEmailAddress(
  dependencies: SignInDependencies,
  emailAddress: string,
  now: Date,
): Promise<Challenge> {
  const { challengeId, code } = await createChallenge(dependencies, emailAddress, now);
  try {
    await dependencies.mailer.send(buildSignInMail(emailAddress, code));
  } catch (error) {
    // A code that was not delivered does not count towards the hourly limit.
    await deleteChallenge(dependencies.database, challengeId);
    throw new AppError('mail_unavailable', `Mail not accepted by the SMTP server: to=${emailAddress}`, {
      cause: error,
    });
  }
  return { challengeId };
}

async function sendCodeByPhone(dependencies: SignInDependencies, phone: string, now: Date): Promise<Challenge> {
  const { database, mailer, logger } = dependencies;
  const emailAddress = await findEmailAddressByPhone(database, phone);
  const { challengeId, code } = await createChallenge(dependencies, emailAddress ?? phone, now);
  if (emailAddress !== null) {
    // Not awaited: the duration or failure of the delivery would reveal that `phone` belongs to an account.
    mailer
      .send(buildSignInMail(emailAddress, code))
      .catch((error: unknown) => logger.error({ err: error }, 'Sign-in mail failed'));
  }
  return { challengeId };
}

export function sendSignInCode(dependencies: SignInDependencies, identifier: string, now: Date): Promise<Challenge> {
  return isEmailIdentifier(identifier)
    ? sendCodeByEmailAddress(dependencies, identifier, now)
    : sendCodeByPhone(dependencies, identifier, now);
}

async function getOpenChallenge(transaction: Transaction, challengeId: string, now: Date): Promise<SignInChallengeRow> {
  const challenge = await findChallenge(transaction, challengeId);
  if (!challenge || challenge.isUsed || challenge.expiresAt <= now) {
    throw new AppError('sign_in_code_expired', `Challenge unknown, used or expired: challengeId=${challengeId}`);
  }
  return challenge;
}

export async function signIn(
  { database, secretKey }: ChallengeDependencies,
  { challengeId, code, phoneName }: SessionInput,
  now: Date,
): Promise<Session> {
  const session = await runTransaction(database, async (transaction) => {
    const { accountKey } = await getOpenChallenge(transaction, challengeId, now);
    // Concurrent attempts wait for this lock, and then read the `failureCount` and `isUsed` that the others left.
    await lockKey(transaction, `sign-in:${accountKey}`);
    const challenge = await getOpenChallenge(transaction, challengeId, now);
    await requireAccountUnlocked(transaction, accountKey, now);
    requireRemainingAttempt(challenge);

    if (!isSignInCodeCorrect(secretKey, challenge, code) || !isEmailIdentifier(accountKey)) {
      // Throwing here would roll back the increment.
      await updateChallenge(transaction, challengeId, { failureCount: challenge.failureCount + 1 });
      return null;
    }
    await updateChallenge(transaction, challengeId, { isUsed: true });
    const user = await findOrInsertUser(transaction, {
      authId: accountKey,
      displayName: deriveDisplayName(accountKey),
      createdAt: now,
    });
    const sessionId = await insertSession(transaction, { userId: user.id, phoneName }, now);
    return { token: await signSessionToken(secretKey, { userId: user.id, sessionId }), user };
  });
  if (!session) throw new AppError('sign_in_code_incorrect', `Incorrect code: challengeId=${challengeId}`);
  return session;
}
