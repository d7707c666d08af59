import { getPosition } from 'suncalc';

import type { NumberRange } from './numbers';
import type { Settings } from './settings';
import type { Timestamp } from './time';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface HomeLocation extends Coordinates {
  cityName: string | null;
}

export type LocationFailure = 'denied' | 'unavailable';
export type LocationResult = 'located' | LocationFailure;

export const LAT_RANGE: NumberRange = { min: -90, max: 90 };
export const LON_RANGE: NumberRange = { min: -180, max: 180 };

/** The apparent altitude of the sun's centre when its upper limb touches the horizon. */
const SUNRISE_ALTITUDE_DEG = -0.27;

/** The device position when it is enabled and known, otherwise the manual coordinates. */
export function getHomeLocation(settings: Settings): HomeLocation | null {
  const { useDeviceLocation, deviceLat, deviceLon, manualLat, manualLon } = settings;
  if (useDeviceLocation && deviceLat !== null && deviceLon !== null) {
    return { lat: deviceLat, lon: deviceLon, cityName: settings.deviceCityName };
  }
  if (manualLat !== null && manualLon !== null) {
    return { lat: manualLat, lon: manualLon, cityName: settings.manualCityName };
  }
  return null;
}

export function isSamePosition(a: Coordinates | null, b: Coordinates | null): boolean {
  return a?.lat === b?.lat && a?.lon === b?.lon;
}

export function isDaylight({ lat, lon }: Coordinates, now: Timestamp): boolean {
  return getPosition(new Date(now), lat, lon).altitude > SUNRISE_ALTITUDE_DEG;
}
