import { buildGap, buildStay, buildTrip, HOME_POSITION } from '../../../test/timeline-factory';
import { createDateFormatter } from '../../formatting/date-formatter';
import { formatDayTitle, summarizeDay } from './describe-day';

test.each([
  { date: '2027-01-12', expectedTitle: "Mai's day so far" },
  { date: '2027-01-06', expectedTitle: "Mai's Wednesday" },
  { date: '2027-01-05', expectedTitle: "Mai's 5 January" },
])('on 2027-01-12, $date is titled "$expectedTitle"', ({ date, expectedTitle }) => {
  const formatter = createDateFormatter({ languageTag: 'en-GB', timeZone: 'UTC', uses24HourClock: true });

  const title = formatDayTitle('Mai', { date, today: '2027-01-12' }, formatter);

  expect(title).toBe(expectedTitle);
});

test('the summary counts a place that was visited twice once, and adds up the trips', () => {
  const segments = [
    buildStay('00:00', '07:20', HOME_POSITION),
    buildTrip('07:20', '07:32'),
    buildStay('07:32', '16:00'),
    buildTrip('16:00', '16:12'),
    buildStay('16:12', '23:59', HOME_POSITION),
  ];

  expect(summarizeDay(segments)).toBe('2 places · 1.3 km');
});

test('a gap adds no distance to the summary', () => {
  expect(summarizeDay([buildStay('07:32', '16:05'), buildGap('16:05', '16:26')])).toBe('1 place');
});
