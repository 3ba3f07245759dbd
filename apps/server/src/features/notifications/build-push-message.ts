import { NOTIFICATION_CHANNEL_IDS, SOS_SOUND_FILE_NAME } from '@family-safety/contract/notifications';
import { SECOND_MS } from '@family-safety/contract/time';
import { getPushTag, PUSH_POLICIES, type PushContent, type PushKind } from './push-policy';
import type { PushMessage } from './push-sender';

// FCM stores at most 4 collapse keys for an offline phone. A key for every kind could evict an SOS.
const COLLAPSIBLE_KINDS: readonly PushKind[] = ['sos', 'sos_resolved', 'call', 'missed_call'];

interface MessageOptions {
  token: string;
  remainingLifetimeMs: number;
  hasCriticalAlerts: boolean;
}

/** Android ignores these fields, and takes the sound from the channel. */
function buildIosFields(kind: PushKind, hasCriticalAlerts: boolean): Pick<PushMessage, 'sound' | 'interruptionLevel'> {
  const { channel, interruptionLevel } = PUSH_POLICIES[kind];
  if (interruptionLevel === 'passive') return { interruptionLevel };
  if (channel !== 'sos') return { interruptionLevel, sound: 'default' };
  if (!hasCriticalAlerts) return { interruptionLevel, sound: SOS_SOUND_FILE_NAME };
  return { interruptionLevel: 'critical', sound: { critical: true, name: SOS_SOUND_FILE_NAME, volume: 1 } };
}

export function buildPushMessage(
  content: PushContent,
  { token, remainingLifetimeMs, hasCriticalAlerts }: MessageOptions,
): PushMessage {
  const { kind, title, body, data } = content;
  const { channel, interruptionLevel } = PUSH_POLICIES[kind];
  const tag = getPushTag(content);
  return {
    to: token,
    title,
    body,
    data,
    // Android defers a message of normal priority while the phone is in Doze.
    priority: interruptionLevel === 'passive' ? 'normal' : 'high',
    channelId: NOTIFICATION_CHANNEL_IDS[channel],
    ttl: Math.ceil(remainingLifetimeMs / SECOND_MS),
    tag,
    collapseId: COLLAPSIBLE_KINDS.includes(kind) ? tag : undefined,
    ...buildIosFields(kind, hasCriticalAlerts),
  };
}
