import { screen } from '@testing-library/react-native';

import { buildReading, buildRoom, buildRunningSession, NOW } from '../../../test/builders';
import {
  doublePressButton,
  flushUpdates,
  getLastAlert,
  launchApp,
  pressAlertButton,
  pressControl,
  resumeAppAfter,
} from '../../../test/renderApp';
import { listActiveNotificationIds, listStoredSessions } from '../../../test/storedState';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';

/** Opens the timer of a session that started at 10:00. */
async function openTimer(plannedMin: number) {
  const dependencies = await launchApp({
    rooms: [buildRoom()],
    sessions: [buildRunningSession({ plannedMin })],
  });
  await pressControl(/Airing now/);
  return dependencies;
}

describe('Start airing', () => {
  it('schedules the alert after the suggested 8 min, not the default 30 min', async () => {
    const { notifier } = await launchApp({
      rooms: [buildRoom({ heatingSeason: true, defaultSessionMin: 30 })],
      readings: [buildReading()],
    });
    await pressControl(/Bedroom/);

    await pressControl('Start airing');

    expect(screen.getByText('Close the window at 10:08')).toBeOnTheScreen();
    expect([...notifier.active.values()]).toMatchObject([
      { title: 'Bedroom: close the window', at: NOW + 8 * MINUTE_MS },
    ]);
  });

  it('creates one session and one screen on a double tap', async () => {
    const dependencies = await launchApp({ rooms: [buildRoom()] });
    await pressControl(/Bedroom/);

    await doublePressButton('Start airing');
    await pressControl('Hide timer');

    expect(await listStoredSessions(dependencies)).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Open timer' })).toBeOnTheScreen();
  });

  it('warns before the start that 2 min will not count', async () => {
    await launchApp({ rooms: [buildRoom({ defaultSessionMin: 3 })] });
    await pressControl(/Bedroom/);
    await pressControl('Airing length: 3 min');

    await pressControl('One minute less');

    expect(screen.getByText('This airing won’t count')).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  it('shows 5:30 of 10 min after 270 s in the background', async () => {
    const { clock } = await openTimer(10);

    await resumeAppAfter(() => clock.advanceTime(270 * SECOND_MS));

    expect(screen.getByRole('timer', { name: '5:30 of 10 min' })).toBeOnTheScreen();
  });

  it('shows the prompt at the planned end', async () => {
    const { clock } = await openTimer(10);

    clock.advanceTime(10 * MINUTE_MS);
    await flushUpdates();

    expect(screen.getByText('The timer ended at 10:10.')).toBeOnTheScreen();
  });

  it('discards the session and closes the screen after 13 h without confirmation', async () => {
    const dependencies = await openTimer(10);

    await resumeAppAfter(() => dependencies.clock.advanceTime(13 * HOUR_MS));

    expect(screen.queryByRole('timer')).toBeNull();
    expect(await listStoredSessions(dependencies)).toMatchObject([{ status: 'discarded' }]);
  });
});

describe('+5 min', () => {
  it('moves the end and the alert from 10:10 to 10:15', async () => {
    const { notifier } = await openTimer(10);

    await pressControl('+5 min');

    expect(screen.getByText('Close the window at 10:15')).toBeOnTheScreen();
    expect([...notifier.active.values()]).toMatchObject([{ at: NOW + 15 * MINUTE_MS }]);
  });

  it('extends 118 min to the limit of 120 min', async () => {
    await openTimer(118);

    await pressControl('+5 min');

    expect(screen.getByRole('timer', { name: '120:00 of 120 min' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '+5 min' })).toBeDisabled();
  });
});

describe('Stop early', () => {
  it('freezes the credited time at 4 min', async () => {
    const { clock } = await openTimer(10);
    clock.advanceTime(4 * MINUTE_MS);

    await pressControl('Stop early');
    await resumeAppAfter(() => clock.advanceTime(3 * MINUTE_MS));

    expect(screen.getByRole('timer', { name: '4:00 of fresh air' })).toBeOnTheScreen();
  });

  it('cancels the alert', async () => {
    const dependencies = await openTimer(10);

    await pressControl('Stop early');

    expect(listActiveNotificationIds(dependencies)).toEqual([]);
  });
});

describe('Done after 2 min', () => {
  it.each([
    { answer: 'Keep airing', expectedStatus: 'running', expectedIds: ['timer:bedroom'] },
    { answer: 'End anyway', expectedStatus: 'discarded', expectedIds: [] },
  ])(
    'leaves the session $expectedStatus on "$answer"',
    async ({ answer, expectedStatus, expectedIds }) => {
      const dependencies = await openTimer(10);
      dependencies.clock.advanceTime(2 * MINUTE_MS);

      await pressControl('Done');
      await pressAlertButton(answer);

      expect(getLastAlert().title).toBe('This airing won’t count');
      expect(await listStoredSessions(dependencies)).toMatchObject([{ status: expectedStatus }]);
      expect(listActiveNotificationIds(dependencies)).toEqual(expectedIds);
    },
  );
});

describe('completion prompt', () => {
  const fixture = {
    rooms: [buildRoom()],
    sessions: [buildRunningSession({ startedAt: NOW - 15 * MINUTE_MS, plannedMin: 10 })],
  };

  it('completes once on a double tap', async () => {
    const { playedHaptics } = await launchApp(fixture);

    await doublePressButton('Complete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Unlocked: First breath/);
    expect(playedHaptics).toEqual(['unlock']);
  });

  it('returns to Rooms with a discarded session on Discard', async () => {
    const dependencies = await launchApp(fixture);

    await pressControl('Discard');

    expect(screen.getByText('Your rooms')).toBeOnTheScreen();
    expect(await listStoredSessions(dependencies)).toMatchObject([{ status: 'discarded' }]);
  });

  it('stays open with an error toast when the completion is not stored', async () => {
    const { connection } = await launchApp(fixture);
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));

    await pressControl('Complete');

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(screen.getByText('Window closed?')).toBeOnTheScreen();
  });
});
