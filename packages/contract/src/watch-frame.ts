import * as v from 'valibot';
import { LatitudeSchema, LongitudeSchema } from './geometry';
import { LocationSourceSchema } from './locations';
import { isExistingDate } from './time';

/** The server acknowledges an uplink that has an `id`. A watch never reuses one. */
export const UplinkIdSchema = v.pipe(
  v.string(),
  v.regex(/^[ -~]{1,64}$/, 'Expected 1 to 64 printable ASCII characters'),
);

/** The fields that every uplink may have. */
export const BaseUplinkSchema = v.object({ id: v.optional(UplinkIdSchema), imei: v.optional(v.string()) });

/** An ISO 8601 timestamp with "Z" or a UTC offset. */
export const WatchTimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => isExistingDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)), 'Expected an existing time'),
);

export const BatteryPctSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100), v.transform(Math.round));

const MAX_ACCURACY_M = 1_000_000;

export const WatchPositionSchema = v.object({
  t: WatchTimestampSchema,
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  acc: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_ACCURACY_M), v.transform(Math.round)),
  src: LocationSourceSchema,
});
export type WatchPosition = v.InferOutput<typeof WatchPositionSchema>;
