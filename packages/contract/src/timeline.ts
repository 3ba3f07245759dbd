import * as v from 'valibot';
import { IdSchema, InstantSchema } from './primitives';
import { ZoneIconSchema } from './zones';

const CoordinatesSchema = v.object({ lat: v.number(), lng: v.number() });

/** Each segment starts when the previous one ends. */
const PeriodSchema = v.object({ startedAt: InstantSchema, endedAt: InstantSchema });

const StaySchema = v.object({
  kind: v.literal('stay'),
  ...PeriodSchema.entries,
  ...CoordinatesSchema.entries,
  /** The accuracy of the stay's best point. */
  accuracyM: v.number(),
  /** The smallest of the watch's present zones that contains the stay. */
  zone: v.nullable(v.object({ id: IdSchema, name: v.string(), icon: ZoneIconSchema })),
  address: v.nullable(v.string()),
  placeName: v.nullable(v.string()),
});

const TripSchema = v.object({
  kind: v.literal('trip'),
  ...PeriodSchema.entries,
  /** The line to draw: the trip's points without jitter and outliers. */
  path: v.array(CoordinatesSchema),
  /** The length of `path`. */
  distanceM: v.number(),
});

/** A period without reports. The route between `from` and `to` is unknown. */
const GapSchema = v.object({
  kind: v.literal('gap'),
  ...PeriodSchema.entries,
  from: CoordinatesSchema,
  to: CoordinatesSchema,
});

export const TimelineSegmentSchema = v.variant('kind', [StaySchema, TripSchema, GapSchema]);
export type TimelineSegment = v.InferOutput<typeof TimelineSegmentSchema>;
export type SegmentOfKind<Kind extends TimelineSegment['kind']> = Extract<TimelineSegment, { kind: Kind }>;
