import { calculateDestination, listAdjacentPairs } from '@family-safety/contract/geometry';
import { MINUTE_MS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPosition, TOWN_CENTER } from '../../../test/factories';
import { buildTimeline } from './build-timeline';
import type { PositionEstimate } from './position-estimate';

/** A distance north of the town center in meters, a full position, or null for a missed report. */
type Report = number | PositionEstimate | null;

function buildPoints(reports: Report[], intervalMin = 1) {
  return reports.flatMap((report, index) => {
    if (report === null) return [];
    const position = typeof report === 'number' ? { ...buildPosition(report), accuracyM: 10 } : report;
    return { ...position, recordedAt: new Date(index * intervalMin * MINUTE_MS) };
  });
}

function repeatReport(report: Report, count: number): Report[] {
  return Array(count).fill(report);
}

function buildSegments(reports: Report[], intervalMin = 1) {
  return buildTimeline(buildPoints(reports, intervalMin), MINUTE_MS);
}

function listKinds(reports: Report[], intervalMin = 1) {
  return buildSegments(reports, intervalMin).map((segment) => segment.kind);
}

const AT_HOME = repeatReport(0, 10);

const anyReports = fc
  .array(fc.tuple(fc.option(fc.nat(3000)), fc.constantFrom(5, 30, 900), fc.integer({ min: 1, max: 14 })), {
    maxLength: 15,
  })
  .map((runs) => [
    0,
    ...runs.flatMap(([distanceM, accuracyM, count]) =>
      repeatReport(distanceM === null ? null : { ...buildPosition(distanceM), accuracyM }, count),
    ),
  ]);

test('a day without points has no segments', () => {
  expect(buildSegments([])).toEqual([]);
});

test('a single point is a stay', () => {
  expect(listKinds([0])).toEqual(['stay']);
});

test('a walk between two stays is a trip of its real length', () => {
  const segments = buildSegments([...AT_HOME, 100, 200, 300, 400, 500, ...repeatReport(600, 10)]);

  expect(segments).toMatchObject([{ kind: 'stay' }, { kind: 'trip', distanceM: 600 }, { kind: 'stay' }]);
});

test('a walk that is reported every 20 seconds is a trip of its real length', () => {
  const walk = Array.from({ length: 24 }, (_, index) => index * 25);

  const segments = buildSegments([...repeatReport(0, 90), ...walk, ...repeatReport(600, 90)], 1 / 3);

  expect(segments).toMatchObject([{ kind: 'stay' }, { distanceM: expect.closeTo(600, -1.5) }, { kind: 'stay' }]);
});

test('jitter within the reported accuracy is one stay', () => {
  const jitteredReport = fc
    .tuple(fc.integer({ min: 5, max: 900 }), fc.nat(100), fc.nat(359))
    .map(([accuracyM, errorPct, bearing]) => ({
      ...calculateDestination(TOWN_CENTER, (accuracyM * errorPct) / 100, bearing),
      accuracyM,
    }));

  fc.assert(
    fc.property(fc.array(jitteredReport, { minLength: 30, maxLength: 90 }), (reports) => {
      expect(listKinds(reports)).toEqual(['stay']);
    }),
  );
});

test('a single outlier, at any index of a stay, adds no trip', () => {
  fc.assert(
    fc.property(fc.nat(19), fc.integer({ min: 200, max: 100_000 }), (outlierIndex, distanceM) => {
      expect(listKinds(repeatReport(0, 20).with(outlierIndex, distanceM))).toEqual(['stay']);
    }),
  );
});

test.for([{ reports: [0, 0, 0, 2000] }, { reports: [2000, 0, 0, 0] }])(
  'a single outlier at an end of the short track $reports adds no trip',
  ({ reports }) => {
    expect(buildSegments(reports)).toMatchObject([{ kind: 'stay', ...buildPosition(0) }]);
  },
);

test('a coarse position at the end of an unfinished trip adds no distance', () => {
  const segments = buildSegments([...AT_HOME, 100, 200, 300, 400, { ...buildPosition(1200), accuracyM: 900 }]);

  expect(segments.at(-1)).toMatchObject({ kind: 'trip', distanceM: 400 });
});

test('a single outlier during a trip adds no distance', () => {
  const [, trip] = buildSegments([...AT_HOME, 100, 200, 5000, 400, 500, ...repeatReport(600, 10)]);

  expect(trip).toMatchObject({ distanceM: 600 });
});

test('a coarse position during a trip adds no distance', () => {
  const cellPosition = { ...calculateDestination(TOWN_CENTER, 700, 90), accuracyM: 800 };

  const [, trip] = buildSegments([
    ...AT_HOME,
    100,
    200,
    300,
    400,
    500,
    cellPosition,
    700,
    800,
    900,
    ...repeatReport(1000, 10),
  ]);

  expect(trip).toMatchObject({ distanceM: 1000 });
});

test('a train trip at 300 km/h is kept', () => {
  const [, trip] = buildSegments([...AT_HOME, 5000, 10_000, 15_000, ...repeatReport(20_000, 10)]);

  expect(trip).toMatchObject({ kind: 'trip', distanceM: 20_000 });
});

test('a short drive that returns to its start is kept', () => {
  expect(listKinds([...AT_HOME, 600, 1200, 1150, 500, ...AT_HOME])).toEqual(['stay', 'trip', 'stay']);
});

test('a stop of 3 minutes does not interrupt a trip', () => {
  expect(listKinds([...AT_HOME, 500, ...repeatReport(1000, 4), 1500, ...repeatReport(2000, 10)])).toEqual([
    'stay',
    'trip',
    'stay',
  ]);
});

test('a day that ends on the move ends with a trip', () => {
  expect(listKinds([...AT_HOME, 100, 200, 300])).toEqual(['stay', 'trip']);
});

test('a move during a gap is not a trip', () => {
  expect(listKinds([...AT_HOME, ...repeatReport(null, 20), ...repeatReport(2000, 10)])).toEqual([
    'stay',
    'gap',
    'stay',
  ]);
});

test.for([
  [1, ['stay', 'gap', 'stay']],
  [5, ['stay', 'gap', 'stay']],
  [15, ['stay']],
] as const)(
  'whether 30 minutes without a report is a gap follows the interval of %d minutes',
  ([intervalMin, expectedKinds]) => {
    expect(listKinds([...AT_HOME, ...repeatReport(null, 30 / intervalMin - 1), ...AT_HOME], intervalMin)).toEqual(
      expectedKinds,
    );
  },
);

test('a stay on the antimeridian keeps its position', () => {
  const reports = Array.from({ length: 10 }, (_, index) => ({
    lat: -16.8,
    lng: index % 2 ? 179.9999 : -179.9999,
    accuracyM: 10,
  }));

  const [stay] = buildSegments(reports);

  expect(stay.kind === 'stay' && Math.abs(stay.lng)).toBeCloseTo(180, 3);
});

test('each segment starts when the previous one ends', () => {
  fc.assert(
    fc.property(anyReports, (reports) => {
      const pairs = listAdjacentPairs(buildSegments(reports));

      expect(pairs.filter(([previous, next]) => previous.endedAt !== next.startedAt)).toEqual([]);
    }),
  );
});

test('the segments span from the first point to the last', () => {
  fc.assert(
    fc.property(anyReports, (reports) => {
      const times = buildPoints(reports).map((point) => point.recordedAt.toISOString());

      const segments = buildSegments(reports);

      expect([segments[0].startedAt, segments.at(-1)?.endedAt]).toEqual([times[0], times.at(-1)]);
    }),
  );
});

test('the points are not altered', () => {
  fc.assert(
    fc.property(anyReports, (reports) => {
      const points = buildPoints(reports);

      buildTimeline(points, MINUTE_MS);

      expect(points).toEqual(buildPoints(reports));
    }),
  );
});
