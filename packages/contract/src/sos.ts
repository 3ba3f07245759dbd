import * as v from 'valibot';
import { BaseAlertSchema } from './base-alert';
import { LocationPointSchema } from './locations';
import { IdSchema, InstantSchema } from './primitives';
import { HOUR_MS, MINUTE_MS } from './time';
import { BaseUplinkSchema, UplinkIdSchema, WatchPositionSchema } from './watch-frame';

/** The push of an SOS repeats at this interval until a member opens the SOS. */
export const SOS_REPEAT_INTERVAL_MS = 2 * MINUTE_MS;

/** An SOS that is still unresolved this long after it was first opened causes one reminder. */
export const SOS_REMINDER_DELAY_MS = 5 * MINUTE_MS;

/** For this long after a press, quiet hours mute no phone call. A helper's number need not be a contact. */
export const SOS_UNMUTE_DURATION_MS = 2 * HOUR_MS;

const SosOutcomeSchema = v.picklist(['safe', 'false_alarm']);
export type SosOutcome = v.InferOutput<typeof SosOutcomeSchema>;

export const SosAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.literal('sos'),
  payload: v.object({
    /** The time of the newest press. */
    pressedAt: InstantSchema,
    pressCount: v.number(),
    /** The position sent with the newest press, or else the last known location at that time. */
    location: v.nullable(LocationPointSchema),
    /** True if the watch sent the position without `acc` or `src`, so that `location` holds defaults for them. */
    isAccuracyAssumed: v.boolean(),
    /** The members who have opened the SOS since the newest press. */
    openedBy: v.array(IdSchema),
    /** The members who have said "I'm on it". */
    respondedBy: v.array(IdSchema),
    resolution: v.nullable(v.object({ outcome: SosOutcomeSchema, userId: IdSchema, resolvedAt: InstantSchema })),
  }),
});
export type SosAlert = v.InferOutput<typeof SosAlertSchema>;

/** `pressCount` is the value that the member saw. A delayed request then cannot stop the repeats of a newer press. */
export const SosOpeningInputSchema = v.strictObject({ pressCount: v.optional(v.pipe(v.number(), v.integer())) });
export type SosOpeningInput = v.InferOutput<typeof SosOpeningInputSchema>;

export const SosResolutionInputSchema = v.strictObject({ outcome: SosOutcomeSchema });

/** An optional field whose invalid value counts as missing. */
function createLenientSchema<Value>(
  schema: v.GenericSchema<Value>,
): v.OptionalSchema<v.GenericSchema<unknown, Value | undefined>, undefined> {
  return v.optional(v.fallback(v.optional(schema), () => undefined));
}

/** No field other than `imei` can make an SOS invalid. */
export const SosUplinkSchema = v.object({
  ...BaseUplinkSchema.entries,
  type: v.literal('sos'),
  id: createLenientSchema(UplinkIdSchema),
  t: createLenientSchema(WatchPositionSchema.entries.t),
  lat: createLenientSchema(WatchPositionSchema.entries.lat),
  lng: createLenientSchema(WatchPositionSchema.entries.lng),
  acc: createLenientSchema(WatchPositionSchema.entries.acc),
  src: createLenientSchema(WatchPositionSchema.entries.src),
});

/** The sentence that announces how an SOS ended. */
export function formatSosOutcome(outcome: SosOutcome, childName: string): string {
  return outcome === 'safe' ? `${childName} is safe` : `${childName}'s SOS was a false alarm`;
}
