import { HOUR_MS } from '@family-safety/contract/time';
import { expect, test } from 'vitest';
import { getDayRange, getWeekTime } from './local-time';

test.for([
  ['2027-03-28', 'Europe/Berlin', 23],
  ['2027-10-31', 'Europe/Berlin', 25],
  // This day has no midnight: it starts at 01:00.
  ['2026-09-06', 'America/Santiago', 23],
] as const)('%s in %s has %d hours', ([date, timeZone, expectedHourCount]) => {
  const { start, end } = getDayRange(date, timeZone);

  expect((end.getTime() - start.getTime()) / HOUR_MS).toBe(expectedHourCount);
});

test('Sunday in the given time zone is weekday 0', () => {
  expect(getWeekTime(new Date('2027-01-09T17:05:00Z'), 'Asia/Ho_Chi_Minh')).toEqual({ weekday: 0, timeOfDay: '00:05' });
});
