import type { Timestamp } from '../src/domain/time';

type Attributes = Record<string, unknown>;

export interface HubEntity {
  entityId: string;
  state: string;
  attributes: Attributes;
  /** The `list_for_display` keys (area, device, category index, hidden), or null for no entry. */
  registryEntry: { ai?: string; di?: string; ec?: number; hb?: true } | null;
  /** Recorded changes, oldest first. `attributes` override the entity's current ones. */
  history?: { time: Timestamp; state: string; attributes?: Attributes }[];
  /** Without it, the hub accepts a forecast subscription and never sends an event. */
  forecast?: { datetime: string; precipitation?: number }[] | null;
}

export interface HubHome {
  entities: HubEntity[];
  devices: { id: string; area_id: string | null; parent_device_id?: string }[];
  areas: { area_id: string; name: string }[];
}

/** `overrides.attributes` are merged into the default attributes. */
function buildEntity(
  defaults: Omit<HubEntity, 'registryEntry'>,
  overrides: Partial<HubEntity>,
): HubEntity {
  const attributes = { ...defaults.attributes, ...overrides.attributes };
  return { registryEntry: {}, ...defaults, ...overrides, attributes };
}

export function buildTemperatureEntity(overrides: Partial<HubEntity> = {}): HubEntity {
  const attributes = {
    device_class: 'temperature',
    unit_of_measurement: '°C',
    friendly_name: 'Bedroom temperature',
  };
  return buildEntity({ entityId: 'sensor.temperature', state: '21', attributes }, overrides);
}

export function buildHumidityEntity(overrides: Partial<HubEntity> = {}): HubEntity {
  const attributes = {
    device_class: 'humidity',
    unit_of_measurement: '%',
    friendly_name: 'Bedroom humidity',
  };
  return buildEntity({ entityId: 'sensor.humidity', state: '65', attributes }, overrides);
}

/** Supports the hourly forecast when `overrides` has the key `forecast`. */
export function buildWeatherEntity(overrides: Partial<HubEntity> = {}): HubEntity {
  const attributes = {
    temperature: 5,
    temperature_unit: '°C',
    humidity: 80,
    wind_speed: 12,
    wind_speed_unit: 'km/h',
    precipitation_unit: 'mm',
    supported_features: 'forecast' in overrides ? 3 : 1,
    friendly_name: 'Forecast Home',
  };
  return buildEntity({ entityId: 'weather.home', state: 'cloudy', attributes }, overrides);
}

/** The area Bedroom with one device at 21 °C and 65 %RH, and weather at 5 °C and 80 %RH. */
export function buildHubHome(overrides: Partial<HubHome> = {}): HubHome {
  return {
    entities: [
      buildTemperatureEntity({ registryEntry: { di: 'thermometer' } }),
      buildHumidityEntity({ registryEntry: { di: 'thermometer' } }),
      buildWeatherEntity(),
    ],
    devices: [{ id: 'thermometer', area_id: 'bedroom' }],
    areas: [{ area_id: 'bedroom', name: 'Bedroom' }],
    ...overrides,
  };
}
