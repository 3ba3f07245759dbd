import * as v from 'valibot';
import { AlertSchema } from './alerts';
import { CALL_APP_EVENTS, CALL_APP_REQUESTS } from './calls';
import { CHAT_APP_EVENTS } from './chat';
import { CommandSchema } from './commands';
import { DeviceSchema } from './devices';
import { HealthUpdatedEventSchema } from './health';
import { PhotosUpdatedEventSchema } from './photos';
import { IdSchema } from './primitives';
import { RewardsUpdatedEventSchema } from './rewards';
import { SECOND_MS } from './time';
import { SettingsUpdatedEventSchema } from './watch-settings';

export const APP_SOCKET_PATH = '/v1/socket';

/** The app sends `ping` at this interval, because React Native exposes no WebSocket ping frames or read timeout. */
export const APP_HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export const AppAuthenticateSchema = v.object({ type: v.literal('authenticate'), token: v.string() });
export type AppAuthenticate = v.InferOutput<typeof AppAuthenticateSchema>;

/** App to server, after `authenticate`. */
export const AppRequestSchema = v.variant('type', [v.object({ type: v.literal('ping') }), ...CALL_APP_REQUESTS]);
export type AppRequest = v.InferOutput<typeof AppRequestSchema>;

/** Server to app. Events are not durable: the app refetches its data after every `authenticated`. */
export const AppEventSchema = v.variant('type', [
  v.object({ type: v.literal('authenticated') }),
  v.object({ type: v.literal('pong') }),
  v.object({
    type: v.literal('family_updated'),
    /** Present if a deleted account's messages and notes have been erased. */
    hasErasedContent: v.optional(v.literal(true)),
  }),
  v.object({ type: v.literal('member_joined'), userId: IdSchema, displayName: v.string() }),
  v.object({ type: v.literal('device_updated'), device: DeviceSchema }),
  v.object({ type: v.literal('device_removed'), deviceId: IdSchema }),
  v.object({ type: v.literal('zones_updated'), deviceId: IdSchema }),
  v.object({ type: v.literal('command_updated'), command: CommandSchema }),
  v.object({ type: v.literal('alert_created'), alert: AlertSchema }),
  v.object({ type: v.literal('alert_updated'), alert: AlertSchema }),
  v.object({ type: v.literal('alerts_read') }),
  SettingsUpdatedEventSchema,
  PhotosUpdatedEventSchema,
  HealthUpdatedEventSchema,
  RewardsUpdatedEventSchema,
  ...CHAT_APP_EVENTS,
  ...CALL_APP_EVENTS,
]);
export type AppEvent = v.InferOutput<typeof AppEventSchema>;
export type AppEventOfType<Type> = Extract<AppEvent, { type: Type }>;
