import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingPage, type StepProps } from './OnboardingPage';
import { Button } from '../../components/Button';
import { NotificationsIllustration } from '../../components/illustrations/NotificationsIllustration';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';
import { NotificationsOffBanner } from '../settings/NotificationsOffBanner';

export function NotificationsStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const { requestNotificationPermission } = useActions();
  const { runTask } = useTask();
  const isGranted = useAppState((state) => state.notificationPermission === 'granted');
  const [wasDeclined, setWasDeclined] = useState(false);

  async function requestPermission(): Promise<void> {
    if ((await requestNotificationPermission()) === 'granted') step.onNext();
    else setWasDeclined(true);
  }

  return (
    <OnboardingPage
      {...step}
      Illustration={NotificationsIllustration}
      overline={t('onboarding.notifications.overline')}
      title={t('onboarding.notifications.title')}
      message={t('onboarding.notifications.message')}
      result={wasDeclined && !isGranted && <NotificationsOffBanner />}
    >
      {wasDeclined ? (
        <Button label={t('common.continue')} onPress={step.onNext} />
      ) : (
        <Button
          label={t('onboarding.notifications.action')}
          onPress={() => runTask(requestPermission)}
        />
      )}
    </OnboardingPage>
  );
}
