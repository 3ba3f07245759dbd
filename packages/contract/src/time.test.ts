import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CalendarDateSchema, TimeOfDaySchema, TimeZoneSchema, WeekdaysSchema } from './time';

test.for(['2027-02-29', '2027-04-31', '0000-01-01', '12/01/2027', '2027-1-5'])('%s is not a calendar date', (text) => {
  expect(v.is(CalendarDateSchema, text)).toBe(false);
});

test('the leap day of a leap year is a calendar date', () => {
  expect(v.is(CalendarDateSchema, '2028-02-29')).toBe(true);
});

test.for(['24:00', '07:60', '07:30:00'])('%s is not a time of day', (text) => {
  expect(v.is(TimeOfDaySchema, text)).toBe(false);
});

test.for(['Mars/Olympus', '+07:00', ''])('%j is not a time zone', (text) => {
  expect(v.is(TimeZoneSchema, text)).toBe(false);
});

test('weekdays are sorted and deduplicated', () => {
  expect(v.parse(WeekdaysSchema, [5, 1, 5, 0])).toEqual([0, 1, 5]);
});
