import type { Member } from '@family-safety/contract/family';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { users } from '../account/account.tables';
import { families, memberships, type FamilyRow, type MembershipRow } from './family.tables';

export async function insertFamily(database: Queryable, family: typeof families.$inferInsert): Promise<FamilyRow> {
  return getSingleRow(await database.insert(families).values(family).returning());
}

export async function getFamilyRow(database: Queryable, familyId: string): Promise<FamilyRow> {
  return getSingleRow(await database.select().from(families).where(eq(families.id, familyId)));
}

export async function updateFamilyRow(
  database: Queryable,
  familyId: string,
  update: Partial<FamilyRow>,
): Promise<void> {
  await database.update(families).set(update).where(eq(families.id, familyId));
}

/** Serializes the transactions that check a per-family limit. */
export async function lockFamilyRow(transaction: Transaction, familyId: string): Promise<void> {
  await transaction.select({ id: families.id }).from(families).where(eq(families.id, familyId)).for('no key update');
}

export async function insertMembership(database: Queryable, membership: MembershipRow): Promise<void> {
  await database.insert(memberships).values(membership);
}

export async function listMembers(database: Queryable, familyId: string): Promise<Member[]> {
  const rows = await database
    .select({
      userId: users.id,
      displayName: users.displayName,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.familyId, familyId))
    .orderBy(memberships.joinedAt, memberships.role, users.id);
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}
