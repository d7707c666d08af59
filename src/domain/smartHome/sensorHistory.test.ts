import { generateSampleBatches, getImportStart, type AccessoryHistory } from './sensorHistory';
import { buildReading, NOW } from '../../../test/builders';
import { ROOM_TARGET } from '../../../test/smartHomeBuilders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** The time `minute` minutes after the start of the history, which is one day before `NOW`. */
function getTime(minute: number) {
  return NOW - DAY_MS + minute * MINUTE_MS;
}

function buildHistory(
  characteristic: 'temp' | 'humidity',
  valuesByMinute: Record<number, number>,
): AccessoryHistory {
  return {
    accessoryId: characteristic === 'temp' ? 't1' : 'h1',
    values: Object.entries(valuesByMinute).map(([minute, value]) => ({
      characteristic,
      value,
      measuredAt: getTime(Number(minute)),
    })),
  };
}

function listSamples(...histories: AccessoryHistory[]) {
  return [...generateSampleBatches(ROOM_TARGET, histories, [], NOW)].flat();
}

describe('getImportStart', () => {
  it('returns a watermark within the last 30 days', () => {
    expect(getImportStart(NOW - HOUR_MS, NOW)).toBe(NOW - HOUR_MS);
  });

  it.each([
    ['missing', null],
    ['31 days old', NOW - 31 * DAY_MS],
    ['in the future', NOW + HOUR_MS],
  ])('returns 30 days before now when the watermark is %s', (_, watermark) => {
    expect(getImportStart(watermark, NOW)).toBe(NOW - 30 * DAY_MS);
  });
});

describe('generateSampleBatches', () => {
  it('pairs each value with the preceding value of the other sensor', () => {
    expect(
      listSamples(
        buildHistory('temp', { 0: 20, 20: 21 }),
        buildHistory('humidity', { 10: 50, 30: 55 }),
      ),
    ).toMatchObject([
      { measuredAt: getTime(10), tempC: 20, rh: 50 },
      { measuredAt: getTime(20), tempC: 21, rh: 50 },
      { measuredAt: getTime(30), tempC: 21, rh: 55 },
    ]);
  });

  it('keeps the latest sample of a 5 min interval', () => {
    expect(
      listSamples(
        buildHistory('temp', { 0: 20 }),
        buildHistory('humidity', { 1: 51, 4: 54, 5: 55 }),
      ),
    ).toMatchObject([{ rh: 54 }, { rh: 55 }]);
  });

  it('yields no sample once the other value is older than 3 h', () => {
    expect(
      listSamples(buildHistory('temp', { 0: 20 }), buildHistory('humidity', { 180: 50, 190: 55 })),
    ).toMatchObject([{ rh: 50 }]);
  });

  it('drops an out-of-range temperature', () => {
    expect(
      listSamples(buildHistory('temp', { 0: 20, 10: 85 }), buildHistory('humidity', { 20: 50 })),
    ).toMatchObject([{ tempC: 20 }]);
  });

  it('clamps a future measuredAt to now', () => {
    expect(
      listSamples(buildHistory('temp', { 2000: 20 }), buildHistory('humidity', { 2000: 50 })),
    ).toMatchObject([{ measuredAt: NOW }]);
  });

  it('pairs a single sensor with a manual reading only in the 3 h after it', () => {
    const target = { ...ROOM_TARGET, tempSensorId: null };
    const history = buildHistory('humidity', { 0: 50, 20: 55, 200: 60 });
    const reading = buildReading({ takenAt: getTime(10), tempC: 19 });
    expect([...generateSampleBatches(target, [history], [reading], NOW)].flat()).toMatchObject([
      { tempC: 19, rh: 55 },
    ]);
  });

  it('yields 3 batches for 250 values', () => {
    const history = buildHistory('temp', Array(250).fill(20));
    expect([...generateSampleBatches(ROOM_TARGET, [history], [], NOW)]).toHaveLength(3);
  });
});
