import * as v from 'valibot';
import { createIntegerSchema, IdSchema, InstantSchema } from './primitives';
import { CalendarDateSchema } from './time';
import { BaseUplinkSchema } from './watch-frame';

export const MAX_DAILY_STEPS = 150_000;

/** The length of the day on which daylight-saving time ends. */
export const MAX_DAILY_MINUTES = 25 * 60;

export const DAYS_PER_WEEK = 7;
export const MAX_HEALTH_RANGE_DAYS = 366;

/** A total is null until the watch reports it. A night's sleep belongs to the `date` on which it ends. */
export const HealthDaySchema = v.object({
  deviceId: IdSchema,
  /** In the watch's time zone. */
  date: CalendarDateSchema,
  steps: v.nullable(v.number()),
  exerciseMin: v.nullable(v.number()),
  sleepDeepMin: v.nullable(v.number()),
  sleepLightMin: v.nullable(v.number()),
  awakeMin: v.nullable(v.number()),
  /** The time at which the server received the newest report of `date`. */
  updatedAt: InstantSchema,
});
export type HealthDay = v.InferOutput<typeof HealthDaySchema>;

/** Both dates are inclusive. `to` defaults to the watch's current date, and `from` to 6 days before `to`. */
export const HealthRangeQuerySchema = v.object({
  from: v.optional(CalendarDateSchema),
  to: v.optional(CalendarDateSchema),
});
export type HealthRangeQuery = v.InferOutput<typeof HealthRangeQuerySchema>;
export type HealthRange = Required<HealthRangeQuery>;

const ReportedMinutesSchema = v.nullish(createIntegerSchema(0, MAX_DAILY_MINUTES));

/** Each total replaces the stored one. An omitted total keeps its stored value, and null makes it unknown. */
const HealthReportSchema = v.object({
  date: CalendarDateSchema,
  steps: v.nullish(createIntegerSchema(0, MAX_DAILY_STEPS)),
  exerciseMin: ReportedMinutesSchema,
  sleepDeepMin: ReportedMinutesSchema,
  sleepLightMin: ReportedMinutesSchema,
  awakeMin: ReportedMinutesSchema,
});
export type HealthReport = v.InferOutput<typeof HealthReportSchema>;

export const HealthUplinkSchema = v.object({
  ...BaseUplinkSchema.entries,
  type: v.literal('health'),
  ...HealthReportSchema.entries,
});

export const HealthUpdatedEventSchema = v.object({ type: v.literal('health_updated'), deviceId: IdSchema });
