import { and, eq, gte, lte } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { devices } from '../devices/devices.tables';
import { safeZones } from '../zones/zones.tables';

// Bounds the number of device rows that one transaction locks against the location writers.
const MAX_DEADLINES_PER_BATCH = 200;

/**
 * Locks the devices that have a zone with a deadline from `since`, if given, to `now`, and returns their ids.
 * It skips the devices that another transaction has locked, so each process gets a different batch.
 */
export async function lockDueDevices(transaction: Transaction, since: Date | null, now: Date): Promise<string[]> {
  const rows = await transaction
    .select({ id: devices.id })
    .from(safeZones)
    .innerJoin(devices, eq(devices.id, safeZones.deviceId))
    .where(and(lte(safeZones.nextDeadlineAt, now), since ? gte(safeZones.nextDeadlineAt, since) : undefined))
    .orderBy(safeZones.nextDeadlineAt)
    .limit(MAX_DEADLINES_PER_BATCH)
    .for('no key update', { of: devices, skipLocked: true });
  return [...new Set(rows.map(({ id }) => id))];
}
