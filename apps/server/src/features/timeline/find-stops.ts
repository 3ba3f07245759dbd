import type { Waypoint } from './find-waypoints';
import { isSamePlace } from './position-estimate';

/** The way from one stay, or one end of a track, to the next. */
export interface Leg {
  origin: Waypoint;
  via: Waypoint[];
  destination: Waypoint;
}

/** It takes two waypoints away from `place` to prove an absence from it, because one can be an outlier. */
function provesAbsence({ origin, via, destination }: Leg, place: Waypoint): boolean {
  return [origin, ...via, destination].filter((waypoint) => !isSamePlace(place, waypoint)).length >= 2;
}

function isRealTrip(leg: Leg): boolean {
  const { origin, via, destination } = leg;
  if (origin.isStay && destination.isStay && !isSamePlace(origin, destination)) return true;
  if (origin.isStay || destination.isStay) return provesAbsence(leg, origin.isStay ? origin : destination);
  // In a track of only two points, nothing marks either as an outlier.
  return via.length === 0 || (provesAbsence(leg, origin) && provesAbsence(leg, destination));
}

function selectBestPosition({ origin, via, destination }: Leg): Waypoint {
  if (origin.isStay && (!destination.isStay || origin.accuracyM <= destination.accuracyM)) return origin;
  return destination.isStay ? destination : (via[0] ?? destination);
}

/** Joins a leg that was no trip into one stay. */
function mergeLeg(leg: Leg): Waypoint {
  const { origin, destination } = leg;
  return { ...selectBestPosition(leg), isStay: true, arrivedAt: origin.arrivedAt, departedAt: destination.departedAt };
}

/** A stay or an end of the track, with the waypoints of the trip that led to it. */
export interface Stop extends Waypoint {
  via: Waypoint[];
}

export function findStops(waypoints: Waypoint[]): Stop[] {
  const stops: Stop[] = [];
  let via: Waypoint[] = [];
  for (const waypoint of waypoints) {
    const origin = stops.at(-1);
    if (origin && !waypoint.isStay && waypoint !== waypoints.at(-1)) {
      via.push(waypoint);
      continue;
    }
    const leg = origin && { origin, via, destination: waypoint };
    if (!leg || isRealTrip(leg)) stops.push({ ...waypoint, via });
    else stops.splice(-1, 1, { ...mergeLeg(leg), via: leg.origin.via });
    via = [];
  }
  return stops;
}
