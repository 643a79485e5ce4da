import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AndroidConfig } from 'expo/config-plugins';
import { runExpo } from './runExpo';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

export const EXPECTED_NATIVE_CONFIG = {
  androidPermissions: [
    // expo-screen-capture crashes on Android 14 without this one.
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  androidAllowBackup: 'false',
  androidDataExtractionRules: '@xml/no_extraction',
  iosUsageDescriptions: ['NSFaceIDUsageDescription'],
  iosEntitlements: [],
  iosExcludesStorageFromBackup: true,
};

/** `expo config` omits the permissions that Gradle merges from the libraries' manifests. */
function listLibraryPermissions(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map((match) => match[1]!);
}

function listAndroidPermissions(manifest: Manifest): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

export function readNativeConfig(): Record<keyof typeof EXPECTED_NATIVE_CONFIG, unknown> {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  const manifest: Manifest = android.manifest.manifest;
  const application = manifest.application?.[0]?.$;
  return {
    androidPermissions: listAndroidPermissions(manifest),
    androidAllowBackup: application?.['android:allowBackup'],
    androidDataExtractionRules: application?.['android:dataExtractionRules'],
    iosUsageDescriptions: Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    ),
    iosEntitlements: Object.keys(ios.entitlements),
    iosExcludesStorageFromBackup: ios.infoPlist.RCTAsyncStorageExcludeFromBackup,
  };
}
