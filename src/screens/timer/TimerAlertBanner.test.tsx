import { screen } from '@testing-library/react-native';

import { buildRoom, NOW } from '../../../test/builders';
import {
  advanceTimers,
  createPendingPromise,
  createAppDependencies,
  flushUpdates,
  pressControl,
  quitApp,
  renderApp,
  resumeAppAfter,
} from '../../../test/renderApp';
import { listActiveNotificationIds } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';
import { MINUTE_MS } from '../../domain/time';
import { NOTIFIER_TIMEOUT_MS } from '../../services/notifications';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createAppDependencies({ rooms: [buildRoom({ defaultSessionMin: 10 })] });
});

async function startTimer() {
  await renderApp(dependencies);
  await pressControl('Bedroom');
  await pressControl('Start airing');
}

describe('without the notification permission', () => {
  it('says that no alert will come, and schedules none', async () => {
    dependencies.notifier.permission = 'denied';

    await startTimer();

    expect(screen.getByText('You won’t get an alert')).toBeOnTheScreen();
    expect(dependencies.notifier.scheduled).toEqual([]);
  });

  it('schedules the alert when the prompt of "Turn on" is accepted', async () => {
    dependencies.notifier.permission = 'undetermined';
    await startTimer();

    await pressControl('Turn on');

    expect(screen.queryByText('You won’t get an alert')).toBeNull();
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:bedroom']);
  });

  it('schedules the alert when the permission is granted in the system settings', async () => {
    dependencies.notifier.permission = 'denied';
    await startTimer();

    await pressControl('Turn on');
    await resumeAppAfter(() => (dependencies.notifier.permission = 'granted'));

    expect(dependencies.openedSettingsPages).toEqual(['app']);
    expect(screen.queryByText('You won’t get an alert')).toBeNull();
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:bedroom']);
  });
});

describe('exact-alarm offer', () => {
  beforeEach(() => {
    Object.assign(dependencies.systemSettings, { hasExactAlarmSetting: true });
  });

  it('is hidden when the system has no such setting', async () => {
    dependencies.systemSettings.hasExactAlarmSetting = false;

    await startTimer();

    expect(screen.queryByText('Get alerts on time')).toBeNull();
  });

  it('opens the system page, and schedules the alert again on return', async () => {
    await startTimer();

    await pressControl('Allow');
    await resumeAppAfter(() => dependencies.clock.advanceTime(MINUTE_MS));

    const expectedAlert = { id: 'timer:bedroom', at: NOW + 10 * MINUTE_MS };
    expect(dependencies.openedSettingsPages).toEqual(['exactAlarm']);
    expect(dependencies.notifier.scheduled).toMatchObject([expectedAlert, expectedAlert]);
  });

  it('stays hidden after "Allow" and a force-quit', async () => {
    await startTimer();
    await pressControl('Allow');

    quitApp();
    await renderApp(dependencies);
    await pressControl('Airing now');

    expect(screen.queryByText('Get alerts on time')).toBeNull();
  });

  it('is not repeated after the first completed session', async () => {
    await startTimer();
    dependencies.clock.advanceTime(5 * MINUTE_MS);
    await pressControl('Done');

    await pressControl('Start airing');

    expect(screen.queryByText('Get alerts on time')).toBeNull();
  });
});

describe('notifier faults', () => {
  it('schedules the alert on "Try again" after schedule rejected', async () => {
    jest.spyOn(dependencies.notifier, 'schedule').mockRejectedValueOnce(new Error('native error'));
    await startTimer();

    await pressControl('Try again');

    expect(screen.queryByText('You won’t get an alert')).toBeNull();
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:bedroom']);
  });

  it('opens the timer with the failure when schedule never settles', async () => {
    dependencies.notifier.schedule = createPendingPromise;

    await startTimer();
    await advanceTimers(NOTIFIER_TIMEOUT_MS);
    await flushUpdates();

    expect(screen.getByText('Your phone didn’t accept the alert.')).toBeOnTheScreen();
  });

  it('completes the session when cancel never settles', async () => {
    dependencies.notifier.cancel = createPendingPromise;
    await startTimer();
    dependencies.clock.advanceTime(5 * MINUTE_MS);

    await pressControl('Done');
    await advanceTimers(NOTIFIER_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/1-day streak/);
  });
});
