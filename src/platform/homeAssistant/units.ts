import { ZERO_CELSIUS_K } from '../../domain/psychrometrics';
import type { Characteristic } from '../../domain/smartHome/sensor';
import { convertToCelsius } from '../../domain/temperature';

type UnitConverter = (value: number) => number;

/** From each unit, as Home Assistant spells it, to the unit of the `Characteristic`. */
const UNIT_CONVERTERS: Record<Characteristic, Record<string, UnitConverter>> = {
  temp: {
    '°C': (tempC) => tempC,
    '°F': (tempF) => convertToCelsius(tempF, 'F'),
    K: (tempK) => tempK - ZERO_CELSIUS_K,
  },
  humidity: { '%': (rh) => rh },
  wind: {
    'km/h': (windKmh) => windKmh,
    'm/s': (metersPerSecond) => metersPerSecond * 3.6,
    'ft/s': (feetPerSecond) => feetPerSecond * 1.09728,
    mph: (milesPerHour) => milesPerHour * 1.609344,
    kn: (knots) => knots * 1.852,
    // v = 0.836 × B^1.5 m/s, the formula of Home Assistant's `SpeedConverter`.
    Beaufort: (beaufort) => 0.836 * beaufort ** 1.5 * 3.6,
  },
  precipitation: { mm: (precipMm) => precipMm, in: (inches) => inches * 25.4 },
};

export function getUnitConverter(
  characteristic: Characteristic,
  unit: unknown,
): UnitConverter | null {
  return UNIT_CONVERTERS[characteristic][String(unit)] ?? null;
}
