import fc from 'fast-check';
import { addMilliseconds, ALL_WEEKDAYS, HOUR_MS } from '../src/time';

const HOURS_PER_WEEK = 7 * 24;
const WEEK_START = new Date('2027-01-10T00:00:00Z');

export const wholeHourArbitrary = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);

export const weekdaysArbitrary = fc.subarray([...ALL_WEEKDAYS], { minLength: 1 });

/** Time zones whose UTC offset is a whole number of hours. */
export const timeZoneArbitrary = fc.constantFrom('Asia/Ho_Chi_Minh', 'America/Los_Angeles', 'Pacific/Kiritimati');

/** A whole hour in a week without a daylight-saving change. */
export const instantArbitrary = fc
  .nat(HOURS_PER_WEEK)
  .map((hourCount) => addMilliseconds(WEEK_START, hourCount * HOUR_MS));

export function listHoursOfWeekAfter(start: Date) {
  return Array.from({ length: HOURS_PER_WEEK }, (_, hourIndex) => addMilliseconds(start, (hourIndex + 1) * HOUR_MS));
}
