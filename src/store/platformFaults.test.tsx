import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildReading, buildRoom } from '../../test/builders';
import {
  advanceTimers,
  createPendingPromise,
  createAppDependencies,
  pressControl,
  renderApp,
  resumeAppAfter,
} from '../../test/renderApp';
import type { TestDependencies } from '../../test/testDependencies';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { connectSmartHome } from '../services/smartHomeConnection';

const ASYNC_METHODS = [
  ['notifier', 'getPermission'],
  ['notifier', 'schedule'],
  ['locationSource', 'getPermission'],
  ['locationSource', 'getPosition'],
  ['smartHome', 'listAccessories'],
  ['smartHome', 'listHistory'],
] as const;
const SYNC_METHODS = [
  ['notifier', 'subscribeToResponses'],
  ['smartHome', 'subscribe'],
  ['smartHome', 'closeConnection'],
] as const;

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createAppDependencies({
    settings: { useDeviceLocation: true, deviceLat: 51.3, deviceLon: 12.4 },
    rooms: [buildRoom({ name: 'Office' })],
    readings: [buildReading({ tempC: 21, rh: 65 })],
  });
  dependencies.locationSource.permission = 'granted';
  dependencies.smartHome.listHistory = async () => [];
  await connectSmartHome(dependencies);
});

it.each([...ASYNC_METHODS, ...SYNC_METHODS])(
  'shows the recommendation and logs the error when %s.%s throws',
  async (adapterName, methodName) => {
    const error = new Error('native error');
    const isAsync = ASYNC_METHODS.some(([, name]) => name === methodName);
    Object.assign(dependencies[adapterName], {
      [methodName]: () => {
        if (isAsync) return Promise.reject(error);
        throw error;
      },
    });

    await renderApp(dependencies);
    await resumeAppAfter(() => dependencies.clock.advanceTime(MINUTE_MS));
    await pressControl('Office');

    expect(screen.getByText('Open wide for 10 min')).toBeOnTheScreen();
    expect(dependencies.loggedErrors).toContainEqual(expect.objectContaining({ error }));
  },
);

it.each(ASYNC_METHODS)(
  'shows the recommendation before the timeout when %s.%s never settles',
  async (adapterName, methodName) => {
    Object.assign(dependencies[adapterName], { [methodName]: createPendingPromise });

    await renderApp(dependencies);
    await pressControl('Office');

    expect(screen.getByText('Open wide for 10 min')).toBeOnTheScreen();
  },
);

it('ends pull-to-refresh within 15 s when no adapter call settles', async () => {
  await renderApp(dependencies);
  for (const [adapterName, methodName] of ASYNC_METHODS) {
    Object.assign(dependencies[adapterName], { [methodName]: createPendingPromise });
  }

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  await advanceTimers(15 * SECOND_MS);

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});
