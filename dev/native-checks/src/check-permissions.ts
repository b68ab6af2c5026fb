import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compact, difference, uniq } from 'es-toolkit';
import { runInApp } from './run-in-app.ts';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE', // NetInfo
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS', // expo-audio sets the audio mode.
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // expo-task-manager delivers locations as persisted jobs.
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE', // expo-image-picker requires it for the camera on Android 8 and 9.
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-task-manager always adds `fetch`. */
const EXPECTED_IOS_BACKGROUND_MODES = ['fetch', 'location'];

interface PermissionElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

/** The native files as `expo config --type introspect` prints them. */
interface NativeConfig {
  android: { manifest: { manifest: { 'uses-permission': PermissionElement[] } } };
  ios: { infoPlist: { UIBackgroundModes: string[] } };
}

function readNativeConfig(): NativeConfig {
  const output = runInApp('expo', ['config', '--type=introspect', '--json']);
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

function runAutolinking(command: string): unknown {
  return JSON.parse(
    runInApp('expo-modules-autolinking', [command, '--platform=android', '--json']),
  );
}

function listAndroidLibraryDirectories(): string[] {
  const { modules } = runAutolinking('resolve') as {
    modules: { projects?: { sourceDir: string }[] }[];
  };
  const { dependencies } = runAutolinking('react-native-config') as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  };
  const libraries = [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return libraries.map(({ sourceDir }) => sourceDir);
}

function readLibraryPermissions(libraryDirectory: string): string[] {
  const manifestPath = join(libraryDirectory, 'src/main/AndroidManifest.xml');
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  const matches = manifest.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g);
  return compact(Array.from(matches, ([, name]) => name));
}

/** Merges the manifests of the app and its npm libraries. Maven dependencies can add more. */
function listAndroidPermissions(elements: PermissionElement[]): string[] {
  const getName = (element: PermissionElement): string => element.$['android:name'];
  const blockedElements = elements.filter((element) => element.$['tools:node'] === 'remove');
  const libraryPermissions = listAndroidLibraryDirectories().flatMap(readLibraryPermissions);
  return difference(
    uniq([...elements.map(getName), ...libraryPermissions]),
    blockedElements.map(getName),
  );
}

function compareLists(subject: string, actual: string[], expected: string[]): string[] {
  console.log(`${subject} count: ${actual.length}`);
  return [
    ...difference(actual, expected).map((name) => `Unexpected ${subject}: ${name}`),
    ...difference(expected, actual).map((name) => `Missing ${subject}: ${name}`),
  ];
}

/** Returns a message for each difference from the expected permissions. */
export function checkPermissions(): string[] {
  const { android, ios } = readNativeConfig();
  const androidPermissions = listAndroidPermissions(android.manifest.manifest['uses-permission']);
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));
  return [
    ...compareLists('Android permission', androidPermissions, EXPECTED_ANDROID_PERMISSIONS),
    ...compareLists('iOS usage description', usageKeys, EXPECTED_IOS_USAGE_KEYS),
    ...compareLists(
      'iOS background mode',
      ios.infoPlist.UIBackgroundModes,
      EXPECTED_IOS_BACKGROUND_MODES,
    ),
  ];
}
