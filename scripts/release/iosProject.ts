import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../src/platform/deviceLocale';

const EXPECTED_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const EXPECTED_PLIST_VALUES = {
  NSLocationDefaultAccuracyReduced: '<true/>',
  NSAllowsArbitraryLoads: '<false/>',
  NSAllowsLocalNetworking: '<true/>',
  UIBackgroundModes: '<array><string>processing</string></array>',
  BGTaskSchedulerPermittedIdentifiers:
    '<array><string>com.expo.modules.backgroundtask.processing</string></array>',
};

export function checkIosProject(projectDirectory: string): void {
  function readAppFile(fileName: string): string {
    return readFileSync(path.join(projectDirectory, 'ios/Casement', fileName), 'utf8');
  }

  const stringsFiles = LANGUAGES.map(
    (language) => `Supporting/${language}.lproj/InfoPlist.strings`,
  );
  for (const fileName of ['Info.plist', ...stringsFiles]) {
    const usageKeys = [...(readAppFile(fileName).match(/\w+UsageDescription/g) ?? [])].sort();
    assert.deepEqual(
      usageKeys,
      EXPECTED_USAGE_KEYS,
      `${fileName} must have the usage keys ${EXPECTED_USAGE_KEYS}, got ${usageKeys}`,
    );
  }

  const compactPlist = readAppFile('Info.plist').replace(/>\s+</g, '><');
  for (const [key, value] of Object.entries(EXPECTED_PLIST_VALUES)) {
    assert.ok(
      compactPlist.includes(`<key>${key}</key>${value}`),
      `${key} in Info.plist must be ${value}`,
    );
  }

  const entitlements = readAppFile('Casement.entitlements').match(/(?<=<key>)[^<]+/g);
  assert.equal(entitlements, null, `Casement.entitlements must be empty, got ${entitlements}`);

  assert.ok(
    readAppFile('../Casement.xcodeproj/project.pbxproj').includes('SOURCEMAP_FILE = '),
    'project.pbxproj must set SOURCEMAP_FILE, or the bytecode is larger than checkBundle measures',
  );
}
