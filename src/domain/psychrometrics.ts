import type { NumberRange } from './numbers';

/** The state of a body of air. `rh` is the relative humidity in percent. */
export interface Climate {
  tempC: number;
  rh: number;
}

export const RH_RANGE: NumberRange = { min: 0, max: 100 };
export const ZERO_CELSIUS_K = 273.15;

/** Magnus formula over water, with the coefficients of Sonntag (1990). */
export function calculateSaturationPressureHpa(tempC: number): number {
  return 6.112 * Math.exp((17.62 * tempC) / (243.12 + tempC));
}

export function calculateVaporPressureHpa({ tempC, rh }: Climate): number {
  return (rh / 100) * calculateSaturationPressureHpa(tempC);
}

/** Water vapor density in g/m³, from the ideal gas law. */
export function calculateAbsoluteHumidity(climate: Climate): number {
  return (216.7 * calculateVaporPressureHpa(climate)) / (ZERO_CELSIUS_K + climate.tempC);
}
