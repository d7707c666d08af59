import type { Page } from '@playwright/test';

import type { DevOptions } from '../dev/devOptions';
import { I18N_BY_LANGUAGE } from '../src/i18n/i18n';
import type { Language } from '../src/platform/deviceLocale';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** A winter morning outside quiet hours, so that results do not depend on the time of the run. */
const START_TIME = Date.parse('2027-01-16T08:04:00+01:00');

const REFRESH_DELAY_MS = 1000;

export function createAppDriver(page: Page, language: Language) {
  const { t } = I18N_BY_LANGUAGE[language];
  const clockOffsetMs = START_TIME - Date.now();

  async function pressControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'switch' | 'tab' = 'button',
  ) {
    // A dialog is rendered after the screen, which may have a control with the same name.
    await page.getByRole(role, { name, exact: true }).last().click();
  }

  async function enterText(label: string, text: string) {
    await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async function pressDevButtons(...names: string[]) {
    await pressControl('Dev menu');
    for (const name of names) await pressControl(name);
    await pressControl('Close dev menu');
    // A change of the clock or the weather can deliver notifications, which cover the header.
    await page.waitForTimeout(REFRESH_DELAY_MS);
    const dismissButton = page.getByRole('button', { name: 'Dismiss notification' });
    while (await dismissButton.isVisible()) await dismissButton.click();
  }

  return {
    t,
    pressControl,
    enterText,
    pressDevButtons,

    /** Also relaunches: the database stays, and `options` replace the earlier ones. */
    async launchApp(options: Partial<DevOptions> = {}) {
      const state = { ...options, clockOffsetMs };
      await page.addInitScript(
        (json) => localStorage.setItem('devState', json),
        JSON.stringify({ state, version: 0 }),
      );
      await page.goto('/');
    },

    async waitForText(text: string) {
      await page.getByText(text).last().waitFor();
    },

    async skipOnboarding() {
      await pressControl(t('onboarding.purpose.action'));
      for (const step of [1, 2, 3]) {
        await page.getByText(t('onboarding.step', { step, total: 3 })).waitFor();
        await pressControl(t('onboarding.skip'));
      }
    },

    async loadSampleHome() {
      await page.getByRole('button', { name: t('onboarding.purpose.action') }).waitFor();
      await pressControl('Dev menu');
      await pressControl('Load sample home');
      await page.getByRole('heading', { name: 'Dev menu' }).waitFor({ state: 'hidden' });
    },

    async addRoom(name: string) {
      await pressControl(t('rooms.add'));
      await enterText(t('editor.name'), name);
      await pressControl(t('common.save'));
    },

    /** Fills and saves the open reading sheet. */
    async saveClimate(temperature: string, rh: string) {
      await enterText(t('common.temperature'), temperature);
      await enterText(t('common.humidity'), rh);
      await pressControl(t('reading.save'));
    },
  };
}
