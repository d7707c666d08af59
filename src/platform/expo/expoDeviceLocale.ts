import { getCalendars, getLocales } from 'expo-localization';

import { type DeviceLocale, type Language, LANGUAGES } from '../deviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ languageTag, temperatureUnit }] = locales;
  const [{ uses24hourClock }] = getCalendars();
  return {
    language: locales.map(({ languageCode }) => languageCode).find(isSupportedLanguage) ?? 'en',
    languageTag,
    uses24HourClock: uses24hourClock ?? true,
    temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  };
}

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
