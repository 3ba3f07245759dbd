import { existsSync } from 'node:fs';
import path from 'node:path';
import { SOS_SOUND_FILE_NAME } from '@family-safety/contract/notifications';
import { darkColors, lightColors } from '../src/design/tokens';
import {
  findMetaData,
  introspectConfig,
  listMergedPermissions,
  runAutolinking,
  type NativeConfig,
  type XmlElement,
} from './test/native-config';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';
const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';
const ANDROID_STORE_BUILD = { EAS_BUILD_PROFILE: 'production', EAS_BUILD_PLATFORM: 'android' };

let config: NativeConfig;
let minimalConfig: NativeConfig;

beforeAll(async () => {
  config = await introspectConfig({
    ...ANDROID_STORE_BUILD,
    GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
    APPLICATION_ID: 'org.example.family',
    EAS_PROJECT_ID: 'project-id',
    GOOGLE_SERVICES_JSON: './google-services.json',
    IOS_CRITICAL_ALERTS: 'true',
    SENTRY_ORG: 'example',
    SENTRY_PROJECT: 'family',
    SENTRY_AUTH_TOKEN: 'upload-token',
  });
  minimalConfig = await introspectConfig({
    GOOGLE_MAPS_ANDROID_KEY: '',
    IOS_CRITICAL_ALERTS: '',
    SENTRY_AUTH_TOKEN: '',
  });
});

test('Android requests only the permissions that the app uses, and none for location', async () => {
  expect(await listMergedPermissions(config)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.BLUETOOTH',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('iOS describes only the permissions that the app uses, each with its purpose', () => {
  const descriptions = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/QR code.*video calls/),
    NSLocalNetworkUsageDescription: expect.stringContaining("family's server"),
    NSMicrophoneUsageDescription: expect.stringContaining('voice messages and calls'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photo of your child'),
  });
});

test('iOS allows cleartext traffic on the local network only', () => {
  expect(config.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('Android does not opt in to cleartext traffic', () => {
  expect(config.manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test("Android excludes the app's data from cloud backups", () => {
  expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('APPLICATION_ID sets the package name and the bundle identifier', () => {
  expect(config.manifest.$.package).toBe('org.example.family');
  expect(config.bundleIdentifier).toBe('org.example.family');
});

test('both platforms open familysafety: links', () => {
  const intentFilters = config.manifest.application[0].activity[0]['intent-filter'];

  expect(config.infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain('familysafety');
  expect(intentFilters.flatMap((filter) => filter.data)).toContainEqual({ $: { 'android:scheme': 'familysafety' } });
});

test('a right-to-left system language does not mirror the layout', () => {
  expect(config.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(config.android.strings.resources.string).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});

test('an Android store build without GOOGLE_SERVICES_JSON fails', async () => {
  const environment = { ...ANDROID_STORE_BUILD, GOOGLE_MAPS_ANDROID_KEY: 'maps-key', GOOGLE_SERVICES_JSON: '' };

  await expect(introspectConfig(environment)).rejects.toThrow('store build: GOOGLE_SERVICES_JSON');
});

test("iOS does not link notify-kit, which would replace the notification center's delegate", async () => {
  const { dependencies } = await runAutolinking('react-native-config', 'ios');

  expect(dependencies).toHaveProperty(['react-native-webrtc']);
  expect(dependencies).not.toHaveProperty(['react-native-notify-kit']);
});

test.each([
  ['colors', lightColors.background],
  ['colorsNight', darkColors.background],
])("the splash screen in %s has the theme's background color", (resourceName, expectedColor) => {
  expect(config.android[resourceName].resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: expectedColor,
  });
});

test('GOOGLE_MAPS_ANDROID_KEY enables the map on Android', () => {
  expect(findMetaData(config, MAPS_KEY_NAME)).toMatchObject({ 'android:value': 'maps-key' });
  expect(config.extra.hasGoogleMapsKey).toBe(true);
});

test('an empty GOOGLE_MAPS_ANDROID_KEY disables the map on Android', () => {
  expect(findMetaData(minimalConfig, MAPS_KEY_NAME)).toBeUndefined();
  expect(minimalConfig.extra.hasGoogleMapsKey).toBe(false);
});

test('iOS has the push and time-sensitive entitlements, and by default no other', () => {
  expect(Object.keys(minimalConfig.entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('IOS_CRITICAL_ALERTS enables critical alerts', () => {
  expect(config.entitlements[CRITICAL_ALERTS_ENTITLEMENT]).toBe(true);
  expect(config.extra.hasCriticalAlerts).toBe(true);
});

test('EAS_PROJECT_ID sets the project of the push tokens', () => {
  expect(config.extra.eas.projectId).toBe('project-id');
});

test('GOOGLE_SERVICES_JSON sets the Firebase configuration file', () => {
  expect(config.googleServicesFile).toBe('./google-services.json');
});

test.each([SOS_SOUND_FILE_NAME, 'incallmanager_ringback.mp3', 'incallmanager_ringtone.mp3'])(
  '%s is bundled as a native resource',
  (fileName) => {
    const [, { sounds }] = config.plugins.find(([pluginName]) => pluginName === 'expo-notifications');
    const soundPath = `./assets/sounds/${fileName}`;

    expect(sounds).toContain(soundPath);
    expect(existsSync(path.join(__dirname, '..', soundPath))).toBe(true);
  },
);

test('Android notifications have the monochrome icon', () => {
  expect(findMetaData(config, 'expo.modules.notifications.default_notification_icon')).toMatchObject({
    'android:resource': '@drawable/notification_icon',
  });
});

test("the app's manifest declares one foreground service, for the microphone", () => {
  const services: XmlElement[] = config.manifest.application[0].service;

  expect(services.map((service) => service.$['android:foregroundServiceType'])).toEqual(['microphone']);
});

test('audio is the only iOS background mode', () => {
  expect(config.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('SQLite is built with SQLCipher on both platforms', () => {
  const key = 'expo.sqlite.useSQLCipher';

  expect(config.podfileProperties[key]).toBe('true');
  expect(config.android.gradleProperties).toContainEqual({ type: 'property', key, value: 'true' });
});

test('the Sentry plugin gets its organization and project, but not the token', () => {
  expect(config.plugins).toContainEqual(['@sentry/react-native/expo', { organization: 'example', project: 'family' }]);
});

test('a build without the Sentry settings has no Sentry plugin', () => {
  expect(minimalConfig.plugins.flat()).not.toContain('@sentry/react-native/expo');
});
