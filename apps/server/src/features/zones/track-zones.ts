import { isWithinWeeklyWindow } from '@family-safety/contract/weekly-window';
import { getWeekTime } from '../../local-time';
import type { LocationPointRow } from '../locations/locations.tables';
import { calculateZoneState, findZoneTransition, hasZoneStateChanged, type ZoneTransition } from './zone-rule';
import type { SafeZoneRow } from './zones.tables';

export interface ZoneCrossing {
  zone: SafeZoneRow;
  transition: ZoneTransition;
  point: LocationPointRow;
}

export interface ZoneTrackingResult {
  /** The zones whose state changed, each with its final state. */
  changedZones: SafeZoneRow[];
  /** The crossings that raise an alert, oldest first. At the same point, exits precede entries. */
  crossings: ZoneCrossing[];
  hasUncertainZone: boolean;
}

function shouldAlert({ zone, transition, point }: ZoneCrossing, timeZone: string): boolean {
  const isAlertEnabled = transition === 'zone_enter' ? zone.alertEnter : zone.alertExit;
  const activeWindow = { days: zone.days, startTime: zone.startTime ?? '00:00', endTime: zone.endTime ?? '00:00' };
  return isAlertEnabled && isWithinWeeklyWindow(activeWindow, getWeekTime(point.recordedAt, timeZone));
}

function compareCrossings(first: ZoneCrossing, second: ZoneCrossing): number {
  const timeDifferenceMs = first.point.recordedAt.getTime() - second.point.recordedAt.getTime();
  if (timeDifferenceMs !== 0 || first.transition === second.transition) return timeDifferenceMs;
  return first.transition === 'zone_exit' ? -1 : 1;
}

/** Applies a device's new `points`, oldest first, to each of its `zones`. */
export function trackZones(
  zones: readonly SafeZoneRow[],
  points: LocationPointRow[],
  timeZone: string,
): ZoneTrackingResult {
  const changedZones: SafeZoneRow[] = [];
  const crossings: ZoneCrossing[] = [];
  let hasUncertainZone = false;

  for (const storedZone of zones) {
    let zone = storedZone;
    for (const point of points) {
      const state = calculateZoneState(zone, point);
      if (!hasZoneStateChanged(zone, state)) continue;
      const transition = findZoneTransition(zone, state);
      zone = { ...zone, ...state };
      if (transition) crossings.push({ zone, transition, point });
    }
    if (zone !== storedZone) changedZones.push(zone);
    hasUncertainZone ||= zone.isUncertain;
  }

  const alertingCrossings = crossings.filter((crossing) => shouldAlert(crossing, timeZone));
  return { changedZones, crossings: alertingCrossings.sort(compareCrossings), hasUncertainZone };
}
