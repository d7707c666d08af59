import { clearUnlistedSensors, findUnambiguousPair, findWeatherPair } from './sensorPair';
import { buildLinkPair, buildSensorLink } from '../../../test/smartHomeBuilders';

describe('findUnambiguousPair', () => {
  it('returns the pair for one sensor of each characteristic', () => {
    expect(findUnambiguousPair(buildLinkPair(1))).toEqual({
      tempSensorId: 't1',
      humSensorId: 'h1',
    });
  });

  it('returns the only device with both characteristics', () => {
    const links = [buildSensorLink('valve', 'temp'), ...buildLinkPair(1, { deviceId: 'd1' })];
    expect(findUnambiguousPair(links)).toEqual({ tempSensorId: 't1', humSensorId: 'h1' });
  });

  it('returns the only accessory with both characteristics', () => {
    const links = [
      buildSensorLink('valve', 'temp'),
      buildSensorLink('a', 'temp'),
      buildSensorLink('a', 'humidity'),
    ];
    expect(findUnambiguousPair(links)).toEqual({ tempSensorId: 'a', humSensorId: 'a' });
  });

  it('returns null for two devices with both characteristics', () => {
    const links = [
      ...buildLinkPair(1, { deviceId: 'd1' }),
      ...buildLinkPair(2, { deviceId: 'd2' }),
    ];
    expect(findUnambiguousPair(links)).toBeNull();
  });

  it('returns null for two temperature sensors without a deviceId', () => {
    expect(findUnambiguousPair([...buildLinkPair(1), buildSensorLink('t2', 'temp')])).toBeNull();
  });

  it('returns null without a humidity sensor', () => {
    expect(findUnambiguousPair([buildSensorLink('t1', 'temp')])).toBeNull();
  });
});

describe('findWeatherPair', () => {
  it('skips an outdoor accessory without humidity', () => {
    const links = [
      buildSensorLink('a', 'temp', { isOutdoor: true }),
      buildSensorLink('b', 'temp', { isOutdoor: true }),
      buildSensorLink('b', 'humidity', { isOutdoor: true }),
    ];
    expect(findWeatherPair(links)).toEqual({ tempSensorId: 'b', humSensorId: 'b' });
  });

  it('returns null for an indoor accessory', () => {
    expect(
      findWeatherPair([buildSensorLink('a', 'temp'), buildSensorLink('a', 'humidity')]),
    ).toBeNull();
  });
});

describe('clearUnlistedSensors', () => {
  it('clears only the characteristic that the accessory no longer lists', () => {
    const pair = { tempSensorId: 'a', humSensorId: 'a' };
    expect(clearUnlistedSensors(pair, [buildSensorLink('a', 'temp')])).toEqual({
      tempSensorId: 'a',
      humSensorId: null,
    });
  });
});
