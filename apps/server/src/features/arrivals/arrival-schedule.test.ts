import { ALL_WEEKDAYS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getWeekTime } from '../../local-time';
import { calculateNextDeadline } from './arrival-schedule';

const DAILY_SCHEDULE = { arrivalDeadline: '07:45', arrivalPausedUntil: null, days: [...ALL_WEEKDAYS] };

// In Europe/London, 28 March 2027 has 23 hours and 31 October 2027 has 25.
test.each([
  ['a deadline later today is next', {}, '2027-01-12T07:44:59Z', '2027-01-12T07:45Z'],
  ['a deadline that has just passed repeats tomorrow', {}, '2027-01-12T07:45Z', '2027-01-13T07:45Z'],
  ['inactive days are skipped', { days: [1, 2, 3, 4, 5] }, '2027-01-15T08:00Z', '2027-01-18T07:45Z'],
  ['a pause ends on its date', { arrivalPausedUntil: '2027-02-01' }, '2027-01-12T00:00Z', '2027-02-01T07:45Z'],
  ['a past pause has no effect', { arrivalPausedUntil: '2027-01-01' }, '2027-01-12T00:00Z', '2027-01-12T07:45Z'],
  ['the local time holds on a 23-hour day', {}, '2027-03-27T07:45Z', '2027-03-28T06:45Z'],
  ['the local time holds on a 25-hour day', {}, '2027-10-30T06:45Z', '2027-10-31T07:45Z'],
  ['a skipped time is due at the change', { arrivalDeadline: '01:30' }, '2027-03-28T00:00Z', '2027-03-28T01:00Z'],
  ['a repeated time is due only once', { arrivalDeadline: '01:30' }, '2027-10-31T01:15Z', '2027-11-01T01:30Z'],
])('%s', (_rule, overrides, after, expectedDeadline) => {
  const deadline = calculateNextDeadline({ ...DAILY_SCHEDULE, ...overrides }, 'Europe/London', new Date(after));

  expect(deadline).toEqual(new Date(expectedDeadline));
});

test('the next deadline is in the future, at the local time of an active day', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true }),
      fc.constantFrom('America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'Pacific/Kiritimati'),
      fc.constantFrom(...ALL_WEEKDAYS),
      (after, timeZone, weekday) => {
        const deadlineMs = Number(calculateNextDeadline({ ...DAILY_SCHEDULE, days: [weekday] }, timeZone, after));

        expect(deadlineMs).toBeGreaterThan(after.getTime());
        expect(getWeekTime(new Date(deadlineMs), timeZone)).toEqual({ weekday, timeOfDay: '07:45' });
      },
    ),
  );
});
