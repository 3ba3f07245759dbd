import type { LocationPoint } from '@family-safety/contract/locations';
import { calculateBounds, type CircularArea } from '../../platform/map-geometry';
import type { MapBounds } from '../../platform/map-view';

/** The bounds of the accuracy circle, of `currentZone`, and of at least `minRadiusM` around `location`. */
export function calculateLocationBounds(
  location: LocationPoint,
  currentZone: CircularArea | null,
  minRadiusM: number,
): MapBounds {
  const locationArea = { lat: location.lat, lng: location.lng, radiusM: Math.max(location.accuracyM, minRadiusM) };
  return calculateBounds(currentZone ? [locationArea, currentZone] : [locationArea]);
}
