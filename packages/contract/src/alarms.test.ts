import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  instantArbitrary,
  listHoursOfWeekAfter,
  timeZoneArbitrary,
  weekdaysArbitrary,
  wholeHourArbitrary,
} from '../test/schedule-arbitraries';
import { findNextAlarm, type Alarm } from './alarms';
import { ALL_WEEKDAYS } from './time';
import { convertToWeekTime, getWallClockTime } from './wall-clock';

const TUESDAY = 2;

function findRingTime(alarmFields: Partial<Alarm>[], now: Date | string, timeZone = 'Europe/London') {
  const defaults = { id: '', time: '06:30', days: [...ALL_WEEKDAYS], label: '', enabled: true };
  const alarms = alarmFields.map((fields) => ({ ...defaults, ...fields }));
  return findNextAlarm({ alarms, timeZone }, new Date(now))?.ringsAt;
}

test('a disabled alarm never rings', () => {
  expect(findRingTime([{ enabled: false }], '2027-01-12T06:00Z')).toBeUndefined();
});

test('a weekly alarm that has just rung is next due in 7 days', () => {
  expect(findRingTime([{ time: '06:30', days: [TUESDAY] }], '2027-01-12T06:30Z')).toEqual(
    new Date('2027-01-19T06:30Z'),
  );
});

test('an alarm keeps its wall-clock time on a daylight-saving day', () => {
  expect(findRingTime([{ time: '06:30' }], '2027-03-27T22:00Z')).toEqual(new Date('2027-03-28T06:30+01:00'));
});

test('an alarm in the skipped hour rings when that hour ends', () => {
  expect(findRingTime([{ time: '01:30' }], '2027-03-28T00:59:59Z')).toEqual(new Date('2027-03-28T02:00+01:00'));
});

test('an alarm in the repeated hour does not ring a second time', () => {
  expect(findRingTime([{ time: '01:30' }], '2027-10-31T01:10Z')).toEqual(new Date('2027-11-01T01:30Z'));
});

test("the next alarm rings at the first later hour that matches an alarm in the watch's time zone", () => {
  const alarmsArbitrary = fc.array(fc.record({ time: wholeHourArbitrary, days: weekdaysArbitrary }), { maxLength: 5 });
  fc.assert(
    fc.property(alarmsArbitrary, instantArbitrary, timeZoneArbitrary, (alarms, now, timeZone) => {
      const expectedInstant = listHoursOfWeekAfter(now).find((instant) => {
        const { weekday, timeOfDay } = convertToWeekTime(getWallClockTime(instant, timeZone));
        return alarms.some(({ time, days }) => time === timeOfDay && days.includes(weekday));
      });

      expect(findRingTime(alarms, now, timeZone)).toEqual(expectedInstant);
    }),
  );
});
