import { getCalendarDate } from '@family-safety/contract/calendar-date';
import type { HealthDay, HealthRangeQuery, HealthReport } from '@family-safety/contract/health';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database } from '../../database/database';
import { publishFamilyEvent } from '../../realtime/events';
import { lockDeviceRow } from '../devices/devices.queries';
import { requirePossibleDate, requirePossibleDurations, resolveHealthRange } from './health-rules';
import { listHealthDayRows, upsertHealthDay } from './health.queries';

export function recordHealthReport(
  database: Database,
  deviceId: string,
  { date, steps, exerciseMin, sleepDeepMin, sleepLightMin, awakeMin }: HealthReport,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const device = await lockDeviceRow(transaction, deviceId);
    requirePossibleDate(date, device, now);
    const totals = { steps, exerciseMin, sleepDeepMin, sleepLightMin, awakeMin };
    const day = await upsertHealthDay(transaction, { deviceId, date, ...totals, updatedAt: now });
    // `day` includes the totals of earlier reports. An error rolls the upsert back.
    requirePossibleDurations(day);
    publishFamilyEvent(transaction, device.familyId, { type: 'health_updated', deviceId });
  });
}

/** Oldest first. A date without a report has no item. */
export async function listHealthDays(
  database: Database,
  request: DeviceRequest,
  query: HealthRangeQuery,
  now: Date,
): Promise<HealthDay[]> {
  const device = await requireDevicePermission(database, request, 'view');
  const range = resolveHealthRange(query, getCalendarDate(now, device.timeZone));
  const rows = await listHealthDayRows(database, device.id, range);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}
