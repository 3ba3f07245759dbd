import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH, INVITE_CODE_LIFETIME_MS } from '@family-safety/contract/family';
import { addMilliseconds, HOUR_MS } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { lockKey, type Database, type Transaction } from '../../database/database';
import type { FamilyRow } from './family.tables';
import {
  countInviteFailuresSince,
  deleteInviteFailuresBefore,
  insertInviteFailure,
  isInviteCodeInUse,
  lockFamilyByInviteCode,
  type InviteRequester,
} from './invites.queries';

// Excludes 0, O, 1, I and L, and the letters B, S and Z, which resemble 8, 5 and 2.
const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';

const MAX_FAILURES_PER_USER_HOUR = 10;
// An account costs only an e-mail address, so failures are also counted by network address.
const MAX_FAILURES_PER_ADDRESS_HOUR = 60;

export function generateInviteCode(): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return characters.join('');
}

export async function generateInvite(
  transaction: Transaction,
  now: Date,
): Promise<Pick<FamilyRow, 'inviteCode' | 'inviteExpiresAt'>> {
  let inviteCode = generateInviteCode();
  while (await isInviteCodeInUse(transaction, inviteCode)) inviteCode = generateInviteCode();
  return { inviteCode, inviteExpiresAt: addMilliseconds(now, INVITE_CODE_LIFETIME_MS) };
}

export interface InviteAttempt extends InviteRequester {
  inviteCode: string;
  now: Date;
}

/** Locks and returns the inviting family. For an unknown or expired `inviteCode`, records a failure and returns null. */
export async function resolveInviteCode(transaction: Transaction, attempt: InviteAttempt): Promise<FamilyRow | null> {
  const { inviteCode, clientAddress, now } = attempt;
  lockKey(transaction, `invite:${clientAddress}`);
  const { userFailureCount, addressFailureCount } = await countInviteFailuresSince(
    transaction,
    attempt,
    addMilliseconds(now, -HOUR_MS),
  );
  if (userFailureCount >= MAX_FAILURES_PER_USER_HOUR || addressFailureCount >= MAX_FAILURES_PER_ADDRESS_HOUR) {
    throw new AppError(
      'invite_attempts_exhausted',
      `Invite attempts exhausted: userFailureCount=${userFailureCount}, addressFailureCount=${addressFailureCount}`,
    );
  }
  const family = await lockFamilyByInviteCode(transaction, inviteCode);
  if (family && family.inviteExpiresAt > now) return family;
  await insertInviteFailure(transaction, attempt, now);
  return null;
}

export function deleteOldInviteFailures(database: Database, now: Date): Promise<void> {
  return deleteInviteFailuresBefore(database, addMilliseconds(now, -HOUR_MS));
}
