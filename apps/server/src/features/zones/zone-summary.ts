import type { LocationPointRow } from '../locations/locations.tables';
import { calculateZoneState, hasZoneStateChanged, type TrackedZone } from './zone-rule';

/** As much of a zone as it takes to tell that a point leaves it unchanged, which nearly every point does. */
export interface ZoneSummary extends TrackedZone {
  hasMissedDeadline: boolean;
}

export function mayAffectZone(zone: ZoneSummary, point: LocationPointRow): boolean {
  return zone.isUncertain || zone.hasMissedDeadline || hasZoneStateChanged(zone, calculateZoneState(zone, point));
}
