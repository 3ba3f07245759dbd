import type { Waypoint } from './find-waypoints';
import { isSamePlace } from './position-estimate';

/** The way from one stay, or one end of a track, to the next. */
export interface Leg {
  origin: Waypoint;
  via: Waypoint[];
  destination: Waypoint;
}

/** Two stays at different places prove a trip. Otherwise it takes two points away from the stay: one can be an outlier. */
function isRealTrip({ origin, via, destination }: Leg): boolean {
  if (!origin.isStay && !destination.isStay) return true;
  if (origin.isStay && destination.isStay && !isSamePlace(origin, destination)) return true;
  const stay = origin.isStay ? origin : destination;
  return [origin, ...via, destination].filter((waypoint) => !isSamePlace(stay, waypoint)).length >= 2;
}

/** Joins the two ends of a leg that was no trip into one stay, at the position that is better known. */
function mergeLeg({ origin, destination }: Leg): Waypoint {
  const isOriginBetter = origin.isStay && (!destination.isStay || origin.accuracyM <= destination.accuracyM);
  return {
    ...(isOriginBetter ? origin : destination),
    arrivedAt: origin.arrivedAt,
    departedAt: destination.departedAt,
  };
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
