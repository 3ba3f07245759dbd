import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import type { NotificationChannel, NotificationSettings, PushData } from '@family-safety/contract/notifications';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';

/** `late_arrival` is a zone entry after a missed deadline. `stale_alert` is an alert that a watch reported hours late. */
export type PushKind = PushData['type'] | 'late_arrival' | 'stale_alert';

interface PushPolicy {
  channel: NotificationChannel;
  interruptionLevel: 'passive' | 'active' | 'time-sensitive';
  /** How long the message is useful. It limits both the server's retries and the push service's `ttl`. */
  lifetimeMs: number;
  /** The setting with which a member disables the push. Without one, the push is always sent. */
  setting?: keyof NotificationSettings;
  /** An urgent push has a separate job queue and dispatcher, no rate limit, and one request for each token. */
  isUrgent?: boolean;
}

export const PUSH_POLICIES: Record<PushKind, PushPolicy> = {
  sos: { channel: 'sos', interruptionLevel: 'time-sensitive', lifetimeMs: DAY_MS, isUrgent: true },
  sos_resolved: { channel: 'family', interruptionLevel: 'time-sensitive', lifetimeMs: DAY_MS, isUrgent: true },
  test: { channel: 'sos', interruptionLevel: 'time-sensitive', lifetimeMs: MINUTE_MS, isUrgent: true },
  call: {
    channel: 'calls',
    interruptionLevel: 'time-sensitive',
    lifetimeMs: CALL_TIMEOUT_MS,
    setting: 'calls',
    isUrgent: true,
  },
  missed_call: { channel: 'chat', interruptionLevel: 'active', lifetimeMs: DAY_MS, setting: 'calls' },
  chat: { channel: 'chat', interruptionLevel: 'active', lifetimeMs: DAY_MS, setting: 'chat' },
  zone_enter: { channel: 'places', interruptionLevel: 'active', lifetimeMs: 2 * HOUR_MS, setting: 'zones' },
  zone_exit: { channel: 'places', interruptionLevel: 'time-sensitive', lifetimeMs: 2 * HOUR_MS, setting: 'zones' },
  arrival_missed: {
    channel: 'places',
    interruptionLevel: 'time-sensitive',
    lifetimeMs: 6 * HOUR_MS,
    setting: 'arrivals',
  },
  late_arrival: { channel: 'places', interruptionLevel: 'time-sensitive', lifetimeMs: 6 * HOUR_MS },
  low_battery: { channel: 'watch', interruptionLevel: 'active', lifetimeMs: 6 * HOUR_MS, setting: 'lowBattery' },
  offline: { channel: 'watch', interruptionLevel: 'active', lifetimeMs: 6 * HOUR_MS, setting: 'offline' },
  watch_removed: { channel: 'watch', interruptionLevel: 'active', lifetimeMs: 6 * HOUR_MS, setting: 'watchRemoved' },
  member_joined: { channel: 'family', interruptionLevel: 'active', lifetimeMs: DAY_MS },
  stale_alert: { channel: 'backlog', interruptionLevel: 'passive', lifetimeMs: 2 * HOUR_MS },
};

export interface PushContent {
  kind: PushKind;
  /** Neither `title` nor `body` contains coordinates, an address or chat text. */
  title: string;
  body: string;
  data: PushData;
}

export function isUrgentPush(kind: PushKind): boolean {
  return PUSH_POLICIES[kind].isUrgent ?? false;
}

export function isPushEnabled({ kind, data }: PushContent, settings: NotificationSettings): boolean {
  const { setting } = PUSH_POLICIES[kind === 'stale_alert' ? data.type : kind];
  return setting === undefined || settings[setting];
}

/** A push replaces the earlier pushes with the same tag, on the phone and among the server's retries. */
export function getPushTag({ kind, data }: PushContent): string | undefined {
  switch (data.type) {
    case 'member_joined':
    case 'test':
      return undefined;
    case 'chat':
      return `chat:${data.deviceId}`;
    case 'call':
    case 'missed_call':
      return `call:${data.deviceId}`;
    default:
      return kind === 'stale_alert' ? `backlog:${data.deviceId}` : `alert:${data.alertId}`;
  }
}

const MAX_URGENT_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Exponential backoff. `jitter`, from 0 to 1, selects between half of the delay and all of it. */
export function calculateRetryDelayMs(kind: PushKind, attemptCount: number, jitter: number): number {
  const maxDelayMs = isUrgentPush(kind) ? MAX_URGENT_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
  const delayMs = Math.min(2 ** attemptCount * SECOND_MS, maxDelayMs);
  return Math.round((delayMs * (1 + jitter)) / 2);
}
