import { getCityKey } from './cityKey';
import { encodeDegrees, parseCityRow, type City } from './cityRow';
import cityData from '../../../assets/cities.json';
import type { Coordinates } from '../location';

export type { City };

const MAX_RESULT_COUNT = 12;

/** About 55 km. A city that is farther away does not describe a position. */
const MAX_CITY_DISTANCE_DEG = 0.5;

/** Largest city first, with a line break before each row. See scripts/generateCities.ts. */
const CITY_ROWS_TEXT: string = cityData.rows;
const COUNTRY_NAMES: Record<string, Record<string, string>> = cityData.countryNames;

/** Lists the cities whose name, or a later word of it, starts with `query`. */
export function searchCities(query: string): City[] {
  const words = getCityKey(query).split(' ').filter(Boolean);
  // Trailing words are dropped until there is a match, so "Leipzig, Germany" finds Leipzig.
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const rows = listRowsByKey(words.slice(0, wordCount).join(' '));
    if (rows.length > 0) return rows.slice(0, MAX_RESULT_COUNT).map(parseCityRow);
  }
  return [];
}

export function findNearestCity({ lat, lon }: Coordinates): City | null {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  let nearestCity: City | null = null;
  let minDistanceDeg = MAX_CITY_DISTANCE_DEG;
  for (const row of listRowsNearLatitude(lat)) {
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

/** `key` has only letters and spaces, so it needs no escaping. */
function listRowsByKey(key: string): string[] {
  const prefixMatches = listRowsByPrefix(key);
  const exactMatches = prefixMatches.filter((row) => row[key.length] === '|');
  const wordMatches = listRowsByPrefix(`[a-z ]+ ${key}`);
  return [...new Set([...exactMatches, ...prefixMatches, ...wordMatches])];
}

/** The first two digits of a latitude are a band of 0.36°. Rows in other bands are never parsed. */
function listRowsNearLatitude(lat: number): string[] {
  const bands = [-1, -0.5, 0, 0.5, 1].map((fraction) =>
    encodeDegrees(lat + fraction * MAX_CITY_DISTANCE_DEG).slice(0, 2),
  );
  return listRowsByPrefix(`[a-z ]+[|]..(${bands.join('|')})`);
}

function listRowsByPrefix(prefixPattern: string): string[] {
  const matches = CITY_ROWS_TEXT.match(new RegExp(`\n${prefixPattern}.*`, 'g')) ?? [];
  return matches.map((match) => match.trimStart());
}
