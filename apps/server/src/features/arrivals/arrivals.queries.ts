import { and, gte, inArray, lte } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { devices } from '../devices/devices.tables';
import { safeZones } from '../zones/zones.tables';

// Bounds the number of device rows that one run locks against the location writers.
const MAX_DEVICES_PER_RUN = 200;

/** The ids of the devices that have a zone with a deadline from `since`, if given, to `now`. */
export async function listDueDeviceIds(database: Queryable, since: Date | null, now: Date): Promise<string[]> {
  const rows = await database
    .selectDistinct({ deviceId: safeZones.deviceId })
    .from(safeZones)
    .where(and(lte(safeZones.nextDeadlineAt, now), since ? gte(safeZones.nextDeadlineAt, since) : undefined))
    .limit(MAX_DEVICES_PER_RUN);
  return rows.map(({ deviceId }) => deviceId);
}

/** Skips the devices that another transaction has locked. Returns the ids of the others. */
export async function lockAvailableDevices(transaction: Transaction, deviceIds: string[]): Promise<string[]> {
  const rows = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(inArray(devices.id, deviceIds))
    .for('no key update', { skipLocked: true });
  return rows.map(({ id }) => id);
}
