import { test } from './screenshotTest';

test('faults', async ({ app, page, captureScreen }) => {
  const { t, pressControl } = app;
  await app.launchApp({ databaseFault: 'open' });
  await app.waitForText(t('common.retry'));
  await captureScreen('fault-database');
  await app.launchApp({ databaseFault: 'newerSchema' });
  await app.waitForText(t('common.retry'));
  await captureScreen('fault-newer-version');

  await app.launchApp();
  await app.skipOnboarding();
  await app.pressDevButtons('databaseFault: write');
  await app.addRoom('Bedroom');
  await captureScreen('fault-write');

  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined }),
  );
  await pressControl(t('roomTypes.office'), 'radio');
  await captureScreen('fault-render');
});
