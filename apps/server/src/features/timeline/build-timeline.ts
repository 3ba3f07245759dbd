import { calculatePathLengthM, type Coordinates } from '@family-safety/contract/geometry';
import type { SegmentOfKind } from '@family-safety/contract/timeline';
import { findStops, type Leg, type Stop } from './find-stops';
import { findWaypoints, type Waypoint } from './find-waypoints';
import { calculateCertainDistanceM, type TrackPoint } from './position-estimate';
import { removeOutliers } from './remove-outliers';
import { splitAtGaps } from './split-at-gaps';

export type UnnamedStay = Omit<SegmentOfKind<'stay'>, 'zone' | 'address' | 'placeName'>;
type UnnamedSegment = UnnamedStay | SegmentOfKind<'trip' | 'gap'>;

function getCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng };
}

function buildPeriod(start: Date, end: Date): { startedAt: string; endedAt: string } {
  return { startedAt: start.toISOString(), endedAt: end.toISOString() };
}

function buildStay({ lat, lng, accuracyM, arrivedAt, departedAt }: Waypoint): UnnamedStay {
  return { kind: 'stay', ...buildPeriod(arrivedAt, departedAt), lat, lng, accuracyM };
}

/** An end of a track is replaced by a more accurate `neighbor` that lies within its error. */
function selectPathEnd(end: Waypoint, neighbor: Waypoint | undefined): Waypoint {
  if (end.isStay || !neighbor || neighbor.accuracyM >= end.accuracyM) return end;
  return calculateCertainDistanceM(end, neighbor) > 0 ? end : neighbor;
}

/** A waypoint joins the path only if it is certainly apart from the previous one, so jitter adds no distance. */
function buildTrip({ origin, via, destination }: Leg): UnnamedSegment {
  const pathWaypoints = [selectPathEnd(origin, via[0])];
  for (const waypoint of via) {
    if (calculateCertainDistanceM(pathWaypoints.at(-1) ?? origin, waypoint) > 0) pathWaypoints.push(waypoint);
  }
  const path = [...pathWaypoints, selectPathEnd(destination, via.at(-1))].map(getCoordinates);
  const distanceM = Math.round(calculatePathLengthM(path));
  return { kind: 'trip', ...buildPeriod(origin.departedAt, destination.arrivedAt), path, distanceM };
}

function buildGap(from: Waypoint, to: Waypoint): UnnamedSegment {
  return {
    kind: 'gap',
    ...buildPeriod(from.departedAt, to.arrivedAt),
    from: getCoordinates(from),
    to: getCoordinates(to),
  };
}

/** Segments a day's `points`, which are ordered by time, into stays, trips and gaps. */
export function buildTimeline(points: TrackPoint[], reportIntervalMs: number): UnnamedSegment[] {
  const segments: UnnamedSegment[] = [];
  let previousStop: Stop | undefined;
  for (const track of splitAtGaps(points, reportIntervalMs)) {
    for (const [stopIndex, stop] of findStops(findWaypoints(removeOutliers(track))).entries()) {
      if (previousStop && stopIndex === 0) segments.push(buildGap(previousStop, stop));
      if (previousStop && stopIndex > 0)
        segments.push(buildTrip({ origin: previousStop, via: stop.via, destination: stop }));
      if (stop.isStay) segments.push(buildStay(stop));
      previousStop = stop;
    }
  }
  return segments;
}
