import fc from 'fast-check';
import { buildHealthDay } from '../../../test/health-factory';
import { addCalendarDays } from '../../formatting/date-formatter';
import { describeGoalDays } from './health-descriptions';
import { calculateAverage, calculateSleepMin, getWeekRange, listWeekTotals } from './health-week';

const TODAY = '2027-01-12';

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

test('a day without data does not count as a missed goal', () => {
  const days = [buildHealthDay({ date: '2027-01-11', steps: 6000 }), buildHealthDay({ date: TODAY, steps: 0 })];

  const description = describeGoalDays(listWeekTotals(days, getWeekRange(TODAY, TODAY)), 6000);

  expect(description).toBe('Goal reached on 1 of 2 days with data');
});
