import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from './StoreProvider';

/** Returns the handler for a failed user action, which logs the error and shows a toast. */
export function useErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { logError, showToast } = useActions();
  return useCallback(
    (error) => {
      logError('User action', error);
      showToast({
        kind: 'error',
        title: t('errors.actionTitle'),
        message: t('errors.actionMessage'),
      });
    },
    [logError, showToast, t],
  );
}
