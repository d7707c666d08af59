import { enableDeviceLocation, refreshDeviceLocation, setManualLocation } from './location';
import {
  ADAPTER_FAULTS,
  awaitWithTimers,
  createSeededDependencies,
} from '../../test/serviceHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { getSettings } from '../database/settingsRepository';
import { getHomeLocation } from '../domain/location';
import { SECOND_MS } from '../domain/time';

const VIENNA = { lat: 48.2, lon: 16.4, cityName: 'Vienna' };

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createSeededDependencies();
  dependencies.locationSource.position = { lat: 52.5163, lon: 13.3777 };
});

async function loadLocation() {
  return getHomeLocation(await dependencies.database.runQuery(getSettings));
}

function selectViennaDuringRequest() {
  dependencies.locationSource.getPosition = async () => {
    await setManualLocation(dependencies, VIENNA);
    return { lat: 10, lon: 10 };
  };
}

describe('enableDeviceLocation', () => {
  it('stores the position to one decimal, with the nearest city', async () => {
    expect(await enableDeviceLocation(dependencies)).toBe('located');
    expect(await loadLocation()).toEqual({ lat: 52.5, lon: 13.4, cityName: 'Berlin' });
  });

  it('keeps a manual location that is selected during the request', async () => {
    selectViennaDuringRequest();
    await enableDeviceLocation(dependencies);
    expect(await loadLocation()).toEqual(VIENNA);
  });

  it('keeps the manual location when the permission is denied', async () => {
    dependencies.locationSource.promptResult = 'denied';
    expect(await enableDeviceLocation(dependencies)).toBe('denied');
    expect(await loadLocation()).toMatchObject({ cityName: 'Leipzig' });
  });

  it.each(ADAPTER_FAULTS)(
    'keeps the manual location when getPosition %s',
    async (_, simulateFault) => {
      dependencies.locationSource.getPosition = simulateFault;
      const result = await awaitWithTimers(enableDeviceLocation(dependencies), 10 * SECOND_MS);
      expect(result).toBe('unavailable');
      expect(await loadLocation()).toMatchObject({ cityName: 'Leipzig' });
    },
  );
});

describe('refreshDeviceLocation', () => {
  beforeEach(() => enableDeviceLocation(dependencies));

  it.each([
    [false, { lat: 52.54, lon: 13.41 }, 52.5],
    [true, { lat: 48.21, lon: 16.37 }, 48.2],
  ])('returns %s for the position %j', async (expected, position, storedLat) => {
    dependencies.locationSource.position = position;
    expect(await refreshDeviceLocation(dependencies)).toBe(expected);
    expect(await loadLocation()).toMatchObject({ lat: storedLat });
  });

  it('neither prompts nor locates after the permission has expired', async () => {
    dependencies.locationSource.permission = 'undetermined';
    dependencies.locationSource.position = VIENNA;
    expect(await refreshDeviceLocation(dependencies)).toBe(false);
  });

  it.each(ADAPTER_FAULTS)(
    'keeps the last position when getPosition %s',
    async (_, simulateFault) => {
      dependencies.locationSource.getPosition = simulateFault;
      expect(await awaitWithTimers(refreshDeviceLocation(dependencies), 10 * SECOND_MS)).toBe(
        false,
      );
      expect(await loadLocation()).toMatchObject({ cityName: 'Berlin' });
    },
  );

  it('keeps a manual location that is selected during the request', async () => {
    selectViennaDuringRequest();
    expect(await refreshDeviceLocation(dependencies)).toBe(false);
    expect(await loadLocation()).toEqual(VIENNA);
  });
});
