import * as Sentry from '@sentry/react-native';
import { registerRootComponent } from 'expo';
import * as Audio from 'expo-audio';
import * as BackgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { preventAutoHideAsync } from 'expo-splash-screen';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import * as Maps from 'react-native-maps';
import { createArchiveSharing } from './src/adapters/archive-sharing';
import { defineBackgroundTask } from './src/adapters/background-task';
import { callTransport } from './src/adapters/call-transport';
import { chartRenderer } from './src/adapters/chart-renderer';
import { DateTimePicker } from './src/adapters/date-time-picker';
import { externalApps } from './src/adapters/external-apps';
import { foregroundMonitor } from './src/adapters/foreground-monitor';
import { localDatabase } from './src/adapters/local-database';
import { createLocaleSettingsGetter } from './src/adapters/locale-settings';
import { createMap } from './src/adapters/map-view';
import { createNetworkMonitor } from './src/adapters/network-monitor';
import { createPhotoPicker } from './src/adapters/photo-picker';
import { createPushNotifications } from './src/adapters/push-notifications';
import { qrScanner } from './src/adapters/qr-scanner';
import { createSecureStorage } from './src/adapters/secure-storage';
import { createSentryErrorReporter } from './src/adapters/sentry-error-reporter';
import { siren } from './src/adapters/siren';
import { createVoiceAudio } from './src/adapters/voice-audio';
import { AppRoot } from './src/app-root';
import { sendStoredRevocations } from './src/features/auth/send-stored-revocations';
import type { PlatformServices } from './src/platform/platform-services';

const services: PlatformServices = {
  // It is created first, so that it reports a failure of any adapter below.
  errorReporter: createSentryErrorReporter(Sentry, process.env.EXPO_PUBLIC_SENTRY_DSN),
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
  isCleartextAllowed: __DEV__,
  phoneName: Constants.deviceName,
  fetch,
  openSocket: (url) => new WebSocket(url),
  generateId: randomUUID,
  secureStorage: createSecureStorage(
    SecureStore,
    (key) => new FileSystem.File(FileSystem.Paths.document, `${key}.marker`),
  ),
  networkMonitor: createNetworkMonitor(Network, foregroundMonitor),
  foregroundMonitor,
  getLocaleSettings: createLocaleSettingsGetter(Localization, foregroundMonitor),
  externalApps,
  archiveSharing: createArchiveSharing(FileSystem, Sharing, KeepAwake),
  map: createMap(Maps, { hasGoogleMapsKey: Constants.expoConfig?.extra?.hasGoogleMapsKey === true }),
  DateTimePicker,
  qrScanner,
  photoPicker: createPhotoPicker(ImagePicker, ImageManipulator, FileSystem),
  callTransport,
  chartRenderer,
  localDatabase,
  voiceAudio: createVoiceAudio(Audio, FileSystem),
  siren,
  pushNotifications: createPushNotifications(Notifications, Linking, {
    androidPackageName: Constants.expoConfig?.android?.package ?? '',
    hasCriticalAlerts: Constants.expoConfig?.extra?.hasCriticalAlerts === true,
  }),
  revocationTask: defineBackgroundTask(TaskManager, BackgroundTask, {
    name: 'send-stored-revocations',
    run: () => sendStoredRevocations(services),
  }),
};

// The root layout hides the splash screen once the session has been restored.
void preventAutoHideAsync();
registerRootComponent(() => <AppRoot services={services} />);
