import { screen } from '@testing-library/react-native';

import {
  buildCompletedSession,
  buildRoom,
  buildRunningSession,
  NOW,
  parseLocalTime,
} from '../../../test/builders';
import {
  advanceTimers,
  launchApp,
  openTab,
  pressControl,
  resumeAppAfter,
} from '../../../test/renderApp';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';

/** Stores one session of 10 min for each age. */
async function openAchievements(sessionAgesDays: number[]) {
  const dependencies = await launchApp({
    rooms: [buildRoom()],
    sessions: sessionAgesDays.map((ageDays) =>
      buildCompletedSession({ startedAt: NOW - ageDays * DAY_MS, plannedMin: 10 }),
    ),
  });
  await openTab('Achievements');
  return dependencies;
}

it('links to Rooms when there is no session', async () => {
  await openAchievements([]);

  await pressControl('Choose a room to air');

  expect(screen.getByText('Your rooms')).toBeOnTheScreen();
});

it('shows a streak of 2 and a best of 3 for sessions 1, 2, 4, 5 and 6 days ago', async () => {
  await openAchievements([1, 2, 4, 5, 6]);

  expect(screen.getByText('2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best: 3 days')).toBeOnTheScreen();
});

it('marks only yesterday among the last seven days for sessions 1 and 7 days ago', async () => {
  await openAchievements([1, 7]);

  expect(screen.getByLabelText(/: aired$/)).toHaveAccessibleName('Yesterday: aired');
  expect(screen.getAllByLabelText(/: not aired$/)).toHaveLength(6);
});

it('resets the streak on the open screen at the midnight that ends a day without a session', async () => {
  const { clock } = await openAchievements([1, 2]);
  await resumeAppAfter(() => clock.setNow(parseLocalTime('2027-01-11T23:59:58')));
  expect(screen.getByText('2 days')).toBeOnTheScreen();

  clock.advanceTime(2 * SECOND_MS);
  await advanceTimers(2 * SECOND_MS);

  expect(screen.getByText('Start today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best: 2 days')).toBeOnTheScreen();
});

it('sorts locked tiles by completed fraction', async () => {
  await openAchievements([1, 2]);

  const tiles = screen.getAllByRole('button', { name: /^(Deep breath|Fresh week|Regular),/ });

  expect(tiles[0]).toHaveTextContent(/2\/7 days/);
  expect(tiles[1]).toHaveTextContent(/20\/100 min/);
  expect(tiles[2]).toHaveTextContent(/2\/25 airings/);
});

it('opens the detail view of a locked tile', async () => {
  await openAchievements([1]);

  await pressControl(/^Deep breath/);

  expect(screen.getByRole('heading', { name: 'Deep breath' })).toBeOnTheScreen();
  expect(screen.getByText(/An airing counts when it lasts at least 3 min/)).toBeOnTheScreen();
});

it('updates the mounted tab when a session is completed', async () => {
  await launchApp({
    rooms: [buildRoom()],
    sessions: [buildRunningSession({ startedAt: NOW - 5 * MINUTE_MS })],
  });
  await openTab('Achievements');
  await openTab('Rooms');

  await pressControl('Airing now');
  await pressControl('Done');
  await openTab('Achievements');

  expect(screen.getByText('1 day')).toBeOnTheScreen();
  expect(screen.getByText('5/100 min')).toBeOnTheScreen();
});
