import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingPage, type StepProps } from './OnboardingPage';
import { Button } from '../../components/Button';
import { SensorsIllustration } from '../../components/illustrations/SensorsIllustration';
import { useAppState } from '../../store/StoreProvider';
import { FoundSensors } from '../smartHome/FoundSensors';
import { SyncFailureBanner } from '../smartHome/SyncFailureBanner';
import { useSmartHomeConnection } from '../smartHome/useSmartHomeConnection';
import { useSyncCaption } from '../smartHome/useSyncCaption';

export function SmartHomeStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const syncCaption = useSyncCaption();
  const isConnected = useAppState((state) => state.smartHome.isConnected);
  const { isConnecting, failure, requestConnection } = useSmartHomeConnection();
  const page = { ...step, Illustration: SensorsIllustration, overline: t('smartHome.title') };

  if (isConnected) {
    return (
      <OnboardingPage
        {...page}
        title={t('smartHome.connected')}
        message={syncCaption}
        result={<FoundSensors />}
      >
        <Button label={t('common.continue')} onPress={step.onNext} />
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage
      {...page}
      title={t('onboarding.smartHome.title')}
      message={t('onboarding.smartHome.message')}
      result={failure && <SyncFailureBanner status={failure} />}
    >
      <Button label={t('smartHome.connect')} isBusy={isConnecting} onPress={requestConnection} />
      <Button
        variant="plain"
        label={t('onboarding.smartHome.withoutSensors')}
        onPress={step.onNext}
      />
    </OnboardingPage>
  );
}
