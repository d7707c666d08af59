import { matchPrefix, test } from './screenshotTest';

test('settings and smart home', async ({ app, captureScreen, captureFullScreen }) => {
  const { t, pressControl } = app;
  await app.launchApp({ extraAccessory: 'outdoor' });
  await app.skipOnboarding();
  await app.addRoom('Bedroom');
  await pressControl(t('tabs.settings'), 'tab');
  await captureFullScreen('settings');
  await pressControl(matchPrefix(t('settings.quietHours')));
  await captureScreen('settings-quiet-hours');
  await pressControl(t('common.done'));
  await pressControl(matchPrefix(t('about.title')));
  await captureScreen('settings-about');
  await pressControl(t('common.back'));

  await pressControl(matchPrefix(t('smartHome.title')));
  await captureScreen('smart-home');
  await pressControl(t('smartHome.connect'));
  await captureScreen('smart-home-connected');
  await pressControl(matchPrefix(t('common.temperature')));
  await captureScreen('smart-home-sensor-picker');
  await pressControl(t('common.close'));
  await app.pressDevButtons('smartHomeAccess: unreachable');
  await captureScreen('smart-home-unreachable');
  await app.pressDevButtons('smartHomeAccess: granted');
  await pressControl(t('common.back'));
  await pressControl(t('tabs.rooms'), 'tab');
  await pressControl(/^Bedroom/);
  await captureScreen('room-link-suggestion');
  await pressControl(t('roomDetail.linkSuggestion.link.action'));
  await pressControl(t('common.back'));

  await pressControl(t('tabs.settings'), 'tab');
  await pressControl(t('notifications.turnOn'));
  await pressControl(matchPrefix(t('smartHome.resync')));
  await captureScreen('settings-resynced');
});

test('hub connection', async ({ app, page, captureScreen }) => {
  const { t, pressControl } = app;
  await page.routeWebSocket(/api\/websocket/, (socket) =>
    socket.send(JSON.stringify({ type: 'auth_invalid' })),
  );
  await app.launchApp({ weatherMode: 'none', smartHome: 'homeAssistant' });
  await app.skipOnboarding();
  await pressControl(t('outdoor.linkSensor'));
  await pressControl(t('smartHome.connect'));
  await captureScreen('hub');
  await pressControl(t('hub.connect'));
  await captureScreen('hub-invalid');
  await app.enterText(t('hub.address'), 'localhost:8123');
  await app.enterText(t('hub.token'), 'revoked-token');
  await pressControl(t('hub.connect'));
  await captureScreen('hub-token-rejected');
});
