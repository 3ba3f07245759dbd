import { addMilliseconds, HOUR_MS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { NOW } from '../../test/factories';
import { addCalendarDays, createDateFormatter } from './date-formatter';

const SETTINGS = { languageTag: 'en-GB', timeZone: 'Asia/Ho_Chi_Minh', uses24HourClock: true };
const formatter = createDateFormatter(SETTINGS);

test("a time is formatted in the formatter's time zone", () => {
  expect(formatter.formatTime('2027-01-12T08:05:00Z')).toBe('15:05');
});

test("the phone's 12-hour setting overrides the locale's default", () => {
  const { formatTime } = createDateFormatter({ ...SETTINGS, uses24HourClock: false });

  expect(formatTime('2027-01-12T05:05:00Z')).toMatch(/^12:05\spm$/);
});

test('a time of day is not shifted by the time zone', () => {
  expect(formatter.formatTimeOfDay('21:30')).toBe('21:30');
});

test('a calendar date is not shifted by a time zone west of UTC', () => {
  const { formatCalendarDate } = createDateFormatter({ ...SETTINGS, timeZone: 'America/Los_Angeles' });

  expect(formatCalendarDate('2027-01-12')).toMatch(/^Tuesday,? 12 January$/);
});

test('getCalendarDate returns a Gregorian date in ASCII digits in any locale', () => {
  const { getCalendarDate } = createDateFormatter({ ...SETTINGS, languageTag: 'fa-IR' });

  expect(getCalendarDate(NOW)).toBe('2027-01-12');
});

test('the calendar date in Asia/Ho_Chi_Minh is the UTC date 7 hours later', () => {
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  const property = fc.property(instants, (instant) => {
    expect(formatter.getCalendarDate(instant)).toBe(
      addMilliseconds(instant, 7 * HOUR_MS)
        .toISOString()
        .slice(0, 10),
    );
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  ['2027-01-12', /^Today$/],
  ['2027-01-11', /^Yesterday$/],
  ['2027-01-10', /^Sunday,? 10 January$/],
])('on 12 January, the day %s matches %s', (calendarDate, expectedText) => {
  expect(formatter.formatRelativeDay(calendarDate, NOW)).toMatch(expectedText);
});

test.each([
  ['2027-01-12T10:06:00+07:00', 'at 10:06'],
  ['2027-01-11T23:59:00+07:00', 'yesterday at 23:59'],
  ['2027-01-10T15:00:00+07:00', 'on 10 Jan at 15:00'],
  ['2027-01-14T15:00:00+07:00', 'on 14 Jan at 15:00'],
])('on 12 January, the moment %s is formatted as "%s"', (instant, expectedText) => {
  expect(formatter.formatMoment(instant, NOW)).toBe(expectedText);
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
])('%s plus %i days is %s', (calendarDate, dayCount, expectedDate) => {
  expect(addCalendarDays(calendarDate, dayCount)).toBe(expectedDate);
});
