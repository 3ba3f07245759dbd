import * as v from 'valibot';
import { createIntegerSchema } from './primitives';
import { findSupportedTimeZone } from './time-zone-names';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Rejects a day that its month does not have, such as 2027-02-30, which `Date` would roll over into March. */
export function isExistingDate(isoDate: string): boolean {
  return new Date(isoDate).getUTCDate() === Number(isoDate.slice(8));
}

function isIanaTimeZone(timeZone: string): boolean {
  // Newer runtimes also accept a UTC offset such as "+07:00", which has no daylight-saving rules.
  return /^[a-z]/i.test(timeZone) && findSupportedTimeZone(timeZone) !== undefined;
}

export const CalendarDateSchema = v.pipe(
  v.string('Choose a date'),
  v.isoDate('Choose a date'),
  v.check((isoDate) => isoDate >= '1900' && isExistingDate(isoDate), 'Choose a real date'),
);

export const TimeOfDaySchema = v.pipe(v.string(), v.isoTime('Enter a time such as 07:30'));

export const TimeZoneSchema = v.pipe(
  v.string(),
  v.check(isIanaTimeZone, 'Choose a time zone such as Asia/Ho_Chi_Minh'),
);

/** Weekday 0 is Sunday. */
export const ALL_WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** Outputs the weekdays sorted and without duplicates. */
export const WeekdaysSchema = v.pipe(
  v.array(createIntegerSchema(0, 6)),
  v.minLength(1, 'Choose at least one day'),
  v.transform((days) => ALL_WEEKDAYS.filter((day) => days.includes(day))),
);
