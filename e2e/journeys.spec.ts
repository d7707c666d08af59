import { expect, test as baseTest } from '@playwright/test';

import { createAppDriver, type AppDriver } from './appDriver';

const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    await runTest(createAppDriver(page, 'en'));
    expect(consoleErrors).toEqual([]);
  },
});

async function addHumidBedroom(app: AppDriver) {
  await app.addRoom('Bedroom');
  await app.pressControl(/^Bedroom/);
  await app.pressControl('Add reading');
  await app.saveClimate('21', '65');
}

test('the first completed session after the first launch unlocks "First breath"', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressControl('Get started');
  await app.pressControl('Allow location');
  await app.pressControl('Allow notifications');
  await app.pressControl('Continue without sensors');
  await addHumidBedroom(app);
  await app.pressControl('Start airing');
  await expect(page.getByRole('timer')).toBeVisible();

  await app.pressDevButtons('+5 min', '+5 min');
  await app.pressControl('Complete');

  await expect(page.getByRole('alert')).toContainText('Unlocked: First breath');
});

test('a room and its reading persist across a reload', async ({ app, page }) => {
  await app.launchApp();
  await app.skipOnboarding();
  await addHumidBedroom(app);
  await expect(page.getByText('Open wide for 10 min')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Bedroom/ })).toContainText('Air now');
});

test('a smart-home sync adds rooms with their history', async ({ app, page }) => {
  await app.launchApp();
  await app.skipOnboarding();
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Smart home/);
  await app.pressControl('Connect smart home');
  await app.pressControl('Back');
  await app.pressControl('Rooms', 'tab');

  await app.pressControl(/^Living room/);
  await app.pressControl('30d', 'radio');

  await expect(
    page.getByRole('img', { name: /^Humidity, Last 30 days, .* average/ }),
  ).toBeVisible();
});

test('a manual outdoor reading restores the advice while offline', async ({ app, page }) => {
  await app.launchApp();
  await app.skipOnboarding();
  await app.pressDevButtons('weatherMode: error', '+3 h');
  await expect(page.getByText('Offline')).toBeVisible();
  await addHumidBedroom(app);

  await app.pressControl('Enter outdoor reading');
  await expect(page.getByRole('heading', { name: 'Outdoor reading' })).toBeVisible();
  await app.saveClimate('-2,5', '80');

  await expect(page.getByText('Open wide for 5 min')).toBeVisible();
});

test('a second tab opens the database after the first tab closes', async ({
  app,
  context,
  page,
}) => {
  await app.launchApp();
  await app.skipOnboarding();
  await app.addRoom('Bedroom');
  await app.waitForText('No reading yet');
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('The preview is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondPage.getByRole('button', { name: /^Bedroom/ })).toBeVisible();
});

test('the charts fit their card in a window of 1200 px', async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 1200 });
  await app.launchApp();
  await app.skipOnboarding();

  await addHumidBedroom(app);

  const latestReadingDot = page.getByRole('img', { name: /^Humidity/ }).locator('circle');
  await expect(latestReadingDot).toBeInViewport();
});
