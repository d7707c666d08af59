import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '../../src/domain/time';
import { buildCompletedSession, buildReading, buildRoom, NOW } from '../builders';
import { advanceTimers, changeAppState, flushUpdates, launchApp, pressControl } from '../renderApp';
import { getRoomRow, submitClimate } from '../roomScreenHelpers';
import type { TestDependencies } from '../testDependencies';

let dependencies: TestDependencies;

/** Sets the clock, and runs the timers until the app's next update. */
async function setClockTime(now: Timestamp) {
  dependencies.clock.setNow(now);
  await advanceTimers(MINUTE_MS);
  await flushUpdates();
}

describe('an open screen with a reading from 2 h ago, without a refresh', () => {
  beforeEach(async () => {
    dependencies = await launchApp({
      rooms: [buildRoom()],
      readings: [buildReading({ takenAt: NOW - 2 * HOUR_MS })],
    });
  });

  it('updates the age of the outdoor snapshot after 1 min', async () => {
    await setClockTime(NOW + MINUTE_MS);

    expect(screen.getByText('Weather · updated 1 min ago')).toBeOnTheScreen();
  });

  it.each([
    { elapsedMin: 60, expectedText: /3 h ago.*Air now/ },
    { elapsedMin: 61, expectedText: /3 h ago.*No data/ },
    { elapsedMin: 121, expectedText: /4 h ago.*Weather unavailable/ },
  ])('shows $expectedText after $elapsedMin min', async ({ elapsedMin, expectedText }) => {
    await setClockTime(NOW + elapsedMin * MINUTE_MS);

    expect(getRoomRow('Bedroom')).toHaveTextContent(expectedText);
  });
});

describe('after the clock moves back by 1 day', () => {
  beforeEach(async () => {
    dependencies = await launchApp({
      rooms: [buildRoom()],
      readings: [buildReading({ rh: 65, takenAt: NOW })],
      sessions: [buildCompletedSession({ startedAt: NOW - HOUR_MS })],
    });
    await changeAppState('background');
    dependencies.clock.setNow(NOW - DAY_MS);
    await changeAppState('active');
  });

  it('ignores the reading that is now in the future', () => {
    expect(getRoomRow('Bedroom')).toHaveTextContent(/No data/);
  });

  it('recommends from a new reading, despite the session that is now in the future', async () => {
    await pressControl(/Bedroom/);
    await pressControl('Add reading');
    await submitClimate('21', '70');

    expect(screen.getByText('Air now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity: 70 %')).toBeOnTheScreen();
  });

  it('shows the stored reading again when the clock is corrected', async () => {
    await setClockTime(NOW);

    expect(getRoomRow('Bedroom')).toHaveTextContent(/65 %/);
  });
});
