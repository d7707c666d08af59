import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface LoadErrorBannerProps {
  onRetry: () => void;
}

export function LoadErrorBanner({ onRetry }: LoadErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      isAnnounced
      tone="danger"
      icon="alert-circle-outline"
      title={t('errors.loadTitle')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
