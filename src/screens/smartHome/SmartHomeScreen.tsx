import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectedHome } from './ConnectedHome';
import { SyncFailureBanner } from './SyncFailureBanner';
import { useSmartHomeConnection } from './useSmartHomeConnection';
import { Button } from '../../components/Button';
import { CenteredMessage } from '../../components/CenteredMessage';
import { SensorsIllustration } from '../../components/illustrations/SensorsIllustration';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StackHeader } from '../../components/StackHeader';
import { useAppState } from '../../store/StoreProvider';

export function SmartHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useAppState((state) => state.smartHome.isConnected);
  return (
    <Screen>
      <StackHeader title={t('smartHome.title')} />
      {isConnected ? <ConnectedHome /> : <ConnectionInvitation />}
    </Screen>
  );
}

function ConnectionInvitation(): ReactNode {
  const { t } = useTranslation();
  const { isConnecting, failure, requestConnection } = useSmartHomeConnection();
  return (
    <>
      <ScreenContent isCentered>
        <SensorsIllustration size={220} />
        <CenteredMessage
          title={t('onboarding.smartHome.title')}
          message={t('onboarding.smartHome.message')}
        />
      </ScreenContent>
      <ScreenFooter isTransparent>
        {failure && <SyncFailureBanner status={failure} />}
        <Button label={t('smartHome.connect')} isBusy={isConnecting} onPress={requestConnection} />
      </ScreenFooter>
    </>
  );
}
