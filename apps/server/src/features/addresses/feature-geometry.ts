import {
  calculateDestination,
  calculateHaversineDistanceM,
  interpolateCoordinates,
  listAdjacentPairs,
  type Coordinates,
} from '@family-safety/contract/geometry';

// A straight street can have no vertex for hundreds of meters, so the nearest vertex often belongs to a side street.
const STREET_SAMPLE_INTERVAL_M = 10;

/** The extent given to a place that is mapped as a single position. */
const POINT_PLACE_RADIUS_M = 35;
const OCTAGON_BEARINGS = [0, 45, 90, 135, 180, 225, 270, 315];

/** Returns `vertices` with points added between them, so that none is more than the sample interval from the next. */
export function sampleLine(vertices: Coordinates[]): Coordinates[] {
  const samples = listAdjacentPairs(vertices).flatMap(([from, to]) => {
    const sampleCount = Math.ceil(calculateHaversineDistanceM(from, to) / STREET_SAMPLE_INTERVAL_M);
    return Array.from({ length: sampleCount }, (_, index) => interpolateCoordinates(from, to, index / sampleCount));
  });
  return [...samples, ...vertices.slice(-1)];
}

export function calculateCenter(vertices: Coordinates[]): Coordinates {
  return vertices.reduce((center, vertex, index) => interpolateCoordinates(center, vertex, 1 / (index + 1)));
}

export function buildOutline(vertices: Coordinates[]): Coordinates[] {
  if (vertices.length >= 3) return vertices;
  return OCTAGON_BEARINGS.map((bearing) =>
    calculateDestination(calculateCenter(vertices), POINT_PLACE_RADIUS_M, bearing),
  );
}
