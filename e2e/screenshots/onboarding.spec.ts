import { matchPrefix, test } from './screenshotTest';

test('onboarding with every request granted', async ({ app, captureScreen }) => {
  const { t, pressControl } = app;
  await app.launchApp();
  await app.waitForText(t('onboarding.purpose.title'));
  await captureScreen('onboarding-1-purpose');
  await pressControl(t('onboarding.purpose.action'));
  await captureScreen('onboarding-2-location');
  await pressControl(t('onboarding.location.action'));
  await captureScreen('onboarding-3-notifications');
  await pressControl(t('onboarding.notifications.action'));
  await captureScreen('onboarding-4-smart-home');
  await pressControl(t('smartHome.connect'));
  await captureScreen('onboarding-4-smart-home-connected');
});

test('onboarding with every request denied', async ({ app, captureScreen }) => {
  const { t, pressControl } = app;
  await app.launchApp({
    weatherMode: 'none',
    locationPrompt: 'denied',
    notificationPrompt: 'denied',
    smartHomeAccess: 'denied',
  });
  await pressControl(t('onboarding.purpose.action'));
  await pressControl(t('onboarding.location.action'));
  await captureScreen('onboarding-2-location-denied');
  await pressControl(t('onboarding.location.city'));
  await captureScreen('location');
  await pressControl(t('location.enterCoordinates'));
  await captureScreen('location-coordinates');
  await pressControl(t('common.close'));
  await app.enterText(t('location.search'), 'xyz');
  await captureScreen('location-no-results');
  await app.enterText(t('location.search'), 'muen');
  await captureScreen('location-results');
  await pressControl(matchPrefix('München'));
  await captureScreen('onboarding-2-location-chosen');
  await pressControl(t('common.continue'));
  await pressControl(t('onboarding.notifications.action'));
  await captureScreen('onboarding-3-notifications-denied');
  await pressControl(t('common.continue'));
  await pressControl(t('smartHome.connect'));
  await captureScreen('onboarding-4-smart-home-denied');
});
