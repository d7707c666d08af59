import { screen } from '@testing-library/react-native';

import type { Fixture } from '../../dev/seedDatabase';
import type { DeviceLocale } from '../../src/platform/deviceLocale';
import { buildReading, buildRoom, parseLocalTime } from '../builders';
import {
  changeAppState,
  createAppDependencies,
  enterText,
  pressControl,
  renderApp,
} from '../renderApp';
import { getRoomRow, submitClimate } from '../roomScreenHelpers';
import { listTableRows } from '../storedState';
import {
  BRITISH_LOCALE,
  createTestDependencies,
  GERMAN_LOCALE,
  US_LOCALE,
  type TestDependencies,
} from '../testDependencies';

async function launchWithLocale(locale: DeviceLocale, fixture: Fixture) {
  const dependencies = await createAppDependencies({ rooms: [buildRoom()], ...fixture });
  await renderApp({ ...dependencies, getDeviceLocale: () => locale });
  return dependencies;
}

describe('with the locale de-DE', () => {
  beforeEach(async () => {
    await launchWithLocale(GERMAN_LOCALE, { readings: [buildReading({ tempC: 21, rh: 65 })] });
  });

  it('shows the room row in German, with decimal commas', () => {
    expect(getRoomRow('Bedroom')).toHaveTextContent(/Jetzt lüften.*21,0 °C.*6,4 g\/m³ trockener/);
  });

  it('renders a message with markup in German', async () => {
    await pressControl(/Bedroom/);

    expect(screen.getByText(/beim heutigen Wetter unter 62 %\./)).toBeOnTheScreen();
  });

  it('shows a field error in German', async () => {
    await pressControl('Außenwerte eintragen');
    await enterText('Temperatur', '4,5');
    await pressControl('Messwert speichern');

    expect(screen.getByRole('alert')).toHaveTextContent(/Gib eine Zahl von 0 bis 100 ein/);
  });
});

describe('with the locale en-US and the unit °F', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await launchWithLocale(US_LOCALE, {
      settings: { unit: 'F' },
      readings: [buildReading({ tempC: 20, takenAt: parseLocalTime('2027-01-10T21:05') })],
    });
    await pressControl(/Bedroom/);
  });

  it('stores an entered 77 °F as 25 °C', async () => {
    await pressControl('Add reading');
    await submitClimate('77', '50');

    expect(await listTableRows(dependencies, 'readings')).toContainEqual(
      expect.objectContaining({ tempC: 25 }),
    );
  });

  it('reads an entered 60 °F back as 60.0 °F', async () => {
    await pressControl('Add reading');
    await submitClimate('60', '50');

    expect(screen.getByLabelText('Temperature: 60.0 °F')).toBeOnTheScreen();
  });

  it('names the allowed range in °F', async () => {
    await pressControl('Add reading');
    await submitClimate('114', '50');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 14 to 113/);
  });

  it('summarizes the temperature chart in °F', () => {
    expect(screen.getByRole('img', { name: /^Temperature, .*68\.0 °F/ })).toBeOnTheScreen();
  });

  it('lists an entry with 12 h time', async () => {
    await pressControl('All entries');

    expect(screen.getByText('9:05 PM · Entered')).toBeOnTheScreen();
  });
});

describe('the device locale', () => {
  it('selects °F at the first launch with en-US', async () => {
    await renderApp({ ...createTestDependencies(), getDeviceLocale: () => US_LOCALE });

    await pressControl('Enter outdoor reading');
    await submitClimate('41', '80');

    expect(screen.getByText('41 °F')).toBeOnTheScreen();
  });

  it('is read again on a return to the foreground', async () => {
    const getDeviceLocale = jest.fn(() => BRITISH_LOCALE);
    await renderApp({ ...createTestDependencies(), getDeviceLocale });

    await changeAppState('background');
    getDeviceLocale.mockReturnValue(GERMAN_LOCALE);
    await changeAppState('active');

    expect(screen.getByText('Noch keine Räume')).toBeOnTheScreen();
  });
});
