import { calculateHaversineDistanceM } from '@family-safety/contract/geometry';
import { findContainingPlace } from '@family-safety/simulated-watch/town';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { CHILD_PROFILES, MAI } from './demo-profiles';
import { DEMO_TOWN } from './demo-town';
import { generateHistory } from './generate-history';

// The clocks go forward on the Sunday of this week.
const MONDAY = DateTime.fromISO('2027-03-22', { zone: 'Europe/Berlin' });
const NEXT_MONDAY = MONDAY.plus({ weeks: 1 });

function generateSingleReport(time: DateTime) {
  return generateHistory(MAI, time, time.plus({ minutes: 1 }))[0];
}

function listSteps(reports: ReturnType<typeof generateHistory>) {
  return reports.slice(1).map((report, index) => ({
    durationS: (Date.parse(report.t) - Date.parse(reports[index].t)) / 1000,
    distanceM: calculateHaversineDistanceM(reports[index], report),
  }));
}

test('a child is at school on a weekday morning', () => {
  const report = generateSingleReport(MONDAY.set({ hour: 8 }));

  expect(findContainingPlace(DEMO_TOWN, report)).toBe('school');
});

test('a child is never at school at the weekend', () => {
  const reports = generateHistory(MAI, MONDAY.plus({ days: 5 }), NEXT_MONDAY);

  expect(reports.map((report) => findContainingPlace(DEMO_TOWN, report))).not.toContain('school');
});

test('a child spends the night at home on Wi-Fi', () => {
  const report = generateSingleReport(MONDAY.set({ hour: 3 }));

  expect([findContainingPlace(DEMO_TOWN, report), report.src]).toEqual(['home', 'wifi']);
});

test('the battery drains by day and charges in the evening', () => {
  const batteryPcts = [6, 13, 19, 23].map((hour) => generateSingleReport(MONDAY.set({ hour })).bat);

  expect(batteryPcts).toEqual([100, 73, 46, 100]);
});

test('reports are a minute apart, except for a gap on every third day', () => {
  const steps = listSteps(generateHistory(MAI, MONDAY.plus({ days: 1 }), NEXT_MONDAY));

  expect(steps.filter(({ durationS }) => durationS !== 60)).toHaveLength(2);
});

test.each(CHILD_PROFILES)('$childName never moves faster than 2 m/s between precise positions', (profile) => {
  const reports = generateHistory(profile, MONDAY, NEXT_MONDAY).filter(({ src }) => src !== 'cell');

  const speeds = listSteps(reports).map(({ distanceM, durationS }) => distanceM / durationS);

  expect(Math.max(...speeds)).toBeLessThan(2);
});

test('two consecutive periods give the same reports as the whole period', () => {
  const [middle, end] = [MONDAY.plus({ hours: 16.3 }), MONDAY.plus({ days: 2 })];

  const reports = [...generateHistory(MAI, MONDAY, middle), ...generateHistory(MAI, middle, end)];

  expect(reports).toEqual(generateHistory(MAI, MONDAY, end));
});
