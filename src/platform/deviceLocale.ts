import type { TemperatureUnit } from '../domain/temperature';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface DeviceLocale {
  /** The first of the user's languages that the app has, otherwise English. */
  language: Language;
  /** The BCP 47 tag that formats numbers and dates. */
  languageTag: string;
  uses24HourClock: boolean;
  temperatureUnit: TemperatureUnit;
}
