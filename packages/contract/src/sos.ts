import * as v from 'valibot';
import { BaseAlertSchema } from './base-alert';
import { LocationPointSchema } from './locations';
import { IdSchema, InstantSchema } from './primitives';
import { BaseUplinkSchema } from './watch-frame';

const SosOutcomeSchema = v.picklist(['safe', 'false_alarm']);

export const SosAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.literal('sos'),
  payload: v.object({
    location: v.nullable(LocationPointSchema),
    resolution: v.nullable(v.object({ outcome: SosOutcomeSchema, userId: IdSchema, resolvedAt: InstantSchema })),
  }),
});

export const SosUplinkSchema = v.object({ ...BaseUplinkSchema.entries, type: v.literal('sos') });
