import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.familysafety.tracker';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const HAS_CRITICAL_ALERTS = process.env.IOS_CRITICAL_ALERTS === 'true';

// The `primary` and `background` colors of src/design/tokens.ts.
const PRIMARY_COLOR = '#3450DC';
const LIGHT_BACKGROUND_COLOR = '#F4F5F9';
const DARK_BACKGROUND_COLOR = '#0D101B';

// Several plugins write these texts. `false` on one of them would remove the permission for all.
const CAPTURE_PERMISSION_TEXTS = {
  cameraPermission: "The camera scans the QR code on your child's watch, and lets your child see you in video calls.",
  microphonePermission: 'The microphone is for voice messages and calls with your child.',
};

/** Permissions that Expo's template or a library's manifest declares for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The expo-notifications plugin copies these into the native projects, where incall-manager also finds its own. */
const NATIVE_SOUND_PATHS = [
  './assets/sounds/sos.wav',
  './assets/sounds/incallmanager_ringback.mp3',
  './assets/sounds/incallmanager_ringtone.mp3',
];

/** The plugin uploads source maps and debug symbols, and fails a release build that lacks one of its settings. */
function listSentryPlugins(): [string, object][] {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  // The upload reads the token from the environment. A token among the options could end up in the app.
  if (!organization || !project || !process.env.SENTRY_AUTH_TOKEN) return [];
  return [['@sentry/react-native/expo', { organization, project, url: process.env.SENTRY_URL }]];
}

/** Without these settings, the Android app receives no SOS while it is closed, and shows no map. */
const ANDROID_STORE_SETTINGS = { GOOGLE_SERVICES_JSON, GOOGLE_MAPS_ANDROID_KEY };

/** EAS sets `EAS_BUILD_PROFILE` and `EAS_BUILD_PLATFORM` on its build machine, which also has the secret settings. */
function assertStoreSettings(): void {
  if (process.env.EAS_BUILD_PROFILE !== 'production' || process.env.EAS_BUILD_PLATFORM !== 'android') return;
  for (const [name, value] of Object.entries(ANDROID_STORE_SETTINGS)) {
    if (!value) throw new Error(`Missing environment variable for an Android store build: ${name}`);
  }
}

/**
 * Expo applies expo-task-manager's plugin automatically, and that adds the `fetch` mode. Only Android runs a background
 * task, and App Review rejects an unused mode.
 */
function removeBackgroundFetchMode(expoConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(expoConfig, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

assertStoreSettings();

const config: ExpoConfig = {
  // The label under the icon. Both home screens would truncate "Family Safety Tracker".
  name: 'Family Safety',
  slug: 'family-safety-tracker',
  scheme: 'familysafety',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "This lets the app reach your family's server when it is on your home network.",
      // Keeps a call's audio running while the app is in the background.
      UIBackgroundModes: ['audio'],
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Code signing fails with this entitlement unless Apple has granted it.
      ...(HAS_CRITICAL_ALERTS && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: [
      // Routes a call to a Bluetooth headset on Android 12 and later.
      'android.permission.BLUETOOTH_CONNECT',
      // WorkManager needs it to schedule the background task again after the phone restarts.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-camera', CAPTURE_PERMISSION_TEXTS],
    [
      'expo-image-picker',
      { ...CAPTURE_PERMISSION_TEXTS, photosPermission: 'Choose a photo of your child to show on the map.' },
    ],
    [
      'expo-audio',
      { microphonePermission: CAPTURE_PERMISSION_TEXTS.microphonePermission, enableBackgroundPlayback: false },
    ],
    ['@config-plugins/react-native-webrtc', CAPTURE_PERMISSION_TEXTS],
    ['react-native-notify-kit', { android: { foregroundService: { types: ['microphone'] } } }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, sounds: NATIVE_SOUND_PATHS },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    // The text is English. By default, Android mirrors the layout on a phone that is set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    ...listSentryPlugins(),
  ],
  extra: {
    // Mounting a Google map without a key crashes the app on Android.
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY),
    hasCriticalAlerts: HAS_CRITICAL_ALERTS,
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default removeBackgroundFetchMode(config);
