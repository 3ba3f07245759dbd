import fc from 'fast-check';
import { buildHealthDay } from '../../../test/health-factory';
import { addCalendarDays } from '../../formatting/date-formatter';
import { abbreviateSteps, describeTargetDays } from './health-descriptions';
import {
  calculateAverage,
  calculateDailyAverage,
  calculateSleepMin,
  getWeekRange,
  listWeekTotals,
} from './health-week';

const TODAY = '2027-01-12';

/** The last of `stepCounts` is today's. */
function buildStepDays(stepCounts: (number | null)[]) {
  return stepCounts.map((steps, index) =>
    buildHealthDay({ date: addCalendarDays(TODAY, index + 1 - stepCounts.length), steps }),
  );
}

test('the current week ends today', () => {
  expect(getWeekRange('2027-01-06', TODAY)).toEqual({ from: '2027-01-06', to: TODAY });
});

test('the week of any past date lists that date once', () => {
  fc.assert(
    fc.property(fc.nat(2000), (dayAge) => {
      const date = addCalendarDays(TODAY, -dayAge);

      const week = listWeekTotals([], getWeekRange(date, TODAY));

      expect(week.filter((day) => day.date === date)).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test.each([
  { values: [4000, null, 8000], expectedAverage: 6000 },
  { values: [4000, 0, 8000], expectedAverage: 4000 },
  { values: [null, null], expectedAverage: null },
])('the average of $values is $expectedAverage', ({ values, expectedAverage }) => {
  expect(calculateAverage(values)).toBe(expectedAverage);
});

test('time awake does not count as sleep', () => {
  const day = buildHealthDay({ sleepDeepMin: 150, sleepLightMin: 400, awakeMin: 20 });

  expect(calculateSleepMin(day)).toBe(550);
});

test('sleep is unknown on a watch that only counts steps', () => {
  expect(calculateSleepMin(buildHealthDay())).toBeNull();
});

test("today's unfinished total does not lower the daily average", () => {
  expect(calculateDailyAverage(buildStepDays([7000, 9000, 200]), 'steps', TODAY)).toBe(8000);
});

test.each([
  ['a day without data is not a missed goal', [6000, null, 100, null], '1 of 2 days'],
  ['today is not a missed goal yet', [6000, 100], '1 of 1 day'],
  ['today counts once it reaches the goal', [100, 6000], '1 of 2 days'],
  ['the first day has no goal count until it reaches the goal', [100], null],
])('%s', (_rule, stepCounts, expectedText) => {
  expect(describeTargetDays(buildStepDays(stepCounts), { field: 'steps', target: 6000 }, TODAY)).toBe(expectedText);
});

test.each([
  [840, '840'],
  [5990, '5.9k'],
  [12_900, '12k'],
])('%i steps are abbreviated as %s', (steps, expectedText) => {
  expect(abbreviateSteps(steps, String)).toBe(expectedText);
});
