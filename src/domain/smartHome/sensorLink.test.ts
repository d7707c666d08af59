import { createSensorLinks, listUpdatedLinks, type AccessoryValue } from './sensorLink';
import { NOW } from '../../../test/builders';
import { buildSensorLink } from '../../../test/smartHomeBuilders';
import { HOUR_MS, MINUTE_MS } from '../time';

const STORED_LINK = buildSensorLink('h1', 'humidity', { lastValue: 50, lastAt: NOW - MINUTE_MS });

function buildHumidityValue(value: number, measuredAt = NOW): AccessoryValue {
  return { accessoryId: 'h1', characteristic: 'humidity', value, measuredAt };
}

function applyValues(...values: AccessoryValue[]) {
  return listUpdatedLinks([STORED_LINK], values, NOW);
}

describe('listUpdatedLinks', () => {
  it.each([NaN, Infinity, -1, 0, 105.1])('drops an RH of %d', (rh) => {
    expect(applyValues(buildHumidityValue(rh))).toEqual([]);
  });

  it.each([100.1, 105])('stores an RH of %d as 100', (rh) => {
    expect(applyValues(buildHumidityValue(rh))).toMatchObject([{ lastValue: 100 }]);
  });

  it('advances lastAt when an unchanged value is reported again', () => {
    expect(applyValues(buildHumidityValue(50, NOW))).toMatchObject([
      { lastValue: 50, lastAt: NOW },
    ]);
  });

  it('clamps a future measuredAt to now', () => {
    expect(applyValues(buildHumidityValue(60, NOW + HOUR_MS))).toMatchObject([{ lastAt: NOW }]);
  });

  it('rounds a fractional measuredAt down', () => {
    expect(applyValues(buildHumidityValue(60, NOW - 0.5))).toMatchObject([{ lastAt: NOW - 1 }]);
  });

  it('drops a value whose measuredAt is NaN', () => {
    expect(applyValues(buildHumidityValue(60, NaN))).toEqual([]);
  });

  it('keeps the newer of two values that arrive out of order', () => {
    expect(applyValues(buildHumidityValue(60, NOW), buildHumidityValue(55, NOW - 1))).toMatchObject(
      [{ lastValue: 60 }],
    );
  });

  it('accepts an older value after the clock has moved backwards', () => {
    const now = NOW - HOUR_MS;
    expect(listUpdatedLinks([STORED_LINK], [buildHumidityValue(60, now)], now)).toMatchObject([
      { lastValue: 60, lastAt: now },
    ]);
  });

  it('drops a value for a characteristic without a link', () => {
    expect(applyValues({ ...buildHumidityValue(21), characteristic: 'temp' })).toEqual([]);
  });
});

describe('createSensorLinks', () => {
  const unreachableAccessory = { ...buildSensorLink('h1', 'humidity'), currentValue: null };

  it('keeps the stored value of an unreachable accessory', () => {
    expect(createSensorLinks([unreachableAccessory], [STORED_LINK], NOW)).toEqual([STORED_LINK]);
  });

  it('returns one link for an accessory that is listed twice', () => {
    expect(createSensorLinks([unreachableAccessory, unreachableAccessory], [], NOW)).toHaveLength(
      1,
    );
  });
});
