import * as v from 'valibot';
import { IdSchema } from './primitives';

const ALERT_PUSH_TYPES = [
  'sos',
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
  v.object({ type: v.picklist(ALERT_PUSH_TYPES), deviceId: IdSchema, alertId: IdSchema }),
  v.object({ type: v.literal('chat'), deviceId: IdSchema }),
  v.object({ type: v.picklist(['call', 'missed_call']), deviceId: IdSchema, callId: IdSchema }),
  v.object({ type: v.picklist(['member_joined', 'test']) }),
]);
export type PushData = v.InferOutput<typeof PushDataSchema>;
