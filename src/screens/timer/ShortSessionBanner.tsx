import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getShortSessionMessage } from '../../i18n/sessionText';

export function ShortSessionBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      isAnnounced
      icon="timer-alert-outline"
      title={t('timer.tooShortTitle')}
      message={getShortSessionMessage(t)}
    />
  );
}
