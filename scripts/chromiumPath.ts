import { existsSync } from 'node:fs';
import path from 'node:path';

/** `CHROMIUM_PATH`, otherwise `chromium` on PATH. With undefined, Playwright uses its own build. */
export function findChromiumPath(): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  return (
    process.env.CHROMIUM_PATH ??
    directories
      .map((directory) => path.join(directory, 'chromium'))
      .find((file) => existsSync(file))
  );
}
