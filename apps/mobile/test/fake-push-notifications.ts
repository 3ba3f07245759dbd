import type { PushData } from '@family-safety/contract/notifications';
import { act } from '@testing-library/react-native';
import type { ForegroundFilter, PhoneNotificationStatus } from '../src/platform/push-notifications';
import { advanceTime } from './advance-time';

export const PUSH_TOKEN = 'ExponentPushToken[first]';

/** expo-notifications discards a push whose handler takes longer. */
const HANDLER_TIMEOUT_MS = 3000;

interface FakePushOptions extends Partial<PhoneNotificationStatus> {
  /** The push whose tap launched the app. */
  launchData?: PushData;
}

export function createFakePushNotifications({ launchData, ...statusOverrides }: FakePushOptions = {}) {
  const status: PhoneNotificationStatus = {
    permission: 'granted',
    isSoundDisabled: false,
    isSosChannelSilenced: false,
    isMutedBySilentMode: false,
    ...statusOverrides,
  };
  const tapListeners = new Set<(data: PushData) => void>();
  const tokenListeners = new Set<() => void>();
  const pendingTaps = launchData ? [launchData] : [];
  let filter: ForegroundFilter | undefined;
  const getToken = jest.fn().mockResolvedValue(PUSH_TOKEN);

  return {
    status,
    getToken,
    getStatus: async () => ({ ...status }),
    requestPermission: jest.fn(async () => {
      if (status.permission === 'requestable') status.permission = 'granted';
    }),
    openSettings: jest.fn().mockResolvedValue(undefined),
    unregister: jest.fn().mockResolvedValue(undefined),
    dismissNotifications: jest.fn().mockResolvedValue(undefined),
    subscribeToTokenChanges(listener: () => void) {
      tokenListeners.add(listener);
      return () => void tokenListeners.delete(listener);
    },
    subscribeToTaps(listener: (data: PushData) => void) {
      tapListeners.add(listener);
      pendingTaps.splice(0).forEach(listener);
      return () => void tapListeners.delete(listener);
    },
    setForegroundFilter(newFilter: ForegroundFilter) {
      filter = newFilter;
      return () => (filter = undefined);
    },
    async rotateToken(token: string) {
      getToken.mockResolvedValue(token);
      act(() => tokenListeners.forEach((listener) => listener()));
      await advanceTime();
    },
    async tapPush(data: PushData) {
      act(() => tapListeners.forEach((listener) => listener(data)));
      await advanceTime();
    },
    /** Returns whether the phone shows the push, or undefined if the filter has not answered in time. */
    async receivePush(data: PushData) {
      let isShown: boolean | undefined;
      act(() => void filter?.(data).then((result) => (isShown = result)));
      await advanceTime(HANDLER_TIMEOUT_MS);
      return isShown;
    },
  };
}
