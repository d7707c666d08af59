import { screen } from '@testing-library/react-native';

import { buildReading, buildRoom } from '../../../test/builders';
import { launchApp, pressControl, resumeAppAfter } from '../../../test/renderApp';
import { getRoomRow } from '../../../test/roomScreenHelpers';
import { listActiveNotificationIds } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';
import { MINUTE_MS } from '../../domain/time';

describe('a notified room snoozed at 10:00, with a cooldown of 30 min', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await launchApp({
      settings: { cooldownMin: 30 },
      rooms: [buildRoom()],
      readings: [buildReading()],
    });
    await pressControl('Bedroom');
    await pressControl('Snooze 1 h');
  });

  it('keeps its chip on Rooms, and is not counted as needing air', async () => {
    await pressControl('Back');

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Air now.*Snoozed until 11:00/);
    expect(screen.queryByText('1 needs air')).toBeNull();
  });

  it.each([
    { elapsedMin: 59, expectedIds: [] },
    { elapsedMin: 60, expectedIds: ['recommendation:bedroom'] },
  ])(
    'has the notifications $expectedIds after $elapsedMin min',
    async ({ elapsedMin, expectedIds }) => {
      await resumeAppAfter(() => dependencies.clock.advanceTime(elapsedMin * MINUTE_MS));

      expect(listActiveNotificationIds(dependencies)).toEqual(expectedIds);
    },
  );

  it('needs air again after "Cancel snooze"', async () => {
    await pressControl('Cancel snooze');
    await pressControl('Back');

    expect(screen.queryByText(/Snoozed until/)).toBeNull();
    expect(screen.getByText('1 needs air')).toBeOnTheScreen();
  });
});
