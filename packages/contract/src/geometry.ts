import * as v from 'valibot';

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function calculateHaversineDistanceM(from: Coordinates, to: Coordinates): number {
  const latHaversine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngHaversine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latCosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latHaversine + latCosineProduct * lngHaversine);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns the point at `distanceM` from `origin` along the great circle with initial `bearingDegrees` (0 is north). */
export function calculateDestination(origin: Coordinates, distanceM: number, bearingDegrees: number): Coordinates {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const latSine = Math.sin(originLat) * Math.cos(angle) + Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing);
  const lngOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + lngOffset / RADIANS_PER_DEGREE),
  };
}

/** Returns each item with its successor: [a, b, c] gives [[a, b], [b, c]]. */
export function listAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, previousIndex) => [items[previousIndex] as Item, item]);
}

export function calculatePathLengthM(path: readonly Coordinates[]): number {
  return listAdjacentPairs(path).reduce((lengthM, [from, to]) => lengthM + calculateHaversineDistanceM(from, to), 0);
}

/** The point at `fraction` of the straight line from `from` to `to`, taking the short way across the antimeridian. */
export function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}
