import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { LabeledAction } from '../../components/TextButton';
import type { SyncFailure } from '../../domain/smartHome/smartHomeState';
import { getSyncText } from '../../i18n/syncText';
import { useAppState } from '../../store/StoreProvider';

interface SyncFailureBannerProps extends SyncFailure {
  action?: LabeledAction;
}

export function SyncFailureBanner({ status, action }: SyncFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const requiresCredentials = useAppState((state) => state.requiresHubCredentials);
  return (
    <Banner
      isAnnounced
      icon="home-alert-outline"
      action={action}
      {...getSyncText({ status }, requiresCredentials, t)}
    />
  );
}
