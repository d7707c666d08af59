import * as fc from 'fast-check';

import { buildRoom } from '../../../test/builders';
import {
  createRangeArbitrary,
  indoorClimateArbitrary,
  outdoorClimateArbitrary,
  PROPERTY_PARAMETERS,
} from '../../../test/climateArbitraries';
import { isInRange } from '../numbers';
import { RH_RANGE } from '../psychrometrics';
import { FLOOR_AREA_RANGE_M2 } from '../room';
import { calculateHalfExchangeMin, calculateVentilationEffect } from './ventilationEffect';
import { PLANNED_MIN_RANGE } from '../sessions/ventilationSession';

const REFERENCE_INPUT = {
  room: buildRoom({ heatingSeason: true, floorAreaM2: 14 }),
  indoor: { tempC: 21, rh: 65 },
  outdoor: { tempC: 5, rh: 80 },
  durationMin: 8,
  airChangesPerHour: null,
};

describe('calculateVentilationEffect', () => {
  it('predicts 44.7 % after 8 min at the default rate', () => {
    expect(calculateVentilationEffect(REFERENCE_INPUT).predictedRh).toBeCloseTo(44.7, 1);
  });

  it('returns 105 Wh for 14 m² after 8 min at the default rate', () => {
    expect(calculateVentilationEffect(REFERENCE_INPUT).heatLossWh).toBeCloseTo(105, 0);
  });

  it('predicts 44.7 % after 4 min at 12 air changes per hour', () => {
    const input = { ...REFERENCE_INPUT, durationMin: 4, airChangesPerHour: 12 };
    expect(calculateVentilationEffect(input).predictedRh).toBeCloseTo(44.7, 1);
  });

  it('returns 45 Wh for the default floor area of a bathroom', () => {
    const room = buildRoom({ heatingSeason: true, type: 'bathroom', floorAreaM2: null });
    expect(calculateVentilationEffect({ ...REFERENCE_INPUT, room }).heatLossWh).toBeCloseTo(45, 0);
  });

  it('returns no heat loss outside the heating season', () => {
    const room = buildRoom({ heatingSeason: false });
    expect(calculateVentilationEffect({ ...REFERENCE_INPUT, room }).heatLossWh).toBeNull();
  });

  it.each([21, 30])('returns no heat loss for 21 °C indoors and %d °C outdoors', (tempC) => {
    const outdoor = { tempC, rh: 30 };
    expect(calculateVentilationEffect({ ...REFERENCE_INPUT, outdoor }).heatLossWh).toBeNull();
  });

  it('limits predictedRh to 100 when the outdoor dew point is above the indoor temperature', () => {
    const outdoor = { tempC: 35, rh: 95 };
    expect(calculateVentilationEffect({ ...REFERENCE_INPUT, outdoor }).predictedRh).toBe(100);
  });

  it('returns a humidity of 0–100 and a finite, non-negative heat loss for every valid input', () => {
    const inputArbitrary = fc.record({
      room: createRangeArbitrary(FLOOR_AREA_RANGE_M2).map((floorAreaM2) =>
        buildRoom({ heatingSeason: true, floorAreaM2 }),
      ),
      indoor: indoorClimateArbitrary,
      outdoor: outdoorClimateArbitrary,
      durationMin: fc.integer(PLANNED_MIN_RANGE),
      airChangesPerHour: fc.option(createRangeArbitrary({ min: 0.5, max: 40 })),
    });
    const property = fc.property(inputArbitrary, (input) => {
      const { predictedRh, heatLossWh } = calculateVentilationEffect(input);
      return (
        isInRange(predictedRh, RH_RANGE) &&
        isInRange(heatLossWh ?? 0, { min: 0, max: Number.MAX_VALUE })
      );
    });
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});

describe('calculateHalfExchangeMin', () => {
  it('returns 6.93 min for 6 air changes per hour', () => {
    expect(calculateHalfExchangeMin(6)).toBeCloseTo(6.93);
  });
});
