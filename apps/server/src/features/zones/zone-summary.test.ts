import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { DEFAULT_START_TIME } from '../../../test/fake-clock';
import type { LocationPointRow } from '../locations/locations.tables';
import { calculateZoneState, hasZoneStateChanged } from './zone-rule';
import { mayAffectZones, summarizeZones, type SummarizedZone } from './zone-summary';

function buildZone(overrides: Partial<SummarizedZone>) {
  const state = { lastInside: false, enteredAt: null, isNearBoundary: false, isUncertain: false };
  return { ...buildPosition(0), radiusM: 100, ...state, hasMissedDeadline: false, ...overrides };
}

function buildPoint(distanceM: number, accuracyM: number) {
  return { ...buildPosition(distanceM), accuracyM, recordedAt: DEFAULT_START_TIME } as LocationPointRow;
}

const zoneArbitrary = fc
  .record({
    distanceM: fc.nat(600),
    radiusM: fc.integer({ min: 100, max: 300 }),
    lastInside: fc.constantFrom(true, false, null),
    isNearBoundary: fc.boolean(),
  })
  .map(({ distanceM, ...fields }) => buildZone({ ...buildPosition(distanceM), ...fields }));

test('a summary selects exactly the points that change the state of a zone', () => {
  fc.assert(
    fc.property(fc.array(zoneArbitrary, { maxLength: 3 }), fc.nat(600), fc.nat(300), (zones, distanceM, accuracyM) => {
      const point = buildPoint(distanceM, accuracyM);
      const hasChange = zones.some((zone) => hasZoneStateChanged(zone, calculateZoneState(zone, point)));

      expect(mayAffectZones(summarizeZones(zones), point)).toBe(hasChange);
    }),
    { numRuns: 2000 },
  );
});

test.for(['isUncertain', 'hasMissedDeadline'])('a summary selects every point while a zone has %s', (fieldName) => {
  const summary = summarizeZones([buildZone({}), buildZone({ [fieldName]: true })]);

  expect(mayAffectZones(summary, buildPoint(1000, 500))).toBe(true);
});
