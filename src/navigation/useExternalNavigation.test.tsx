import { act, screen } from '@testing-library/react-native';

import { KITCHEN_SENSOR } from '../../dev/fakeAccessories';
import { seedDatabase } from '../../dev/seedDatabase';
import {
  buildReading,
  buildRoom,
  buildRunningSession,
  buildSnapshot,
  NOW,
} from '../../test/builders';
import {
  changeAppState,
  createAppDependencies,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
} from '../../test/renderApp';
import { createConnectedDependencies, getRoomByName } from '../../test/smartHomeHelpers';
import { listActiveNotificationIds, listStoredSessions } from '../../test/storedState';
import type { TestDependencies } from '../../test/testDependencies';
import type { NotificationResponse } from '../domain/notification';
import { MINUTE_MS } from '../domain/time';
import { runBackgroundEvaluation } from '../services/backgroundEvaluation';

/** Bedroom is `recommended`, with a suggested length of 10 min. */
const FIXTURE = {
  rooms: [buildRoom({ defaultSessionMin: 30 }), buildRoom({ id: 'office', name: 'Office' })],
  readings: [buildReading()],
  snapshots: [buildSnapshot()],
};

function buildResponse(overrides: Partial<NotificationResponse>): NotificationResponse {
  return { kind: 'recommendation', roomId: 'bedroom', action: 'open', ...overrides };
}

async function emitResponse(
  { notifier }: TestDependencies,
  overrides: Partial<NotificationResponse>,
) {
  act(() => notifier.emitResponse(buildResponse(overrides)));
  await flushUpdates();
}

describe.each([
  { appState: 'in the foreground', isColdStart: false },
  { appState: 'on a cold start', isColdStart: true },
])('a response to a recommendation $appState', ({ isColdStart }) => {
  async function launchWithAction(action: NotificationResponse['action']) {
    const dependencies = await createAppDependencies(FIXTURE);
    if (isColdStart) dependencies.notifier.emitResponse(buildResponse({ action }));
    await renderApp(dependencies);
    if (!isColdStart) await emitResponse(dependencies, { action });
    return dependencies;
  }

  it('opens the room for action "open"', async () => {
    await launchWithAction('open');

    expect(screen.getByRole('heading', { name: 'Bedroom' })).toBeOnTheScreen();
  });

  it('replaces the notification with a timer of 10 min for action "start"', async () => {
    const dependencies = await launchWithAction('start');

    expect(screen.getByRole('timer', { name: '10:00 of 10 min' })).toBeOnTheScreen();
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:bedroom']);
  });

  it('dismisses the notification until 11:00 for action "snooze"', async () => {
    const dependencies = await launchWithAction('snooze');

    expect(screen.getByText('Snoozed until 11:00')).toBeOnTheScreen();
    expect(listActiveNotificationIds(dependencies)).toEqual([]);
  });
});

describe('a response that arrives before the app returns to the foreground', () => {
  it('opens a room that the background task created', async () => {
    const dependencies = await createConnectedDependencies();
    await renderApp(dependencies);
    await changeAppState('background');
    dependencies.smartHome.addAccessory(KITCHEN_SENSOR);
    await runBackgroundEvaluation(dependencies);
    const { id: roomId } = await getRoomByName(dependencies, 'Kitchen');

    await emitResponse(dependencies, { roomId });
    await changeAppState('active');

    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  it('starts the 10 min suggested for a background reading, not the default 30 min', async () => {
    const dependencies = await launchApp({ ...FIXTURE, readings: [] });
    await changeAppState('background');
    await seedDatabase(dependencies.database, { readings: [buildReading({ source: 'sensor' })] });
    await runBackgroundEvaluation(dependencies);

    await emitResponse(dependencies, { action: 'start' });
    await changeAppState('active');

    expect(await listStoredSessions(dependencies)).toMatchObject([{ plannedMin: 10 }]);
  });
});

describe('a response to a timer alert', () => {
  const fixture = { ...FIXTURE, sessions: [buildRunningSession({ plannedMin: 10 })] };

  it('opens the prompt', async () => {
    const dependencies = await launchApp(fixture);
    dependencies.clock.advanceTime(10 * MINUTE_MS);

    await emitResponse(dependencies, { kind: 'timer' });

    expect(screen.getByText('Window closed?')).toBeOnTheScreen();
  });

  it('opens the prompt once on a cold start', async () => {
    const dependencies = await createAppDependencies(fixture);
    dependencies.clock.setNow(NOW + 11 * MINUTE_MS);
    dependencies.notifier.emitResponse(buildResponse({ kind: 'timer' }));

    await renderApp(dependencies);
    await pressControl('Hide timer');

    expect(screen.getByText('Your rooms')).toBeOnTheScreen();
  });

  it('opens the room when no session is running', async () => {
    const dependencies = await launchApp(FIXTURE);

    await emitResponse(dependencies, { kind: 'timer' });

    expect(screen.getByRole('button', { name: 'Start airing' })).toBeOnTheScreen();
  });
});

it('opens Bedroom above the open Office, to which Back returns', async () => {
  const dependencies = await launchApp(FIXTURE);
  await pressControl('Office');

  await emitResponse(dependencies, { roomId: 'bedroom' });
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Office' })).toBeOnTheScreen();
});

it('ignores a response for a deleted room', async () => {
  const dependencies = await launchApp(FIXTURE);

  await emitResponse(dependencies, { roomId: 'deleted', action: 'start' });

  expect(screen.getByText('Your rooms')).toBeOnTheScreen();
  expect(dependencies.loggedErrors).toEqual([]);
});
