import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { COMPLETION_THRESHOLD_MIN } from '../../domain/sessions/ventilationSession';
import { formatMinutes } from '../../i18n/timeFormatter';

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

export function getShortSessionMessage(t: TFunction): string {
  return t('sessionLength.tooShort', { duration: formatMinutes(COMPLETION_THRESHOLD_MIN) });
}
