import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingPage, type StepProps } from './OnboardingPage';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LocationIllustration } from '../../components/illustrations/LocationIllustration';
import { useStackNavigation } from '../../navigation/routes';
import { LocationFailureBanner } from '../location/LocationFailureBanner';
import { useDeviceLocation } from '../location/useDeviceLocation';
import { useLocationName } from '../location/useLocationName';

export function LocationStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const locationName = useLocationName();
  const { isLocating, failure, requestLocation } = useDeviceLocation(step.onNext);
  const [hasOpenedSearch, setHasOpenedSearch] = useState(false);
  const page = {
    ...step,
    Illustration: LocationIllustration,
    overline: t('location.title'),
    title: t('onboarding.location.title'),
    message: t('onboarding.location.message'),
  };

  function openCitySearch(): void {
    setHasOpenedSearch(true);
    navigation.navigate('Location');
  }

  if (hasOpenedSearch && locationName) {
    return (
      <OnboardingPage
        {...page}
        result={
          <Banner
            tone="primary"
            icon="check-circle"
            title={t('location.current', { name: locationName })}
          />
        }
      >
        <Button label={t('common.continue')} onPress={step.onNext} />
      </OnboardingPage>
    );
  }
  if (failure) {
    return (
      <OnboardingPage {...page} result={<LocationFailureBanner failure={failure} />}>
        <Button label={t('onboarding.location.city')} onPress={openCitySearch} />
        <Button variant="plain" label={t('common.retry')} onPress={requestLocation} />
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage {...page}>
      <Button
        label={t(isLocating ? 'location.locating' : 'onboarding.location.action')}
        isBusy={isLocating}
        onPress={requestLocation}
      />
      <Button
        variant="plain"
        label={t('onboarding.location.cityInstead')}
        onPress={openCitySearch}
      />
    </OnboardingPage>
  );
}
