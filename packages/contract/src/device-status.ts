import * as v from 'valibot';
import { InstantSchema } from './primitives';
import { BaseUplinkSchema, BatteryPctSchema, WatchTimestampSchema } from './watch-frame';

/** A battery level below this value is low. */
export const LOW_BATTERY_PCT = 15;

/** The watch's condition at `t`. A missing field keeps its stored value. */
export const StatusUplinkSchema = v.object({
  ...BaseUplinkSchema.entries,
  type: v.literal('status'),
  t: WatchTimestampSchema,
  bat: v.nullish(BatteryPctSchema),
  charging: v.nullish(v.boolean()),
  worn: v.nullish(v.boolean()),
});

/** `emptyAt` is null unless the recent readings show a steady discharge that ends within 8 hours. */
export const BatteryForecastSchema = v.object({ emptyAt: v.nullable(InstantSchema) });
export type BatteryForecast = v.InferOutput<typeof BatteryForecastSchema>;
