import { NOTIFICATION_CHANNEL_IDS, PushDataSchema, type PushData } from '@family-safety/contract/notifications';
import { PermissionStatus } from 'expo';
import type * as Notifications from 'expo-notifications';
import { Platform, type Linking } from 'react-native';
import * as v from 'valibot';
import type { PermissionState } from '../platform/permission';
import type { ForegroundFilter, PushNotifications } from '../platform/push-notifications';
import { createChannels, isSosChannelSilenced, type ChannelModule } from './notification-channels';

type NotificationsModule = ChannelModule &
  Pick<
    typeof Notifications,
    | 'addNotificationResponseReceivedListener'
    | 'addPushTokenListener'
    | 'clearLastNotificationResponse'
    | 'dismissAllNotificationsAsync'
    | 'getExpoPushTokenAsync'
    | 'getLastNotificationResponse'
    | 'getPermissionsAsync'
    | 'requestPermissionsAsync'
    | 'setAutoServerRegistrationEnabledAsync'
    | 'setNotificationHandler'
    | 'unregisterForNotificationsAsync'
  >;

type LinkingModule = Pick<typeof Linking, 'openSettings' | 'sendIntent'>;

interface BuildSettings {
  androidPackageName: string;
  /** Whether the iOS build has the critical alerts entitlement. */
  hasCriticalAlerts: boolean;
}

/** Returns null for a push that this version of the app does not know. */
function parsePushData({ request }: Notifications.Notification): PushData | null {
  const result = v.safeParse(PushDataSchema, request.content.data);
  return result.success ? result.output : null;
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status === PermissionStatus.GRANTED) return 'granted';
  // On Android 13, `granted` can be true while notifications are disabled. The prompt cannot enable them then.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function openAndroidSettings(linking: LinkingModule, packageName: string, page: 'app' | 'sos_channel'): Promise<void> {
  const packageExtra = { key: 'android.provider.extra.APP_PACKAGE', value: packageName };
  const channelExtra = { key: 'android.provider.extra.CHANNEL_ID', value: NOTIFICATION_CHANNEL_IDS.sos };
  const intentResult =
    page === 'app'
      ? linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [packageExtra])
      : linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [packageExtra, channelExtra]);
  // Both intents were added in Android 8.
  return intentResult.catch(() => linking.openSettings());
}

/** Without a handler, expo-notifications discards every push that arrives while the app is open. */
function installForegroundHandler(notifications: NotificationsModule): PushNotifications['setForegroundFilter'] {
  let filter: ForegroundFilter | null = null;
  notifications.setNotificationHandler({
    async handleNotification(notification) {
      const data = parsePushData(notification);
      const shouldShow = data && filter ? await filter(data) : true;
      return {
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        shouldPlaySound: shouldShow,
        shouldSetBadge: false,
      };
    },
  });
  return (newFilter) => {
    filter = newFilter;
    return () => {
      filter = null;
    };
  };
}

function createTapSubscriber(notifications: NotificationsModule): PushNotifications['subscribeToTaps'] {
  let lastTapKey: string | undefined;
  return (listener) => {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      notifications.clearLastNotificationResponse();
      // Android can deliver a response twice. The repeats of an SOS share an identifier, but not a date.
      const tapKey = `${notification.request.identifier}:${notification.date}`;
      const data = parsePushData(notification);
      if (tapKey === lastTapKey || !data) return;
      lastTapKey = tapKey;
      listener(data);
    }

    const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
    const earlierResponse = notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    return () => subscription.remove();
  };
}

function createTokenSubscriber(notifications: NotificationsModule): PushNotifications['subscribeToTokenChanges'] {
  return (listener) => {
    let lastDeviceToken: unknown;
    // The event also fires after each token request. Reporting those would cause an endless loop of requests.
    const subscription = notifications.addPushTokenListener(({ data }) => {
      const hasChanged = lastDeviceToken !== undefined && data !== lastDeviceToken;
      lastDeviceToken = data;
      if (hasChanged) listener();
    });
    return () => subscription.remove();
  };
}

export function createPushNotifications(
  notifications: NotificationsModule,
  linking: LinkingModule,
  { androidPackageName, hasCriticalAlerts }: BuildSettings,
): PushNotifications {
  const isAndroid = Platform.OS === 'android';
  return {
    async getStatus() {
      const permissions = await notifications.getPermissionsAsync();
      return {
        permission: convertPermission(permissions),
        isSoundDisabled: !isAndroid && !permissions.ios?.allowsSound,
        isSosChannelSilenced: isAndroid && (await isSosChannelSilenced(notifications)),
        isMutedBySilentMode: !isAndroid && !permissions.ios?.allowsCriticalAlerts,
      };
    },
    async requestPermission() {
      if (isAndroid) await createChannels(notifications);
      await notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlerts },
      });
    },
    async getToken() {
      // A push to a channel that does not exist loses its sound, so the channels precede the token.
      if (isAndroid) await createChannels(notifications);
      return (await notifications.getExpoPushTokenAsync()).data;
    },
    openSettings: (page) =>
      isAndroid ? openAndroidSettings(linking, androidPackageName, page) : linking.openSettings(),
    async unregister() {
      // Otherwise each load of the bundle, also for a background task, registers a new FCM token with Expo. `getToken`
      // enables that again. On iOS, the native module rejects this call.
      if (isAndroid) await notifications.setAutoServerRegistrationEnabledAsync(false);
      await notifications.unregisterForNotificationsAsync();
    },
    dismissNotifications: () => notifications.dismissAllNotificationsAsync(),
    subscribeToTokenChanges: createTokenSubscriber(notifications),
    subscribeToTaps: createTapSubscriber(notifications),
    setForegroundFilter: installForegroundHandler(notifications),
  };
}
