import { and, eq, gt, inArray, lte, ne } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { families } from '../family/family.tables';
import { devices, imeiClaims, type DeviceRow } from './devices.tables';
import type { WatchIdentity } from './watch-identity';

/** Locks and returns the one device with `imei` that is pending or bound. */
export async function lockActiveDevice(transaction: Transaction, imei: string): Promise<DeviceRow | undefined> {
  const [device] = await transaction
    .select()
    .from(devices)
    .where(and(eq(devices.imei, imei), inArray(devices.bindState, ['pending', 'bound'])))
    .for('no key update');
  return device;
}

export function listOpenBindRequests(
  database: Queryable,
  imei: string,
  now: Date,
): Promise<{ id: string; familyName: string }[]> {
  return database
    .select({ id: devices.bindRequestId, familyName: families.name })
    .from(devices)
    .innerJoin(families, eq(families.id, devices.familyId))
    .where(and(eq(devices.imei, imei), eq(devices.bindState, 'pending'), gt(devices.bindExpiresAt, now)));
}

export function lockOverdueBindRequests(transaction: Transaction, now: Date): Promise<DeviceRow[]> {
  return transaction
    .select()
    .from(devices)
    .where(lte(devices.bindExpiresAt, now))
    .for('no key update', { skipLocked: true });
}

export async function hasConflictingClaim(
  database: Queryable,
  { imei, secretHash }: WatchIdentity,
  now: Date,
): Promise<boolean> {
  const isConflicting = and(
    eq(imeiClaims.imei, imei),
    ne(imeiClaims.secretHash, secretHash),
    gt(imeiClaims.expiresAt, now),
  );
  return (await database.$count(imeiClaims, isConflicting)) > 0;
}

export async function deleteFailedDevicesBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(devices).where(and(eq(devices.bindState, 'failed'), lte(devices.createdAt, cutoff)));
}
