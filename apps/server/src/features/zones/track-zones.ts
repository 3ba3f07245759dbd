import { isWithinWeeklyWindow } from '@family-safety/contract/weekly-window';
import { classifyArrival, type Arrival } from '@family-safety/contract/zones';
import { getWeekTime } from '../../local-time';
import { calculateArrivalState, isArrivalAwaited } from '../arrivals/arrival-rule';
import type { LocationPointRow } from '../locations/locations.tables';
import {
  calculateZoneState,
  findZoneTransition,
  hasZoneStateChanged,
  isPointInside,
  type ZoneTransition,
} from './zone-rule';
import type { SafeZoneRow } from './zones.tables';

export interface ZoneCrossing {
  /** With its state after the crossing. */
  zone: SafeZoneRow;
  transition: ZoneTransition;
  point: LocationPointRow;
  arrival: Arrival | null;
  /** True for the first entry after an `arrival_missed` alert. */
  isAwaited: boolean;
}

export interface ZoneTrackingResult {
  /** Every zone, with its final state. */
  finalZones: SafeZoneRow[];
  /** Those of `finalZones` whose state changed. */
  changedZones: SafeZoneRow[];
  /** The crossings that raise an alert, oldest first. At the same point, exits precede entries. */
  crossings: ZoneCrossing[];
  hasUncertainZone: boolean;
}

function shouldAlert({ zone, transition, point, arrival, isAwaited }: ZoneCrossing, timeZone: string): boolean {
  if (isAwaited || arrival === 'late') return true;
  const isAlertEnabled = transition === 'zone_enter' ? zone.alertEnter : zone.alertExit;
  const activeWindow = { days: zone.days, startTime: zone.startTime ?? '00:00', endTime: zone.endTime ?? '00:00' };
  return isAlertEnabled && isWithinWeeklyWindow(activeWindow, getWeekTime(point.recordedAt, timeZone));
}

function compareCrossings(first: ZoneCrossing, second: ZoneCrossing): number {
  const timeDifferenceMs = first.point.recordedAt.getTime() - second.point.recordedAt.getTime();
  if (timeDifferenceMs !== 0 || first.transition === second.transition) return timeDifferenceMs;
  return first.transition === 'zone_exit' ? -1 : 1;
}

/** Returns `previousZone` itself if `point` changes nothing. */
function applyPoint(
  previousZone: SafeZoneRow,
  point: LocationPointRow,
  timeZone: string,
): { zone: SafeZoneRow; crossing?: ZoneCrossing } {
  const { recordedAt } = point;
  const state = calculateZoneState(previousZone, point);
  // An awaited arrival is an entry even if `lastInside` was unknown, or was true from an old location.
  const isAwaited = isArrivalAwaited(previousZone, recordedAt) && isPointInside(previousZone, point);
  const transition = isAwaited ? 'zone_enter' : findZoneTransition(previousZone, state);
  if (!transition)
    return { zone: hasZoneStateChanged(previousZone, state) ? { ...previousZone, ...state } : previousZone };

  const zone = {
    ...previousZone,
    ...state,
    ...calculateArrivalState(previousZone, { transition, recordedAt }, timeZone),
    enteredAt: isAwaited ? recordedAt : state.enteredAt,
  };
  const arrival = zone.expectedAt && classifyArrival(recordedAt, zone.expectedAt);
  return { zone, crossing: { zone, transition, point, arrival, isAwaited } };
}

/** Applies a device's new `points`, oldest first, to each of its `zones`. */
export function trackZones(
  zones: readonly SafeZoneRow[],
  points: LocationPointRow[],
  timeZone: string,
): ZoneTrackingResult {
  const finalZones: SafeZoneRow[] = [];
  const crossings: ZoneCrossing[] = [];

  for (const storedZone of zones) {
    let zone = storedZone;
    for (const point of points) {
      const result = applyPoint(zone, point, timeZone);
      zone = result.zone;
      if (result.crossing) crossings.push(result.crossing);
    }
    finalZones.push(zone);
  }

  return {
    finalZones,
    changedZones: finalZones.filter((zone) => !zones.includes(zone)),
    crossings: crossings.filter((crossing) => shouldAlert(crossing, timeZone)).sort(compareCrossings),
    hasUncertainZone: finalZones.some((zone) => zone.isUncertain),
  };
}
