import { getCalendarDate } from '@family-safety/contract/calendar-date';
import {
  DAYS_PER_WEEK,
  MAX_DAILY_MINUTES,
  MAX_HEALTH_RANGE_DAYS,
  type HealthRange,
  type HealthRangeQuery,
  type HealthReport,
} from '@family-safety/contract/health';
import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { DateTime } from 'luxon';
import { AppError } from '../../app-error';
import type { DeviceRow } from '../devices/devices.tables';

/** A watch whose clock is ahead starts the next date up to this much before the server does. */
const MIDNIGHT_TOLERANCE_MS = 2 * MINUTE_MS;

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
}

/** Applies the defaults of `query`, and throws if the range is reversed or too long. */
export function resolveHealthRange(query: HealthRangeQuery, today: string): HealthRange {
  const to = query.to ?? today;
  const lastDay = parseDate(to);
  const from = query.from ?? lastDay.minus({ days: DAYS_PER_WEEK - 1 }).toFormat('yyyy-MM-dd');
  const dayCount = lastDay.diff(parseDate(from), 'days').days + 1;
  if (dayCount < 1 || dayCount > MAX_HEALTH_RANGE_DAYS) {
    throw new AppError(
      'invalid_input',
      `Invalid range: expected 1 to ${MAX_HEALTH_RANGE_DAYS} days, received from=${from}, to=${to}`,
    );
  }
  return { from, to };
}

/** A date before `birthDate` comes from a watch whose clock has been reset. */
export function requirePossibleDate(
  date: string,
  { birthDate, timeZone }: Pick<DeviceRow, 'birthDate' | 'timeZone'>,
  now: Date,
): void {
  const latestDate = getCalendarDate(addMilliseconds(now, MIDNIGHT_TOLERANCE_MS), timeZone);
  if (date > latestDate) {
    throw new AppError('invalid_input', `Invalid date: expected at most ${latestDate} (${timeZone}), received ${date}`);
  }
  if (date < birthDate) {
    throw new AppError('invalid_input', `Invalid date: expected the child's birthDate or later, received ${date}`);
  }
}

export function requirePossibleDurations({ exerciseMin, sleepDeepMin, sleepLightMin, awakeMin }: HealthReport): void {
  const totalMin = (exerciseMin ?? 0) + (sleepDeepMin ?? 0) + (sleepLightMin ?? 0) + (awakeMin ?? 0);
  if (totalMin > MAX_DAILY_MINUTES) {
    throw new AppError(
      'invalid_input',
      `Invalid sum of exerciseMin, sleepDeepMin, sleepLightMin and awakeMin: expected at most ${MAX_DAILY_MINUTES}, received ${totalMin}`,
    );
  }
}
