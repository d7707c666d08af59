import { I18N_BY_LANGUAGE } from './i18n';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';
import type { TemperatureUnit } from '../domain/temperature';
import type { DeviceLocale } from '../platform/deviceLocale';

export type Formatter = NumberFormatter & TimeFormatter;

export function createFormatter(locale: DeviceLocale, unit: TemperatureUnit): Formatter {
  return {
    ...createNumberFormatter(locale.languageTag, unit),
    ...createTimeFormatter(locale, I18N_BY_LANGUAGE[locale.language].t),
  };
}

/** Joins the parts of a caption, and skips the absent ones. */
export function joinCaptionParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
