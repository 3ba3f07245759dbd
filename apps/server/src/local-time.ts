import type { WeekTime } from '@family-safety/contract/weekly-window';
import { DateTime } from 'luxon';

/** From `start` (inclusive) to `end` (exclusive). */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function getWeekTime(instant: Date, timeZone: string): WeekTime {
  const localTime = DateTime.fromJSDate(instant, { zone: timeZone });
  // Luxon numbers the weekdays from 1 (Monday) to 7 (Sunday).
  return { weekday: localTime.weekday % 7, timeOfDay: localTime.toFormat('HH:mm', { locale: 'en-US' }) };
}

/** "at 08:12" or, if `now` is on another day in `timeZone`, "on Mon 11 Jan at 08:12". */
export function describeInstant(instant: Date, now: Date, timeZone: string): string {
  const localTime = DateTime.fromJSDate(instant, { zone: timeZone }).setLocale('en-GB');
  const isSameDay = localTime.hasSame(DateTime.fromJSDate(now, { zone: timeZone }), 'day');
  return localTime.toFormat(isSameDay ? "'at' HH:mm" : "'on' ccc d LLL 'at' HH:mm");
}

/** The calendar day `date` (YYYY-MM-DD) in `timeZone`. It has 23 or 25 hours at a daylight-saving change. */
export function getDayRange(date: string, timeZone: string): TimeRange {
  const start = DateTime.fromISO(date, { zone: timeZone });
  return { start: start.toJSDate(), end: start.plus({ days: 1 }).startOf('day').toJSDate() };
}
