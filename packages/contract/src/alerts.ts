import * as v from 'valibot';
import { BaseAlertSchema } from './base-alert';
import { LocationPointSchema } from './locations';
import { IdSchema, InstantSchema } from './primitives';
import { SosAlertSchema } from './sos';
import { ArrivalSchema } from './zones';

export const ALERT_PAGE_SIZE = 50;

const ZoneAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.picklist(['zone_enter', 'zone_exit']),
  payload: v.object({
    zoneId: IdSchema,
    zoneName: v.string(),
    location: LocationPointSchema,
    batteryPct: v.nullable(v.number()),
    /** How an entry relates to the arrival deadline `expectedAt`. Both are null if no deadline applies. */
    arrival: v.nullable(ArrivalSchema),
    expectedAt: v.nullable(InstantSchema),
  }),
});

/** Null if the watch sent no location in the day before the alert. */
const LastKnownLocationSchema = v.nullable(LocationPointSchema);

/** `occurredAt` is the deadline. */
const ArrivalMissedAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.literal('arrival_missed'),
  payload: v.object({
    zoneId: IdSchema,
    zoneName: v.string(),
    location: LastKnownLocationSchema,
    /** False if there was no current location. `currentZoneName` and `placeName` are then null. */
    isReporting: v.boolean(),
    /** The zone that the child was in instead. */
    currentZoneName: v.nullable(v.string()),
    placeName: v.nullable(v.string()),
  }),
});

const LowBatteryAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.literal('low_battery'),
  payload: v.object({ batteryPct: v.number(), location: LastKnownLocationSchema }),
});

const OfflineAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.literal('offline'),
  payload: v.object({
    /** The probable cause, inferred from the last battery level. */
    cause: v.picklist(['flat_battery', 'no_signal']),
    /** The time of the watch's last message. */
    offlineSince: InstantSchema,
    backOnlineAt: v.nullable(InstantSchema),
    batteryPct: v.nullable(v.number()),
    location: LastKnownLocationSchema,
  }),
});

const WatchRemovedAlertSchema = v.object({
  ...BaseAlertSchema.entries,
  type: v.literal('watch_removed'),
  payload: v.object({ batteryPct: v.nullable(v.number()), location: LastKnownLocationSchema }),
});

export const AlertSchema = v.variant('type', [
  SosAlertSchema,
  ZoneAlertSchema,
  ArrivalMissedAlertSchema,
  LowBatteryAlertSchema,
  OfflineAlertSchema,
  WatchRemovedAlertSchema,
]);
export type Alert = v.InferOutput<typeof AlertSchema>;
export type AlertOfType<Type extends Alert['type']> = Alert & { type: Type };

/** Without `deviceId`, a request applies to every watch of the family. */
export const AlertFilterSchema = v.strictObject({ deviceId: v.optional(IdSchema) });
export type AlertFilter = v.InferOutput<typeof AlertFilterSchema>;

export const AlertPageQuerySchema = v.object({ ...AlertFilterSchema.entries, cursor: v.optional(v.string()) });

export const UnreadAlertCountSchema = v.object({ unreadCount: v.number() });
export type UnreadAlertCount = v.InferOutput<typeof UnreadAlertCountSchema>;

export const AlertParamsSchema = v.object({ alertId: IdSchema });
