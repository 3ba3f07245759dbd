import type { Coordinates } from '@family-safety/contract/geometry';

const EQUATOR_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Formats a position as a PostgreSQL `point` in Web Mercator, whose scale is the same in every direction. */
export function formatMercatorPoint({ lat, lng }: Coordinates): string {
  const x = EQUATOR_RADIUS_M * lng * RADIANS_PER_DEGREE;
  const y = EQUATOR_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return `(${x.toFixed(1)},${y.toFixed(1)})`;
}

export function convertToMercatorDistance(distanceM: number, lat: number): number {
  return distanceM / Math.cos(lat * RADIANS_PER_DEGREE);
}
