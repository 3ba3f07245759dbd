import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { darkColors, lightColors } from '../src/design/tokens';
import { runExpoTool } from './test/run-expo-tool';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

/** An XML element as Expo's config plugins represent it: attributes in `$`, text in `_`. */
interface XmlElement {
  $: Record<string, string>;
  _?: string;
}

async function introspectConfig(environment: Record<string, string>) {
  const config = JSON.parse(await runExpoTool(['expo', 'config', '--type', 'introspect', '--json'], environment));
  const { ios, android } = config._internal.modResults;
  return { extra: config.extra, infoPlist: ios.infoPlist, android, manifest: android.manifest.manifest };
}

type NativeConfig = Awaited<ReturnType<typeof introspectConfig>>;

async function runAutolinking(command: string) {
  return JSON.parse(await runExpoTool(['expo-modules-autolinking', command, '--platform', 'android', '--json']));
}

/** Introspection omits the manifests of the linked libraries, which Gradle merges into the app's. */
async function listLibraryPermissions() {
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map((project) => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permissionName]) => permissionName);
}

async function listMergedPermissions({ manifest }: NativeConfig) {
  const permissionNames = new Set(await listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissionNames.delete(attributes['android:name']);
    else permissionNames.add(attributes['android:name']);
  }
  return [...permissionNames].sort();
}

function findMapsKey({ manifest }: NativeConfig) {
  const elements: XmlElement[] = manifest.application[0]['meta-data'];
  return elements.find((element) => element.$['android:name'] === MAPS_KEY_NAME)?.$['android:value'];
}

let config: NativeConfig;

beforeAll(async () => {
  config = await introspectConfig({ GOOGLE_MAPS_ANDROID_KEY: 'maps-key', APPLICATION_ID: 'org.example.family' });
});

test('Android requests only the permissions that the app uses', async () => {
  expect(await listMergedPermissions(config)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS describes only the permissions that the app uses, each with its purpose', () => {
  const descriptions = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('QR code'),
    NSLocalNetworkUsageDescription: expect.stringContaining("family's server"),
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

test('APPLICATION_ID sets the package name', () => {
  expect(config.manifest.$.package).toBe('org.example.family');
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
  expect(findMapsKey(config)).toBe('maps-key');
  expect(config.extra.hasGoogleMapsKey).toBe(true);
});

test('an empty GOOGLE_MAPS_ANDROID_KEY disables the map on Android', async () => {
  const configWithoutKey = await introspectConfig({ GOOGLE_MAPS_ANDROID_KEY: '' });

  expect(findMapsKey(configWithoutKey)).toBeUndefined();
  expect(configWithoutKey.extra.hasGoogleMapsKey).toBe(false);
});
