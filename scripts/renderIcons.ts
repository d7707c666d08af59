import { chromium } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromiumPath } from './chromiumPath';

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');

/** Writes a PNG beside each SVG, at the size of the SVG's `width` and `height`. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const fileName of readdirSync(ICON_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
    const svgPath = path.join(ICON_DIRECTORY, fileName);
    await page.setContent(readFileSync(svgPath, 'utf8'));
    await page
      .locator('svg')
      .screenshot({ path: svgPath.replace(/svg$/, 'png'), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
