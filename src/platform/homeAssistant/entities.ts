import { getUnitConverter } from './units';
import { parseDecimal } from '../../domain/numbers';
import type { Characteristic, SensorValue } from '../../domain/smartHome/sensor';
import type { Timestamp } from '../../domain/time';

export interface EntityState {
  entity_id: string;
  state: string;
  attributes: Record<string, unknown>;
}

/** A value and its unit as the hub reports them, before validation. */
interface RawValue {
  characteristic: Characteristic;
  value: unknown;
  unit: unknown;
}

/** `WeatherEntityFeature.FORECAST_HOURLY`, a bit of `supported_features`. */
const HOURLY_FORECAST_FLAG = 2;

export function isWeatherEntity(entity: EntityState): boolean {
  return entity.entity_id.startsWith('weather.');
}

export function isUnavailable(entity: EntityState): boolean {
  return entity.state === 'unavailable';
}

export function hasHourlyForecast(entity: EntityState): boolean {
  const features = Number(entity.attributes.supported_features);
  return isWeatherEntity(entity) && (features & HOURLY_FORECAST_FLAG) !== 0;
}

/** Lists what `entity` measures, also while it is unavailable. */
export function listCharacteristics(entity: EntityState): Characteristic[] {
  return listRawValues(entity, null).map(({ characteristic }) => characteristic);
}

/** Lists the available values of `entity`, converted. `precipitation` is from its forecast. */
export function listEntityValues(
  entity: EntityState,
  measuredAt: Timestamp,
  precipitation: number | null = null,
): SensorValue[] {
  if (isUnavailable(entity)) return [];
  return listRawValues(entity, precipitation).flatMap(({ characteristic, value, unit }) => {
    const convertUnit = getUnitConverter(characteristic, unit);
    if (!convertUnit || typeof value !== 'number') return [];
    return { characteristic, value: convertUnit(value), measuredAt };
  });
}

function listRawValues(entity: EntityState, precipitation: number | null): RawValue[] {
  if (isWeatherEntity(entity)) return listRawWeatherValues(entity, precipitation);
  return entity.entity_id.startsWith('sensor.') ? listRawSensorValues(entity) : [];
}

function listRawSensorValues({ state, attributes }: EntityState): RawValue[] {
  const { device_class: deviceClass, unit_of_measurement: unit } = attributes;
  if (deviceClass !== 'temperature' && deviceClass !== 'humidity') return [];
  const characteristic = deviceClass === 'temperature' ? 'temp' : 'humidity';
  if (!getUnitConverter(characteristic, unit)) return [];
  return [{ characteristic, value: parseDecimal(state), unit }];
}

function listRawWeatherValues(entity: EntityState, precipitation: number | null): RawValue[] {
  const { attributes } = entity;
  const rawValues: RawValue[] = [
    { characteristic: 'temp', value: attributes.temperature, unit: attributes.temperature_unit },
    { characteristic: 'humidity', value: attributes.humidity, unit: '%' },
  ];
  // An unavailable entity loses `wind_speed`, which must not count as a removed characteristic.
  if ('wind_speed' in attributes || isUnavailable(entity)) {
    const unit = attributes.wind_speed_unit;
    rawValues.push({ characteristic: 'wind', value: attributes.wind_speed, unit });
  }
  if (hasHourlyForecast(entity)) {
    const unit = attributes.precipitation_unit;
    rawValues.push({ characteristic: 'precipitation', value: precipitation, unit });
  }
  return rawValues;
}
