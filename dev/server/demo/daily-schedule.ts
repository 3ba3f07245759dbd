import { HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { calculateBatteryPct } from '@family-safety/simulated-watch/features/battery';
import type { PlaceId } from '@family-safety/simulated-watch/town';
import { DateTime } from 'luxon';
import type { ChildProfile } from './demo-profiles';
import { createSeededRandom } from './seeded-random';

const MAX_DEPARTURE_DELAY_MS = 10 * MINUTE_MS;

interface Trip {
  departureTimeMs: number;
  originId: PlaceId;
  destinationId: PlaceId;
}

/** Returns the trips on the calendar day of `time`, earliest first, each with a seeded delay. */
export function listTrips({ imei, weekSchedule }: ChildProfile, time: DateTime): Trip[] {
  const day = time.startOf('day');
  const getRandomFraction = createSeededRandom('trips', imei, day.toMillis());
  const departures = Object.entries(weekSchedule[day.weekday - 1] ?? {});
  return departures.map(([timeOfDay, destinationId], index) => {
    const { hour, minute } = DateTime.fromISO(timeOfDay, { zone: 'utc' });
    return {
      departureTimeMs: day.set({ hour, minute }).toMillis() + MAX_DEPARTURE_DELAY_MS * getRandomFraction(),
      originId: departures[index - 1]?.[1] ?? 'home',
      destinationId,
    };
  });
}

/** Returns the place where the child is, or is heading, at `time`. */
export function getScheduledPlace(profile: ChildProfile, time: DateTime): PlaceId {
  return listTrips(profile, time).findLast((trip) => trip.departureTimeMs <= time.toMillis())?.destinationId ?? 'home';
}

export function isChargingScheduled({ charging }: ChildProfile, hourOfDay: number): boolean {
  return hourOfDay >= charging.startHour || hourOfDay < charging.endHour;
}

/** The battery is full from midnight until `charging.endHour`. */
export function calculateScheduledBatteryPct({ charging }: ChildProfile, hourOfDay: number): number {
  const dischargeHours = Math.max(0, Math.min(hourOfDay, charging.startHour) - charging.endHour);
  const chargeHours = Math.max(0, hourOfDay - charging.startHour);
  const dischargedPct = calculateBatteryPct({ batteryPct: 100, isCharging: false }, dischargeHours * HOUR_MS);
  return calculateBatteryPct({ batteryPct: dischargedPct, isCharging: true }, chargeHours * HOUR_MS);
}
