import { interpolateCoordinates } from '@family-safety/contract/geometry';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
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

/** Each search for a stay reads minutes of points, so one from every point would be quadratic in the report rate. */
const MIN_SEARCH_INTERVAL_MS = 15 * SECOND_MS;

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

/** Returns the stay that starts with `firstPoint`, which is at `firstIndex`, or null if the child moved on. */
function findStay(track: TrackPoint[], firstPoint: TrackPoint, firstIndex: number): Cluster | null {
  const cluster = growCluster(track, firstPoint, firstIndex);
  const isWholeTrack = firstIndex === 0 && cluster.lastIndex === track.length - 1;
  return isWholeTrack || calculateElapsedMs(firstPoint, cluster.lastPoint) >= MIN_STAY_DURATION_MS ? cluster : null;
}

function buildWaypoint(firstPoint: TrackPoint, stay: Cluster | null): Waypoint {
  const { lat, lng, accuracyM } = stay?.center ?? firstPoint;
  const { recordedAt: departedAt } = stay?.lastPoint ?? firstPoint;
  return { lat, lng, accuracyM, isStay: stay !== null, arrivedAt: firstPoint.recordedAt, departedAt };
}

/** Replaces the points of each stay in `track` with one waypoint at their center. */
export function findWaypoints(track: TrackPoint[]): Waypoint[] {
  const waypoints: Waypoint[] = [];
  let lastStayIndex = -1;
  let lastSearchPoint: TrackPoint | undefined;
  for (const [index, point] of track.entries()) {
    if (index <= lastStayIndex) continue;
    const isSearchDue = !lastSearchPoint || calculateElapsedMs(lastSearchPoint, point) >= MIN_SEARCH_INTERVAL_MS;
    const stay = isSearchDue ? findStay(track, point, index) : null;
    if (isSearchDue) lastSearchPoint = point;
    if (stay) lastStayIndex = stay.lastIndex;
    waypoints.push(buildWaypoint(point, stay));
  }
  return waypoints;
}
