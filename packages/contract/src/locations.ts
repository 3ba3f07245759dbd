import * as v from 'valibot';
import { IdSchema, InstantSchema } from './primitives';
import { CalendarDateSchema, DAY_MS, MINUTE_MS } from './time';

/** The retention period of locations and alerts. */
export const HISTORY_RETENTION_MS = 30 * DAY_MS;

/** A day's history has at most this many points of each UTC hour, so that a flooding watch's day is bounded. */
export const MAX_POINTS_PER_HOUR = 3600;

export const LocationSourceSchema = v.picklist(['gps', 'wifi', 'cell']);
export type LocationSource = v.InferOutput<typeof LocationSourceSchema>;

/** `deviceId` and `recordedAt` identify a point. */
export const LocationPointSchema = v.object({
  deviceId: IdSchema,
  lat: v.number(),
  lng: v.number(),
  accuracyM: v.number(),
  source: LocationSourceSchema,
  /** Present if the watch sent no accuracy or no source, so that `accuracyM` and `source` may hold defaults. */
  isAccuracyAssumed: v.optional(v.literal(true)),
  recordedAt: InstantSchema,
});
export type LocationPoint = v.InferOutput<typeof LocationPointSchema>;

export const AddressedLocationSchema = v.object({
  ...LocationPointSchema.entries,
  /** The address line, such as "Near Huế, Huế City". Null if no place is known; the app then shows the coordinates. */
  address: v.nullable(v.string()),
  /** The nearest place's name alone, such as "Huế", for use in a sentence. Null whenever `address` is. */
  placeName: v.nullable(v.string()),
});
export type AddressedLocation = v.InferOutput<typeof AddressedLocationSchema>;

export const DateQuerySchema = v.object({ date: CalendarDateSchema });

/** A location is current for two report intervals plus one minute after `recordedAt`. */
export function isLocationCurrent(recordedAt: Date, reportIntervalMin: number, now: Date): boolean {
  return now.getTime() - recordedAt.getTime() <= (2 * reportIntervalMin + 1) * MINUTE_MS;
}
