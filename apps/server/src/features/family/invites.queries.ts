import { and, eq, gt, lte } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { families, inviteFailures, type FamilyRow } from './family.tables';

export interface InviteRequester {
  userId: string;
  clientAddress: string;
}

export async function isInviteCodeInUse(database: Queryable, inviteCode: string): Promise<boolean> {
  return (await database.$count(families, eq(families.inviteCode, inviteCode))) > 0;
}

/** Returns undefined also if the previous holder of the lock has renewed the code or deleted the family. */
export async function lockFamilyByInviteCode(
  transaction: Transaction,
  inviteCode: string,
): Promise<FamilyRow | undefined> {
  const [family] = await transaction
    .select()
    .from(families)
    .where(eq(families.inviteCode, inviteCode))
    .for('no key update');
  return family;
}

export async function insertInviteFailure(
  database: Queryable,
  { userId, clientAddress }: InviteRequester,
  now: Date,
): Promise<void> {
  await database.insert(inviteFailures).values({ userId, clientAddress, createdAt: now });
}

export async function countInviteFailuresSince(
  database: Queryable,
  { userId, clientAddress }: InviteRequester,
  since: Date,
): Promise<{ userFailureCount: number; addressFailureCount: number }> {
  const isRecent = gt(inviteFailures.createdAt, since);
  const [userFailureCount, addressFailureCount] = await Promise.all([
    database.$count(inviteFailures, and(isRecent, eq(inviteFailures.userId, userId))),
    database.$count(inviteFailures, and(isRecent, eq(inviteFailures.clientAddress, clientAddress))),
  ]);
  return { userFailureCount, addressFailureCount };
}

export async function deleteInviteFailuresBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(inviteFailures).where(lte(inviteFailures.createdAt, cutoff));
}
