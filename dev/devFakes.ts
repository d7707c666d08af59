import { useDevState, type DevOptions } from './devOptions';
import {
  BEDROOM_HUMIDITY_SENSOR,
  BEDROOM_TEMP_SENSOR,
  KITCHEN_SENSOR,
  WEATHER_STATION,
  type FakeAccessory,
} from './fakeAccessories';
import { createFakeLocationSource } from './fakeLocationSource';
import { createFakeSmartHome } from './fakeSmartHome';
import {
  createFakeWeather,
  RECORDED_CONDITIONS,
  RECORDED_LOCATION,
  type WeatherConditions,
} from './fakeWeather';
import type { Clock } from '../src/platform/clock';

const WEATHER_VARIATIONS: Record<DevOptions['weatherConditions'], Partial<WeatherConditions>> = {
  recorded: {},
  night: { tempC: 2, isDay: false },
  rain: { rh: 96, precipMm: 2.4 },
  storm: { windKmh: 68 },
  frost: { tempC: -5 },
  humid: { tempC: 24 },
  hot: { tempC: 35, rh: 20 },
};

export const devClock: Clock = { getNow: () => Date.now() + useDevState.getState().clockOffsetMs };
export const fakeWeather = createFakeWeather(devClock);
export const fakeSmartHome = createFakeSmartHome(devClock);
export const fakeLocationSource = createFakeLocationSource();

export function configureFakes(options: DevOptions): void {
  const { weatherMode, bedroomSensors, extraAccessory, locationPrompt } = options;
  if (weatherMode !== 'none') fakeWeather.mode = weatherMode;
  fakeWeather.conditions = {
    ...RECORDED_CONDITIONS,
    ...WEATHER_VARIATIONS[options.weatherConditions],
  };

  fakeLocationSource.permission = locationPrompt === 'denied' ? 'denied' : 'granted';
  fakeLocationSource.position = locationPrompt === 'timeout' ? null : RECORDED_LOCATION;

  fakeSmartHome.access = options.smartHomeAccess;
  setAccessoryListed(KITCHEN_SENSOR, extraAccessory === 'kitchen');
  setAccessoryListed(WEATHER_STATION, extraAccessory === 'outdoor');
  for (const sensor of [BEDROOM_TEMP_SENSOR, BEDROOM_HUMIDITY_SENSOR]) {
    setAccessoryListed(sensor, bedroomSensors !== 'removed');
    if (bedroomSensors !== 'removed')
      fakeSmartHome.setSensorMode(sensor.accessoryId, bedroomSensors);
  }
}

function setAccessoryListed(accessory: FakeAccessory, isListed: boolean): void {
  if (isListed) fakeSmartHome.addAccessory(accessory);
  else fakeSmartHome.removeAccessory(accessory.accessoryId);
}
