import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY');
  process.exit(1);
}

// npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
const SCREENSHOT_DIRECTORY = path.resolve(process.env.INIT_CWD ?? '', outputDirectory);
const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=screenshots-*',
    ...playwrightArguments,
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY } },
);
process.exitCode = status ?? 1;
