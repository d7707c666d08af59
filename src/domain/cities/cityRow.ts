import { getCityKey } from './cityKey';
import type { Coordinates } from '../location';

export interface City extends Coordinates {
  cityName: string;
  /** Present only where a country has several cities of this name. */
  regionName: string | null;
  countryCode: string;
}

/** About 1 km. With tenths of a degree, adjacent cities would have equal coordinates. */
const STEPS_PER_DEGREE = 100;
const OFFSET_STEPS = 180 * STEPS_PER_DEGREE;

/**
 * `key|location|cityName|regionName` without trailing empty fields, such as `leipzig|DEhumeue`.
 * `location` is the country code, the latitude and the longitude. `cityName` is empty when it equals
 * the capitalized key. A row is ASCII, because any other character doubles a string's size in Hermes.
 */
export function formatCityRow({ cityName, regionName, countryCode, lat, lon }: City): string {
  const key = getCityKey(cityName);
  const location = `${countryCode}${encodeDegrees(lat)}${encodeDegrees(lon)}`;
  return [key, location, cityName === capitalizeWords(key) ? '' : cityName, regionName]
    .join('|')
    .replace(/\|+$/, '')
    .replace(/[^ -~]+/g, encodeURIComponent);
}

export function parseCityRow(row: string): City {
  const [key = '', location = '', cityName, regionName] = decodeURIComponent(row).split('|');
  return {
    cityName: cityName || capitalizeWords(key),
    regionName: regionName ?? null,
    countryCode: location.slice(0, 2),
    lat: decodeDegrees(location.slice(2, 5)),
    lon: decodeDegrees(location.slice(5)),
  };
}

/** Three base-36 digits, most significant first. */
export function encodeDegrees(degrees: number): string {
  return (Math.round(degrees * STEPS_PER_DEGREE) + OFFSET_STEPS).toString(36).padStart(3, '0');
}

function decodeDegrees(digits: string): number {
  return (parseInt(digits, 36) - OFFSET_STEPS) / STEPS_PER_DEGREE;
}

function capitalizeWords(key: string): string {
  return key.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
