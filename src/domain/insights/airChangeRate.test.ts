import * as fc from 'fast-check';

import { estimateAirChangeRate, type SessionMeasurement } from './airChangeRate';
import {
  createRangeArbitrary,
  indoorClimateArbitrary,
  outdoorClimateArbitrary,
  PROPERTY_PARAMETERS,
} from '../../../test/climateArbitraries';
import { isInRange } from '../numbers';
import { calculateSaturationPressureHpa, calculateVaporPressureHpa } from '../psychrometrics';
import { MINUTE_MS } from '../time';

/** The exact result of a session at `airChangesPerHour` that cools the room by 1 K. */
function simulateSession(
  airChangesPerHour: number,
  { before = { tempC: 21, rh: 65 }, outdoor = { tempC: 5, rh: 80 }, durationMin = 10 } = {},
): SessionMeasurement {
  const outdoorPressureHpa = calculateVaporPressureHpa(outdoor);
  const remainingFraction = Math.exp((-airChangesPerHour * durationMin) / 60);
  const differenceHpa =
    remainingFraction * (calculateVaporPressureHpa(before) - outdoorPressureHpa);
  const tempC = before.tempC - 1;
  const rh = (100 * (outdoorPressureHpa + differenceHpa)) / calculateSaturationPressureHpa(tempC);
  return { durationMs: durationMin * MINUTE_MS, before, after: { tempC, rh }, outdoor };
}

function roundHumidities({ durationMs, before, after, outdoor }: SessionMeasurement) {
  return {
    durationMs,
    before: { ...before, rh: Math.round(before.rh) },
    after: { ...after, rh: Math.round(after.rh) },
    outdoor: { ...outdoor, rh: Math.round(outdoor.rh) },
  };
}

function estimateFromRates(rates: number[]) {
  return estimateAirChangeRate(rates.map((rate) => simulateSession(rate)));
}

describe('estimateAirChangeRate', () => {
  it('returns 4.01 for 21/65 before, 20/50 after 10 min and 5/80 outdoors', () => {
    const measurement = {
      durationMs: 10 * MINUTE_MS,
      before: { tempC: 21, rh: 65 },
      after: { tempC: 20, rh: 50 },
      outdoor: { tempC: 5, rh: 80 },
    };
    expect(estimateAirChangeRate(Array(3).fill(measurement)).airChangesPerHour).toBeCloseTo(4.01);
  });

  it('returns no rate for 2 samples', () => {
    expect(estimateFromRates([4, 5])).toEqual({ airChangesPerHour: null, sampleCount: 2 });
  });

  it.each([
    [5, [30, 4, 5]],
    [6, [30, 4, 5, 7]],
  ])('returns the median %d of %j', (median, rates) => {
    expect(estimateFromRates(rates).airChangesPerHour).toBeCloseTo(median);
  });

  it('uses the latest 10 usable samples', () => {
    expect(estimateFromRates([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])).toEqual({
      airChangesPerHour: expect.closeTo(5.5),
      sampleCount: 10,
    });
  });

  it.each([
    [0, -1],
    [0, 0.499],
    [1, 0.501],
    [1, 39.99],
    [0, 40.01],
  ])('counts %d samples for a rate of %d', (sampleCount, rate) => {
    expect(estimateFromRates([rate]).sampleCount).toBe(sampleCount);
  });

  it.each([
    [0, 1.999],
    [1, 2.001],
  ])('counts %d samples for an initial difference of %d hPa', (sampleCount, differenceHpa) => {
    const outdoor = { tempC: 20, rh: 50 };
    const before = {
      tempC: 20,
      rh: 50 + (100 * differenceHpa) / calculateSaturationPressureHpa(20),
    };
    const measurement = simulateSession(6, { before, outdoor });
    expect(estimateAirChangeRate([measurement]).sampleCount).toBe(sampleCount);
  });

  it.each([80, 70])('omits a session that ends at 5/%d with 5/80 outdoors', (rh) => {
    const measurement = { ...simulateSession(6), after: { tempC: 5, rh } };
    expect(estimateAirChangeRate([measurement]).sampleCount).toBe(0);
  });

  it.each([3, 6, 15])(
    'learns a rate of %d within 20 percent despite rounding and one outlier in ten',
    (rate) => {
      const conditionsArbitrary = fc.record({
        before: fc.record({
          tempC: createRangeArbitrary({ min: 19, max: 23 }),
          rh: createRangeArbitrary({ min: 55, max: 75 }),
        }),
        outdoor: fc.record({
          tempC: createRangeArbitrary({ min: -5, max: 8 }),
          rh: createRangeArbitrary({ min: 60, max: 90 }),
        }),
        durationMin: fc.integer({ min: 5, max: 15 }),
      });
      const property = fc.property(
        fc.array(conditionsArbitrary, { minLength: 10, maxLength: 10 }),
        fc.nat(9),
        fc.constantFrom(0.6, 35),
        (sessionConditions, outlierIndex, outlierRate) => {
          const measurements = sessionConditions
            .map((conditions, index) =>
              simulateSession(index === outlierIndex ? outlierRate : rate, conditions),
            )
            .map(roundHumidities);
          const learnedRate = estimateAirChangeRate(measurements).airChangesPerHour ?? 0;
          expect(Math.abs(learnedRate / rate - 1)).toBeLessThanOrEqual(0.2);
        },
      );
      fc.assert(property, PROPERTY_PARAMETERS);
    },
  );

  it('returns null or a rate of 0.5–40 for every valid input', () => {
    const measurementArbitrary = fc.record({
      durationMs: fc.integer({ min: 3 * MINUTE_MS, max: 120 * MINUTE_MS }),
      before: indoorClimateArbitrary,
      after: indoorClimateArbitrary,
      outdoor: outdoorClimateArbitrary,
    });
    const property = fc.property(measurementArbitrary, (measurement) => {
      const { airChangesPerHour } = estimateAirChangeRate(Array(3).fill(measurement));
      return airChangesPerHour === null || isInRange(airChangesPerHour, { min: 0.5, max: 40 });
    });
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
