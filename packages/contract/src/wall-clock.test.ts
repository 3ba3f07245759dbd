import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMilliseconds, MINUTE_MS } from './time';
import { getWallClockTime, resolveWallClockTime } from './wall-clock';

const DAYLIGHT_SAVING_CHANGES = [
  ['Europe/London', '2027-03-28T01:00:00Z'],
  ['Europe/London', '2027-10-31T01:00:00Z'],
  ['America/Santiago', '2027-04-04T03:00:00Z'],
  ['America/Santiago', '2027-09-05T04:00:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00Z'],
  ['Pacific/Auckland', '2027-09-25T14:00:00Z'],
] as const;

test('the hour after midnight is hour 00 of the local date', () => {
  expect(getWallClockTime(new Date('2027-01-12T17:05:59Z'), 'Asia/Ho_Chi_Minh')).toBe('2027-01-13T00:05');
});

test('a skipped time resolves to the daylight-saving change', () => {
  expect(resolveWallClockTime('2027-03-28T01:30', 'Europe/London')).toEqual(new Date('2027-03-28T01:00:00Z'));
});

test('a repeated time resolves to its first occurrence', () => {
  expect(resolveWallClockTime('2027-10-31T01:30', 'Europe/London')).toEqual(new Date('2027-10-31T00:30:00Z'));
});

test('every existing time near a daylight-saving change resolves to an instant that shows it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...DAYLIGHT_SAVING_CHANGES),
      fc.integer({ min: -2000, max: 2000 }),
      ([timeZone, changedAt], offsetMin) => {
        const time = getWallClockTime(addMilliseconds(new Date(changedAt), offsetMin * MINUTE_MS), timeZone);

        expect(getWallClockTime(resolveWallClockTime(time, timeZone), timeZone)).toBe(time);
      },
    ),
  );
});
