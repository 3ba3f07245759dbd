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
import { deriveDisplayName } from '../account/derive-display-name';
import type { SignInChallengeRow } from './auth.tables';
import { signSessionToken } from './session-token';
import { insertSession } from './sessions.queries';
import { generateSignInCode, hashSignInCode, isSignInCodeCorrect } from './sign-in-code';
import {
  MAX_ATTEMPTS_PER_CODE,
  requireAccountUnlocked,
  requireCodeQuota,
  requireRemainingAttempt,
} from './sign-in-limits';
import { buildSignInMail } from './sign-in-mail';
import {
  deleteAccountChallenges,
  deleteChallenge,
  findChallenge,
  findOperatorChallenge,
  insertChallenge,
  updateChallenge,
} from './sign-in.queries';

export interface ChallengeDependencies {
  database: Database;
  secretKey: string;
}

export interface SignInDependencies extends ChallengeDependencies {
  mailer: Mailer;
  logger: Logger;
}

async function storeNewChallenge(
  transaction: Transaction,
  secretKey: string,
  challenge: Pick<SignInChallengeRow, 'accountKey' | 'isIssuedByOperator'>,
  now: Date,
): Promise<SessionInput> {
  const challengeId = randomUUID();
  const code = generateSignInCode();
  await insertChallenge(transaction, {
    ...challenge,
    id: challengeId,
    codeHash: hashSignInCode(secretKey, challengeId, code),
    createdAt: now,
    expiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MS),
  });
  return { challengeId, code };
}

function isChallengeOpen({ isUsed, expiresAt }: SignInChallengeRow, now: Date): boolean {
  return !isUsed && expiresAt > now;
}

/** While the operator's challenge is usable, it is returned instead of a new one, with a null `code`. */
function createChallenge(
  { database, secretKey }: ChallengeDependencies,
  accountKey: string,
  now: Date,
): Promise<Challenge & { code: string | null }> {
  return runTransaction(database, async (transaction) => {
    lockKey(transaction, `sign-in:${accountKey}`);
    const issued = await findOperatorChallenge(transaction, accountKey);
    if (issued && isChallengeOpen(issued, now) && issued.failureCount < MAX_ATTEMPTS_PER_CODE)
      return { challengeId: issued.id, code: null };

    await requireAccountUnlocked(transaction, accountKey, now);
    await requireCodeQuota(transaction, accountKey, now);
    return storeNewChallenge(transaction, secretKey, { accountKey, isIssuedByOperator: false }, now);
  });
}

/** Returns a code for the operator to pass on. It replaces the account's challenges, which also lifts its limits. */
export function issueOperatorCode(
  { database, secretKey }: ChallengeDependencies,
  accountKey: string,
  now: Date,
): Promise<string> {
  return runTransaction(database, async (transaction) => {
    lockKey(transaction, `sign-in:${accountKey}`);
    await deleteAccountChallenges(transaction, accountKey);
    const { code } = await storeNewChallenge(transaction, secretKey, { accountKey, isIssuedByOperator: true }, now);
    return code;
  });
}

async function sendCodeByEmailAddress(
  dependencies: SignInDependencies,
  emailAddress: string,
  now: Date,
): Promise<Challenge> {
  const { challengeId, code } = await createChallenge(dependencies, emailAddress, now);
  if (code === null) return { challengeId };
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
  if (emailAddress !== null && code !== null) {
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
  if (!challenge || !isChallengeOpen(challenge, now)) {
    throw new AppError('sign_in_code_expired', `Challenge unknown, used or expired: challengeId=${challengeId}`);
  }
  return challenge;
}

/** Verifies and consumes a code, and runs `operation` for its account in the same transaction. */
export async function redeemSignInCode<Result>(
  { database, secretKey }: ChallengeDependencies,
  { challengeId, code }: SessionInput,
  now: Date,
  operation: (transaction: Transaction, emailAddress: string) => Promise<Result>,
): Promise<Result> {
  const redemption = await runTransaction(database, async (transaction) => {
    const { accountKey } = await getOpenChallenge(transaction, challengeId, now);
    // Concurrent attempts wait for this lock, and then read the `failureCount` and `isUsed` that the others left.
    lockKey(transaction, `sign-in:${accountKey}`);
    const challenge = await getOpenChallenge(transaction, challengeId, now);
    await requireAccountUnlocked(transaction, accountKey, now);
    requireRemainingAttempt(challenge);

    if (!isSignInCodeCorrect(secretKey, challenge, code) || !isEmailIdentifier(accountKey)) {
      // Throwing here would roll back the increment.
      await updateChallenge(transaction, challengeId, { failureCount: challenge.failureCount + 1 });
      return null;
    }
    await updateChallenge(transaction, challengeId, { isUsed: true });
    return { result: await operation(transaction, accountKey) };
  });
  if (!redemption) throw new AppError('sign_in_code_incorrect', `Incorrect code: challengeId=${challengeId}`);
  return redemption.result;
}

export function signIn(dependencies: ChallengeDependencies, input: SessionInput, now: Date): Promise<Session> {
  return redeemSignInCode(dependencies, input, now, async (transaction, emailAddress) => {
    const user = await findOrInsertUser(transaction, {
      authId: emailAddress,
      displayName: deriveDisplayName(emailAddress),
      createdAt: now,
    });
    const sessionId = await insertSession(transaction, { userId: user.id, phoneName: input.phoneName }, now);
    return { token: await signSessionToken(dependencies.secretKey, { userId: user.id, sessionId }), user };
  });
}
