import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingPage, type StepProps } from './OnboardingPage';
import { Button } from '../../components/Button';
import { WindowIllustration } from '../../components/illustrations/WindowIllustration';

export function PurposeStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      {...step}
      Illustration={WindowIllustration}
      overline={t('common.appName')}
      title={t('onboarding.purpose.title')}
      message={t('onboarding.purpose.message')}
    >
      <Button label={t('onboarding.purpose.action')} onPress={step.onNext} />
    </OnboardingPage>
  );
}
