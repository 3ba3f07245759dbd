import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { devices, imeiClaims, type DeviceRow } from './devices.tables';
import type { BoundWatch, WatchIdentity } from './watch-identity';

export interface PresenceUpdate {
  deviceId: string;
  connectionId: string;
  lastSeenAt: Date;
}

type UpdatedDevice = Pick<DeviceRow, 'id' | 'familyId'> & { connectionId: string };

/**
 * Sets `onlineUntil` on each device whose current connection is the update's `connectionId`, and returns those devices.
 * A null `onlineUntil` also clears the connection.
 */
export async function updatePresence(
  transaction: Transaction,
  updates: PresenceUpdate[],
  onlineUntil: Date | null,
): Promise<UpdatedDevice[]> {
  if (updates.length === 0) return [];
  const deviceIds = updates.map((update) => update.deviceId);
  // The location writers also lock device rows in id order, so the two cannot deadlock.
  await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(inArray(devices.id, deviceIds))
    .orderBy(devices.id)
    .for('no key update');
  const { rows } = await transaction.execute<UpdatedDevice>(sql`
    UPDATE devices
    SET online_until = ${onlineUntil},
        connection_id = CASE WHEN ${onlineUntil !== null} THEN connection_id END,
        last_seen_at = GREATEST(last_seen_at, presence."lastSeenAt")
    FROM json_to_recordset(${JSON.stringify(updates)})
      AS presence("deviceId" uuid, "connectionId" uuid, "lastSeenAt" timestamptz)
    WHERE id = presence."deviceId" AND connection_id = presence."connectionId"
    RETURNING id, family_id AS "familyId", presence."connectionId"`);
  return rows;
}

/** Locks in id order, like every statement that locks several devices. */
export function lockBoundDevicesByImei(transaction: Transaction, imeis: string[]): Promise<DeviceRow[]> {
  return transaction
    .select()
    .from(devices)
    .where(and(inArray(devices.imei, imeis), eq(devices.bindState, 'bound')))
    .orderBy(devices.id)
    .for('no key update');
}

/** A new connection also ends the device's powered-off state and its outage. */
export async function replaceConnections(
  transaction: Transaction,
  watches: BoundWatch[],
  { now, onlineUntil }: { now: Date; onlineUntil: Date },
): Promise<void> {
  await transaction.execute(sql`
    UPDATE devices
    SET connection_id = watch."connectionId", online_until = ${onlineUntil}, last_seen_at = ${now},
        powered_off_at = NULL, powered_off_by = NULL, offline_alert_id = NULL
    FROM json_to_recordset(${JSON.stringify(watches)}) AS watch("deviceId" uuid, "connectionId" uuid)
    WHERE id = watch."deviceId"`);
}

/** Clears the presence that no process has renewed, and returns the affected devices. */
export function clearOverduePresence(transaction: Transaction, now: Date): Promise<DeviceRow[]> {
  const isOverdue = lte(devices.onlineUntil, now);
  const overdueIds = transaction
    .select({ id: devices.id })
    .from(devices)
    .where(isOverdue)
    .for('no key update', { skipLocked: true });
  return transaction
    .update(devices)
    .set({ connectionId: null, onlineUntil: null })
    .where(and(inArray(devices.id, overdueIds), isOverdue))
    .returning();
}

export async function insertClaim(database: Queryable, identity: WatchIdentity, expiresAt: Date): Promise<void> {
  await database.insert(imeiClaims).values({ ...identity, expiresAt });
}

export function renewClaims(
  database: Queryable,
  connectionIds: string[],
  expiresAt: Date,
): Promise<{ connectionId: string }[]> {
  return database
    .update(imeiClaims)
    .set({ expiresAt })
    .where(inArray(imeiClaims.connectionId, connectionIds))
    .returning({ connectionId: imeiClaims.connectionId });
}

export async function deleteClaims(database: Queryable, connectionIds: string[]): Promise<void> {
  await database.delete(imeiClaims).where(inArray(imeiClaims.connectionId, connectionIds));
}

export async function deleteExpiredClaims(database: Queryable, now: Date): Promise<void> {
  await database.delete(imeiClaims).where(lte(imeiClaims.expiresAt, now));
}
