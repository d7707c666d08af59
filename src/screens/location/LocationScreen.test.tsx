import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  enterText,
  pressControl,
  renderApp,
  resumeAppAfter,
} from '../../../test/renderApp';
import { getStoredSettings } from '../../../test/storedState';
import { createTestDependencies, type TestDependencies } from '../../../test/testDependencies';
import { SECOND_MS } from '../../domain/time';

const BERLIN_POSITION = { lat: 52.52, lon: 13.4 };

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await renderApp(dependencies);
  await pressControl('Set location');
});

describe('city search', () => {
  it('selects Düsseldorf for "DUSSEL", and loads its weather', async () => {
    await enterText('Search for a city', 'DUSSEL');
    await pressControl(/^Düsseldorf/);

    expect(screen.getByRole('button', { name: 'Location: Düsseldorf' })).toBeOnTheScreen();
    expect(screen.getByText('Weather · updated just now')).toBeOnTheScreen();
  });

  it('shows "No city found" for "xyzzy"', async () => {
    await enterText('Search for a city', 'xyzzy');

    expect(screen.getByText('No city found')).toBeOnTheScreen();
  });
});

describe('coordinates', () => {
  async function saveCoordinates(latitude: string, longitude: string) {
    await pressControl('Enter coordinates');
    await enterText('Latitude', latitude);
    await enterText('Longitude', longitude);
    await pressControl('Save');
  }

  it('stores "-33,9" and "151.2"', async () => {
    await saveCoordinates('-33,9', '151.2');

    expect(await getStoredSettings(dependencies)).toMatchObject({
      manualLat: -33.9,
      manualLon: 151.2,
    });
    expect(screen.getByRole('button', { name: /^Location: .33\.9°, 151\.2°/ })).toBeOnTheScreen();
  });

  it('rejects latitude 91 at the field', async () => {
    await saveCoordinates('91', '12');

    expect(screen.getByText(/Enter a number from .90 to 90\./)).toBeOnTheScreen();
    expect(await getStoredSettings(dependencies)).toMatchObject({ manualLat: null });
  });
});

describe('device location', () => {
  it('follows the position from Leipzig to Berlin on return to the foreground', async () => {
    await pressControl('Use my location');
    expect(screen.getByRole('button', { name: 'Location: Leipzig' })).toBeOnTheScreen();

    await resumeAppAfter(() => (dependencies.locationSource.position = BERLIN_POSITION));

    expect(screen.getByRole('button', { name: 'Location: Berlin' })).toBeOnTheScreen();
  });

  it('offers the system settings when the permission is denied', async () => {
    dependencies.locationSource.permission = 'denied';

    await pressControl('Use my location');
    await pressControl('Open settings');

    expect(dependencies.openedSettingsPages).toEqual(['app']);
  });

  it('shows the failure when getPosition rejects', async () => {
    dependencies.locationSource.getPosition = () => Promise.reject(new Error('native error'));

    await pressControl('Use my location');

    expect(screen.getByText('We couldn’t find your position')).toBeOnTheScreen();
  });

  it('keeps a city that was selected while the position was pending', async () => {
    dependencies.locationSource.getPosition = () =>
      new Promise((resolve) => setTimeout(() => resolve(BERLIN_POSITION), 8 * SECOND_MS));
    await pressControl('Use my location');

    await enterText('Search for a city', 'Leipzig');
    await pressControl(/^Leipzig/);
    await advanceTimers(8 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Location: Leipzig' })).toBeOnTheScreen();
  });
});
