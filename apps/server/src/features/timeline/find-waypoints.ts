import { interpolateCoordinates } from '@family-safety/contract/geometry';
import { MINUTE_MS } from '@family-safety/contract/time';
import {
  calculateCertainDistanceM,
  calculateElapsedMs,
  isSamePlace,
  type PositionEstimate,
  type TrackPoint,
} from './position-estimate';

const MIN_STAY_DURATION_MS = 5 * MINUTE_MS;

/** Points elsewhere end a stay once they span this time. A shorter excursion that returns is position noise. */
const MIN_ABSENCE_MS = 3 * MINUTE_MS;

/** Noise does not reach this far, so a point beyond it ends a stay at once. */
const MAX_NOISE_DISTANCE_M = 500;

/** A stay, or one point of a trip. */
export interface Waypoint extends PositionEstimate {
  isStay: boolean;
  arrivedAt: Date;
  departedAt: Date;
}

interface Cluster {
  center: PositionEstimate;
  lastPoint: TrackPoint;
  lastIndex: number;
}

/** Inverse-variance weighting. The constant keeps an `accuracyM` of 0 from outweighing every other point. */
function calculateWeight({ accuracyM }: PositionEstimate): number {
  return 1 / (accuracyM ** 2 + 25);
}

/** Extends a cluster from `firstPoint`, which is at `firstIndex`, until the child has been elsewhere for a while. */
function growCluster(track: TrackPoint[], firstPoint: TrackPoint, firstIndex: number): Cluster {
  let cluster: Cluster = { center: firstPoint, lastPoint: firstPoint, lastIndex: firstIndex };
  let totalWeight = calculateWeight(firstPoint);

  for (let index = firstIndex + 1, point = track[index]; point; index += 1, point = track[index]) {
    if (isSamePlace(cluster.center, point)) {
      totalWeight += calculateWeight(point);
      const { lat, lng } = interpolateCoordinates(cluster.center, point, calculateWeight(point) / totalWeight);
      const accuracyM = Math.min(cluster.center.accuracyM, point.accuracyM);
      cluster = { center: { lat, lng, accuracyM }, lastPoint: point, lastIndex: index };
    } else {
      const absenceMs = calculateElapsedMs(track[cluster.lastIndex + 1] ?? point, point);
      if (absenceMs >= MIN_ABSENCE_MS || calculateCertainDistanceM(cluster.center, point) > MAX_NOISE_DISTANCE_M) break;
    }
  }
  return cluster;
}

/** Replaces the points of each stay in `track` with one waypoint at their center. */
export function findWaypoints(track: TrackPoint[]): Waypoint[] {
  const waypoints: Waypoint[] = [];
  let lastUsedIndex = -1;
  for (const [index, point] of track.entries()) {
    if (index <= lastUsedIndex) continue;
    const cluster = growCluster(track, point, index);
    const isWholeTrack = index === 0 && cluster.lastIndex === track.length - 1;
    const isStay = isWholeTrack || calculateElapsedMs(point, cluster.lastPoint) >= MIN_STAY_DURATION_MS;
    const { lat, lng, accuracyM } = isStay ? cluster.center : point;
    const lastPoint = isStay ? cluster.lastPoint : point;
    waypoints.push({ lat, lng, accuracyM, isStay, arrivedAt: point.recordedAt, departedAt: lastPoint.recordedAt });
    lastUsedIndex = isStay ? cluster.lastIndex : index;
  }
  return waypoints;
}
