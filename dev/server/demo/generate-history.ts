import type { Coordinates } from '@family-safety/contract/geometry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import { SPEEDS_M_PER_S } from '@family-safety/simulated-watch/features/movement';
import { measurePosition, selectLocationSource } from '@family-safety/simulated-watch/measure-position';
import { advanceAlongPath } from '@family-safety/simulated-watch/path';
import { findPath, getPlacePosition } from '@family-safety/simulated-watch/town';
import type { DateTime } from 'luxon';
import { calculateScheduledBatteryPct, listTrips } from './daily-schedule';
import type { ChildProfile } from './demo-profiles';
import { DEMO_TOWN } from './demo-town';
import { createSeededRandom } from './seeded-random';

const CELL_FIX_PROBABILITY = 0.004;

/** A period without reports, on every third day. */
const GAP = { intervalDays: 3, earliestStartHour: 9, startRangeHours: 5, durationHours: 0.6 };

type LocationReport = UplinkOfType<'location'>;

/** Returns a function from a time on `day` to the child's true position. */
function createPositionLookup(profile: ChildProfile, day: DateTime): (timeMs: number) => Coordinates {
  const trips = listTrips(profile, day).map(({ departureTimeMs, originId, destinationId }) => ({
    departureTimeMs,
    path: findPath(DEMO_TOWN, getPlacePosition(DEMO_TOWN, originId), destinationId),
  }));
  return (timeMs) => {
    const trip = trips.findLast(({ departureTimeMs }) => departureTimeMs <= timeMs);
    if (!trip) return getPlacePosition(DEMO_TOWN, 'home');
    return advanceAlongPath(trip.path, (SPEEDS_M_PER_S.walking * (timeMs - trip.departureTimeMs)) / SECOND_MS)[0];
  };
}

function generateDay(profile: ChildProfile, day: DateTime): LocationReport[] {
  const startTimeMs = day.toMillis();
  const endTimeMs = day.endOf('day').toMillis();
  const getRandomFraction = createSeededRandom('reports', profile.imei, startTimeMs);
  const getPosition = createPositionLookup(profile, day);
  const hasGap = day.ordinal % GAP.intervalDays === 0;
  const gapStartHour = GAP.earliestStartHour + GAP.startRangeHours * getRandomFraction();

  const reports: LocationReport[] = [];
  for (let timeMs = startTimeMs; timeMs < endTimeMs; timeMs += MINUTE_MS) {
    const hourOfDay = (timeMs - startTimeMs) / HOUR_MS;
    if (hasGap && hourOfDay >= gapStartHour && hourOfDay < gapStartHour + GAP.durationHours) continue;

    const position = getPosition(timeMs);
    const usualSource = selectLocationSource(DEMO_TOWN, position);
    const source = usualSource === 'gps' && getRandomFraction() < CELL_FIX_PROBABILITY ? 'cell' : usualSource;
    reports.push({
      type: 'location',
      ...measurePosition({ position, source, timeMs }, getRandomFraction),
      bat: Math.round(calculateScheduledBatteryPct(profile, hourOfDay)),
    });
  }
  return reports;
}

/**
 * Returns one report a minute from `start` until before `end`, on the schedule of `profile` in the time zone of `start`.
 * A report depends only on `profile` and its own time, so consecutive periods join up.
 */
export function generateHistory(profile: ChildProfile, start: DateTime, end: DateTime): LocationReport[] {
  const reports: LocationReport[] = [];
  for (let day = start.startOf('day'); day < end; day = day.plus({ days: 1 }).startOf('day')) {
    reports.push(...generateDay(profile, day));
  }
  return reports.filter(({ t }) => Date.parse(t) >= start.toMillis() && Date.parse(t) < end.toMillis());
}
