import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { NumberRange } from '../../domain/numbers';
import { useFormatter } from '../../store/LocalizationProvider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface ChartLegendProps {
  targetRh: NumberRange;
  sessionCount: number;
}

export function ChartLegend({ targetRh, sessionCount }: ChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRhRange } = useFormatter();
  return (
    <View style={[styles.legend, { borderColor: colors.border }]}>
      <Stack isRow gap="sm">
        <View
          style={[
            styles.swatch,
            { backgroundColor: colors.primaryTint, borderColor: colors.primary },
          ]}
        />
        <Text variant="caption" color="textSecondary">
          {t('history.target', { range: formatRhRange(targetRh) })}
        </Text>
      </Stack>
      <Stack isRow gap="xs">
        <Icon name="weather-windy" size={16} color="primary" />
        <Text variant="caption" color="textSecondary">
          {t('history.sessionCount', { count: sessionCount })}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    borderTopWidth: 1,
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
  },
  swatch: { width: 16, height: 10, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth },
});
