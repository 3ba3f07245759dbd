import {
  calculateHaversineDistanceM,
  interpolateCoordinates,
  type Coordinates,
} from '@family-safety/contract/geometry';

/** A position, followed by the waypoints that are still ahead of it. */
export type Path = [Coordinates, ...Coordinates[]];

/** Returns what remains of a path after `distanceM`. At or beyond its end, that is the last waypoint alone. */
export function advanceAlongPath([position, waypoint, ...laterWaypoints]: Path, distanceM: number): Path {
  if (!waypoint) return [position];
  const segmentLengthM = calculateHaversineDistanceM(position, waypoint);
  if (distanceM >= segmentLengthM) return advanceAlongPath([waypoint, ...laterWaypoints], distanceM - segmentLengthM);
  return [interpolateCoordinates(position, waypoint, distanceM / segmentLengthM), waypoint, ...laterWaypoints];
}
