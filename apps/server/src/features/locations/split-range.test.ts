import { HOUR_MS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bisectRange, listHourStarts } from './split-range';

const timeRange = fc
  .tuple(fc.nat(100 * HOUR_MS), fc.nat(25 * HOUR_MS))
  .map(([startMs, durationMs]) => ({ start: new Date(startMs), end: new Date(startMs + durationMs) }));

test('the halves of a range cover it without overlap', () => {
  fc.assert(
    fc.property(timeRange, (range) => {
      const halves = bisectRange(range);

      expect([...halves.map((half) => half.start), range.end]).toEqual([
        range.start,
        ...halves.map((half) => half.end),
      ]);
      expect(halves.every((half) => half.start <= half.end)).toBe(true);
    }),
  );
});

test('a day in a time zone with a 45-minute offset is split at a whole UTC hour', () => {
  const [firstHalf] = bisectRange({ start: new Date('2027-01-10T18:15Z'), end: new Date('2027-01-11T18:15Z') });

  expect(firstHalf.end).toEqual(new Date('2027-01-11T06:00Z'));
});

test('a range that ends before its start has no hours', () => {
  expect(listHourStarts({ start: new Date(HOUR_MS), end: new Date(0) })).toEqual([]);
});
