import type { LocationPoint } from '@family-safety/contract/locations';
import { DAY_MS } from '@family-safety/contract/time';
import type { LocationPointRow } from '../locations/locations.tables';
import { serializeLocationPoint } from '../locations/serialize-location-point';

const MAX_LOCATION_AGE_MS = DAY_MS;

/** The last known location, for an alert that has no position of its own. Null if it is too old to be relevant. */
export function serializeAlertLocation(lastPoint: LocationPointRow | null, occurredAt: Date): LocationPoint | null {
  if (!lastPoint || occurredAt.getTime() - lastPoint.recordedAt.getTime() > MAX_LOCATION_AGE_MS) return null;
  return serializeLocationPoint(lastPoint);
}
