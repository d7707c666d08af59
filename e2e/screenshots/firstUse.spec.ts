import { matchPrefix, test } from './screenshotTest';

const LONGEST_ROOM_NAME = 'Guest bedroom under the roof, north side';

test('first use without a weather source', async ({ app, captureScreen, captureFullScreen }) => {
  const { t, pressControl } = app;
  await app.launchApp({ weatherMode: 'none' });
  await app.skipOnboarding();
  await captureScreen('rooms-first-launch');
  await pressControl(t('tabs.achievements'), 'tab');
  await captureScreen('achievements-first-day');
  await pressControl(t('tabs.rooms'), 'tab');

  await pressControl(t('rooms.addFirst'));
  await pressControl(t('common.save'));
  await captureScreen('editor-invalid');
  await app.enterText(t('editor.name'), LONGEST_ROOM_NAME);
  await pressControl(t('common.close'));
  await captureScreen('editor-unsaved');
  await pressControl(t('form.keepEditing'));
  await pressControl(t('common.save'));

  await pressControl(matchPrefix(LONGEST_ROOM_NAME));
  await captureFullScreen('room-no-data');
  await pressControl(t('history.allEntries'));
  await captureScreen('entries-empty');
  await pressControl(t('common.back'));
  await pressControl(t('reading.add'));
  await app.saveClimate('215', '');
  await captureScreen('reading-invalid');
  await app.saveClimate('21,5', '63');
  await captureScreen('room-weather-unavailable');
  await pressControl(t('outdoor.enterReading'));
  await captureScreen('reading-outdoor');
  await app.saveClimate('-3', '85');
  await captureFullScreen('room-one-reading');
  await pressControl(t('common.back'));
  await captureScreen('rooms-manual-outdoor');
});

test('empty home while the weather loads', async ({ app, captureScreen }) => {
  await app.launchApp({ weatherMode: 'error' });
  await app.skipOnboarding();
  await captureScreen('rooms-offline-without-weather');
  await app.launchApp({ weatherMode: 'timeout' });
  await app.waitForText(app.t('outdoor.loading'));
  await captureScreen('rooms-weather-loading');
  await app.pressDevButtons('weatherMode: success');
  await captureScreen('rooms-empty');
});
