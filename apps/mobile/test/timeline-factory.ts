import type { SegmentOfKind } from '@family-safety/contract/timeline';
import { ZONE_ID } from './factories';

export const HOME_POSITION = { lat: 10.77, lng: 106.694 };
export const SCHOOL_POSITION = { lat: 10.77, lng: 106.7 };
export const PARK_POSITION = { lat: 10.775, lng: 106.705 };
export const SCHOOL_ZONE = { id: ZONE_ID, name: 'School', icon: 'school' } as const;

/** The instant of `timeOfDay` (`HH:mm`) on the date of `NOW` in Asia/Ho_Chi_Minh. */
export function buildLocalInstant(timeOfDay: string) {
  return new Date(`2027-01-12T${timeOfDay}:00+07:00`).toISOString();
}

function buildPeriod(startTime: string, endTime: string) {
  return { startedAt: buildLocalInstant(startTime), endedAt: buildLocalInstant(endTime) };
}

export function buildStay(
  startTime: string,
  endTime: string,
  overrides: Partial<SegmentOfKind<'stay'>> = {},
): SegmentOfKind<'stay'> {
  return {
    kind: 'stay',
    ...buildPeriod(startTime, endTime),
    ...PARK_POSITION,
    accuracyM: 15,
    zone: null,
    address: 'Lotus Park, Tamarind Avenue',
    placeName: 'Lotus Park',
    ...overrides,
  };
}

export function buildTrip(
  startTime: string,
  endTime: string,
  overrides: Partial<SegmentOfKind<'trip'>> = {},
): SegmentOfKind<'trip'> {
  return {
    kind: 'trip',
    ...buildPeriod(startTime, endTime),
    path: [HOME_POSITION, SCHOOL_POSITION],
    distanceM: 640,
    ...overrides,
  };
}

export function buildGap(startTime: string, endTime: string): SegmentOfKind<'gap'> {
  return { kind: 'gap', ...buildPeriod(startTime, endTime), from: SCHOOL_POSITION, to: PARK_POSITION };
}
