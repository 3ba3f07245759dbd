import * as v from 'valibot';
import { LatitudeSchema, LongitudeSchema } from './geometry';
import { createIntegerSchema, IdSchema } from './primitives';
import { NameSchema } from './text';
import { ALL_WEEKDAYS, CalendarDateSchema, TimeOfDaySchema, WeekdaysSchema } from './time';

export const MAX_ZONES_PER_DEVICE = 10;
export const MIN_ZONE_RADIUS_M = 100;
export const MAX_ZONE_RADIUS_M = 2000;
export const MAX_ARRIVAL_PAUSE_DAYS = 365;

export const ZoneIconSchema = v.picklist(['home', 'school', 'park', 'family', 'sport', 'place']);
export type ZoneIcon = v.InferOutput<typeof ZoneIconSchema>;

export const ZoneRadiusSchema = createIntegerSchema(
  MIN_ZONE_RADIUS_M,
  MAX_ZONE_RADIUS_M,
  'Choose a radius of 100–2,000 m',
);

const ZoneFieldsSchema = v.strictObject({
  name: NameSchema,
  icon: ZoneIconSchema,
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  radiusM: ZoneRadiusSchema,
  alertEnter: v.boolean(),
  alertExit: v.boolean(),
  /** The weekdays on which the zone alerts. Hours that cross midnight belong to the day on which they start. */
  days: WeekdaysSchema,
  /** `startTime` and `endTime` are in the watch's time zone. Both null means the whole day. */
  startTime: v.nullable(TimeOfDaySchema),
  endTime: v.nullable(TimeOfDaySchema),
  /** The time, in the watch's time zone, by which the child has to be inside on each of `days`. */
  arrivalDeadline: v.nullable(TimeOfDaySchema),
  /** The date from which `arrivalDeadline` applies again. */
  arrivalPausedUntil: v.nullable(CalendarDateSchema),
});

export const ZoneInputSchema = v.pipe(
  v.strictObject({
    ...ZoneFieldsSchema.entries,
    /** A client can generate `id`. Creating a zone with that `id` again replaces it, so a retry adds no duplicate. */
    id: v.optional(IdSchema),
    icon: v.optional(ZoneIconSchema, 'place'),
    days: v.optional(WeekdaysSchema, [...ALL_WEEKDAYS]),
    startTime: v.nullish(TimeOfDaySchema, null),
    endTime: v.nullish(TimeOfDaySchema, null),
    arrivalDeadline: v.nullish(TimeOfDaySchema, null),
    arrivalPausedUntil: v.nullish(CalendarDateSchema, null),
  }),
  v.forward(
    v.check((zone) => (zone.startTime === null) === (zone.endTime === null), 'Choose both a start and an end time'),
    ['endTime'],
  ),
  v.forward(
    v.check(
      (zone) => zone.startTime === null || zone.startTime !== zone.endTime,
      'Choose an end that differs from the start',
    ),
    ['endTime'],
  ),
);
export type ZoneInput = v.InferOutput<typeof ZoneInputSchema>;

/** The server merges an update into the stored zone, and validates the result with `ZoneInputSchema`. */
export const ZoneUpdateSchema = v.partial(ZoneFieldsSchema);
export type ZoneUpdate = v.InferOutput<typeof ZoneUpdateSchema>;

export const SafeZoneSchema = v.object({
  id: IdSchema,
  deviceId: IdSchema,
  ...ZoneFieldsSchema.entries,
  /** Null until a usable location has been evaluated against the zone's present centre and radius. */
  lastInside: v.nullable(v.boolean()),
});
export type SafeZone = v.InferOutput<typeof SafeZoneSchema>;

export const ArrivalSchema = v.picklist(['on_time', 'late']);
export type Arrival = v.InferOutput<typeof ArrivalSchema>;

export function classifyArrival(enteredAt: Date, expectedAt: Date): Arrival {
  return enteredAt <= expectedAt ? 'on_time' : 'late';
}

export const ZoneParamsSchema = v.object({ deviceId: IdSchema, zoneId: IdSchema });
