import fc from 'fast-check';
import { buildInstant, buildLocation } from '../../../test/factories';
import { buildGap, buildStay, SCHOOL_POSITION } from '../../../test/timeline-factory';
import { calculateBounds } from '../../platform/map-geometry';
import { createClusterIndex, findExpansionBounds } from './point-clusters';
import { MAX_MARKER_COUNT, selectMarkers } from './select-markers';

const MAP_WIDTH = 390;

function createIndex(positions) {
  return createClusterIndex(
    positions.map((position, index) => buildLocation({ ...position, recordedAt: buildInstant(index) })),
  );
}

function buildViewport(radiusM, { center = SCHOOL_POSITION, width = MAP_WIDTH } = {}) {
  return { bounds: calculateBounds([{ ...center, radiusM }]), width };
}

test("the markers and the child's pin are at most MAX_MARKER_COUNT at any zoom and width", () => {
  const positions = Array.from({ length: 14_400 }, (_, index) => ({
    lat: 10.71 + Math.floor(index / 120) / 1000,
    lng: 106.64 + (index % 120) / 1000,
  }));
  const stays = positions
    .filter((_, index) => index % 70 === 0)
    .map((position) => buildStay('10:00', '10:05', position));
  const index = createIndex(positions);

  fc.assert(
    fc.property(fc.integer({ min: 4, max: 22 }), fc.integer({ min: 320, max: 1400 }), (radiusExponent, width) => {
      const markers = selectMarkers(stays, index, buildViewport(2 ** radiusExponent, { width }));
      return markers.length + 1 <= MAX_MARKER_COUNT;
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("a stay's marker replaces the cluster of its points", () => {
  const index = createIndex([SCHOOL_POSITION, SCHOOL_POSITION]);

  const markers = selectMarkers([buildStay('07:32', '16:05', SCHOOL_POSITION)], index, buildViewport(500));

  expect(markers).toMatchObject([{ kind: 'segment' }]);
});

test('a gap keeps one label when a stay covers the middle of its line', () => {
  const stay = buildStay('07:00', '07:20', { lat: 10.7725, lng: 106.7025 });

  const markers = selectMarkers([stay, buildGap('16:05', '16:26')], createIndex([]), buildViewport(500));

  expect(markers).toMatchObject([{ segment: { kind: 'stay' } }, { segment: { kind: 'gap' } }]);
});

test('identical points remain one cluster at the highest zoom', () => {
  const markers = selectMarkers([], createIndex([SCHOOL_POSITION, SCHOOL_POSITION]), buildViewport(1));

  expect(markers).toMatchObject([{ kind: 'cluster', pointCount: 2 }]);
});

test("a cluster's expansion bounds show its points separately", () => {
  const index = createIndex([SCHOOL_POSITION, { ...SCHOOL_POSITION, lng: 106.701 }]);
  const [cluster] = selectMarkers([], index, buildViewport(5000));

  const bounds = findExpansionBounds(index, cluster, MAP_WIDTH);

  expect(selectMarkers([], index, { bounds, width: MAP_WIDTH })).toMatchObject([{ kind: 'point' }, { kind: 'point' }]);
});

test('markers beyond the antimeridian are in view', () => {
  const stay = buildStay('07:32', '16:05', { lat: -16.8, lng: -179.99 });
  const index = createIndex([{ lat: -16.82, lng: -179.99 }]);

  const markers = selectMarkers([stay], index, buildViewport(3000, { center: { lat: -16.8, lng: 179.99 } }));

  expect(markers).toMatchObject([{ kind: 'segment' }, { kind: 'point' }]);
});
