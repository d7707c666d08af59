import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { OutdoorValues } from './OutdoorValues';
import { WeatherArt } from './WeatherArt';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { HeroCard } from '../../components/HeroCard';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { isSnapshotStale } from '../../domain/outdoor';
import { useStackNavigation } from '../../navigation/routes';
import { selectIsOffline } from '../../store/selectors';
import { useAppState } from '../../store/StoreProvider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface OutdoorCardProps {
  onEnterReading: () => void;
}

export function OutdoorCard({ onEnterReading }: OutdoorCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const outdoor = useAppState((state) => state.outdoor);
  const now = useAppState((state) => state.now);
  const isOffline = useAppState(selectIsOffline);
  const isStale = outdoor !== null && isSnapshotStale(outdoor.fetchedAt, now);
  const isSubdued = isOffline || isStale;
  const needsReading = !outdoor || isSubdued;

  return (
    <HeroCard isSubdued={isSubdued}>
      <WeatherArt outdoor={needsReading ? null : outdoor} />
      <View>
        <Stack isRow style={styles.titleRow}>
          <Text role="heading" variant="overline" color="onHeroSecondary">
            {t('outdoor.title')}
          </Text>
          {isOffline && (
            <Chip variant="warning" icon="cloud-off-outline" label={t('outdoor.offline')} />
          )}
        </Stack>
        {outdoor ? (
          <OutdoorValues outdoor={outdoor} onEdit={needsReading ? null : onEnterReading} />
        ) : (
          <OutdoorPlaceholder />
        )}
      </View>
      {needsReading && (
        <Button
          variant="hero"
          isCompact
          icon="pencil-outline"
          label={t('outdoor.enterReading')}
          onPress={onEnterReading}
        />
      )}
      {!outdoor && (
        <View style={styles.sensorLink}>
          <TextButton
            color="onHeroSecondary"
            isUnderlined
            label={t('outdoor.linkSensor')}
            onPress={() => navigation.navigate('SmartHome')}
          />
        </View>
      )}
    </HeroCard>
  );
}

function OutdoorPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLoading = useAppState((state) => state.weatherStatus === 'pending');
  if (isLoading) {
    return (
      <Stack isRow style={styles.placeholder}>
        <ActivityIndicator aria-hidden color={colors.onHero} />
        <Text variant="titleMedium" color="onHero">
          {t('outdoor.loading')}
        </Text>
      </Stack>
    );
  }
  return (
    <Stack gap="xs" style={styles.placeholder}>
      <Text variant="titleMedium" color="onHero">
        {t('outdoor.emptyTitle')}
      </Text>
      <Text color="onHeroSecondary">{t('outdoor.emptyMessage')}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  placeholder: { minHeight: 72, paddingTop: SPACING.xs },
  sensorLink: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
