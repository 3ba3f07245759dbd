import { getAccessLevel, type AccessLevel, type Role } from '@family-safety/contract/permissions';
import type { WatchCredentials } from '@family-safety/contract/watch-protocol';
import { and, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../database/cache-prepared-query';
import { lockKey, sendStatement, type Queryable, type Transaction } from '../database/database';
import { devices, type DeviceRow } from '../features/devices/devices.tables';
import { hashWatchSecret, type WatchBinding } from '../features/devices/watch-identity';
import { families, memberships, type MembershipRow } from '../features/family/family.tables';

export async function findMembership(database: Queryable, userId: string): Promise<MembershipRow | undefined> {
  const [membership] = await database.select().from(memberships).where(eq(memberships.userId, userId));
  return membership;
}

export interface FamilyAccess extends MembershipRow {
  accessLevel: AccessLevel;
}

const getFamilyAccessQuery = cachePreparedQuery((database) =>
  database
    .select({ membership: memberships, adminUserId: families.adminUserId })
    .from(memberships)
    .innerJoin(families, eq(families.id, memberships.familyId))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .prepare('find_family_access'),
);

export async function findFamilyAccess(database: Queryable, userId: string): Promise<FamilyAccess | undefined> {
  const [row] = await getFamilyAccessQuery(database).execute({ userId });
  return row && { ...row.membership, accessLevel: getAccessLevel(row.membership, row.adminUserId) };
}

/** Until `transaction` ends, the user joins no family, and the members, roles and owner of the user's family are fixed. */
export function lockFamilyAccess(transaction: Transaction, userId: string): void {
  lockKey(transaction, `membership:${userId}`);
  sendStatement(transaction, {
    name: 'lock_user_family',
    text: 'SELECT FROM families JOIN memberships ON family_id = families.id WHERE user_id = $1 FOR UPDATE OF families',
    values: [userId],
  });
}

const getDeviceAccessQuery = cachePreparedQuery((database) =>
  database
    .select({ device: devices, role: memberships.role })
    .from(devices)
    .innerJoin(memberships, eq(memberships.familyId, devices.familyId))
    .where(and(eq(devices.id, sql.placeholder('deviceId')), eq(memberships.userId, sql.placeholder('userId'))))
    .prepare('find_device_access'),
);

/** Returns the device and the user's role in its family, or undefined if the user is not a member of that family. */
export async function findDeviceAccess(
  database: Queryable,
  userId: string,
  deviceId: string,
): Promise<{ device: DeviceRow; role: Role } | undefined> {
  const [access] = await getDeviceAccessQuery(database).execute({ userId, deviceId });
  return access;
}

const getWatchBindingQuery = cachePreparedQuery((database) =>
  database
    .select({ imei: devices.imei, deviceId: devices.id, familyId: devices.familyId })
    .from(devices)
    .where(
      and(
        eq(devices.imei, sql.placeholder('imei')),
        // With a parameter instead of the literal, a cached plan could not use the partial index.
        sql`${devices.bindState} = 'bound'`,
        eq(devices.secretHash, sql.placeholder('secretHash')),
      ),
    )
    .prepare('find_watch_binding'),
);

export async function findWatchBinding(
  database: Queryable,
  { imei, secret }: WatchCredentials,
): Promise<WatchBinding | undefined> {
  const [binding] = await getWatchBindingQuery(database).execute({ imei, secretHash: hashWatchSecret(secret) });
  return binding;
}
