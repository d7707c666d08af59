import { createNumberFormatter } from './numberFormatter';

const { formatEnergy, formatNumber, formatRhRange } = createNumberFormatter('en-GB', 'C');

describe('formatNumber', () => {
  it.each([
    { languageTag: 'en-GB', expectedText: '1,234.5' },
    { languageTag: 'de-DE', expectedText: '1.234,5' },
  ])('formats 1234.5 as $expectedText for $languageTag', ({ languageTag, expectedText }) => {
    expect(createNumberFormatter(languageTag, 'C').formatNumber(1234.5, 1)).toBe(expectedText);
  });

  it('uses the minus sign U+2212', () => {
    expect(formatNumber(-5)).toBe('\u22125');
  });

  it('omits the sign of a negative value that rounds to 0', () => {
    expect(formatNumber(-0.04, 1)).toBe('0.0');
  });
});

describe('formatTemperature', () => {
  it.each([
    { tempC: 21, unit: 'C', expectedText: '21.0\u00A0°C' },
    { tempC: 21, unit: 'F', expectedText: '69.8\u00A0°F' },
    { tempC: -20, unit: 'F', expectedText: '−4.0\u00A0°F' },
  ] as const)('formats $tempC °C as $expectedText', ({ tempC, unit, expectedText }) => {
    expect(createNumberFormatter('en-US', unit).formatTemperature(tempC)).toBe(expectedText);
  });
});

describe('formatRhRange', () => {
  it('appends the unit once', () => {
    expect(formatRhRange({ min: 40, max: 60 })).toBe('40–60\u00A0%');
  });
});

describe('formatEnergy', () => {
  it.each([
    { energyWh: 40, expectedText: '0.04\u00A0kWh' },
    { energyWh: 94, expectedText: '0.09\u00A0kWh' },
    { energyWh: 95, expectedText: '0.1\u00A0kWh' },
    { energyWh: 1240, expectedText: '1.2\u00A0kWh' },
  ])('formats $energyWh Wh as $expectedText', ({ energyWh, expectedText }) => {
    expect(formatEnergy(energyWh)).toBe(expectedText);
  });
});
