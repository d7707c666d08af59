import { screen } from '@testing-library/react-native';

import { RECORDED_CONDITIONS } from '../../dev/fakeWeather';
import { HOUR_MS } from '../../src/domain/time';
import { buildReading, buildRoom, buildSnapshot, NOW } from '../builders';
import { createFakeFlagStore } from '../fakeFlagStore';
import { createAppDependencies, enterText, launchApp, pressControl, renderApp } from '../renderApp';
import { submitClimate } from '../roomScreenHelpers';
import { createTestDependencies } from '../testDependencies';

async function addBedroomReading(temperature: string, humidity: string) {
  await pressControl(/Bedroom/);
  await pressControl('Add reading');
  await submitClimate(temperature, humidity);
}

describe('acceptance check 1: fresh install with every permission skipped', () => {
  beforeEach(async () => {
    await renderApp({ ...createTestDependencies(), flagStore: createFakeFlagStore() });
    await pressControl('Get started');
    await pressControl('Skip');
    await pressControl('Skip');
    await pressControl('Skip');
  });

  it('shows the empty state', () => {
    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });

  it('lists an added room with the "No data" chip', async () => {
    await pressControl('Add your first room');
    await enterText('Name', 'Bedroom');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Bedroom/ })).toHaveTextContent(/No data/);
  });
});

describe('acceptance check 2: 21 °C and 65 % indoors, 5 °C and 80 % outdoors', () => {
  it('shows "Air now" with the drier outdoor air as its reason', async () => {
    await launchApp({ rooms: [buildRoom()] });

    await addBedroomReading('21', '65');

    expect(screen.getByText('Air now')).toBeOnTheScreen();
    expect(screen.getByText(/outside air is 6\.4 g\/m³ drier/)).toBeOnTheScreen();
  });

  it.each([
    { heatingSeason: false, expectedMin: 10 },
    { heatingSeason: true, expectedMin: 8 },
  ])(
    'suggests $expectedMin min when heatingSeason is $heatingSeason',
    async ({ heatingSeason, expectedMin }) => {
      await launchApp({ rooms: [buildRoom({ heatingSeason })] });

      await addBedroomReading('21', '65');

      expect(screen.getByText(`Open wide for ${expectedMin} min`)).toBeOnTheScreen();
    },
  );
});

describe('acceptance check 3: 22 °C and 50 % indoors, 24 °C and 80 % outdoors', () => {
  it('shows "Not worth it"', async () => {
    const dependencies = await createAppDependencies({ rooms: [buildRoom()] });
    dependencies.weatherSource.conditions = { ...RECORDED_CONDITIONS, tempC: 24, rh: 80 };
    await renderApp(dependencies);

    await addBedroomReading('22', '50');

    expect(screen.getByText('Not worth it')).toBeOnTheScreen();
  });
});

describe('acceptance check 11: offline with a snapshot older than 2 h', () => {
  beforeEach(async () => {
    const dependencies = await createAppDependencies({
      rooms: [buildRoom()],
      readings: [buildReading()],
      snapshots: [buildSnapshot({ fetchedAt: NOW - 3 * HOUR_MS })],
    });
    dependencies.weatherSource.mode = 'error';
    await renderApp(dependencies);
  });

  it('shows the age and the offline badge on the outdoor card', () => {
    expect(screen.getByText('Weather · updated 3 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows the "Weather unavailable" chip', () => {
    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });
});
