import { isQuietWeekTime } from '@family-safety/contract/quiet-hours';
import { ALL_WEEKDAYS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { calculateDurationMin, convertToMinutes, listQuietSpans } from './quiet-spans';

const [FRIDAY, SATURDAY] = [5, 6];

test('a block across midnight is split between the day on which it starts and the next', () => {
  const blocks = [{ start: '21:00', end: '06:30', days: [FRIDAY], enabled: true }];

  expect([listQuietSpans(blocks, FRIDAY), listQuietSpans(blocks, SATURDAY)]).toEqual([
    [{ startMin: 21 * 60, endMin: 24 * 60 }],
    [{ startMin: 0, endMin: 6.5 * 60 }],
  ]);
});

test('the duration of a block across midnight includes both days', () => {
  expect(calculateDurationMin('21:00', '06:30')).toBe(9.5 * 60);
});

test('overlapping blocks form one span', () => {
  const blocks = [
    { start: '08:00', end: '12:00', days: [FRIDAY], enabled: true },
    { start: '11:00', end: '15:00', days: [FRIDAY], enabled: true },
  ];

  expect(listQuietSpans(blocks, FRIDAY)).toEqual([{ startMin: 8 * 60, endMin: 15 * 60 }]);
});

test('a quiet minute lies in exactly one span, and any other minute in none', () => {
  const timeArbitrary = fc.nat(24 * 60 - 1).map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  const blocksArbitrary = fc.array(
    fc.record({
      start: timeArbitrary,
      end: timeArbitrary,
      days: fc.subarray([...ALL_WEEKDAYS]),
      enabled: fc.boolean(),
    }),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(blocksArbitrary, fc.nat(6), timeArbitrary, (blocks, weekday, timeOfDay) => {
      const minute = convertToMinutes(timeOfDay);

      const spans = listQuietSpans(blocks, weekday).filter(
        ({ startMin, endMin }) => startMin <= minute && minute < endMin,
      );

      expect(spans).toHaveLength(isQuietWeekTime(blocks, { weekday, timeOfDay }) ? 1 : 0);
    }),
    { seed: 1 },
  );
});
