import { calculateHaversineDistanceM } from '@family-safety/contract/geometry';
import { isSamePlace, type TrackPoint } from './position-estimate';

/** How many times farther an outlier is from both of its neighbors than they are from each other. */
const OUTLIER_DISTANCE_RATIO = 2;

function isOutlier(previous: TrackPoint, point: TrackPoint, next: TrackPoint): boolean {
  if (isSamePlace(previous, point) || isSamePlace(point, next)) return false;
  const shorterLegM = Math.min(calculateHaversineDistanceM(previous, point), calculateHaversineDistanceM(point, next));
  return shorterLegM > OUTLIER_DISTANCE_RATIO * calculateHaversineDistanceM(previous, next);
}

/** Removes each single point that jumps away and back. The rule ignores speed, so it keeps a car or train trip. */
export function removeOutliers(track: TrackPoint[]): TrackPoint[] {
  const keptPoints: TrackPoint[] = [];
  for (const [index, point] of track.entries()) {
    const previous = keptPoints.at(-1);
    const next = track[index + 1];
    if (!previous || !next || !isOutlier(previous, point, next)) keptPoints.push(point);
  }
  return keptPoints;
}
