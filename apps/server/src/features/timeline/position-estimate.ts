import { calculateHaversineDistanceM, type Coordinates } from '@family-safety/contract/geometry';

/** The size of one place, such as a house with its yard. Movement within it is not a trip. */
const PLACE_RADIUS_M = 60;

/** A receiver's `accuracyM` contains the true position two times in three; this multiple of it nearly always does. */
const ACCURACY_FACTOR = 2;

export interface PositionEstimate extends Coordinates {
  accuracyM: number;
}

export interface TrackPoint extends PositionEstimate {
  recordedAt: Date;
}

/** The part of the distance between two positions that their errors cannot explain. It can be negative. */
export function calculateCertainDistanceM(first: PositionEstimate, second: PositionEstimate): number {
  // This runs several times for each point, and `Math.hypot` is slower.
  const combinedErrorM = Math.sqrt(first.accuracyM ** 2 + second.accuracyM ** 2);
  return calculateHaversineDistanceM(first, second) - ACCURACY_FACTOR * combinedErrorM;
}

export function isSamePlace(first: PositionEstimate, second: PositionEstimate): boolean {
  return calculateCertainDistanceM(first, second) <= PLACE_RADIUS_M;
}

export function calculateElapsedMs(earlier: TrackPoint, later: TrackPoint): number {
  return later.recordedAt.getTime() - earlier.recordedAt.getTime();
}
