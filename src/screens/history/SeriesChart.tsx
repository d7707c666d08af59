import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getValueY, VALUE_AXIS_WIDTH } from './chartScale';
import { SeriesLine, type SeriesLineProps } from './SeriesLine';
import { SessionMarkers } from './SessionMarkers';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { NumberRange } from '../../domain/numbers';
import { useFormatter } from '../../store/LocalizationProvider';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface SeriesChartProps extends SeriesLineProps {
  title: string;
  summaryText: string;
  targetRange?: NumberRange;
  hasSessionMarkers?: boolean;
}

export function SeriesChart({
  title,
  summaryText,
  targetRange,
  hasSessionMarkers,
  ...line
}: SeriesChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { series, timeScale, valueScale, plotHeight } = line;
  const spokenSummary = [
    title,
    t(`history.period.${series.range}`),
    summaryText,
    t('history.sessionCount', { count: series.sessionCount }),
  ].join(', ');

  function getY(value: number): number {
    return getValueY(valueScale, value, plotHeight);
  }

  return (
    <View accessible role="img" aria-label={spokenSummary}>
      <View style={styles.header}>
        <Stack isRow gap="sm">
          <View style={[styles.swatch, { backgroundColor: colors[line.color] }]} />
          <Text variant="bodyBold">{title}</Text>
        </Stack>
        <Text variant="caption" color="textSecondary">
          {summaryText}
        </Text>
      </View>
      {hasSessionMarkers && <SessionMarkers series={series} timeScale={timeScale} />}
      <View style={[styles.plot, { height: plotHeight }]}>
        {targetRange && (
          <View
            style={[
              styles.targetBand,
              {
                top: getY(targetRange.max),
                bottom: plotHeight - getY(targetRange.min),
                backgroundColor: colors.primaryTint,
              },
            ]}
          />
        )}
        {valueScale.ticks.map((tick) => (
          <View key={tick} style={[styles.tick, { top: getY(tick) }]}>
            <Text
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.tickLabel}
            >
              {formatNumber(tick)}
            </Text>
            <View style={[styles.gridLine, { backgroundColor: colors.border }]} />
          </View>
        ))}
        <SeriesLine {...line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.full },
  plot: { marginTop: SPACING.md, marginBottom: SPACING.sm },
  targetBand: { position: 'absolute', left: VALUE_AXIS_WIDTH, right: 0 },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -TEXT_STYLES.caption.lineHeight / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tickLabel: { minWidth: VALUE_AXIS_WIDTH },
  gridLine: { flex: 1, height: 1 },
});
