import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_MANIFEST_VALUES = {
  allowBackup: 'false',
  usesCleartextTraffic: 'true',
  permissions: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ],
};

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await readLibraryManifests(projectDirectory);
  const attributes = getMainApplicationOrThrow(appManifest).$;
  assert.deepEqual(
    {
      allowBackup: attributes['android:allowBackup'],
      usesCleartextTraffic: attributes['android:usesCleartextTraffic'],
      permissions: mergePermissions([appManifest, ...libraryManifests]),
    },
    EXPECTED_MANIFEST_VALUES,
  );
}

/** Covers npm packages only: the manifests of their Maven dependencies need a Gradle build. */
function readLibraryManifests(projectDirectory: string): Promise<AndroidManifest[]> {
  const lockfile: { packages: Record<string, unknown> } = JSON.parse(
    readFileSync(path.join(projectDirectory, 'package-lock.json'), 'utf8'),
  );
  return Promise.all(
    Object.keys(lockfile.packages)
      .map((packagePath) =>
        path.join(projectDirectory, packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
}

/** The union of the permissions, without those marked `tools:node="remove"`, as Gradle merges it. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(elements.map((element) => element.$['android:name']));
  for (const { $: attributes } of elements) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}
