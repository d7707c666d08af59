import { roundToDigits, type NumberRange } from '../domain/numbers';
import { convertFromCelsius, type TemperatureUnit } from '../domain/temperature';

export interface NumberFormatter {
  temperatureSymbol: string;
  formatNumber(value: number, fractionDigits?: number): string;
  /** Converts to the user's unit, and omits the symbol. */
  formatTemperatureValue(tempC: number, fractionDigits?: number): string;
  formatTemperature(tempC: number, fractionDigits?: number): string;
  formatQuantity(value: number, symbol: string, fractionDigits?: number): string;
  formatRh(rh: number): string;
  formatRhRange(range: NumberRange): string;
  formatAbsHum(absHum: number): string;
  formatEnergy(energyWh: number): string;
}

export const ABS_HUM_SYMBOL = 'g/m³';
export const MINUS_SIGN = '−';

export function createNumberFormatter(languageTag: string, unit: TemperatureUnit): NumberFormatter {
  const temperatureSymbol = `°${unit}`;
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formatsByDigits: Intl.NumberFormat[] = [];

  function formatNumber(value: number, fractionDigits = 0): string {
    const numberFormat = (formatsByDigits[fractionDigits] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }));
    return numberFormat.format(roundToDigits(value, fractionDigits)).replace('-', MINUS_SIGN);
  }

  function formatQuantity(value: number, symbol: string, fractionDigits = 0): string {
    return appendUnit(formatNumber(value, fractionDigits), symbol);
  }

  function formatTemperatureValue(tempC: number, fractionDigits = 1): string {
    return formatNumber(convertFromCelsius(tempC, unit), fractionDigits);
  }

  return {
    temperatureSymbol,
    formatNumber,
    formatQuantity,
    formatTemperatureValue,
    formatTemperature: (tempC, fractionDigits) =>
      appendUnit(formatTemperatureValue(tempC, fractionDigits), temperatureSymbol),
    formatRh: (rh) => formatQuantity(rh, '%'),
    formatRhRange: ({ min, max }) => `${formatNumber(min)}–${formatQuantity(max, '%')}`,
    formatAbsHum: (absHum) => formatQuantity(absHum, ABS_HUM_SYMBOL, 1),
    formatEnergy: (energyWh) => formatQuantity(energyWh / 1000, 'kWh', energyWh < 95 ? 2 : 1),
  };
}

/** Uses a no-break space, so that a line never wraps between a value and its unit. */
export function appendUnit(value: string | number, symbol: string): string {
  return `${value}\u00A0${symbol}`;
}
