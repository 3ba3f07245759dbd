import { HOUR_MS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitIntoHours } from './split-range';

const timeRange = fc
  .tuple(fc.nat(100 * HOUR_MS), fc.integer({ min: 1, max: 25 * HOUR_MS }))
  .map(([startMs, durationMs]) => ({ start: new Date(startMs), end: new Date(startMs + durationMs) }));

test('the hours of a range cover it without overlap', () => {
  fc.assert(
    fc.property(timeRange, (range) => {
      const hours = splitIntoHours(range);

      expect([...hours.map(({ start }) => start), range.end]).toEqual([range.start, ...hours.map(({ end }) => end)]);
    }),
  );
});

test('each part lies within one UTC hour', () => {
  fc.assert(
    fc.property(timeRange, (range) => {
      const hours = splitIntoHours(range);

      const lastInstants = hours.map(({ end }) => new Date(end.getTime() - 1));
      expect(lastInstants.map((instant) => instant.getUTCHours())).toEqual(
        hours.map(({ start }) => start.getUTCHours()),
      );
    }),
  );
});

test('a range that ends before its start has no hours', () => {
  expect(splitIntoHours({ start: new Date(HOUR_MS), end: new Date(0) })).toEqual([]);
});
