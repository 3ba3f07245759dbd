import * as v from 'valibot';
import { LocationPointSchema } from './locations';
import { IdSchema, InstantSchema } from './primitives';

export const ALERT_PAGE_SIZE = 50;

const BaseAlertSchema = v.object({
  id: IdSchema,
  deviceId: IdSchema,
  /** The ids of the members who have read the alert. */
  readBy: v.array(IdSchema),
  /** The time of the event on the watch. It precedes `createdAt` when the watch uploads a backlog. */
  occurredAt: InstantSchema,
  createdAt: InstantSchema,
});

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

export const AlertSchema = v.variant('type', [ZoneAlertSchema]);
export type Alert = v.InferOutput<typeof AlertSchema>;

/** Without `deviceId`, a request applies to every watch of the family. */
export const AlertFilterSchema = v.strictObject({ deviceId: v.optional(IdSchema) });
export type AlertFilter = v.InferOutput<typeof AlertFilterSchema>;

export const AlertPageQuerySchema = v.object({ ...AlertFilterSchema.entries, cursor: v.optional(v.string()) });
export type AlertPageQuery = v.InferOutput<typeof AlertPageQuerySchema>;

export const UnreadAlertCountSchema = v.object({ unreadCount: v.number() });
export type UnreadAlertCount = v.InferOutput<typeof UnreadAlertCountSchema>;

export const AlertParamsSchema = v.object({ alertId: IdSchema });
