import * as v from 'valibot';
import { BaseAlertSchema } from './base-alert';
import { LocationPointSchema } from './locations';
import { IdSchema } from './primitives';
import { SosAlertSchema } from './sos';

export const ALERT_PAGE_SIZE = 50;

const ZoneAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.picklist(['zone_enter', 'zone_exit']),
  payload: v.object({
    zoneId: IdSchema,
    zoneName: v.string(),
    location: LocationPointSchema,
    batteryPct: v.nullable(v.number()),
  }),
});

export const AlertSchema = v.variant('type', [ZoneAlertSchema, SosAlertSchema]);
export type Alert = v.InferOutput<typeof AlertSchema>;

/** Without `deviceId`, a request applies to every watch of the family. */
export const AlertFilterSchema = v.strictObject({ deviceId: v.optional(IdSchema) });
export type AlertFilter = v.InferOutput<typeof AlertFilterSchema>;

export const AlertPageQuerySchema = v.object({ ...AlertFilterSchema.entries, cursor: v.optional(v.string()) });
export type AlertPageQuery = v.InferOutput<typeof AlertPageQuerySchema>;

export const UnreadAlertCountSchema = v.object({ unreadCount: v.number() });
export type UnreadAlertCount = v.InferOutput<typeof UnreadAlertCountSchema>;

export const AlertParamsSchema = v.object({ alertId: IdSchema });
