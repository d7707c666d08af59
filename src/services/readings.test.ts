import { addReadings, removeManualReading } from './readings';
import { buildReading, NOW } from '../../test/builders';
import { createSeededDependencies, listRows, loadBedroom } from '../../test/serviceHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { convertFromCelsius, convertToCelsius } from '../domain/temperature';
import { MINUTE_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createSeededDependencies({ readings: [] });
});

describe('addReadings', () => {
  it.each([
    ['sensor', 1, 2],
    ['manual', 2, 1],
    ['manual', 1, 1],
    ['sensor', 1, -60],
  ])(
    'selects the %s reading at ages of %d (sensor) and %d min (manual)',
    async (expected, sensorAgeMin, manualAgeMin) => {
      await addReadings(dependencies, [
        buildReading({ source: 'manual', takenAt: NOW - manualAgeMin * MINUTE_MS }),
        buildReading({ source: 'sensor', takenAt: NOW - sensorAgeMin * MINUTE_MS }),
      ]);
      expect((await loadBedroom(dependencies))?.latestReading?.source).toBe(expected);
    },
  );

  it('keeps the latest sensor reading of each 5 min, in any order of arrival', async () => {
    const times = [0, 4, 2, 5].map((minute) => NOW + minute * MINUTE_MS);
    await addReadings(
      dependencies,
      times.map((takenAt) => buildReading({ source: 'sensor', takenAt })),
    );
    expect(await listRows(dependencies, 'readings')).toMatchObject([
      { takenAt: NOW + 4 * MINUTE_MS },
      { takenAt: NOW + 5 * MINUTE_MS },
    ]);
  });

  it('reads 60 °F back as 60', async () => {
    await addReadings(dependencies, [buildReading({ tempC: convertToCelsius(60, 'F') })]);
    const tempC = (await loadBedroom(dependencies))?.latestReading?.tempC ?? NaN;
    expect(convertFromCelsius(tempC, 'F')).toBeCloseTo(60, 10);
  });

  it.each([
    { tempC: -10, rh: 0 },
    { tempC: 45, rh: 100 },
  ])('stores %j', async (climate) => {
    await addReadings(dependencies, [buildReading(climate)]);
    expect(await listRows(dependencies, 'readings')).toMatchObject([climate]);
  });

  it.each([{ tempC: -10.1 }, { tempC: 45.1 }, { rh: -0.1 }, { rh: 100.1 }, { rh: NaN }])(
    'stores nothing of a batch that contains %p',
    async (fields) => {
      const readings = [buildReading({ takenAt: NOW - 1 }), buildReading(fields)];
      await expect(addReadings(dependencies, readings)).rejects.toThrow('constraint failed');
      expect(await listRows(dependencies, 'readings')).toEqual([]);
    },
  );
});

describe('removeManualReading', () => {
  it('keeps a sensor reading with the same timestamp', async () => {
    await addReadings(dependencies, [buildReading(), buildReading({ source: 'sensor' })]);
    await removeManualReading(dependencies, buildReading());
    expect(await listRows(dependencies, 'readings')).toMatchObject([{ source: 'sensor' }]);
  });
});
