import { ZoneInputSchema } from '@family-safety/contract/zones';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { buildPosition, buildZoneInput } from '../../../test/factories';
import { DEFAULT_START_TIME } from '../../../test/fake-clock';
import type { LocationPointRow } from '../locations/locations.tables';
import { trackZones } from './track-zones';
import { UNKNOWN_ZONE_STATE } from './zone-rule';
import type { SafeZoneRow } from './zones.tables';

const TIME_ZONE = 'Asia/Ho_Chi_Minh';

/** With the default `accuracyM` of 20, this zone's jitter margin ends at 150 m. */
function buildZone(overrides: Partial<SafeZoneRow> = {}): SafeZoneRow {
  return {
    id: 'zone',
    sequence: 1,
    deviceId: 'device',
    ...v.parse(ZoneInputSchema, buildZoneInput({ radiusM: 100 })),
    ...UNKNOWN_ZONE_STATE,
    nextDeadlineAt: null,
    missedDeadlineAt: null,
    expectedAt: null,
    ...overrides,
  };
}

function buildPoints(distancesM: number[], overrides: Partial<LocationPointRow> = {}) {
  return distancesM.map((distanceM, index) => {
    const recordedAt = new Date(DEFAULT_START_TIME.getTime() + index);
    return { ...buildPosition(distanceM), accuracyM: 20, recordedAt, ...overrides } as LocationPointRow;
  });
}

function listTransitions(zone: SafeZoneRow, points: LocationPointRow[], timeZone = TIME_ZONE) {
  return trackZones([zone], points, timeZone).crossings.map((crossing) => crossing.transition);
}

const distanceSequences = fc.array(fc.nat(300), { maxLength: 40 });

test.for([
  [99.9, ['zone_enter']],
  [100.1, []],
] as const)('the radius alone decides an entry: at %d m', ([distanceM, expectedTransitions]) => {
  expect(listTransitions(buildZone({ lastInside: false }), buildPoints([distanceM]))).toEqual(expectedTransitions);
});

test('the first exit needs only a distance beyond the radius', () => {
  expect(listTransitions(buildZone({ lastInside: true }), buildPoints([100.1]))).toEqual(['zone_exit']);
});

test('a point whose accuracyM equals radiusM changes no zone', () => {
  const { changedZones } = trackZones(
    [buildZone({ lastInside: false })],
    buildPoints([0], { accuracyM: 100 }),
    TIME_ZONE,
  );

  expect(changedZones).toEqual([]);
});

test.for([
  [149, ['zone_exit', 'zone_enter']],
  [151, ['zone_exit', 'zone_enter', 'zone_exit']],
] as const)(
  'after an exit near the boundary, the next exit has to be beyond the margin: at %d m',
  ([distanceM, expectedTransitions]) => {
    expect(listTransitions(buildZone({ lastInside: true }), buildPoints([110, 90, distanceM]))).toEqual(
      expectedTransitions,
    );
  },
);

test('a point beyond the margin restores the exact exit rule', () => {
  const transitions = listTransitions(buildZone({ lastInside: true }), buildPoints([110, 500, 90, 110]));

  expect(transitions).toEqual(['zone_exit', 'zone_enter', 'zone_exit']);
});

test('jitter within the margin raises at most three alerts', () => {
  fc.assert(
    fc.property(
      fc.boolean(),
      fc.array(fc.integer({ min: 60, max: 149 }), { minLength: 50 }),
      (lastInside, distancesM) => {
        expect(listTransitions(buildZone({ lastInside }), buildPoints(distancesM)).length).toBeLessThanOrEqual(3);
      },
    ),
  );
});

test('entries and exits alternate', () => {
  fc.assert(
    fc.property(distanceSequences, (distancesM) => {
      const transitions = listTransitions(buildZone(), buildPoints(distancesM));

      expect(transitions.filter((transition, index) => transition === transitions[index + 1])).toEqual([]);
    }),
  );
});

test('the alerts do not depend on how points are split into batches', () => {
  fc.assert(
    fc.property(distanceSequences, distanceSequences, (firstDistancesM, secondDistancesM) => {
      const zone = buildZone();
      const [zoneAfterFirstBatch = zone] = trackZones([zone], buildPoints(firstDistancesM), TIME_ZONE).changedZones;

      const splitTransitions = [
        ...listTransitions(zone, buildPoints(firstDistancesM)),
        ...listTransitions(zoneAfterFirstBatch, buildPoints(secondDistancesM)),
      ];

      expect(splitTransitions).toEqual(listTransitions(zone, buildPoints([...firstDistancesM, ...secondDistancesM])));
    }),
  );
});

test.for([
  [599, false],
  [601, true],
] as const)(
  'a coarse point makes a zone uncertain only if its whole circle is outside: at %d m',
  ([distanceM, isExpectedUncertain]) => {
    const points = buildPoints([distanceM], { accuracyM: 500 });

    expect(trackZones([buildZone({ lastInside: true })], points, TIME_ZONE).hasUncertainZone).toBe(isExpectedUncertain);
  },
);

test('a usable point ends the uncertainty', () => {
  const zone = buildZone({ lastInside: true, isUncertain: true });

  expect(trackZones([zone], buildPoints([0]), TIME_ZONE).hasUncertainZone).toBe(false);
});

test.for([
  [{ alertEnter: false }, ['zone_exit']],
  [{ alertExit: false }, ['zone_enter']],
] as const)('the toggle %o silences only its own alert', ([toggle, expectedTransitions]) => {
  expect(listTransitions(buildZone({ lastInside: false, ...toggle }), buildPoints([0, 500]))).toEqual(
    expectedTransitions,
  );
});

test('outside the active days the state changes without an alert', () => {
  const result = trackZones([buildZone({ lastInside: false, days: [0] })], buildPoints([0]), TIME_ZONE);

  expect(result).toMatchObject({ crossings: [], changedZones: [{ lastInside: true }] });
});

test.for([
  ['2027-03-27T05:30:00Z', []],
  ['2027-03-28T05:30:00Z', ['zone_enter']],
] as const)(
  "active hours follow the watch's time zone across a daylight-saving change: %s",
  ([instant, expectedTransitions]) => {
    const zone = buildZone({ lastInside: false, startTime: '07:00', endTime: '08:00' });

    const transitions = listTransitions(zone, buildPoints([0], { recordedAt: new Date(instant) }), 'Europe/Berlin');

    expect(transitions).toEqual(expectedTransitions);
  },
);

test('at one point, an exit precedes an entry', () => {
  const zones = [buildZone({ ...buildPosition(1000), lastInside: false }), buildZone({ lastInside: true })];

  const { crossings } = trackZones(zones, buildPoints([1000]), TIME_ZONE);

  expect(crossings.map((crossing) => crossing.transition)).toEqual(['zone_exit', 'zone_enter']);
});
