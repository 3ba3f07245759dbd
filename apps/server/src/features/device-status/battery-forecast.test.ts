import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FORECAST_RESOLUTION_MS, forecastEmptyTime, MAX_FORECAST_MS } from './battery-forecast';

const NOW = new Date('2027-01-12T10:00:00Z');

/** Readings `intervalMin` apart, of which the last is at `NOW`. */
function buildReadings(levels: number[], intervalMin = 15) {
  return levels.map((batteryPct, index) => ({
    batteryPct,
    recordedAt: addMilliseconds(NOW, (index + 1 - levels.length) * intervalMin * MINUTE_MS),
  }));
}

test('a steady discharge is extrapolated to 0%', () => {
  expect(forecastEmptyTime(buildReadings([24, 22, 20, 18, 16]), NOW)).toEqual(new Date('2027-01-12T12:00:00Z'));
});

test('the readings before a charge are ignored', () => {
  const readings = buildReadings([9, 3, 14, 22, 20, 18, 16]);

  expect(forecastEmptyTime(readings, NOW)).toEqual(new Date('2027-01-12T12:00:00Z'));
});

test('the time spent full on the charger does not lower the rate', () => {
  const readings = buildReadings([100, 100, 100, 100, 95, 90]);

  expect(forecastEmptyTime(readings, NOW)).toEqual(new Date('2027-01-12T14:30:00Z'));
});

test.each([
  ['no readings', []],
  ['two readings', buildReadings([24, 16], 60)],
  ['less than 30 minutes of readings', buildReadings([24, 22, 20, 18, 16], 5)],
  ['a discharge of less than 3 points', buildReadings([12, 11, 11, 10])],
  ['a rising level', buildReadings([10, 20, 30, 40])],
  ['a sudden drop', buildReadings([86, 85, 84, 83, 14])],
  ['a battery that lasts more than 8 hours', buildReadings([54, 53, 52, 51, 50])],
])('there is no forecast from %s', (_description, readings) => {
  expect(forecastEmptyTime(readings, NOW)).toBeNull();
});

test('there is no forecast once the newest reading is old', () => {
  const readings = buildReadings([24, 22, 20, 18, 16]);

  expect(forecastEmptyTime(readings, addMilliseconds(NOW, 32 * MINUTE_MS))).toBeNull();
});

test('a forecast is always within the next 8 hours', () => {
  const levelsArbitrary = fc.array(fc.integer({ min: 0, max: 100 })).map((levels) => levels.sort((a, b) => b - a));
  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      const emptyAt = forecastEmptyTime(buildReadings(levels), NOW);
      fc.pre(emptyAt !== null);

      expect(emptyAt.getTime()).toBeGreaterThan(NOW.getTime());
      expect(emptyAt.getTime()).toBeLessThanOrEqual(NOW.getTime() + MAX_FORECAST_MS);
    }),
  );
});

test('for whole-percent readings of a constant rate, the error is at most 15% plus the resolution', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 10 }), fc.integer({ min: 120, max: 400 }), (pctPerHour, remainingMin) => {
      const levels = Array.from({ length: 181 }, (_, minute) => (pctPerHour * (remainingMin + 180 - minute)) / 60);

      const emptyAt = forecastEmptyTime(buildReadings(levels.map(Math.round), 1), NOW);

      const remainingMs = remainingMin * MINUTE_MS;
      const errorMs = Math.abs(Number(emptyAt) - NOW.getTime() - remainingMs);
      expect(errorMs).toBeLessThanOrEqual(0.15 * remainingMs + FORECAST_RESOLUTION_MS);
    }),
  );
});
