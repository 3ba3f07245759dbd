import type { PushData } from '@family-safety/contract/notifications';
import type { Unsubscribe } from './monitors';
import type { PermissionState } from './permission';

export interface PhoneNotificationStatus {
  permission: PermissionState;
  /** iOS: the app's "Sounds" setting is off. */
  isSoundDisabled: boolean;
  /** Android: the SOS channel is blocked or has no sound. */
  isSosChannelSilenced: boolean;
  /** iOS without critical alerts: silent mode also mutes an SOS. */
  isMutedBySilentMode: boolean;
}

export type ForegroundFilter = (data: PushData) => Promise<boolean>;

export interface PushNotifications {
  getStatus(): Promise<PhoneNotificationStatus>;
  /** Shows the system prompt. */
  requestPermission(): Promise<void>;
  openSettings(page: 'app' | 'sos_channel'): Promise<void>;
  /** Returns the Expo push token. Rejects without a network, and stays pending while iOS cannot reach APNs. */
  getToken(): Promise<string>;
  /** Invalidates the phone's token until the next `getToken`. Android needs a network for it, and rejects without one. */
  unregister(): Promise<void>;
  /** Removes the app's notifications from the lock screen and the notification list. */
  dismissNotifications(): Promise<void>;
  subscribeToTokenChanges(listener: () => void): Unsubscribe;
  /** Calls `listener` once for each tap, including a tap that preceded the subscription, such as one that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): Unsubscribe;
  /** While the app is open, a push is shown unless `shouldShow` resolves with false. It has to resolve within 3 s. */
  setForegroundFilter(shouldShow: ForegroundFilter): Unsubscribe;
}
