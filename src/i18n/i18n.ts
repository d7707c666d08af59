// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import type { Translation } from './translation';
import type { Language } from '../platform/deviceLocale';

export const I18N_BY_LANGUAGE: Record<Language, I18n> = {
  en: createI18n('en', en),
  de: createI18n('de', de),
};

function createI18n(language: Language, translation: Translation): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // The output is native text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
