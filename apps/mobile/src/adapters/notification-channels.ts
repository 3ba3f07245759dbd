import {
  NOTIFICATION_CHANNEL_IDS,
  SOS_SOUND_FILE_NAME,
  type NotificationChannel,
} from '@family-safety/contract/notifications';
import type * as Notifications from 'expo-notifications';

export type ChannelModule = Pick<
  typeof Notifications,
  'AndroidAudioUsage' | 'AndroidImportance' | 'getNotificationChannelAsync' | 'setNotificationChannelAsync'
>;

type ChannelId = (typeof NOTIFICATION_CHANNEL_IDS)[NotificationChannel];

const SOS_VIBRATION_PATTERN_MS = [0, 900, 300, 900, 300, 900, 300, 900];
const CALL_VIBRATION_PATTERN_MS = [0, 1000, 1000, 1000, 1000, 1000];

function buildChannels({
  AndroidAudioUsage,
  AndroidImportance,
}: ChannelModule): Record<ChannelId, Notifications.NotificationChannelInput> {
  return {
    [NOTIFICATION_CHANNEL_IDS.sos]: {
      name: 'SOS',
      description: 'Your child needs help. Keep this on.',
      importance: AndroidImportance.MAX,
      sound: SOS_SOUND_FILE_NAME,
      // Alarm usage plays at the alarm volume, and passes Do Not Disturb where that allows alarms.
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      vibrationPattern: SOS_VIBRATION_PATTERN_MS,
    },
    [NOTIFICATION_CHANNEL_IDS.calls]: {
      name: 'Incoming calls',
      importance: AndroidImportance.MAX,
      sound: 'incallmanager_ringtone.mp3',
      audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
      vibrationPattern: CALL_VIBRATION_PATTERN_MS,
    },
    [NOTIFICATION_CHANNEL_IDS.places]: {
      name: 'Safe zones and arrivals',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    },
    [NOTIFICATION_CHANNEL_IDS.watch]: {
      name: 'Battery and watch status',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    },
    [NOTIFICATION_CHANNEL_IDS.chat]: {
      name: 'Messages and missed calls',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    },
    [NOTIFICATION_CHANNEL_IDS.family]: {
      name: 'Family updates',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    },
    [NOTIFICATION_CHANNEL_IDS.backlog]: {
      name: 'Earlier alerts',
      description: 'What happened while a watch had no signal.',
      importance: AndroidImportance.LOW,
    },
  };
}

/** Android only. For an existing channel, it updates the name and description. */
export async function createChannels(notifications: ChannelModule): Promise<void> {
  const channels = Object.entries(buildChannels(notifications));
  await Promise.all(
    channels.map(([channelId, channel]) => notifications.setNotificationChannelAsync(channelId, channel)),
  );
}

/** Android only. Versions before Android 8 have no channels. */
export async function isSosChannelSilenced(notifications: ChannelModule): Promise<boolean> {
  const channel = await notifications.getNotificationChannelAsync(NOTIFICATION_CHANNEL_IDS.sos);
  return channel !== null && (channel.importance < notifications.AndroidImportance.DEFAULT || channel.sound === null);
}
