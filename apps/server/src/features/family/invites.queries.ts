import { and, eq, gt, lte } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { families, inviteFailures, type FamilyRow } from './family.tables';

export interface InviteRequester {
  userId: string;
  clientAddress: string;
}

export async function findFamilyByInviteCode(database: Queryable, inviteCode: string): Promise<FamilyRow | undefined> {
  const [family] = await database.select().from(families).where(eq(families.inviteCode, inviteCode));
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
  return {
    userFailureCount: await database.$count(inviteFailures, and(isRecent, eq(inviteFailures.userId, userId))),
    addressFailureCount: await database.$count(
      inviteFailures,
      and(isRecent, eq(inviteFailures.clientAddress, clientAddress)),
    ),
  };
}

export async function deleteInviteFailuresBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(inviteFailures).where(lte(inviteFailures.createdAt, cutoff));
}
