import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { buildCompletedSession, buildRoom, NOW } from '../builders';
import { launchApp, openTab, pressControl, quitApp, renderApp } from '../renderApp';
import { listStoredSessions } from '../storedState';
import type { TestDependencies } from '../testDependencies';

let dependencies: TestDependencies;

describe('acceptance check 7: a 20 min timer, a force-quit and a launch after 25 min', () => {
  beforeEach(async () => {
    dependencies = await launchApp({
      rooms: [buildRoom()],
      sessions: [buildCompletedSession({ startedAt: NOW - DAY_MS })],
    });
    await pressControl(/Bedroom/);
    await pressControl(/Airing length/);
    await pressControl('20', 'radio');
    await pressControl('Done');
    await pressControl('Start airing');
    quitApp();
    dependencies.clock.advanceTime(25 * MINUTE_MS);
    await renderApp(dependencies);
  });

  it('shows the completion prompt', () => {
    expect(screen.getByText('Window closed?')).toBeOnTheScreen();
  });

  it('stores 20 min and increases the streak from 1 to 2 on Complete', async () => {
    await pressControl('Complete');

    expect((await listStoredSessions(dependencies)).at(-1)).toMatchObject({
      status: 'completed',
      startedAt: NOW,
      endedAt: NOW + 20 * MINUTE_MS,
    });
    expect(screen.getByRole('alert')).toHaveTextContent(/2-day streak/);
  });
});

describe('acceptance check 8: a timer stopped after 2 min and confirmed', () => {
  beforeEach(async () => {
    dependencies = await launchApp({ rooms: [buildRoom()] });
    await pressControl(/Bedroom/);
    await pressControl('Start airing');
    dependencies.clock.advanceTime(2 * MINUTE_MS);
    await pressControl('Stop early');
    await pressControl('Complete');
  });

  it('discards the session', async () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Airing not counted/);
    expect(await listStoredSessions(dependencies)).toMatchObject([{ status: 'discarded' }]);
  });

  it('adds no achievement progress', async () => {
    await pressControl('Back');
    await openTab('Achievements');

    expect(screen.getAllByRole('button', { name: /, 0\/\d/ })).toHaveLength(16);
  });
});

describe('acceptance check 9: the first completed session', () => {
  beforeEach(async () => {
    dependencies = await launchApp({ rooms: [buildRoom()] });
    await pressControl(/Bedroom/);
    await pressControl('Start airing');
    dependencies.clock.advanceTime(5 * MINUTE_MS);
    await pressControl('Done');
  });

  it('reports the unlock of "First breath" with a toast and haptics', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/1-day streak.*Unlocked: First breath/);
    expect(dependencies.playedHaptics).toEqual(['unlock']);
  });

  it('lists the unlocked tile first', async () => {
    await pressControl('View');

    const [firstTile] = screen.getAllByRole('button', { name: /, (Unlocked|\d+\/\d)/ });
    expect(firstTile).toHaveTextContent(/First breath.*Unlocked 11 Jan/);
  });
});
