import { buildGap, buildStay, buildTrip, SCHOOL_ZONE } from '../../../test/timeline-factory';
import { createDateFormatter } from '../../formatting/date-formatter';
import { describeSegment } from './describe-segment';

const formatter = createDateFormatter({ languageTag: 'en-GB', timeZone: 'Asia/Ho_Chi_Minh', uses24HourClock: true });
const OPTIONS = { formatter, isOngoing: false };

test.each([
  { overrides: { zone: SCHOOL_ZONE }, title: 'School', detail: '1 h 4 min' },
  { overrides: {}, title: 'Lotus Park', detail: '1 h 4 min · Tamarind Avenue' },
  { overrides: { address: 'Near Huế', accuracyM: 151 }, title: 'Near Huế', detail: '1 h 4 min · Approximate area' },
  { overrides: { address: null }, title: '10.77500, 106.70500', detail: '1 h 4 min' },
])('a stay with $overrides is titled "$title"', ({ overrides, title, detail }) => {
  const description = describeSegment(buildStay('16:26', '17:30', overrides), OPTIONS);

  expect(description).toMatchObject({ title, detail });
});

test.each([
  { startTime: '16:26', endTime: '17:30', isOngoing: false, expectedPeriod: '16:26 – 17:30' },
  { startTime: '16:26', endTime: '16:26', isOngoing: false, expectedPeriod: '16:26' },
  { startTime: '16:26', endTime: '17:30', isOngoing: true, expectedPeriod: 'since 16:26' },
  { startTime: '16:26', endTime: '23:59', isOngoing: false, expectedPeriod: 'from 16:26' },
  { startTime: '00:00', endTime: '10:20', isOngoing: false, expectedPeriod: 'until 10:20' },
  { startTime: '00:00', endTime: '10:20', isOngoing: true, expectedPeriod: 'until now' },
  { startTime: '00:00', endTime: '23:59', isOngoing: false, expectedPeriod: 'all day' },
])('a stay from $startTime to $endTime with isOngoing=$isOngoing reads "$expectedPeriod"', (testCase) => {
  const { startTime, endTime, isOngoing, expectedPeriod } = testCase;

  const { period } = describeSegment(buildStay(startTime, endTime), { formatter, isOngoing });

  expect(period).toBe(expectedPeriod);
});

test.each([
  { distanceM: 644, expectedTitle: 'Walked 640 m' },
  { distanceM: 996, expectedTitle: 'Walked 1 km' },
  { distanceM: 1080, expectedTitle: 'Walked 1.1 km' },
  { distanceM: 1081, expectedTitle: 'Travelled 1.1 km' },
])('a trip of $distanceM m in 10 min is titled "$expectedTitle"', ({ distanceM, expectedTitle }) => {
  const { title } = describeSegment(buildTrip('10:00', '10:10', { distanceM }), OPTIONS);

  expect(title).toBe(expectedTitle);
});

test('a gap is described with its duration', () => {
  const description = describeSegment(buildGap('16:05', '16:26'), OPTIONS);

  expect(description).toEqual({ title: 'No signal from the watch', detail: '21 min', period: '16:05 – 16:26' });
});
