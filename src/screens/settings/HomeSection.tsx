import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from './useSettings';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TEMPERATURE_UNITS } from '../../domain/temperature';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreProvider';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useLocationName } from '../location/useLocationName';
import { ResyncRow } from '../smartHome/ResyncRow';
import { useSyncCaption } from '../smartHome/useSyncCaption';

export function HomeSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { settings, saveSettings } = useSettings();
  const locationName = useLocationName();
  const syncCaption = useSyncCaption();
  const isConnected = useAppState((state) => state.smartHome.isConnected);
  return (
    <Section title={t('settings.home')}>
      <RowGroup>
        <ButtonRow
          icon="map-marker-outline"
          title={t('location.title')}
          value={locationName ?? t('location.notSet')}
          onPress={() => navigation.navigate('Location')}
        />
        <ListRow
          icon="thermometer"
          title={t('settings.unit')}
          trailing={
            <View style={styles.unitControl}>
              <SegmentedControl
                label={t('settings.unit')}
                options={TEMPERATURE_UNITS}
                selectedOption={settings.unit}
                getOptionLabel={(unit) => `°${unit}`}
                onChange={(unit) => saveSettings({ unit })}
              />
            </View>
          }
        />
        <ButtonRow
          icon="home-automation"
          title={t('smartHome.title')}
          subtitle={syncCaption}
          onPress={() => navigation.navigate('SmartHome')}
        />
        {isConnected && <ResyncRow />}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: TEMPERATURE_UNITS.length * MIN_TOUCH_SIZE },
});
