import type { HomeLocation } from '../src/domain/location';
import type { Settings } from '../src/domain/settings';
import { HOUR_MS } from '../src/domain/time';
import type { Clock } from '../src/platform/clock';
import { TimeoutError } from '../src/platform/timeout';
import type { WeatherSnapshot, WeatherSource } from '../src/platform/weatherSource';
import { WEATHER_TIMEOUT_MS } from '../src/services/outdoor';

type WeatherMode = 'success' | 'timeout' | 'error' | 'stale';
export type WeatherConditions = Omit<WeatherSnapshot, 'fetchedAt'>;

interface FakeWeather extends WeatherSource {
  mode: WeatherMode;
  conditions: WeatherConditions;
}

export const RECORDED_LOCATION: HomeLocation = { cityName: 'Leipzig', lat: 51.34, lon: 12.38 };

export const RECORDED_LOCATION_SETTINGS: Partial<Settings> = {
  manualCityName: RECORDED_LOCATION.cityName,
  manualLat: RECORDED_LOCATION.lat,
  manualLon: RECORDED_LOCATION.lon,
};

export const RECORDED_CONDITIONS: WeatherConditions = {
  tempC: 5,
  rh: 80,
  isDay: true,
  windKmh: 12,
  precipMm: 0,
};

const STALE_AGE_MS = 3 * HOUR_MS;

export function createFakeWeather(clock: Clock): FakeWeather {
  const weather: FakeWeather = {
    mode: 'success',
    conditions: RECORDED_CONDITIONS,
    getCurrent: async () => {
      switch (weather.mode) {
        case 'success':
          return { ...weather.conditions, fetchedAt: clock.getNow() };
        case 'stale':
          return { ...weather.conditions, fetchedAt: clock.getNow() - STALE_AGE_MS };
        case 'error':
          throw new Error('Weather request failed because mode is "error"');
        case 'timeout':
          await new Promise((resolve) => setTimeout(resolve, WEATHER_TIMEOUT_MS));
          throw new TimeoutError(WEATHER_TIMEOUT_MS);
      }
    },
  };
  return weather;
}
