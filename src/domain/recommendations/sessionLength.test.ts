import { calculateSuggestedMin } from './sessionLength';

describe('calculateSuggestedMin', () => {
  it.each([
    [-0.1, 5, 3],
    [0, 10, 8],
    [10, 10, 8],
    [10.1, 15, 13],
  ])('maps %d °C to %d min, and %d min in heating season', (tempC, baseMin, heatingMin) => {
    expect(calculateSuggestedMin(tempC, false)).toBe(baseMin);
    expect(calculateSuggestedMin(tempC, true)).toBe(heatingMin);
  });
});
