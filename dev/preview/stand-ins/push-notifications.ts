import type { PushData } from '@family-safety/contract/notifications';
import sosSound from '@family-safety/mobile/assets/sounds/sos.wav';
import type { ForegroundFilter, PushNotifications } from '@family-safety/mobile/src/platform/push-notifications';
import { Asset } from 'expo-asset';
import { externalApps } from './external-apps';
import { createSimulatedPermission } from './simulated-permission';
import { showSystemNotice } from './system-notice';

const POLL_INTERVAL_MS = 2000;
const TEST_SOUND_VOLUME = 0.25;

interface RecordedPush {
  to: string;
  title: string;
  body: string;
  data: PushData;
}

const permission = createSimulatedPermission('notifications');
const soundPermission = createSimulatedPermission('notificationSound');
const sosChannelPermission = createSimulatedPermission('sosChannel');

function generateToken(): string {
  return `ExponentPushToken[${crypto.randomUUID()}]`;
}

let token = generateToken();
let handledPushCount = 0;

/** Shows the pushes that the development server has recorded for this page since the previous call. */
async function showNewPushes(serverUrl: string, shouldShow: ForegroundFilter): Promise<void> {
  const response = await fetch(`${serverUrl}/dev/push`);
  const { items } = (await response.json()) as { items: RecordedPush[] };
  const ownPushes = items.filter(({ to }) => to === token);
  const newPushes = ownPushes.slice(handledPushCount);
  handledPushCount = ownPushes.length;
  for (const { title, body, data } of newPushes) {
    if (await shouldShow(data)) await showSystemNotice(`Notification: ${title}. ${body}`);
    if (data.type === 'test')
      await Object.assign(new Audio(Asset.fromModule(sosSound).uri), { volume: TEST_SOUND_VOLUME }).play();
  }
}

export const pushNotifications: PushNotifications = {
  getStatus: async () => ({
    permission: await permission.getState(),
    isSoundDisabled: (await soundPermission.getState()) !== 'granted',
    isSosChannelSilenced: (await sosChannelPermission.getState()) !== 'granted',
    isMutedBySilentMode: true,
  }),
  async requestPermission() {
    await permission.request();
  },
  openSettings: () => externalApps.openSettings(),
  getToken: () => Promise.resolve(token),
  unregister() {
    token = generateToken();
    handledPushCount = 0;
    return Promise.resolve();
  },
  dismissNotifications: () => Promise.resolve(),
  subscribeToTokenChanges: () => () => undefined,
  subscribeToTaps: () => () => undefined,
  setForegroundFilter(shouldShow) {
    // Only `npm run dev` sets this variable. The servers of the browser tests have no /dev/push route.
    const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
    if (serverUrl === undefined) return () => undefined;
    const timer = setInterval(() => void showNewPushes(serverUrl, shouldShow).catch(() => undefined), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
