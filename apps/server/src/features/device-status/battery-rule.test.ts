import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trackBattery } from './battery-rule';

const UNKNOWN_STATE = { batteryPct: null, batteryRecordedAtMs: null, isBatteryLow: false };
const levelsArbitrary = fc.array(fc.integer({ min: 0, max: 30 }));

function buildReadings(levels: number[]) {
  return levels.map((batteryPct, index) => ({ batteryPct, recordedAt: new Date(index) }));
}

test.each([
  { rule: '15% is not low', levels: [16, 15], expectedLevels: [] },
  { rule: 'a first reading below 15% alerts', levels: [14], expectedLevels: [14] },
  { rule: 'a further discharge does not alert again', levels: [14, 9, 0], expectedLevels: [14] },
  { rule: 'a recovery to 19% allows no new alert', levels: [14, 19, 13], expectedLevels: [14] },
  { rule: 'a recovery to 20% allows a new alert', levels: [14, 20, 13], expectedLevels: [14, 13] },
])('$rule', ({ levels, expectedLevels }) => {
  const { alertingReadings } = trackBattery(UNKNOWN_STATE, buildReadings(levels));

  expect(alertingReadings.map(({ batteryPct }) => batteryPct)).toEqual(expectedLevels);
});

test('the alerts do not depend on how the readings are split into batches', () => {
  fc.assert(
    fc.property(levelsArbitrary, fc.nat(10), (levels, splitIndex) => {
      const readings = buildReadings(levels);

      const firstBatch = trackBattery(UNKNOWN_STATE, readings.slice(0, splitIndex));
      const secondBatch = trackBattery(firstBatch.state, readings.slice(splitIndex));

      const expectedReadings = trackBattery(UNKNOWN_STATE, readings).alertingReadings;
      expect([...firstBatch.alertingReadings, ...secondBatch.alertingReadings]).toEqual(expectedReadings);
    }),
  );
});

test('repeated readings change nothing', () => {
  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      const { state } = trackBattery(UNKNOWN_STATE, buildReadings(levels));

      expect(trackBattery(state, buildReadings(levels))).toEqual({ state, alertingReadings: [] });
    }),
  );
});
