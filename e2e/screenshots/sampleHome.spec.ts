import { matchPrefix, test } from './screenshotTest';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.loadSampleHome();
});

test('rooms in each weather', async ({ app, captureScreen, captureFullScreen }) => {
  await captureScreen('rooms');
  await captureFullScreen('rooms-full');
  for (const conditions of ['night', 'rain', 'storm', 'humid', 'hot']) {
    await app.pressDevButtons(`weatherConditions: ${conditions}`);
    await captureScreen(`rooms-${conditions}`);
  }
  await app.pressControl(/^Bedroom/);
  await captureScreen('room-warning');
  await app.pressDevButtons('weatherConditions: humid');
  await captureScreen('room-not-worth-it');
  await app.pressControl(app.t('common.back'));
  await app.pressDevButtons('weatherMode: error', '+1 h', '+1 h');
  await captureScreen('rooms-offline');
});

test('room detail', async ({ app, page, captureScreen, captureFullScreen }) => {
  const { t, pressControl } = app;
  await pressControl(/^Bedroom/);
  await captureScreen('room');
  await captureFullScreen('room-24h');
  await pressControl(t('reading.add'));
  await captureScreen('reading');
  await pressControl(t('common.close'));
  await pressControl(t('roomDetail.snooze'));
  await pressControl(t('history.range.7d'), 'radio');
  await captureFullScreen('room-7d-snoozed');
  await pressControl(t('history.range.30d'), 'radio');
  await page
    .getByRole('img', { name: t('history.period.30d') })
    .first()
    .click();
  await captureFullScreen('room-30d-readout');
  await pressControl(matchPrefix(t('mold.level.elevated')));
  await captureScreen('room-mould-explanation');
  await pressControl(t('common.close'));
  await pressControl(t('reading.add'));
  await app.saveClimate('21', '66');
  await pressControl(t('history.allEntries'));
  await captureScreen('entries');
  await pressControl(t('entries.filter.sessions'), 'radio');
  await captureScreen('entries-airings');
});

test('notification', async ({ app, captureScreen }) => {
  const { t, pressControl } = app;
  await pressControl(t('tabs.settings'), 'tab');
  await pressControl(t('notifications.turnOn'));
  await pressControl(t('tabs.rooms'), 'tab');
  for (const name of ['Dev menu', '+5 min', 'Close dev menu']) await pressControl(name);
  await app.waitForText(t('roomDetail.snooze'));
  await captureScreen('notification');
});

test('room editor', async ({ app, captureScreen, captureFullScreen }) => {
  const { t, pressControl } = app;
  await pressControl(/^Bathroom/);
  await captureFullScreen('room-high-mould-risk');
  await pressControl(t('roomDetail.edit'));
  await captureFullScreen('editor');
  await pressControl(matchPrefix(t('editor.walls')));
  await captureScreen('editor-walls');
  await pressControl(t('common.close'));
  await pressControl(matchPrefix(t('editor.floorArea')));
  await captureScreen('editor-floor-area');
  await pressControl(t('common.close'));
  await pressControl(t('editor.deleteRoom'));
  await captureScreen('editor-delete');
});

test('timer and achievements', async ({ app, captureScreen, captureFullScreen }) => {
  const { t, pressControl } = app;
  await pressControl(t('tabs.achievements'), 'tab');
  await captureScreen('achievements');
  await captureFullScreen('achievements-full');
  await pressControl(matchPrefix(t('achievements.title.streak7')));
  await captureScreen('achievement-locked');
  await pressControl(t('common.close'));
  await pressControl(t('tabs.rooms'), 'tab');

  await pressControl(/^Bedroom/);
  await pressControl(matchPrefix(t('sessionLength.title')));
  await captureScreen('timer-length');
  await pressControl(t('common.done'));
  await pressControl(t('roomDetail.start'));
  await captureScreen('timer-notifications-off');
  await pressControl(t('notifications.turnOn'));
  await pressControl(t('timer.stop'));
  await captureScreen('timer-too-short');
  await pressControl(t('timer.discard'));

  await pressControl(t('roomDetail.start'));
  await app.waitForText(t('timer.willAlert'));
  await app.pressDevButtons('+5 min');
  await captureScreen('timer');
  await pressControl(t('timer.minimize'));
  await captureScreen('room-airing');
  await pressControl(t('common.back'));
  await captureScreen('rooms-airing');

  await app.pressDevButtons('+1 day');
  await pressControl(/^Bedroom/);
  await pressControl(t('roomDetail.start'));
  await app.waitForText(t('timer.willAlert'));
  await app.pressDevButtons('+5 min', '+5 min');
  await captureScreen('timer-ended');
  await pressControl(t('timer.complete'));
  await captureScreen('timer-unlock-toast');
  await pressControl(t('timer.view'));
  await pressControl(matchPrefix(t('achievements.title.streak7')));
  await captureScreen('achievement-unlocked');
});
