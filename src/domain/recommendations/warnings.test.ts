import { listWarnings } from './warnings';

describe('listWarnings with targetRhMin 40', () => {
  it.each([
    [21, 40, 5, []],
    [21, 39.9, 5, ['lowHumidity']],
    [21, 50, 25.9, []],
    [21, 50, 26, ['highOutdoorTemp']],
    [26, 50, 26, []],
    [16, 50, 5, []],
    [15.9, 50, 5, ['lowIndoorTemp']],
    [15, 50, 15, []],
    [15, 30, -5, ['lowHumidity', 'lowIndoorTemp']],
  ])('maps %d/%d and %d °C outdoors to %j', (tempC, rh, outdoorTempC, expected) => {
    expect(listWarnings({ tempC, rh }, { tempC: outdoorTempC, rh: 20 }, 40)).toEqual(expected);
  });
});
