import type { Member, MemberDetails } from '@family-safety/contract/family';
import type { Role } from '@family-safety/contract/permissions';
import { and, count, eq, inArray, max, sql } from 'drizzle-orm';
import { AppError } from '../../app-error';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { users } from '../account/account.tables';
import { sessions } from '../auth/auth.tables';
import { devices, type DeviceRow } from '../devices/devices.tables';
import { pushTokens } from '../notifications/notifications.tables';
import { families, memberships, type FamilyRow, type MembershipRow } from './family.tables';

const MEMBER_COLUMNS = {
  userId: users.id,
  displayName: users.displayName,
  role: memberships.role,
  joinedAt: memberships.joinedAt,
};
const MEMBER_ORDER = [memberships.joinedAt, memberships.role, users.id];

export async function insertFamily(database: Queryable, family: typeof families.$inferInsert): Promise<FamilyRow> {
  return getSingleRow(await database.insert(families).values(family).returning());
}

const getFamilyQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(families)
    .where(eq(families.id, sql.placeholder('familyId')))
    .prepare('find_family'),
);

export async function getFamilyRow(database: Queryable, familyId: string): Promise<FamilyRow> {
  return getSingleRow(await getFamilyQuery(database).execute({ familyId }));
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
  const [family] = await transaction
    .select({ id: families.id })
    .from(families)
    .where(eq(families.id, familyId))
    .for('no key update');
  if (!family) throw new AppError('not_found', `Family not found: familyId=${familyId}`);
}

const getDeviceLockQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(devices)
    .where(eq(devices.familyId, sql.placeholder('familyId')))
    .orderBy(devices.id)
    .for('update')
    .prepare('lock_family_devices'),
);

/** Locks in `id` order, as the location writers do, to avoid a deadlock with them. */
export function lockFamilyDevices(transaction: Transaction, familyId: string): Promise<DeviceRow[]> {
  return getDeviceLockQuery(transaction).execute({ familyId });
}

export async function deleteFamilyRow(database: Queryable, familyId: string): Promise<void> {
  await database.delete(families).where(eq(families.id, familyId));
}

export async function insertMembership(database: Queryable, membership: MembershipRow): Promise<void> {
  await database.insert(memberships).values(membership);
}

export async function updateMemberRole(database: Queryable, userId: string, role: Role): Promise<void> {
  await database.update(memberships).set({ role }).where(eq(memberships.userId, userId));
}

export async function deleteMembership(database: Queryable, userId: string): Promise<void> {
  await database.delete(memberships).where(eq(memberships.userId, userId));
}

const getMemberListQuery = cachePreparedQuery((database) =>
  database
    .select(MEMBER_COLUMNS)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.familyId, sql.placeholder('familyId')))
    .orderBy(...MEMBER_ORDER)
    .prepare('list_members'),
);

export async function listMembers(database: Queryable, familyId: string): Promise<Member[]> {
  const rows = await getMemberListQuery(database).execute({ familyId });
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export interface MailRecipient {
  familyId: string;
  familyName: string;
  userId: string;
  displayName: string;
  emailAddress: string;
}

export function listMailRecipients(database: Queryable, familyIds: string[]): Promise<MailRecipient[]> {
  return database
    .select({
      familyId: families.id,
      familyName: families.name,
      userId: users.id,
      displayName: users.displayName,
      emailAddress: users.authId,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(families, eq(families.id, memberships.familyId))
    .where(inArray(memberships.familyId, familyIds));
}

export async function listMemberDetails(database: Queryable, familyId: string): Promise<MemberDetails[]> {
  const rows = await database
    .select({
      ...MEMBER_COLUMNS,
      phone: users.phone,
      lastActiveAt: max(sessions.lastUsedAt),
      usableTokenCount: count(pushTokens.token),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(sessions, eq(sessions.userId, users.id))
    .leftJoin(pushTokens, and(eq(pushTokens.sessionId, sessions.id), eq(sessions.hasNotificationPermission, true)))
    .where(eq(memberships.familyId, familyId))
    .groupBy(users.id, memberships.userId)
    .orderBy(...MEMBER_ORDER);
  return rows.map(({ usableTokenCount, ...row }) => ({
    ...row,
    joinedAt: row.joinedAt.toISOString(),
    lastActiveAt: row.lastActiveAt?.toISOString() ?? null,
    canReceiveAlerts: usableTokenCount > 0,
  }));
}
