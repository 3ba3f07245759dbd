import { MINUTE_MS } from '@family-safety/contract/time';
import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import { AppError } from '../../app-error';
import type { LocationPointRow } from './locations.tables';
import { calculateRetentionCutoff } from './retention-cutoff';

const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

/** Only the server sets `isAccuracyAssumed`, on a report that it has completed with a default `acc` or `src`. */
export type LocationReport = UplinkOfType<'location'> & { isAccuracyAssumed?: boolean };

/** Parses the `t` of a report, or throws if it is in the future or older than the retention period. */
export function parseReportTime(t: string, now: Date): Date {
  const recordedAt = new Date(t);
  if (recordedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new AppError(
      'location_in_future',
      `Report more than 2 minutes in the future: t=${t}, serverTime=${now.toISOString()}`,
    );
  }
  if (recordedAt.getTime() < calculateRetentionCutoff(now).getTime()) {
    throw new AppError('location_too_old', `Report older than 30 days: t=${t}, serverTime=${now.toISOString()}`);
  }
  return recordedAt;
}

/** Converts a report to a row, or throws. An invalid row in a batch would fail the reports of every other watch. */
export function parseLocationReport(deviceId: string, report: LocationReport, now: Date): LocationPointRow {
  const { t, lat, lng, acc, src, bat, isAccuracyAssumed = false } = report;
  const recordedAt = parseReportTime(t, now);
  if (lat === 0 && lng === 0) {
    throw new AppError('invalid_input', 'Invalid position: lat=0, lng=0 is what a receiver without a fix reports');
  }
  return { deviceId, recordedAt, lat, lng, accuracyM: acc, batteryPct: bat ?? null, source: src, isAccuracyAssumed };
}
