import { calculateHaversineDistanceM, type Coordinates } from '@family-safety/contract/geometry';

/** A position, followed by the waypoints that are still ahead of it. */
export type Path = [Coordinates, ...Coordinates[]];

export function calculatePathLengthM([start, ...waypoints]: Path): number {
  let lengthM = 0;
  let position = start;
  for (const waypoint of waypoints) {
    lengthM += calculateHaversineDistanceM(position, waypoint);
    position = waypoint;
  }
  return lengthM;
}

/** Returns what remains of a path after `distanceM`. At or beyond its end, that is the last waypoint alone. */
export function advanceAlongPath([position, waypoint, ...laterWaypoints]: Path, distanceM: number): Path {
  if (!waypoint) return [position];
  const segmentLengthM = calculateHaversineDistanceM(position, waypoint);
  if (distanceM >= segmentLengthM) return advanceAlongPath([waypoint, ...laterWaypoints], distanceM - segmentLengthM);

  const fraction = distanceM / segmentLengthM;
  const lat = position.lat + (waypoint.lat - position.lat) * fraction;
  const lng = position.lng + (waypoint.lng - position.lng) * fraction;
  return [{ lat, lng }, waypoint, ...laterWaypoints];
}
