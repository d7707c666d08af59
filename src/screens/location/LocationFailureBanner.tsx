import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { LocationFailure } from '../../domain/location';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

interface LocationFailureBannerProps {
  failure: LocationFailure;
}

export function LocationFailureBanner({ failure }: LocationFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useActions();
  const { runTask } = useTask();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => runTask(openAppSettings),
  };
  return (
    <Banner
      isAnnounced
      icon="map-marker-off-outline"
      title={t(`location.${failure}.title`)}
      message={t(`location.${failure}.message`)}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
