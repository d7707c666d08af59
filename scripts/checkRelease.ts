import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './release/androidProject';
import { checkBundle } from './release/bundle';
import { checkIosProject } from './release/iosProject';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'package.json',
  'package-lock.json',
];

function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Runs in a copy, because prebuild rewrites package.json and the native directories. */
function generateNativeProjects(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(outputDirectory, ['prebuild', '--no-install']);
}

async function checkRelease(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'casement-release-'));
  const prebuildDirectory = path.join(temporaryDirectory, 'prebuild');
  const exportDirectory = path.join(temporaryDirectory, 'export');
  try {
    generateNativeProjects(prebuildDirectory);
    checkIosProject(prebuildDirectory);
    await checkAndroidProject(prebuildDirectory);
    console.log('Info.plist and AndroidManifest.xml have the expected values');

    runExpo(ROOT_DIRECTORY, ['export', '--source-maps', '--output-dir', exportDirectory]);
    checkBundle(exportDirectory, 'ios');
    checkBundle(exportDirectory, 'android');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkRelease();
