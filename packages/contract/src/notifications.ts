import * as v from 'valibot';
import { IdSchema } from './primitives';

const ALERT_PUSH_TYPES = [
  'sos_resolved',
  'zone_enter',
  'zone_exit',
  'arrival_missed',
  'low_battery',
  'offline',
  'watch_removed',
] as const;

/** The `data` of a push message. It selects the message's sound and priority, and the screen that a tap opens. */
export const PushDataSchema = v.variant('type', [
  // `pressCount` is optional, because jobs, deliveries and notifications from an earlier server version lack it.
  v.object({ type: v.literal('sos'), deviceId: IdSchema, alertId: IdSchema, pressCount: v.optional(v.number()) }),
  v.object({ type: v.picklist(ALERT_PUSH_TYPES), deviceId: IdSchema, alertId: IdSchema }),
  v.object({ type: v.literal('chat'), deviceId: IdSchema }),
  v.object({ type: v.picklist(['call', 'missed_call']), deviceId: IdSchema, callId: IdSchema }),
  v.object({ type: v.picklist(['member_joined', 'test']) }),
]);
export type PushData = v.InferOutput<typeof PushDataSchema>;

/** Android cannot change a channel's sound or importance after creating it, so such a change needs a new version. */
export const NOTIFICATION_CHANNEL_IDS = {
  sos: 'sos_v1',
  calls: 'calls_v1',
  places: 'places_v1',
  watch: 'watch_v1',
  chat: 'chat_v1',
  family: 'family_v1',
  backlog: 'backlog_v1',
} as const;
export type NotificationChannel = keyof typeof NOTIFICATION_CHANNEL_IDS;

/** The name of a file that the app bundles. */
export const SOS_SOUND_FILE_NAME = 'sos.wav';

export const PushTokenInputSchema = v.strictObject({
  token: v.pipe(
    v.string(),
    v.regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Expected an Expo push token: ExponentPushToken[…]'),
  ),
});

/** The pushes that one member receives, on every phone. An SOS has no setting. */
export const NotificationSettingsSchema = v.object({
  zones: v.boolean(),
  arrivals: v.boolean(),
  lowBattery: v.boolean(),
  offline: v.boolean(),
  watchRemoved: v.boolean(),
  chat: v.boolean(),
  calls: v.boolean(),
});
export type NotificationSettings = v.InferOutput<typeof NotificationSettingsSchema>;

export const NotificationSettingsUpdateSchema = v.partial(v.strictObject(NotificationSettingsSchema.entries));
