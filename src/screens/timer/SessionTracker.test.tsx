import { screen } from '@testing-library/react-native';

import { buildRoom, buildRunningSession, NOW } from '../../../test/builders';
import { launchApp, pressAlertButton, pressControl } from '../../../test/renderApp';
import { listActiveNotificationIds } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';
import { MINUTE_MS } from '../../domain/time';

it('shows an unconfirmed session on Rooms after the prompt is hidden', async () => {
  await launchApp({
    rooms: [buildRoom()],
    sessions: [buildRunningSession({ startedAt: NOW - 15 * MINUTE_MS, plannedMin: 10 })],
  });

  await pressControl('Hide timer');

  expect(screen.getByRole('button', { name: 'Bedroom · window closed?' })).toBeOnTheScreen();
});

describe('10 min in Bedroom and 20 min in Kitchen at once', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await launchApp({
      rooms: [buildRoom(), buildRoom({ id: 'kitchen', name: 'Kitchen', defaultSessionMin: 20 })],
      sessions: [buildRunningSession({ roomId: 'bedroom', plannedMin: 10 })],
    });
    await pressControl('Kitchen');
    await pressControl('Start airing');
    await pressControl('Hide timer');
    await pressControl('Back');
  });

  it('has a tracker and an alert for each room', () => {
    expect(screen.getByText('Bedroom · close at 10:10')).toBeOnTheScreen();
    expect(screen.getByText('Kitchen · close at 10:20')).toBeOnTheScreen();
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:bedroom', 'timer:kitchen']);
  });

  it('keeps only the timer of Kitchen when Bedroom is completed', async () => {
    dependencies.clock.advanceTime(5 * MINUTE_MS);

    await pressControl('Bedroom · close at 10:10');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Airing now' })).toHaveTextContent(/Kitchen/);
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:kitchen']);
  });

  it('keeps only the timer of Kitchen when Bedroom is deleted', async () => {
    await pressControl('Bedroom');
    await pressControl('Edit room');
    await pressControl('Delete room');
    await pressAlertButton('Delete');

    expect(screen.getByRole('button', { name: 'Airing now' })).toHaveTextContent(/Kitchen/);
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:kitchen']);
  });
});
