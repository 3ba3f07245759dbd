import type { LocationPointRow } from '../locations/locations.tables';
import { calculateZoneState, findZoneTransition, hasZoneStateChanged, type TrackedZone } from './zone-rule';

const LAST_INSIDE_VALUES = [false, true, null];
const NUMBERS_PER_ZONE = 5;
const MIN_METERS_PER_LATITUDE_DEGREE = 110_000;

export interface SummarizedZone extends Omit<TrackedZone, 'enteredAt'> {
  hasMissedDeadline: boolean;
}

/** As much of a device's zones as it takes to tell that a point leaves them unchanged, which nearly every point does. */
export interface ZoneSummary {
  isAwaitingPoint: boolean;
  /** As objects, the zones of a fleet would be a fifth of the objects that the garbage collector marks. */
  packedZones: number[];
}

function packZone({ lat, lng, radiusM, lastInside, isNearBoundary }: SummarizedZone): number[] {
  return [lat, lng, radiusM, LAST_INSIDE_VALUES.indexOf(lastInside), Number(isNearBoundary)];
}

function unpackZone(packedZones: number[], offset: number): TrackedZone {
  return {
    lat: Number(packedZones[offset]),
    lng: Number(packedZones[offset + 1]),
    radiusM: Number(packedZones[offset + 2]),
    lastInside: LAST_INSIDE_VALUES[Number(packedZones[offset + 3])] ?? null,
    isNearBoundary: Boolean(packedZones[offset + 4]),
    isUncertain: false,
    enteredAt: null,
  };
}

export function summarizeZones(zones: SummarizedZone[]): ZoneSummary {
  return {
    isAwaitingPoint: zones.some((zone) => zone.isUncertain || zone.hasMissedDeadline),
    packedZones: zones.flatMap(packZone),
  };
}

/** Needs no trigonometry, because a distance is at least its north-south part. */
function isCertainlyStillOutside(zone: TrackedZone, point: LocationPointRow): boolean {
  const northSouthDistanceM = Math.abs(point.lat - zone.lat) * MIN_METERS_PER_LATITUDE_DEGREE;
  return zone.lastInside === false && !zone.isNearBoundary && northSouthDistanceM > zone.radiusM;
}

/** Skips the zones that `point` certainly leaves unchanged. */
function hasMatchingZone(
  { packedZones }: ZoneSummary,
  point: LocationPointRow,
  isMatch: (zone: TrackedZone) => boolean,
): boolean {
  for (let offset = 0; offset < packedZones.length; offset += NUMBERS_PER_ZONE) {
    const zone = unpackZone(packedZones, offset);
    if (!isCertainlyStillOutside(zone, point) && isMatch(zone)) return true;
  }
  return false;
}

export function mayAffectZones(summary: ZoneSummary, point: LocationPointRow): boolean {
  if (summary.isAwaitingPoint) return true;
  return hasMatchingZone(summary, point, (zone) => hasZoneStateChanged(zone, calculateZoneState(zone, point)));
}

export function isZoneCrossing(summary: ZoneSummary, point: LocationPointRow): boolean {
  return hasMatchingZone(summary, point, (zone) => findZoneTransition(zone, calculateZoneState(zone, point)) !== null);
}
