import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppState } from './StoreProvider';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { I18N_BY_LANGUAGE } from '../i18n/i18n';

interface LocalizationProviderProps {
  children: ReactNode;
}

const FormatterContext = createContext<Formatter | null>(null);

/** Provides texts and formats for the device's locale and the user's temperature unit. */
export function LocalizationProvider({ children }: LocalizationProviderProps): ReactNode {
  const locale = useAppState((state) => state.locale);
  const unit = useAppState((state) => state.settings.unit);
  const formatter = useMemo(() => createFormatter(locale, unit), [locale, unit]);
  return (
    <I18nextProvider i18n={I18N_BY_LANGUAGE[locale.language]}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('FormatterContext is null: the component is outside LocalizationProvider');
  }
  return formatter;
}
