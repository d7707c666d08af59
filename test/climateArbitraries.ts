import * as fc from 'fast-check';

import type { NumberRange } from '../src/domain/numbers';
import { OUTDOOR_TEMP_RANGE_C } from '../src/domain/outdoor';
import { RH_RANGE } from '../src/domain/psychrometrics';
import { INDOOR_TEMP_RANGE_C } from '../src/domain/reading';

/** A fixed seed makes a failure reproducible. */
export const PROPERTY_PARAMETERS = { seed: 1, numRuns: 200 };

export function createRangeArbitrary(range: NumberRange) {
  // fc.double alone yields mostly values near 0, because most doubles are.
  return fc.oneof(
    fc.double({ ...range, noNaN: true }),
    fc.integer({ min: range.min * 10, max: range.max * 10 }).map((tenths) => tenths / 10),
  );
}

export const indoorClimateArbitrary = fc.record({
  tempC: createRangeArbitrary(INDOOR_TEMP_RANGE_C),
  rh: createRangeArbitrary(RH_RANGE),
});

export const outdoorClimateArbitrary = fc.record({
  tempC: createRangeArbitrary(OUTDOOR_TEMP_RANGE_C),
  rh: createRangeArbitrary(RH_RANGE),
});
