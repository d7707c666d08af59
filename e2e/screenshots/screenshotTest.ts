import { test as baseTest, type Page } from '@playwright/test';
import path from 'node:path';

import { createAppDriver, type AppDriver } from '../appDriver';

interface ScreenshotFixtures {
  app: AppDriver;
  /** Captures the visible part of the screen. */
  captureScreen: (name: string) => Promise<void>;
  /** Captures the screen in a viewport as tall as its scrolling content. */
  captureFullScreen: (name: string) => Promise<void>;
}

/** Lets queries and the layout of a sheet finish. */
const SETTLE_DELAY_MS = 700;

export const test = baseTest.extend<ScreenshotFixtures>({
  contextOptions: { reducedMotion: 'reduce' },
  app: ({ page, locale }, runTest) =>
    runTest(createAppDriver(page, locale === 'de-DE' ? 'de' : 'en')),
  captureScreen: ({ page }, runTest, { project }) =>
    runTest(async (name) => {
      await waitUntilIdle(page);
      const variant = project.name.replace('screenshots-', '');
      await page.screenshot({
        path: path.join(
          process.env.SCREENSHOT_DIRECTORY ?? project.outputDir,
          variant,
          `${name}.png`,
        ),
      });
    }),
  captureFullScreen: ({ page, viewport, captureScreen }, runTest) =>
    runTest(async (name) => {
      await waitUntilIdle(page);
      await page.setViewportSize({
        ...viewport,
        height: viewport.height + (await measureOverflow(page)),
      });
      await captureScreen(name);
      await page.setViewportSize(viewport);
    }),
});

async function waitUntilIdle(page: Page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.locator('[aria-busy="true"]').first().waitFor({ state: 'hidden' });
}

function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

export function matchPrefix(text: string) {
  return new RegExp(`^${text}`);
}
