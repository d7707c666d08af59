import * as fc from 'fast-check';

import { calculateMoldRisk, calculateOutdoorMeansC, estimateSurface } from './moldRisk';
import { buildReading, NOW } from '../../../test/builders';
import {
  indoorClimateArbitrary,
  outdoorClimateArbitrary,
  PROPERTY_PARAMETERS,
} from '../../../test/climateArbitraries';
import { isInRange } from '../numbers';
import { OUTDOOR_TEMP_RANGE_C } from '../outdoor';
import { RH_RANGE } from '../psychrometrics';
import { WALL_TYPES } from '../room';
import { HOUR_MS } from '../time';

const CRITICAL_CLIMATE = { tempC: 21, rh: 65 };
const SAFE_CLIMATE = { tempC: 21, rh: 45 };

/** By default, a fresh reading of 21 °C / 45 % without history, at a constant 5 °C outdoors. */
function calculateRisk(overrides: Partial<Parameters<typeof calculateMoldRisk>[0]>) {
  return calculateMoldRisk({
    wallType: 'unknown',
    latestReading: buildReading(SAFE_CLIMATE),
    indoorMeans: [],
    outdoorMeansC: Array(72).fill(5),
    now: NOW,
    ...overrides,
  });
}

/** 24 hourly means, of which the oldest `criticalHourCount` are critical. */
function buildPeriod(criticalHourCount: number) {
  return Array.from({ length: 24 }, (_, index) =>
    index < criticalHourCount ? CRITICAL_CLIMATE : SAFE_CLIMATE,
  );
}

describe('estimateSurface', () => {
  it.each([
    [20, 50, -5, 0.7, 12.5, 80.6, 49.6],
    [21, 65, 5, 0.75, 17, 83.4, 62.3],
  ])(
    'maps %d °C, RH %d, outdoor %d °C and factor %d to %d °C, surfaceRh %d and maxSafeRh %d',
    (tempC, rh, outdoorMeanC, temperatureFactor, surfaceTempC, surfaceRh, maxSafeRh) => {
      expect(estimateSurface({ tempC, rh }, outdoorMeanC, temperatureFactor)).toEqual({
        surfaceTempC: expect.closeTo(surfaceTempC, 1),
        surfaceRh: expect.closeTo(surfaceRh, 1),
        maxSafeRh: expect.closeTo(maxSafeRh, 1),
      });
    },
  );

  it('returns the indoor climate when the outdoor mean is warmer', () => {
    expect(estimateSurface({ tempC: 24, rh: 60 }, 30, 0.75)).toEqual({
      surfaceTempC: 24,
      surfaceRh: 60,
      maxSafeRh: 80,
    });
  });

  it('limits surfaceRh to 100 below the dew point', () => {
    expect(estimateSurface({ tempC: 22, rh: 90 }, -10, 0.65).surfaceRh).toBe(100);
  });
});

describe('calculateOutdoorMeansC', () => {
  it('weights each hour by its snapshot count', () => {
    const totals = [
      { tempSumC: 0, snapshotCount: 3 },
      { tempSumC: 8, snapshotCount: 1 },
    ];
    expect(calculateOutdoorMeansC(totals)).toEqual([0, 2]);
  });

  it('uses a snapshot for its own hour and the next 23', () => {
    const totals = [null, { tempSumC: 5, snapshotCount: 1 }, ...Array(24).fill(null)];
    expect(calculateOutdoorMeansC(totals)).toEqual([null, ...Array(24).fill(5), null]);
  });
});

describe('calculateMoldRisk', () => {
  it('returns unknown without a reading', () => {
    expect(calculateRisk({ latestReading: null })).toEqual({
      level: 'unknown',
      missingInput: 'reading',
    });
  });

  it.each([
    ['low', 3 * HOUR_MS],
    ['unknown', 3 * HOUR_MS + 1],
  ])('returns %s for a reading that is %d ms old', (level, ageMs) => {
    const latestReading = buildReading({ rh: 45, takenAt: NOW - ageMs });
    expect(calculateRisk({ latestReading }).level).toBe(level);
  });

  it('returns unknown without a current outdoor mean', () => {
    expect(calculateRisk({ outdoorMeansC: [5, null] })).toEqual({
      level: 'unknown',
      missingInput: 'outdoor',
    });
  });

  it.each([
    ['uninsulated', 13],
    ['unknown', 15],
    ['renovated', 16],
    ['new', 17.6],
  ] as const)(
    'estimates wallType %s at %d °C for 20 °C indoors and 0 °C outdoors',
    (wallType, surfaceTempC) => {
      const latestReading = buildReading({ tempC: 20 });
      expect(calculateRisk({ wallType, latestReading, outdoorMeansC: [0] })).toMatchObject({
        surfaceTempC: expect.closeTo(surfaceTempC),
      });
    },
  );

  it.each([
    ['low', 79.9],
    ['elevated', 80],
  ])('returns %s for a current surfaceRh of %d', (level, rh) => {
    const latestReading = buildReading({ tempC: 20, rh });
    expect(calculateRisk({ latestReading, outdoorMeansC: [20] }).level).toBe(level);
  });

  it.each([
    ['low', [24, 24, 5]],
    ['elevated', [0, 0, 6]],
    ['elevated', [5, 24, 24]],
    ['elevated', [24, 5, 24]],
    ['high', [6, 6, 6]],
  ])('returns %s for %j critical hours per period, oldest first', (level, criticalHourCounts) => {
    const indoorMeans = criticalHourCounts.flatMap(buildPeriod);
    expect(calculateRisk({ indoorMeans }).level).toBe(level);
  });

  it('omits hours without a reading from both counts', () => {
    const indoorMeans = [CRITICAL_CLIMATE, null, null, SAFE_CLIMATE];
    expect(calculateRisk({ indoorMeans })).toMatchObject({
      criticalHourCount: 1,
      measuredHourCount: 2,
    });
  });

  it('omits hours without an outdoor mean from both counts', () => {
    const risk = calculateRisk({ indoorMeans: buildPeriod(24), outdoorMeansC: [null, 5, 5] });
    expect(risk).toMatchObject({ criticalHourCount: 2, measuredHourCount: 2 });
  });

  it('evaluates each hour with its own outdoor mean', () => {
    const indoorMeans = Array(3).fill({ tempC: 20, rh: 60 });
    const risk = calculateRisk({ indoorMeans, outdoorMeansC: [-10, -10, 15] });
    expect(risk).toMatchObject({ criticalHourCount: 2 });
  });

  it('returns finite values and humidities of 0–100 for every valid input', () => {
    const property = fc.property(
      indoorClimateArbitrary,
      outdoorClimateArbitrary,
      fc.constantFrom(...WALL_TYPES),
      (indoor, outdoor, wallType) => {
        const latestReading = buildReading(indoor);
        const risk = calculateRisk({ wallType, latestReading, outdoorMeansC: [outdoor.tempC] });
        return (
          risk.level !== 'unknown' &&
          isInRange(risk.surfaceTempC, OUTDOOR_TEMP_RANGE_C) &&
          isInRange(risk.surfaceRh, RH_RANGE) &&
          isInRange(risk.maxSafeRh, RH_RANGE)
        );
      },
    );
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
