import { TimeZoneSchema } from '@family-safety/contract/time';
import * as v from 'valibot';
import { createDateFormatter } from './date-formatter';

const PHONE_TIME_ZONE = 'Asia/Tashkent';
const UNKNOWN_TIME_ZONES = ['Europe/Kyiv', 'Asia/Qostanay'];

const NodeDateTimeFormat = Intl.DateTimeFormat;

/** `Intl.DateTimeFormat` as Hermes implements it on an Android phone with old time zone data. */
function createAndroidFormat(languageTag: string, options: Intl.DateTimeFormatOptions) {
  const { timeZone = PHONE_TIME_ZONE, hourCycle } = options;
  if (UNKNOWN_TIME_ZONES.includes(timeZone)) throw new RangeError('Invalid timezone name!');
  return new NodeDateTimeFormat(languageTag, {
    ...options,
    timeZone,
    hourCycle: hourCycle === 'h23' ? 'h24' : hourCycle,
  });
}

function createFormatter(timeZone: string) {
  return createDateFormatter({ languageTag: 'en-GB', timeZone, uses24HourClock: true });
}

const formatConstructor = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createAndroidFormat);

afterAll(() => formatConstructor.mockRestore());

test('a time in the hour after midnight has the hour 00', () => {
  expect(createFormatter('UTC').formatTime('2027-01-12T00:24:00Z')).toBe('00:24');
});

test('a time of day in the hour after midnight has the hour 00', () => {
  expect(createFormatter('UTC').formatTimeOfDay('00:30')).toBe('00:30');
});

test('a time in an unknown time zone is formatted with an equivalent name', () => {
  expect(createFormatter('Europe/Kyiv').formatTime('2027-01-12T10:00:00Z')).toBe('12:00');
});

test('a calendar date in an unknown time zone is calculated with an equivalent name', () => {
  expect(createFormatter('Europe/Kyiv').getCalendarDate('2027-01-12T21:00:00Z')).toBe('2027-01-12');
});

test("an unknown time zone without an equivalent name falls back to the phone's", () => {
  expect(createFormatter('Asia/Qostanay').formatTime('2027-01-12T10:00:00Z')).toBe('15:00');
});

test('a form accepts an unknown time zone that has an equivalent name', () => {
  expect(v.is(TimeZoneSchema, 'Europe/Kyiv')).toBe(true);
});

test('formatters with the same settings share one native format', () => {
  createFormatter('Europe/London').formatTime(0);
  formatConstructor.mockClear();

  createFormatter('Europe/London').formatTime(0);

  expect(formatConstructor).not.toHaveBeenCalled();
});
