import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSection } from './DataSection';
import { HomeSection } from './HomeSection';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { NotificationsSection } from './NotificationsSection';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../store/StoreProvider';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const permission = useAppState((state) => state.notificationPermission);
  return (
    <Screen>
      <TabHeader overline={t('common.appName')} title={t('tabs.settings')} />
      <ScreenContent>
        {permission !== null && permission !== 'granted' && <NotificationsOffBanner />}
        <NotificationsSection />
        <HomeSection />
        <DataSection />
      </ScreenContent>
    </Screen>
  );
}
