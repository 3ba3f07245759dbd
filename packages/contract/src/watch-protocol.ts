import * as v from 'valibot';
import { CALL_UPLINKS, CALL_WATCH_EVENTS } from './calls';
import { CHAT_UPLINKS, CHAT_WATCH_EVENTS } from './chat';
import { CommandFrameSchema } from './commands';
import { StatusUplinkSchema } from './device-status';
import { ImeiSchema } from './devices';
import { HealthUplinkSchema } from './health';
import { InstantSchema } from './primitives';
import { PointsEventSchema } from './rewards';
import { SosUplinkSchema } from './sos';
import { BaseUplinkSchema, BatteryPctSchema, WatchPositionSchema } from './watch-frame';
import { SyncSettingsCommandSchema } from './watch-settings';

export const WATCH_SOCKET_PATH = '/v1/watch';

/** The HTTP routes under this prefix take a bound watch's `imei` and `secret` as Basic credentials. */
export const WATCH_ROUTE_PREFIX = '/v1/watch/';

/** A watch keeps at most this many reports unacknowledged, so that its SOS never waits behind its backlog. */
export const MAX_UNACKNOWLEDGED_REPORTS = 100;

export const WatchCredentialsSchema = v.object({
  imei: ImeiSchema,
  secret: v.pipe(v.string(), v.regex(/^[\da-f]{64}$/i), v.toLowerCase()),
});
export type WatchCredentials = v.InferOutput<typeof WatchCredentialsSchema>;

export const WatchAuthenticateSchema = v.object({ type: v.literal('authenticate'), ...WatchCredentialsSchema.entries });

/**
 * Watch to server, after `authenticate`. On the wire, `location` and `ack` may omit `type`.
 * Unknown fields are ignored, so that newer firmware works with an older server.
 */
export const UplinkSchema = v.variant('type', [
  v.object({
    ...BaseUplinkSchema.entries,
    type: v.literal('location'),
    ...WatchPositionSchema.entries,
    bat: v.nullish(BatteryPctSchema),
  }),
  v.object({ ...BaseUplinkSchema.entries, type: v.literal('ack'), ack: v.string(), ok: v.boolean() }),
  v.object({ ...BaseUplinkSchema.entries, type: v.literal('ping') }),
  SosUplinkSchema,
  StatusUplinkSchema,
  HealthUplinkSchema,
  ...CHAT_UPLINKS,
  ...CALL_UPLINKS,
]);
export type Uplink = v.InferOutput<typeof UplinkSchema>;
export type UplinkOfType<Type extends Uplink['type']> = Extract<Uplink, { type: Type }>;

/** Server to watch. The watch answers each command with `{ ack: id, ok }`. */
const WatchCommandSchema = v.variant('cmd', [
  // A watch whose `bindMethod` is `code` shows `code` instead of answering.
  v.object({ cmd: v.literal('bind'), id: v.string(), familyName: v.string(), code: v.optional(v.string()) }),
  CommandFrameSchema,
  SyncSettingsCommandSchema,
]);
export type WatchCommand = v.InferOutput<typeof WatchCommandSchema>;

/** Server to watch, without an answer. */
const WatchEventSchema = v.variant('type', [
  v.object({ type: v.literal('authenticated'), isBound: v.boolean(), serverTime: InstantSchema }),
  v.object({ type: v.literal('bind_result'), isBound: v.boolean() }),
  v.object({ type: v.literal('pong') }),
  PointsEventSchema,
  ...CHAT_WATCH_EVENTS,
  ...CALL_WATCH_EVENTS,
]);
export type WatchEvent = v.InferOutput<typeof WatchEventSchema>;

/** The server's answer to an uplink. A rejected uplink without a usable `id` is answered without `ack`. */
const UplinkResultSchema = v.object({
  ack: v.optional(v.string()),
  ok: v.boolean(),
  error: v.optional(v.string()),
  message: v.optional(v.string()),
});
export type UplinkResult = v.InferOutput<typeof UplinkResultSchema>;

export const DownlinkSchema = v.union([UplinkResultSchema, WatchCommandSchema, WatchEventSchema]);
export type Downlink = v.InferOutput<typeof DownlinkSchema>;
