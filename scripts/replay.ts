import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseMeasurements } from './replay/measurements';
import { replayMeasurements } from './replay/replayMeasurements';
import { formatJsonReport, formatTextReport } from './replay/report';

// Timestamps are wall-clock times, and UTC has no clock change that would skip or repeat one.
process.env.TZ = 'UTC';

async function runReplay(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error('Usage: npm run replay -- FILE.csv [--json]');
  }

  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const csvText = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
  const measurements = parseMeasurements(csvText);
  for (const warning of measurements.warnings) console.warn(warning);
  const result = await replayMeasurements(measurements);
  console.log(values.json ? formatJsonReport(result) : formatTextReport(result));
}

runReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
