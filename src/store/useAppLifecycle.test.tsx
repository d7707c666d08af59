import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { WEATHER_STATION } from '../../dev/fakeAccessories';
import { seedDatabase } from '../../dev/seedDatabase';
import { buildSnapshot } from '../../test/builders';
import {
  advanceTimers,
  changeAppState,
  flushUpdates,
  renderApp,
  resumeAppAfter,
} from '../../test/renderApp';
import { getRoomRow } from '../../test/roomScreenHelpers';
import { createConnectedDependencies } from '../../test/smartHomeHelpers';
import { createTestDependencies, type TestDependencies } from '../../test/testDependencies';
import { App } from '../App';
import { MINUTE_MS, SECOND_MS } from '../domain/time';

async function emitBedroomRh({ clock, smartHome }: TestDependencies, rh: number) {
  clock.advanceTime(SECOND_MS);
  smartHome.emitValue('bedroom-humidity', 'humidity', rh);
  await flushUpdates();
}

describe('with a connected home', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await createConnectedDependencies();
    dependencies.smartHome.listHistory = async () => [];
    await renderApp(dependencies);
  });

  it('shows a live value of 83 %', async () => {
    await emitBedroomRh(dependencies, 83);

    expect(getRoomRow('Bedroom')).toHaveTextContent(/83 ?%/);
  });

  it('sends one notification for live values of 83 % and 84 %', async () => {
    await seedDatabase(dependencies.database, { snapshots: [buildSnapshot()] });

    await emitBedroomRh(dependencies, 83);
    await emitBedroomRh(dependencies, 84);

    expect(dependencies.notifier.scheduled).toMatchObject([{ title: 'Bedroom: time to air' }]);
  });

  it.each([
    { status: 'background', expectedCount: 1 },
    { status: 'inactive', expectedCount: 0 },
  ] as const)(
    'calls closeConnection $expectedCount times for app state $status',
    async ({ status, expectedCount }) => {
      const closeConnection = jest.spyOn(dependencies.smartHome, 'closeConnection');

      await changeAppState(status);

      expect(closeConnection).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('reads a value that changed in the background only on return', async () => {
    await changeAppState('background');
    await emitBedroomRh(dependencies, 83);
    expect(getRoomRow('Bedroom')).not.toHaveTextContent(/83 ?%/);

    await changeAppState('active');

    expect(getRoomRow('Bedroom')).toHaveTextContent(/83 ?%/);
  });

  it('subscribes again on return', async () => {
    await resumeAppAfter(() => dependencies.clock.advanceTime(MINUTE_MS));

    await emitBedroomRh(dependencies, 83);

    expect(getRoomRow('Bedroom')).toHaveTextContent(/83 ?%/);
  });

  it('shows the last value with its age when the hub is unreachable 40 min later', async () => {
    await resumeAppAfter(() => {
      dependencies.smartHome.access = 'unreachable';
      dependencies.clock.advanceTime(40 * MINUTE_MS);
    });

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Sensor · 40 min ago/);
  });
});

it('removes the offline badge when a live value arrives after a failed sync', async () => {
  const dependencies = await createConnectedDependencies([WEATHER_STATION]);
  dependencies.smartHome.listingError = new Error('socket closed');
  await renderApp(dependencies);
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await emitBedroomRh(dependencies, 50);

  expect(screen.queryByText('Offline')).toBeNull();
});

it('does not connect when the app enters the background while it opens', async () => {
  const dependencies = await createConnectedDependencies();
  const { database, smartHome } = dependencies;
  const { runTransaction } = database;
  const listAccessories = jest.spyOn(smartHome, 'listAccessories');
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(async (task) => {
    await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
    return runTransaction(task);
  });
  await renderApp(dependencies);

  await changeAppState('background');
  await advanceTimers(SECOND_MS);
  await flushUpdates();

  expect(listAccessories).not.toHaveBeenCalled();
});

it('closes the connection again when a history import ends in the background', async () => {
  const dependencies = await createConnectedDependencies();
  dependencies.smartHome.listHistory = () =>
    new Promise((resolve) => setTimeout(() => resolve([]), 2 * SECOND_MS));
  await renderApp(dependencies);
  await changeAppState('background');
  const closeConnection = jest.spyOn(dependencies.smartHome, 'closeConnection');

  await advanceTimers(10 * SECOND_MS);

  expect(closeConnection).toHaveBeenCalledTimes(1);
});

it('opens when the app becomes active between the first render and its effects', async () => {
  function ActivationOnLayout() {
    useLayoutEffect(() => {
      AppState.currentState = 'active';
    }, []);
    return null;
  }
  AppState.currentState = 'background';

  render(
    <App dependencies={createTestDependencies()}>
      <ActivationOnLayout />
    </App>,
  );
  await flushUpdates();

  expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
});
