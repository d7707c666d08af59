import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';

const MAX_BYTECODE_BYTES = 5_000_000;
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

/** `exportDirectory` is the output of `expo export --source-maps`. */
export function checkBundle(exportDirectory: string, platform: Platform): void {
  const { fileMetadata }: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'),
  );
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sizeBytes = statSync(bundlePath).size;
  console.log(
    `${platform}: ${sizeBytes.toLocaleString('en')} bytes of bytecode, ${sources.length} modules`,
  );

  // If Metro changed its path format, FORBIDDEN_SOURCE_PATTERN would silently match nothing.
  assert.ok(sources.includes(ENTRY_SOURCE), `${platform} source map must list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `${platform} bundle must have no source from dev/ or test/, got ${forbiddenSources}`,
  );
  assert.ok(
    sizeBytes <= MAX_BYTECODE_BYTES,
    `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${sizeBytes}`,
  );
}
