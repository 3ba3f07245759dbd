import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateBackoffDelayMs, MAX_BACKOFF_DELAY_MS } from './backoff';

test('the delay doubles with each retry', () => {
  expect([0, 1, 2, 3].map((retryCount) => calculateBackoffDelayMs(retryCount, 1))).toEqual([1000, 2000, 4000, 8000]);
});

test('the delay never exceeds its maximum', () => {
  fc.assert(
    fc.property(fc.nat(), fc.double({ min: 0, max: 1, noNaN: true }), (retryCount, randomFraction) => {
      expect(calculateBackoffDelayMs(retryCount, randomFraction)).toBeLessThanOrEqual(MAX_BACKOFF_DELAY_MS);
    }),
  );
});
