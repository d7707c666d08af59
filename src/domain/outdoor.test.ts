import { selectOutdoorSnapshot } from './outdoor';
import { MINUTE_MS } from './time';
import { buildSnapshot, NOW, parseLocalTime } from '../../test/builders';

const LEIPZIG = { lat: 51.34, lon: 12.38 };

describe('selectOutdoorSnapshot', () => {
  it('returns null without snapshots', () => {
    expect(selectOutdoorSnapshot([], LEIPZIG, NOW)).toBeNull();
  });

  it.each([
    ['manual', 120, 1, 0],
    ['sensor', 121, 120, 0],
    ['weather', 121, 121, 120],
    ['sensor', 300, 130, 200],
  ])(
    'selects %s at ages of %d (manual), %d (sensor) and %d min (weather)',
    (expected, manualAgeMin, sensorAgeMin, weatherAgeMin) => {
      const snapshots = [
        buildSnapshot({ source: 'weather', fetchedAt: NOW - weatherAgeMin * MINUTE_MS }),
        buildSnapshot({ source: 'sensor', fetchedAt: NOW - sensorAgeMin * MINUTE_MS }),
        buildSnapshot({ source: 'manual', fetchedAt: NOW - manualAgeMin * MINUTE_MS }),
      ];
      expect(selectOutdoorSnapshot(snapshots, null, NOW)?.source).toBe(expected);
    },
  );

  it.each([
    ['calculates an unknown isDay for the current time', null, LEIPZIG, false],
    ['leaves isDay unknown without a location', null, null, null],
    ['keeps a reported isDay', true, LEIPZIG, true],
  ])('%s', (_, isDay, location, expected) => {
    const snapshot = buildSnapshot({ isDay, fetchedAt: parseLocalTime('2027-01-11T15:30') });
    const now = parseLocalTime('2027-01-11T17:00');
    expect(selectOutdoorSnapshot([snapshot], location, now)?.isDay).toBe(expected);
  });
});
