import { and, gte, inArray, lte } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { devices } from '../devices/devices.tables';
import { safeZones } from '../zones/zones.tables';

// Bounds the number of device rows that one run locks against the location writers.
const MAX_DEVICES_PER_RUN = 200;

/** Locks the devices that have a zone with a deadline from `since`, if given, to `now`. Returns their ids. */
export async function lockDevicesWithDueDeadline(
  transaction: Transaction,
  since: Date | null,
  now: Date,
): Promise<string[]> {
  const dueDeviceIds = transaction
    .select({ deviceId: safeZones.deviceId })
    .from(safeZones)
    .where(and(lte(safeZones.nextDeadlineAt, now), since ? gte(safeZones.nextDeadlineAt, since) : undefined));
  const rows = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(inArray(devices.id, dueDeviceIds))
    .limit(MAX_DEVICES_PER_RUN)
    .for('no key update', { skipLocked: true });
  return rows.map(({ id }) => id);
}
