import { getCityKey } from './cityKey';
import type { Coordinates } from './location';
import cityData from '../../assets/cities.json';

export interface City extends Coordinates {
  cityName: string;
  /** Present only where a country has several cities of this name. */
  regionName: string | null;
  countryCode: string;
}

const MAX_RESULT_COUNT = 12;

/** About 55 km. A city that is farther away does not describe a position. */
const MAX_CITY_DISTANCE_DEG = 0.5;

/** `key|name|region|countryCode|lat|lon`, largest city first. See scripts/generateCities.ts. */
const CITY_ROWS: string[] = cityData.rows;
const COUNTRY_NAMES: Record<string, Record<string, string>> = cityData.countryNames;

/** Lists the cities whose name, or a later word of it, starts with `query`. */
export function searchCities(query: string): City[] {
  const words = getCityKey(query).split(' ').filter(Boolean);
  // Trailing words are dropped until there is a match, so "Leipzig, Germany" finds Leipzig.
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const rows = listMatchingRows(words.slice(0, wordCount).join(' '));
    if (rows.length > 0) return rows.slice(0, MAX_RESULT_COUNT).map(parseCityRow);
  }
  return [];
}

export function findNearestCity({ lat, lon }: Coordinates): City | null {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  let nearestCity: City | null = null;
  let minDistanceDeg = MAX_CITY_DISTANCE_DEG;
  for (const row of CITY_ROWS) {
    const city = parseCityRow(row);
    const distanceDeg = Math.hypot(city.lat - lat, (city.lon - lon) * lonScale);
    if (distanceDeg < minDistanceDeg) {
      nearestCity = city;
      minDistanceDeg = distanceDeg;
    }
  }
  return nearestCity;
}

export function getCountryName(countryCode: string, language: string): string {
  return COUNTRY_NAMES[language]?.[countryCode] ?? countryCode;
}

function listMatchingRows(key: string): string[] {
  const prefixMatches = CITY_ROWS.filter((row) => row.startsWith(key));
  const exactMatches = prefixMatches.filter((row) => row[key.length] === '|');
  const laterWord = ` ${key}`;
  const wordMatches = CITY_ROWS.filter((row) => row.includes(laterWord));
  return [...new Set([...exactMatches, ...prefixMatches, ...wordMatches])];
}

function parseCityRow(row: string): City {
  const [, cityName = '', regionName, countryCode = '', lat, lon] = row.split('|');
  return {
    cityName,
    regionName: regionName || null,
    countryCode,
    lat: Number(lat),
    lon: Number(lon),
  };
}
