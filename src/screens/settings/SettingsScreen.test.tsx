import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildReading, buildRoom, parseLocalTime } from '../../../test/builders';
import { selectTimestamp } from '../../../test/pickerHelpers';
import {
  changeValue,
  advanceTimers,
  flushUpdates,
  launchApp,
  openTab,
  pressControl,
  renderApp,
  resumeAppAfter,
} from '../../../test/renderApp';
import { getRoomRow } from '../../../test/roomScreenHelpers';
import { getStoredSettings } from '../../../test/storedState';
import { createTestDependencies } from '../../../test/testDependencies';

async function openSettings() {
  const dependencies = await launchApp({
    rooms: [buildRoom()],
    readings: [buildReading({ tempC: 21 })],
  });
  await openTab('Settings');
  return dependencies;
}

describe('saving', () => {
  it.each([
    { label: 'Daylight only', field: 'daylightOnly', value: true },
    { label: 'Tips per day, at most', field: 'maxPerDay', value: 7 },
    { label: 'Pause between tips for a room', field: 'cooldownMin', value: 120 },
  ])('stores $field $value at once', async ({ label, field, value }) => {
    const dependencies = await openSettings();

    changeValue(label, value);
    await flushUpdates();

    expect(await getStoredSettings(dependencies)).toMatchObject({ [field]: value });
  });

  it.each([
    { label: 'From', field: 'quietStart' },
    { label: 'Until', field: 'quietEnd' },
  ])('stores $field 21:30 at once', async ({ label, field }) => {
    const dependencies = await openSettings();
    await pressControl('Quiet hours');

    await selectTimestamp(label, parseLocalTime('2027-01-11T21:30'));

    expect(await getStoredSettings(dependencies)).toMatchObject({ [field]: '21:30' });
  });

  it.each([
    { quietEnd: '06:30', expectedText: '22:00–06:30' },
    { quietEnd: '22:00', expectedText: 'Off' },
  ])('shows "$expectedText" for quietEnd $quietEnd', async ({ quietEnd, expectedText }) => {
    await openSettings();
    await pressControl('Quiet hours');

    await selectTimestamp('Until', parseLocalTime(`2027-01-11T${quietEnd}`));
    await pressControl('Done');

    expect(screen.getByRole('button', { name: `Quiet hours, ${expectedText}` })).toBeOnTheScreen();
  });

  it('stores unit F at once', async () => {
    const dependencies = await openSettings();

    await pressControl('°F', 'radio');

    expect(await getStoredSettings(dependencies)).toMatchObject({ unit: 'F' });
  });

  it('shows 21 °C as 69.8 for unit F', async () => {
    await openSettings();

    await pressControl('°F', 'radio');
    await openTab('Rooms');

    expect(getRoomRow('Bedroom')).toHaveTextContent(/69\.8/);
  });

  it('shows the stored 90 min again when the writes of two slider steps fail', async () => {
    const { connection } = await openSettings();
    jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('disk is full'));

    changeValue('Pause between tips for a room', 105);
    changeValue('Pause between tips for a room', 120);
    await flushUpdates();

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(screen.getByText('90 min')).toBeOnTheScreen();
  });

  it('keeps a switch on when an earlier change is reloaded during its write', async () => {
    const { database } = await openSettings();
    const { runTransaction } = database;
    changeValue('Tips per day, at most', 7);
    jest.spyOn(database, 'runTransaction').mockImplementationOnce(async (task) => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      return runTransaction(task);
    });

    changeValue('Daylight only', true);
    await advanceTimers(100);

    // A role query does not match the native switch of Android.
    const propName = Platform.OS === 'android' ? 'on' : 'value';
    expect(screen.getByLabelText('Daylight only')).toHaveProp(propName, true);
  });
});

it('asks for a location when daylightOnly is turned on without one', async () => {
  await renderApp(createTestDependencies());
  await openTab('Settings');

  changeValue('Daylight only', true);
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Location' })).toBeOnTheScreen();
});

describe('notifications banner', () => {
  it('appears on return when the permission was revoked in the system settings', async () => {
    const { notifier } = await openSettings();
    expect(screen.queryByText('Notifications are off')).toBeNull();

    await resumeAppAfter(() => (notifier.permission = 'denied'));

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('disappears on return when the permission was granted in the system settings', async () => {
    const dependencies = createTestDependencies();
    dependencies.notifier.permission = 'denied';
    await renderApp(dependencies);
    await openTab('Settings');

    await pressControl('Turn on');
    await resumeAppAfter(() => (dependencies.notifier.permission = 'granted'));

    expect(dependencies.openedSettingsPages).toEqual(['app']);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

it('opens the exact-alarm page when the system has one', async () => {
  const dependencies = createTestDependencies();
  Object.assign(dependencies.systemSettings, { hasExactAlarmSetting: true });
  await renderApp(dependencies);
  await openTab('Settings');

  await pressControl('Get alerts on time');

  expect(dependencies.openedSettingsPages).toEqual(['exactAlarm']);
});

it('shows the version and the credits on About', async () => {
  await openSettings();

  await pressControl('About Casement');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/SimpleMaps.*CC BY 4\.0/)).toBeOnTheScreen();
});
