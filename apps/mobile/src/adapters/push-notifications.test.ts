import { NOTIFICATION_CHANNEL_IDS } from '@family-safety/contract/notifications';
import { Platform } from 'react-native';
import { buildId } from '../../test/factories';
import { createPushNotifications } from './push-notifications';

// The enum values of expo-notifications. Importing it under Jest triggers its warning about Expo Go.
const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
const AndroidAudioUsage = { ALARM: 4, NOTIFICATION_RINGTONE: 6 };

const IS_ANDROID = Platform.OS === 'android';
const SOS_DATA = { type: 'sos', deviceId: buildId(1), alertId: buildId(2) };
const GRANTED_PERMISSIONS = { status: 'granted', granted: true, canAskAgain: true, ios: { allowsSound: true } };

function createAdapter({ hasCriticalAlerts = false } = {}) {
  const notifications = {
    AndroidAudioUsage,
    AndroidImportance,
    addNotificationResponseReceivedListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    addPushTokenListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    clearLastNotificationResponse: jest.fn(),
    getExpoPushTokenAsync: jest.fn().mockResolvedValue({ data: 'ExponentPushToken[a]' }),
    getLastNotificationResponse: jest.fn().mockReturnValue(null),
    getNotificationChannelAsync: jest.fn().mockResolvedValue(null),
    getPermissionsAsync: jest.fn().mockResolvedValue(GRANTED_PERMISSIONS),
    requestPermissionsAsync: jest.fn(),
    setAutoServerRegistrationEnabledAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
  };
  const linking = { openSettings: jest.fn(), sendIntent: jest.fn().mockResolvedValue(undefined) };
  const adapter = createPushNotifications(notifications, linking, {
    androidPackageName: 'org.example',
    hasCriticalAlerts,
  });
  return { adapter, notifications, linking };
}

function buildNotification({ data = SOS_DATA as object, date = 1 } = {}) {
  return { date, request: { identifier: 'identifier', content: { data } } };
}

describe('status', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ])('the permission %j is %s', async (permissions, expectedState) => {
    const { adapter, notifications } = createAdapter();
    notifications.getPermissionsAsync.mockResolvedValue(permissions);

    expect(await adapter.getStatus()).toMatchObject({ permission: expectedState });
  });

  test.each([
    [{ importance: AndroidImportance.MAX, sound: 'custom' }, false],
    [{ importance: AndroidImportance.MAX, sound: null }, true],
    [{ importance: AndroidImportance.LOW, sound: 'custom' }, true],
    [{ importance: AndroidImportance.NONE, sound: 'custom' }, true],
  ])('the SOS channel %j has isSilenced=%s, on Android only', async (channel, isSilenced) => {
    const { adapter, notifications } = createAdapter();
    notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await adapter.getStatus()).toMatchObject({ isSosChannelSilenced: IS_ANDROID && isSilenced });
  });

  test('allowsSound=false disables the sound, on iOS only', async () => {
    const { adapter, notifications } = createAdapter();
    notifications.getPermissionsAsync.mockResolvedValue({ ...GRANTED_PERMISSIONS, ios: { allowsSound: false } });

    expect(await adapter.getStatus()).toMatchObject({ isSoundDisabled: !IS_ANDROID });
  });

  test('silent mode mutes an SOS without critical alerts, on iOS only', async () => {
    expect(await createAdapter().adapter.getStatus()).toMatchObject({ isMutedBySilentMode: !IS_ANDROID });
  });
});

test.each([true, false])('hasCriticalAlerts=%s is passed to the system prompt', async (hasCriticalAlerts) => {
  const { adapter, notifications } = createAdapter({ hasCriticalAlerts });

  await adapter.requestPermission();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlerts },
  });
});

test('requesting the token creates the SOS channel as an alarm, on Android only', async () => {
  const { adapter, notifications } = createAdapter();
  const alarmChannel = expect.objectContaining({
    sound: 'sos.wav',
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });

  await adapter.getToken();

  const channels = new Map(notifications.setNotificationChannelAsync.mock.calls);
  expect(channels.get(NOTIFICATION_CHANNEL_IDS.sos)).toEqual(IS_ANDROID ? alarmChannel : undefined);
});

test('only a device token that differs from the previous one is reported as a change', () => {
  const { adapter, notifications } = createAdapter();
  const listener = jest.fn();
  adapter.subscribeToTokenChanges(listener);
  const [emitToken] = notifications.addPushTokenListener.mock.lastCall;

  for (const data of ['first', 'first', 'second', 'second']) emitToken({ data });

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('taps', () => {
  function launchByTap() {
    const { adapter, notifications } = createAdapter();
    notifications.getLastNotificationResponse.mockReturnValue({ notification: buildNotification() });
    const listener = jest.fn();
    adapter.subscribeToTaps(listener);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
    return { listener, emitResponse };
  }

  test('the tap that launched the app is reported once, although it also arrives as an event', () => {
    const { listener, emitResponse } = launchByTap();

    emitResponse({ notification: buildNotification() });

    expect(listener.mock.calls).toEqual([[SOS_DATA]]);
  });

  test('a tap on a later push with the same identifier is reported', () => {
    const { listener, emitResponse } = launchByTap();

    emitResponse({ notification: buildNotification({ date: 2 }) });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a tap on a push with invalid data is ignored', () => {
    const { listener, emitResponse } = launchByTap();

    emitResponse({ notification: buildNotification({ date: 2, data: { ...SOS_DATA, alertId: 'not-an-id' } }) });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('foreground', () => {
  test('a push is shown with sound while no filter is set', async () => {
    const [handler] = createAdapter().notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handler.handleNotification(buildNotification());

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  test('a push that the filter rejects is hidden and silent', async () => {
    const { adapter, notifications } = createAdapter();
    const [handler] = notifications.setNotificationHandler.mock.lastCall;
    adapter.setForegroundFilter(async () => false);

    const behavior = await handler.handleNotification(buildNotification());

    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  });
});

test("a phone without a notification settings page opens the app's settings", async () => {
  const { adapter, linking } = createAdapter();
  linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await adapter.openSettings('app');

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

test('unregistering on Android disables the automatic registration, also without a network', async () => {
  const { adapter, notifications } = createAdapter();
  notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(adapter.unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  expect(notifications.setAutoServerRegistrationEnabledAsync.mock.calls).toEqual(IS_ANDROID ? [[false]] : []);
});
