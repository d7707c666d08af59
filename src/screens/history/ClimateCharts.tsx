import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ChartCursor } from './ChartCursor';
import { ChartLegend } from './ChartLegend';
import { createTimeScale, createValueScale } from './chartScale';
import { SeriesChart } from './SeriesChart';
import { TimeAxis } from './TimeAxis';
import { Stack } from '../../components/Stack';
import type { ChartSeries, SeriesSummary } from '../../domain/history/chartSeries';
import type { NumberRange } from '../../domain/numbers';
import { convertFromCelsius, convertRangeFromCelsius } from '../../domain/temperature';
import { MINUS_SIGN } from '../../i18n/numberFormatter';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { BORDER_WIDTH, SPACING } from '../../theme/metrics';

interface ClimateChartsProps {
  series: ChartSeries;
  summary: NonNullable<ChartSeries['summary']>;
  targetRh: NumberRange;
}

/** The screen's gutter and the card's border and padding, on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.gutter + BORDER_WIDTH + SPACING.lg);

/** Two charts on one time axis: the chart library draws the gaps of a secondary line as zero. */
export function ClimateCharts({
  series,
  summary: { rh, tempC },
  targetRh,
}: ClimateChartsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatRh, formatTemperature, formatTemperatureValue } = useFormatter();
  const unit = useAppState((state) => state.settings.unit);
  const timeScale = createTimeScale(
    useSafeAreaFrame().width - HORIZONTAL_INSET,
    series.points.length,
  );
  // One point beyond the target range, so that both edges of its band are visible.
  const visibleRh = {
    min: Math.min(rh.min, targetRh.min - 1),
    max: Math.max(rh.max, targetRh.max + 1),
  };

  function formatSummary(
    { min, max, mean }: SeriesSummary,
    formatValue: (value: number) => string,
    formatWithUnit: (value: number) => string,
  ): string {
    if (formatValue(min) === formatValue(max)) return formatWithUnit(mean);
    const bounds = { min: formatValue(min), max: formatWithUnit(max) };
    // A dash between negative bounds would read as a sign.
    const range = bounds.min.startsWith(MINUS_SIGN)
      ? t('history.negativeRange', bounds)
      : `${bounds.min}–${bounds.max}`;
    return t('history.summary', { range, mean: formatValue(mean) });
  }

  return (
    <Stack gap="sm">
      <ChartCursor series={series} timeScale={timeScale}>
        <SeriesChart
          title={t('common.humidity')}
          summaryText={formatSummary(rh, formatNumber, formatRh)}
          color="primary"
          series={series}
          getValue={(climate) => climate.rh}
          timeScale={timeScale}
          valueScale={createValueScale(visibleRh, 5)}
          plotHeight={116}
          targetRange={targetRh}
          hasSessionMarkers
        />
        <SeriesChart
          title={t('common.temperature')}
          summaryText={formatSummary(tempC, formatTemperatureValue, formatTemperature)}
          color="temperatureLine"
          series={series}
          getValue={(climate) => convertFromCelsius(climate.tempC, unit)}
          timeScale={timeScale}
          valueScale={createValueScale(convertRangeFromCelsius(tempC, unit), 3)}
          plotHeight={72}
        />
      </ChartCursor>
      <TimeAxis series={series} timeScale={timeScale} />
      <ChartLegend targetRh={targetRh} sessionCount={series.sessionCount} />
    </Stack>
  );
}
