import { Expo } from 'expo-server-sdk';
import type { PushSender } from '../features/notifications/push-sender';

export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({ accessToken });
  return { send: (messages) => expo.sendPushNotificationsAsync(messages) };
}
