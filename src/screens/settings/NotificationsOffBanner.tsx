import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { enableNotifications } = useActions();
  const { runTask } = useTask();
  return (
    <Banner
      icon="bell-off-outline"
      title={t('notifications.offTitle')}
      message={t('notifications.offMessage')}
      action={{ label: t('notifications.turnOn'), onPress: () => runTask(enableNotifications) }}
    />
  );
}
