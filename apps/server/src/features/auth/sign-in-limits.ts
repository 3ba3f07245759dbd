import { addMilliseconds, DAY_MS, HOUR_MS } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import type { Database, Transaction } from '../../database/database';
import type { SignInChallengeRow } from './auth.tables';
import { countChallengesSince, countFailuresSince, deleteChallengesBefore } from './sign-in.queries';

export const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 10;

export async function requireAccountUnlocked(transaction: Transaction, accountKey: string, now: Date): Promise<void> {
  const failureCount = await countFailuresSince(transaction, accountKey, addMilliseconds(now, -DAY_MS));
  if (failureCount >= MAX_FAILURES_PER_DAY) {
    throw new AppError('sign_in_locked', `Sign-in locked: failureCount=${failureCount} in the last 24 hours`);
  }
}

export async function requireCodeQuota(transaction: Transaction, accountKey: string, now: Date): Promise<void> {
  const codeCount = await countChallengesSince(transaction, accountKey, addMilliseconds(now, -HOUR_MS));
  if (codeCount >= MAX_CODES_PER_HOUR) {
    throw new AppError('sign_in_code_limit_reached', `Code limit reached: codeCount=${codeCount} in the last hour`);
  }
}

export function requireRemainingAttempt({ id, failureCount }: SignInChallengeRow): void {
  if (failureCount >= MAX_ATTEMPTS_PER_CODE) {
    throw new AppError(
      'sign_in_attempts_exhausted',
      `Attempts exhausted: challengeId=${id}, failureCount=${failureCount}`,
    );
  }
}

/** Deletes the challenges that no longer count towards any limit. */
export function deleteOldChallenges(database: Database, now: Date): Promise<void> {
  return deleteChallengesBefore(database, addMilliseconds(now, -DAY_MS));
}
