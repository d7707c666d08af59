import type { NumberRange } from './numbers';
import type { TemperatureUnit } from './temperature';
import type { LocalDate, LocalTime } from './time';

export interface Settings {
  daylightOnly: boolean;
  quietStart: LocalTime;
  quietEnd: LocalTime;
  maxPerDay: number;
  cooldownMin: number;
  useDeviceLocation: boolean;
  /** The last position that the device reported. The background task reuses it. */
  deviceLat: number | null;
  deviceLon: number | null;
  deviceCityName: string | null;
  manualLat: number | null;
  manualLon: number | null;
  manualCityName: string | null;
  unit: TemperatureUnit;
  notifSentToday: number;
  notifDay: LocalDate | null;
}

export const MAX_PER_DAY_RANGE: NumberRange = { min: 1, max: 10 };
export const COOLDOWN_MIN_RANGE: NumberRange = { min: 30, max: 240 };

export const DEFAULT_SETTINGS: Settings = {
  daylightOnly: false,
  quietStart: '22:00',
  quietEnd: '07:00',
  maxPerDay: 4,
  cooldownMin: 90,
  useDeviceLocation: false,
  deviceLat: null,
  deviceLon: null,
  deviceCityName: null,
  manualLat: null,
  manualLon: null,
  manualCityName: null,
  unit: 'C',
  notifSentToday: 0,
  notifDay: null,
};
