import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';

interface HeroStatisticsProps {
  /** A statistic with a null value is omitted. */
  statistics: { label: string; value: string | null }[];
}

export function HeroStatistics({ statistics }: HeroStatisticsProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.row, { borderColor: colors.heroDivider }]}>
      {statistics
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.statistic, isNarrow && statistics.length > 2 && styles.halfWidth]}
          >
            <Text variant="titleSmall" color="onHero">
              {value}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    borderTopWidth: 1,
    paddingTop: SPACING.md,
  },
  statistic: { flexGrow: 1, maxWidth: '100%' },
  halfWidth: { flexBasis: '45%' },
});
