import { screen } from '@testing-library/react-native';

import { buildReading, buildRoom, buildSnapshot, NOW } from '../../../test/builders';
import {
  advanceTimers,
  changeAppState,
  createAppDependencies,
  launchApp,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { getRoomRow, submitClimate } from '../../../test/roomScreenHelpers';
import type { TestDependencies } from '../../../test/testDependencies';
import { HOUR_MS } from '../../domain/time';
import { WEATHER_TIMEOUT_MS } from '../../services/outdoor';

describe('with a weather response', () => {
  it('shows its values and age', async () => {
    await launchApp();

    expect(screen.getByText('5 °C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity: 80 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Absolute: 5.4 g/m³')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind: 12 km/h')).toBeOnTheScreen();
    expect(screen.getByText('Weather · updated just now')).toBeOnTheScreen();
  });
});

describe('with a weather error and a snapshot from 1 h ago', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await createAppDependencies({
      rooms: [buildRoom()],
      readings: [buildReading()],
      snapshots: [buildSnapshot({ fetchedAt: NOW - HOUR_MS })],
    });
    dependencies.weatherSource.mode = 'error';
    await renderApp(dependencies);
  });

  it('recommends from the stored snapshot while offline', () => {
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getRoomRow('Bedroom')).toHaveTextContent(/Air now/);
  });

  it('removes the offline badge after a successful refresh', async () => {
    dependencies.weatherSource.mode = 'success';

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });
});

describe('with a weather request that never settles', () => {
  beforeEach(async () => {
    const dependencies = await createAppDependencies({ rooms: [buildRoom()] });
    dependencies.weatherSource.getCurrent = () => new Promise(() => {});
    await renderApp(dependencies);
  });

  it('lists the rooms while the card is loading', () => {
    expect(screen.getByText('Checking the weather…')).toBeOnTheScreen();
    expect(getRoomRow('Bedroom')).toBeOnTheScreen();
  });

  it('saves a reading before the timeout', async () => {
    await pressControl(/Bedroom/);
    await pressControl('Add reading');
    await submitClimate('21', '65');

    expect(screen.getByLabelText('Humidity: 65 %')).toBeOnTheScreen();
  });

  it('replaces the loading state with the offline badge at the timeout', async () => {
    await advanceTimers(WEATHER_TIMEOUT_MS);

    expect(screen.queryByText('Checking the weather…')).not.toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

describe('without a weather source, as in the release build', () => {
  beforeEach(async () => {
    const dependencies = await createAppDependencies({
      rooms: [buildRoom()],
      readings: [buildReading({ tempC: 21, rh: 65 })],
    });
    await renderApp({ ...dependencies, weatherSource: null });
  });

  it('asks for outdoor values without an offline badge', () => {
    expect(screen.getByText('What’s it like outside?')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });

  it('links to the smart-home screen', async () => {
    await pressControl('Use an outdoor sensor');

    expect(screen.getByRole('heading', { name: 'Smart home' })).toBeOnTheScreen();
  });

  it('recommends from a manual snapshot', async () => {
    await pressControl('Enter outdoor reading');
    await submitClimate('5', '80');

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Air now/);
  });

  it('accepts the manual snapshot on the room detail', async () => {
    await pressControl(/Bedroom/);
    await pressControl('Enter outdoor reading');
    await submitClimate('5', '80');

    expect(screen.getByRole('heading', { name: 'Open wide for 10 min' })).toBeOnTheScreen();
  });
});
