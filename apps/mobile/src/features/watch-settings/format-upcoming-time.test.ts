import { createDateFormatter } from '../../formatting/date-formatter';
import { formatUpcomingTime } from './format-upcoming-time';

const formatter = createDateFormatter({ languageTag: 'en-GB', timeZone: 'Europe/London', uses24HourClock: true });

test.each([
  ['2027-01-12T17:30Z', '17:30'],
  ['2027-01-13T10:00Z', '10:00 tomorrow'],
  ['2027-01-15T10:00Z', '10:00 on Friday'],
  ['2027-01-19T10:00Z', '10:00 next Tuesday'],
])('on Tuesday 12 January, %s reads "%s"', (instant, expectedText) => {
  expect(formatUpcomingTime(new Date(instant), new Date('2027-01-12T12:00Z'), formatter)).toBe(expectedText);
});

test('a 23-hour daylight-saving day is still "tomorrow" late on the evening before', () => {
  const text = formatUpcomingTime(new Date('2027-03-28T10:00+01:00'), new Date('2027-03-27T23:30Z'), formatter);

  expect(text).toBe('10:00 tomorrow');
});
