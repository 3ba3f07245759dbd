import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpoTool } from './run-expo-tool';

/** An XML element as Expo's config plugins represent it: attributes in `$`, text in `_`. */
export interface XmlElement {
  $: Record<string, string>;
  _?: string;
}

export async function introspectConfig(environment: Record<string, string>) {
  const config = JSON.parse(await runExpoTool(['expo', 'config', '--type', 'introspect', '--json'], environment));
  const { ios, android } = config._internal.modResults;
  return {
    bundleIdentifier: config.ios.bundleIdentifier,
    extra: config.extra,
    plugins: config.plugins,
    googleServicesFile: config.android.googleServicesFile,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    podfileProperties: ios.podfileProperties,
    android,
    manifest: android.manifest.manifest,
  };
}

export type NativeConfig = Awaited<ReturnType<typeof introspectConfig>>;

export async function runAutolinking(command: string, platform: 'ios' | 'android') {
  return JSON.parse(await runExpoTool(['expo-modules-autolinking', command, '--platform', platform, '--json']));
}

/** Introspection omits the manifests of the linked libraries, which Gradle merges into the app's. */
async function listLibraryPermissions() {
  const { modules } = await runAutolinking('resolve', 'android');
  const { dependencies } = await runAutolinking('react-native-config', 'android');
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

export async function listMergedPermissions({ manifest }: NativeConfig) {
  const permissionNames = new Set(await listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissionNames.delete(attributes['android:name']);
    else permissionNames.add(attributes['android:name']);
  }
  return [...permissionNames].sort();
}

export function findMetaData({ manifest }: NativeConfig, name: string) {
  const elements: XmlElement[] = manifest.application[0]['meta-data'];
  return elements.find((element) => element.$['android:name'] === name)?.$;
}
