import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityResults } from './CityResults';
import { CoordinatesSheet } from './CoordinatesSheet';
import { LocationFailureBanner } from './LocationFailureBanner';
import { useDeviceLocation } from './useDeviceLocation';
import { useLocationName } from './useLocationName';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { StackHeader } from '../../components/StackHeader';
import type { HomeLocation } from '../../domain/location';
import type { ScreenProps } from '../../navigation/routes';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

export function LocationScreen({ navigation }: ScreenProps<'Location'>): ReactNode {
  const { t } = useTranslation();
  const { setManualLocation } = useActions();
  const { runTask } = useTask();
  const locationName = useLocationName();
  const [query, setQuery] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeScreen(): void {
    setIsSheetOpen(false);
    // The user may have left while the position was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  function selectLocation(location: HomeLocation): void {
    void runTask(() => setManualLocation(location).then(closeScreen));
  }

  const { isLocating, failure, requestLocation } = useDeviceLocation(closeScreen);
  return (
    <Screen>
      <StackHeader title={t('location.title')} />
      <ScreenContent hasBottomInset>
        <TextField
          label={t('location.search')}
          hint={t('location.searchHint')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
        {query.trim() !== '' && <CityResults query={query} onSelect={selectLocation} />}
        {failure && <LocationFailureBanner failure={failure} />}
        <RowGroup>
          <ButtonRow
            icon="crosshairs-gps"
            title={t('location.useDevice')}
            subtitle={t(isLocating ? 'location.locating' : 'location.useDeviceHint')}
            isBusy={isLocating}
            onPress={requestLocation}
          />
          <ButtonRow
            icon="earth"
            title={t('location.enterCoordinates')}
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
        <Banner
          tone={locationName ? 'primary' : 'neutral'}
          icon="map-marker-outline"
          title={
            locationName ? t('location.current', { name: locationName }) : t('location.missing')
          }
          message={t('onboarding.location.message')}
        />
      </ScreenContent>
      {isSheetOpen && (
        <CoordinatesSheet onSubmit={selectLocation} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
