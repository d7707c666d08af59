import { addManualSnapshot, clearManualSnapshot, refreshWeather } from './outdoor';
import { deleteAllData } from './storedData';
import { buildSnapshot, NOW } from '../../test/builders';
import {
  ADAPTER_FAULTS,
  awaitWithTimers,
  createSeededDependencies,
  loadEvaluation,
} from '../../test/serviceHelpers';
import { listSnapshots } from '../../test/smartHomeHelpers';
import { createTestDependencies, type TestDependencies } from '../../test/testDependencies';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createSeededDependencies({
    snapshots: [buildSnapshot({ fetchedAt: NOW - HOUR_MS })],
  });
});

describe('refreshWeather', () => {
  it('stores the snapshot for the home location', async () => {
    expect(await refreshWeather(dependencies)).toBe('updated');
    const { outdoor } = await loadEvaluation(dependencies);
    expect(outdoor).toMatchObject({ fetchedAt: NOW, lat: 51.34, lon: 12.38, isDay: true });
  });

  it('returns skipped without a weather source', async () => {
    expect(await refreshWeather({ ...dependencies, weatherSource: null })).toBe('skipped');
  });

  it('returns skipped without a location', async () => {
    expect(await refreshWeather(createTestDependencies())).toBe('skipped');
  });

  it.each([...ADAPTER_FAULTS, ['returns NaN', async () => buildSnapshot({ tempC: NaN })] as const])(
    'keeps the stored snapshot when the source %s',
    async (_, simulateFault) => {
      dependencies.weatherSource.getCurrent = simulateFault;
      expect(await awaitWithTimers(refreshWeather(dependencies), 8 * SECOND_MS)).toBe('failed');
      expect(await listSnapshots(dependencies)).toMatchObject([{ fetchedAt: NOW - HOUR_MS }]);
    },
  );

  it('stores nothing when all data is deleted during the request', async () => {
    dependencies.weatherSource.getCurrent = async () => {
      await deleteAllData(dependencies);
      return buildSnapshot();
    };
    await refreshWeather(dependencies);
    expect(await listSnapshots(dependencies)).toEqual([]);
  });

  it('leaves a future snapshot unused after the clock moves back', async () => {
    dependencies.clock.setNow(NOW + DAY_MS);
    await refreshWeather(dependencies);
    dependencies.clock.setNow(NOW);
    expect((await loadEvaluation(dependencies)).outdoor?.fetchedAt).toBe(NOW - HOUR_MS);
  });
});

describe('manual snapshots', () => {
  it.each([
    [[2], 10],
    [[20, 2], 11],
  ])('keeps %j °C of two entries %d min apart', async (expected, intervalMin) => {
    await addManualSnapshot(dependencies, { tempC: 20, rh: 80 });
    dependencies.clock.advanceTime(intervalMin * MINUTE_MS);
    await addManualSnapshot(dependencies, { tempC: 2, rh: 80 });
    const snapshots = (await listSnapshots(dependencies)).filter(
      ({ source }) => source === 'manual',
    );
    expect(snapshots.map(({ tempC }) => tempC)).toEqual(expected);
  });

  it('falls back to the weather, not to an earlier entry, when cleared', async () => {
    await addManualSnapshot(dependencies, { tempC: 1, rh: 80 });
    dependencies.clock.advanceTime(30 * MINUTE_MS);
    await addManualSnapshot(dependencies, { tempC: 2, rh: 80 });
    await clearManualSnapshot(dependencies);
    expect((await loadEvaluation(dependencies)).outdoor?.source).toBe('weather');
  });
});
