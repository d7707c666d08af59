import { getLatestValues, pairValues } from './sensorSample';
import { buildReading, NOW } from '../../../test/builders';
import { buildSensorLink, OUTDOOR_TARGET, ROOM_TARGET } from '../../../test/smartHomeBuilders';
import { HOUR_MS, MINUTE_MS } from '../time';

function buildMeasurement(value: number, ageMs = 0) {
  return { value, measuredAt: NOW - ageMs };
}

describe('pairValues with two sensors', () => {
  it('pairs the values at the newer timestamp', () => {
    const values = {
      temp: buildMeasurement(21, 3 * HOUR_MS),
      humidity: buildMeasurement(65, MINUTE_MS),
    };
    expect(pairValues(ROOM_TARGET, values, [], NOW)).toMatchObject({
      tempC: 21,
      rh: 65,
      measuredAt: NOW - MINUTE_MS,
    });
  });

  it('returns null when an indoor value is older than 3 h, despite a manual reading', () => {
    const values = { temp: buildMeasurement(21, 3 * HOUR_MS + 1), humidity: buildMeasurement(65) };
    expect(pairValues(ROOM_TARGET, values, [buildReading({ takenAt: NOW - 1 })], NOW)).toBeNull();
  });

  it('returns null when an outdoor value is older than 2 h', () => {
    const values = { temp: buildMeasurement(5), humidity: buildMeasurement(80, 2 * HOUR_MS + 1) };
    expect(pairValues(OUTDOOR_TARGET, values, [], NOW)).toBeNull();
  });

  it('returns null when a stored value lies in the future', () => {
    const values = { temp: buildMeasurement(21, -HOUR_MS), humidity: buildMeasurement(65) };
    expect(pairValues(ROOM_TARGET, values, [], NOW)).toBeNull();
  });

  it('includes wind and precipitation only while they are fresh', () => {
    const values = {
      temp: buildMeasurement(5),
      humidity: buildMeasurement(80),
      wind: buildMeasurement(30),
      precipitation: buildMeasurement(2, 3 * HOUR_MS),
    };
    expect(pairValues(OUTDOOR_TARGET, values, [], NOW)).toMatchObject({
      windKmh: 30,
      precipMm: null,
    });
  });
});

describe.each([
  { unlinkedField: 'tempSensorId', expectedClimate: { tempC: 19, rh: 70 } },
  { unlinkedField: 'humSensorId', expectedClimate: { tempC: 23, rh: 50 } },
])('pairValues without $unlinkedField', ({ unlinkedField, expectedClimate }) => {
  const target = { ...ROOM_TARGET, [unlinkedField]: null };
  const values = { temp: buildMeasurement(23), humidity: buildMeasurement(70) };

  it('takes the missing value from a fresh manual reading', () => {
    const reading = buildReading({ tempC: 19, rh: 50, takenAt: NOW - HOUR_MS });
    expect(pairValues(target, values, [reading], NOW)).toMatchObject({
      ...expectedClimate,
      measuredAt: NOW,
    });
  });

  it('returns null without a manual reading', () => {
    expect(pairValues(target, values, [], NOW)).toBeNull();
  });

  it('returns null when the manual reading is older than 3 h', () => {
    expect(
      pairValues(target, values, [buildReading({ takenAt: NOW - 3 * HOUR_MS - 1 })], NOW),
    ).toBeNull();
  });

  it('returns null when the manual reading is as new as the sensor value', () => {
    expect(pairValues(target, values, [buildReading({ takenAt: NOW })], NOW)).toBeNull();
  });
});

describe('getLatestValues', () => {
  const subzeroLink = buildSensorLink('t1', 'temp', { lastValue: -15, lastAt: NOW });

  it('drops -15 °C for a room', () => {
    expect(getLatestValues(ROOM_TARGET, [subzeroLink])).toEqual({});
  });

  it('returns -15 °C for the outdoor target', () => {
    expect(getLatestValues(OUTDOOR_TARGET, [subzeroLink])).toMatchObject({ temp: { value: -15 } });
  });

  it('ignores the humidity of an accessory that is linked only for temperature', () => {
    const link = buildSensorLink('t1', 'humidity', { lastValue: 50, lastAt: NOW });
    expect(getLatestValues(ROOM_TARGET, [link])).toEqual({});
  });
});
