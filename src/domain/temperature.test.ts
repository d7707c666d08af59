import { INDOOR_TEMP_RANGE_C } from './reading';
import { convertFromCelsius, convertRangeFromCelsius, convertToCelsius } from './temperature';

describe('temperature conversion', () => {
  // Exact, because a converted range bound must satisfy the constraints of the database.
  it.each([
    [-50, -58, 'F'],
    [-10, 14, 'F'],
    [45, 113, 'F'],
    [55, 131, 'F'],
    [21.5, 21.5, 'C'],
  ] as const)('converts between %d °C and %d °%s exactly', (tempC, temperature, unit) => {
    expect(convertFromCelsius(tempC, unit)).toBe(temperature);
    expect(convertToCelsius(temperature, unit)).toBe(tempC);
  });

  it('converts the indoor range to 14–113 °F', () => {
    expect(convertRangeFromCelsius(INDOOR_TEMP_RANGE_C, 'F')).toEqual({ min: 14, max: 113 });
  });
});
