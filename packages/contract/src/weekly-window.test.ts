import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALL_WEEKDAYS } from './time';
import { isWithinWeeklyWindow } from './weekly-window';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];
const HOURS_OF_DAY = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
const HOURS_OF_WEEK = ALL_WEEKDAYS.flatMap((weekday) => HOURS_OF_DAY.map((timeOfDay) => ({ weekday, timeOfDay })));

test.for([
  ['06:59', false],
  ['07:00', true],
  ['16:59', true],
  ['17:00', false],
] as const)('a window includes its start and excludes its end: %s is %s', ([timeOfDay, isExpectedWithin]) => {
  const window = { days: [MONDAY], startTime: '07:00', endTime: '17:00' };

  expect(isWithinWeeklyWindow(window, { weekday: MONDAY, timeOfDay })).toBe(isExpectedWithin);
});

test('a window across midnight belongs to the day on which it starts', () => {
  const window = { days: [SATURDAY], startTime: '23:00', endTime: '01:00' };

  expect(HOURS_OF_WEEK.filter((time) => isWithinWeeklyWindow(window, time))).toEqual([
    { weekday: SUNDAY, timeOfDay: '00:00' },
    { weekday: SATURDAY, timeOfDay: '23:00' },
  ]);
});

test('a window covers its duration once for each of its days', () => {
  fc.assert(
    fc.property(
      fc.subarray([...ALL_WEEKDAYS]),
      fc.nat(23),
      fc.integer({ min: 1, max: 24 }),
      (days, startHour, hourCount) => {
        const window = {
          days,
          startTime: HOURS_OF_DAY[startHour],
          endTime: HOURS_OF_DAY[(startHour + hourCount) % 24],
        };

        expect(HOURS_OF_WEEK.filter((time) => isWithinWeeklyWindow(window, time))).toHaveLength(
          days.length * hourCount,
        );
      },
    ),
  );
});
