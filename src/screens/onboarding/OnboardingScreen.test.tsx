import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createPendingPromise,
  enterText,
  flushUpdates,
  pressControl,
  quitApp,
  renderApp,
} from '../../../test/renderApp';
import { createTestDependencies, type TestDependencies } from '../../../test/testDependencies';
import { SECOND_MS } from '../../domain/time';
import { LOCATION_TIMEOUT_MS } from '../../services/location';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  dependencies.notifier.permission = 'undetermined';
  await dependencies.flagStore.clearFlags();
  await renderApp(dependencies);
  await pressControl('Get started');
});

async function skipSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await pressControl('Skip');
}

it('leads to Rooms with a location, weather and synced rooms when every request is granted', async () => {
  await pressControl('Allow location');
  await pressControl('Allow notifications');
  await pressControl('Connect smart home');
  await pressControl('Continue');

  expect(screen.getByRole('button', { name: 'Location: Leipzig' })).toBeOnTheScreen();
  expect(screen.getByText('Weather · updated just now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Living room' })).toBeOnTheScreen();
});

it('requests no permission for skipped steps', async () => {
  await skipSteps(3);

  expect(dependencies.locationSource.permission).toBe('undetermined');
  expect(dependencies.notifier.permission).toBe('undetermined');
});

it.each([
  { stepCount: 2, expectedText: 'Get started' },
  { stepCount: 3, expectedText: 'No rooms yet' },
])(
  'shows "$expectedText" after $stepCount of 3 steps and a force-quit',
  async ({ stepCount, expectedText }) => {
    await skipSteps(stepCount);

    quitApp();
    await renderApp(dependencies);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('location step', () => {
  it('accepts a city when the permission is denied', async () => {
    dependencies.locationSource.promptResult = 'denied';
    await pressControl('Allow location');
    expect(screen.getByText('Location access is off')).toBeOnTheScreen();

    await pressControl('Choose a city');
    await enterText('Search for a city', 'Leipzig');
    await pressControl(/^Leipzig/);

    expect(screen.getByText('Location set to Leipzig')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('offers a city when the position times out', async () => {
    dependencies.locationSource.position = null;

    await pressControl('Allow location');
    await advanceTimers(LOCATION_TIMEOUT_MS);

    expect(screen.getByText('We couldn’t find your position')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
  });

  it('stays on step 3 when the position arrives after two skips', async () => {
    dependencies.locationSource.getPosition = () =>
      new Promise((resolve) => setTimeout(() => resolve({ lat: 51.3, lon: 12.4 }), 5 * SECOND_MS));
    await pressControl('Allow location');

    await skipSteps(2);
    await advanceTimers(5 * SECOND_MS);
    await flushUpdates();

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });
});

describe('notifications step', () => {
  beforeEach(() => skipSteps(1));

  it('explains a denial and continues', async () => {
    dependencies.notifier.promptResult = 'denied';
    await pressControl('Allow notifications');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await pressControl('Continue');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  it('shows an error toast when the request rejects', async () => {
    dependencies.notifier.requestPermission = () => Promise.reject(new Error('native error'));

    await pressControl('Allow notifications');

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
  });

  it('can be skipped while the request never settles', async () => {
    dependencies.notifier.requestPermission = createPendingPromise;
    await pressControl('Allow notifications');

    await pressControl('Skip');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });
});

describe('smart-home step', () => {
  beforeEach(() => skipSteps(2));

  it('lists the sensors that were found', async () => {
    await pressControl('Connect smart home');

    expect(screen.getByText('4 sensors · synced just now')).toBeOnTheScreen();
    expect(screen.getByText(/Bedroom thermometer/)).toBeOnTheScreen();
  });

  it('explains a denial and continues without rooms', async () => {
    dependencies.smartHome.access = 'denied';
    await pressControl('Connect smart home');
    expect(screen.getByText('Smart-home access was declined')).toBeOnTheScreen();

    await pressControl('Continue without sensors');

    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });
});
