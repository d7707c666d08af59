import type { NumberRange } from './numbers';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'F' ? (tempC * 9) / 5 + 32 : tempC;
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'F' ? ((temperature - 32) * 5) / 9 : temperature;
}

export function convertRangeFromCelsius(rangeC: NumberRange, unit: TemperatureUnit): NumberRange {
  return { min: convertFromCelsius(rangeC.min, unit), max: convertFromCelsius(rangeC.max, unit) };
}
