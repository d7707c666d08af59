import type { Dependencies } from './dependencies';
import { changeSettings } from './settings';
import { getSettings, updateSettings } from '../database/settingsRepository';
import { findNearestCity } from '../domain/cities/citySearch';
import {
  getHomeLocation,
  isSamePosition,
  type Coordinates,
  type HomeLocation,
  type LocationResult,
} from '../domain/location';
import { roundToDigits } from '../domain/numbers';
import type { Settings } from '../domain/settings';
import { SECOND_MS } from '../domain/time';
import { applyTimeout } from '../platform/timeout';

export const LOCATION_TIMEOUT_MS = 10 * SECOND_MS;

/** One decimal is about 11 km, which moves sunset by less than a minute at mid-latitudes. */
const STORED_COORDINATE_DIGITS = 1;

/** Asks for the permission and stores the position. On failure the settings stay unchanged. */
export async function enableDeviceLocation(dependencies: Dependencies): Promise<LocationResult> {
  const { database, locationSource, logger } = dependencies;
  const initialLocation = getHomeLocation(await database.runQuery(getSettings));
  let position: Coordinates;
  try {
    if ((await locationSource.requestPermission()) !== 'granted') return 'denied';
    position = await applyTimeout(locationSource.getPosition(), LOCATION_TIMEOUT_MS);
  } catch (error) {
    logger.logError('enableDeviceLocation', error);
    return 'unavailable';
  }
  await database.runTransaction(async (connection) => {
    // The user may have selected a city while the position was pending.
    if (!isSamePosition(getHomeLocation(await getSettings(connection)), initialLocation)) return;
    await updateSettings(connection, { useDeviceLocation: true, ...getPositionSettings(position) });
  });
  return 'located';
}

/** Never prompts. Resolves with whether the stored position changed. */
export async function refreshDeviceLocation(dependencies: Dependencies): Promise<boolean> {
  const { database } = dependencies;
  if (!(await database.runQuery(getSettings)).useDeviceLocation) return false;
  const position = await findPermittedPosition(dependencies);
  if (!position) return false;

  return database.runTransaction(async (connection) => {
    const { useDeviceLocation, deviceLat, deviceLon } = await getSettings(connection);
    const { lat, lon } = roundCoordinates(position);
    if (!useDeviceLocation || (lat === deviceLat && lon === deviceLon)) return false;
    await updateSettings(connection, getPositionSettings(position));
    return true;
  });
}

export function setManualLocation(
  dependencies: Dependencies,
  { lat, lon, cityName }: HomeLocation,
): Promise<void> {
  return changeSettings(dependencies, {
    useDeviceLocation: false,
    deviceLat: null,
    deviceLon: null,
    deviceCityName: null,
    manualLat: lat,
    manualLon: lon,
    manualCityName: cityName,
  });
}

async function findPermittedPosition({
  locationSource,
  logger,
}: Dependencies): Promise<Coordinates | null> {
  try {
    const permission = await applyTimeout(locationSource.getPermission(), LOCATION_TIMEOUT_MS);
    if (permission !== 'granted') return null;
    return await applyTimeout(locationSource.getPosition(), LOCATION_TIMEOUT_MS);
  } catch (error) {
    logger.logError('refreshDeviceLocation', error);
    return null;
  }
}

function getPositionSettings(position: Coordinates): Partial<Settings> {
  const { lat, lon } = roundCoordinates(position);
  return {
    deviceLat: lat,
    deviceLon: lon,
    deviceCityName: findNearestCity(position)?.cityName ?? null,
  };
}

function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: roundToDigits(lat, STORED_COORDINATE_DIGITS),
    lon: roundToDigits(lon, STORED_COORDINATE_DIGITS),
  };
}
