import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { buildInstant, NOW } from '../../test/factories';
import { formatAge, formatTimer } from './durations';

test.each([
  [-MINUTE_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [MINUTE_MS, '1 min ago'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 h ago'],
  [2 * DAY_MS - 1, '47 h ago'],
  [2 * DAY_MS, '2 days ago'],
])('an age of %i ms is formatted as "%s"', (ageMs, expectedText) => {
  expect(formatAge(buildInstant(-ageMs), NOW)).toBe(expectedText);
});

test.each([
  [-SECOND_MS, '0:00'],
  [5 * SECOND_MS, '0:05'],
  [MINUTE_MS - 1, '1:00'],
  [102 * SECOND_MS, '1:42'],
])('a timer of %i ms is formatted as "%s"', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});
