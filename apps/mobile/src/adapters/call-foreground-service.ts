import { createTaskQueue } from '@family-safety/call-client/task-queue';
import { Platform } from 'react-native';
import type * as NotifyKit from 'react-native-notify-kit';

const CHANNEL_ID = 'ongoing-call';

export interface CallForegroundService {
  start(title: string): void;
  stop(): void;
}

function createAndroidService({
  default: notifee,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
}: typeof NotifyKit): CallForegroundService {
  const enqueueTask = createTaskQueue();
  let finishHeadlessTask: (() => void) | undefined;
  // While this task is pending, JavaScript timers, and so the call's heartbeats, run in the background.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishHeadlessTask = resolve)));
  // A press on the notification only opens the app, but the library warns unless a handler is set.
  notifee.onBackgroundEvent(() => Promise.resolve());

  async function startService(title: string): Promise<void> {
    await notifee.createChannel({ id: CHANNEL_ID, name: 'Ongoing call', importance: AndroidImportance.LOW });
    await notifee.displayNotification({
      id: CHANNEL_ID,
      title,
      body: 'Tap to return to the call',
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'notification_icon',
        category: AndroidCategory.CALL,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      },
    });
  }

  async function stopService(): Promise<void> {
    finishHeadlessTask?.();
    await notifee.stopForegroundService();
  }

  let isStarted = false;
  return {
    start(title) {
      isStarted = true;
      // Android renders the title as HTML.
      void enqueueTask(() => startService(title.replaceAll('&', '&amp;').replaceAll('<', '&lt;')));
    },
    stop() {
      if (isStarted) void enqueueTask(stopService);
      isStarted = false;
    },
  };
}

/** Android closes a background app's microphone without this service. iOS uses its `audio` background mode instead. */
export function createCallForegroundService(notifyKit: typeof NotifyKit): CallForegroundService {
  if (Platform.OS === 'android') return createAndroidService(notifyKit);
  // react-native.config.js leaves the library's native module out of the iOS app, where any call to it would throw.
  return { start: () => undefined, stop: () => undefined };
}
