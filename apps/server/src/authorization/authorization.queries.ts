import type { Role } from '@family-safety/contract/permissions';
import type { WatchCredentials } from '@family-safety/contract/watch-protocol';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { devices, type DeviceRow } from '../features/devices/devices.tables';
import { hashWatchSecret, type WatchBinding } from '../features/devices/watch-identity';
import { memberships, type MembershipRow } from '../features/family/family.tables';

export async function findMembership(database: Queryable, userId: string): Promise<MembershipRow | undefined> {
  const [membership] = await database.select().from(memberships).where(eq(memberships.userId, userId));
  return membership;
}

/** Returns the device and the user's role in its family, or undefined if the user is not a member of that family. */
export async function findDeviceAccess(
  database: Queryable,
  userId: string,
  deviceId: string,
): Promise<{ device: DeviceRow; role: Role } | undefined> {
  const [access] = await database
    .select({ device: devices, role: memberships.role })
    .from(devices)
    .innerJoin(memberships, eq(memberships.familyId, devices.familyId))
    .where(and(eq(devices.id, deviceId), eq(memberships.userId, userId)));
  return access;
}

export async function findWatchBinding(
  database: Queryable,
  { imei, secret }: WatchCredentials,
): Promise<WatchBinding | undefined> {
  const [binding] = await database
    .select({ imei: devices.imei, deviceId: devices.id, familyId: devices.familyId })
    .from(devices)
    .where(
      and(eq(devices.imei, imei), eq(devices.bindState, 'bound'), eq(devices.secretHash, hashWatchSecret(secret))),
    );
  return binding;
}
