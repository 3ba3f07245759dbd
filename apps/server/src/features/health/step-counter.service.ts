import { getCalendarDate } from '@family-safety/contract/calendar-date';
import { MAX_DAILY_STEPS } from '@family-safety/contract/health';
import { runTransaction, type Database } from '../../database/database';
import { publishFamilyEvent } from '../../realtime/events';
import { lockDeviceRow } from '../devices/devices.queries';
import type { WatchBinding } from '../devices/watch-identity';
import { listHealthDayRows, upsertHealthDay } from './health.queries';
import { countNewSteps } from './step-counter-rule';
import { findStepCounter, upsertStepCounter } from './step-counter.queries';

/** Adds the steps since the previous reading of a cumulative counter to the watch's current date. */
export function recordStepCounter(
  database: Database,
  { deviceId, imei }: WatchBinding,
  value: number,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { familyId, timeZone } = await lockDeviceRow(transaction, deviceId);
    const reading = { deviceId, imei, value, receivedAt: now };
    const newStepCount = countNewSteps(await findStepCounter(transaction, deviceId), reading, timeZone);
    await upsertStepCounter(transaction, reading);
    if (newStepCount === null) return;

    const date = getCalendarDate(now, timeZone);
    const [day] = await listHealthDayRows(transaction, deviceId, { from: date, to: date });
    const steps = Math.min((day?.steps ?? 0) + newStepCount, MAX_DAILY_STEPS);
    await upsertHealthDay(transaction, { deviceId, date, steps, updatedAt: now });
    publishFamilyEvent(transaction, familyId, { type: 'health_updated', deviceId });
  });
}
