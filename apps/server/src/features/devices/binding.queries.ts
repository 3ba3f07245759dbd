import type { WatchProtocol } from '@family-safety/contract/devices';
import { and, eq, gt, lte, ne, or, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import { lockKey, type Queryable, type Transaction } from '../../database/database';
import { families } from '../family/family.tables';
import { devices, imeiClaims, type DeviceRow } from './devices.tables';
import { deriveShortId } from './watch-identity';

// With parameters instead of literals, a cached plan could not use the partial indexes.
const isActive = sql`${devices.bindState} IN ('pending', 'bound')`;

/** Serializes the creation and completion of bind requests for `imei`, and for every IMEI with the same short id. */
export function lockImei(transaction: Transaction, imei: string): void {
  lockKey(transaction, `imei:${deriveShortId(imei)}`);
}

/** Locks and returns the device that is bound to `imei`, or else the pending request for it. */
export async function lockActiveDevice(transaction: Transaction, imei: string): Promise<DeviceRow | undefined> {
  const [device] = await transaction
    .select()
    .from(devices)
    .where(and(eq(devices.imei, imei), isActive))
    .orderBy(sql`${devices.bindState} = 'bound' DESC`)
    .limit(1)
    .for('no key update');
  return device;
}

const getWireIdQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(devices)
    .where(
      and(
        or(
          eq(devices.imei, sql.placeholder('wireId')),
          eq(sql`substr(${devices.imei}, 5, 10)`, sql.placeholder('wireId')),
        ),
        isActive,
      ),
    )
    .prepare('list_active_devices_by_wire_id'),
);

/** The pending and bound devices whose IMEI or short id is `wireId`. */
export function listActiveDevicesByWireId(database: Queryable, wireId: string): Promise<DeviceRow[]> {
  return getWireIdQuery(database).execute({ wireId });
}

export async function lockPendingRequest(transaction: Transaction, requestId: string): Promise<DeviceRow | undefined> {
  const [request] = await transaction
    .select()
    .from(devices)
    .where(and(eq(devices.id, requestId), eq(devices.bindState, 'pending')))
    .for('no key update');
  return request;
}

export async function findOpenBindRequest(
  database: Queryable,
  { imei, protocol }: { imei: string; protocol: WatchProtocol },
  now: Date,
): Promise<{ request: DeviceRow; familyName: string } | undefined> {
  const isOpen = and(eq(devices.bindState, 'pending'), gt(devices.bindExpiresAt, now));
  const [row] = await database
    .select({ request: devices, familyName: families.name })
    .from(devices)
    .innerJoin(families, eq(families.id, devices.familyId))
    .where(and(eq(devices.imei, imei), eq(devices.protocol, protocol), isOpen));
  return row;
}

const getReplacementsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(devices)
    .where(eq(devices.replacesDeviceId, sql.placeholder('deviceId')))
    .prepare('list_replacement_requests'),
);

export function listReplacementRequests(database: Queryable, deviceId: string): Promise<DeviceRow[]> {
  return getReplacementsQuery(database).execute({ deviceId });
}

export function lockOverdueBindRequests(transaction: Transaction, now: Date): Promise<DeviceRow[]> {
  return transaction
    .select()
    .from(devices)
    .where(lte(devices.bindExpiresAt, now))
    .for('no key update', { skipLocked: true });
}

/** A claim without a secret conflicts with nothing, because its connection cannot answer a prompt. */
export async function hasConflictingClaim(
  database: Queryable,
  { imei, secretHash }: { imei: string; secretHash: string },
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
