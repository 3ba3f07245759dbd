import { calculateDestination, type Coordinates } from '@family-safety/contract/geometry';
import type { LocationSource } from '@family-safety/contract/locations';
import type { WatchPosition } from '@family-safety/contract/watch-frame';
import { findContainingPlace, type Town } from './town';

const ACCURACY_RANGES: Record<LocationSource, { minM: number; maxM: number }> = {
  gps: { minM: 6, maxM: 16 },
  wifi: { minM: 20, maxM: 35 },
  cell: { minM: 400, maxM: 900 },
};

/** The largest position error, as a fraction of the reported accuracy. */
const MAX_ERROR_FRACTION = 0.35;

interface Measurement {
  position: Coordinates;
  source: LocationSource;
  timeMs: number;
}

export function selectLocationSource(town: Town, position: Coordinates): LocationSource {
  const placeId = findContainingPlace(town, position);
  return placeId === 'home' || placeId === 'grandparent' ? 'wifi' : 'gps';
}

/** Adds the jitter that is typical of `source` to the true `position`. `getRandomFraction` returns 0 to 1. */
export function measurePosition(
  { position, source, timeMs }: Measurement,
  getRandomFraction: () => number,
): WatchPosition {
  const { minM, maxM } = ACCURACY_RANGES[source];
  const accuracyM = Math.round(minM + (maxM - minM) * getRandomFraction());
  const errorM = accuracyM * MAX_ERROR_FRACTION * getRandomFraction();
  const measuredPosition = calculateDestination(position, errorM, 360 * getRandomFraction());
  return { t: new Date(timeMs).toISOString(), ...measuredPosition, acc: accuracyM, src: source };
}
