import { calculateAbsoluteHumidity } from './psychrometrics';

describe('calculateAbsoluteHumidity', () => {
  // The saturated values follow from ASHRAE Fundamentals 2017, ch. 1, table 3.
  it.each([
    [5, 100, 6.8],
    [25, 100, 23.04],
    [15, 50, 6.41],
  ])('returns %d °C and RH %d within 0.1 of the independent value %d', (tempC, rh, expected) => {
    expect(Math.abs(calculateAbsoluteHumidity({ tempC, rh }) - expected)).toBeLessThan(0.1);
  });

  it.each([
    [21, 65, 11.88],
    [5, 80, 5.43],
    [24, 80, 17.37],
    [-5, 80, 2.73],
    [35, 25, 9.87],
    [20, 0, 0],
  ])('converts %d °C and RH %d to %d g/m³', (tempC, rh, expected) => {
    expect(calculateAbsoluteHumidity({ tempC, rh })).toBeCloseTo(expected, 2);
  });
});
