import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroStatistics } from '../../components/HeroStatistics';
import { Icon } from '../../components/Icon';
import { Measurement } from '../../components/Measurement';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { OutdoorSnapshot } from '../../domain/outdoor';
import { calculateAbsoluteHumidity } from '../../domain/psychrometrics';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface OutdoorValuesProps {
  outdoor: OutdoorSnapshot;
  /** null hides the edit button. */
  onEdit: (() => void) | null;
}

export function OutdoorValues({ outdoor, onEdit }: OutdoorValuesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const now = useAppState((state) => state.now);
  const { tempC, rh, windKmh, precipMm, source, fetchedAt } = outdoor;
  return (
    <View>
      <Measurement
        variant="display"
        value={formatter.formatTemperatureValue(tempC, 0)}
        unit={formatter.temperatureSymbol}
        color="onHero"
        unitColor="onHero"
      />
      <Stack isRow gap="none" style={styles.sourceRow}>
        <Text variant="caption" color="onHeroSecondary">
          {t(`outdoor.source.${source}`, { age: formatter.formatAge(fetchedAt, now) })}
        </Text>
        {onEdit && (
          <Touchable
            aria-label={t('outdoor.enterReading')}
            onPress={onEdit}
            style={styles.editButton}
          >
            <View style={[styles.editIcon, { backgroundColor: colors.heroDivider }]}>
              <Icon name="pencil-outline" size={16} color="onHero" />
            </View>
          </Touchable>
        )}
      </Stack>
      <HeroStatistics
        statistics={[
          { label: t('common.humidity'), value: formatter.formatRh(rh) },
          {
            label: t('common.absoluteHumidity'),
            value: formatter.formatAbsHum(calculateAbsoluteHumidity(outdoor)),
          },
          {
            label: t('outdoor.wind'),
            value: windKmh === null ? null : formatter.formatQuantity(windKmh, 'km/h'),
          },
          {
            label: t('outdoor.rain'),
            value:
              precipMm === null
                ? null
                : formatter.formatQuantity(precipMm, 'mm', precipMm > 0 ? 1 : 0),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sourceRow: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.sm },
  editButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  editIcon: { padding: 6, borderRadius: RADIUS.full },
});
