import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem as LineDataItem } from 'react-native-gifted-charts';

import { PLOT_PADDING, VALUE_AXIS_WIDTH, type TimeScale, type ValueScale } from './chartScale';
import type { ChartPoint, ChartSeries } from '../../domain/history/chartSeries';
import type { Climate } from '../../domain/psychrometrics';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export interface SeriesLineProps {
  series: ChartSeries;
  getValue: (climate: Climate) => number;
  color: ColorName;
  timeScale: TimeScale;
  valueScale: ValueScale;
  plotHeight: number;
}

/** Room for a dot at the maximum, which the library draws `yAxisExtraHeight` − 1 below its top. */
const HEADROOM = 10;

/** More session lines than this would hide the data. */
const MAX_SESSION_LINE_COUNT = 21;

export function SeriesLine({
  series: { points, range, sessionCount },
  getValue,
  color,
  timeScale,
  valueScale,
  plotHeight,
}: SeriesLineProps): ReactNode {
  const { colors } = useTheme();
  const data = points.map(({ climate, hasSession }, index): LineDataItem => ({
    // The offset keeps negative temperatures above the library's zero line. `undefined` is a gap.
    value: climate ? getValue(climate) - valueScale.min : undefined,
    hideDataPoint: !isSegmentEnd(points, index),
    showVerticalLine: hasSession && sessionCount <= MAX_SESSION_LINE_COUNT,
  }));
  return (
    <View style={styles.container}>
      <LineChart
        data={data}
        interpolateMissingValues={false}
        maxValue={valueScale.max - valueScale.min}
        height={plotHeight}
        width={timeScale.plotWidth}
        spacing={timeScale.spacing}
        initialSpacing={PLOT_PADDING}
        endSpacing={PLOT_PADDING}
        color={colors[color]}
        thickness={range === '24h' ? 2.5 : 1.75}
        strokeLinecap="round"
        dataPointsColor={colors[color]}
        dataPointsRadius={4}
        verticalLinesColor={colors.inputBorder}
        verticalLinesThickness={1}
        verticalLinesStrokeDashArray={[3, 3]}
        hideAxesAndRules
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={HEADROOM + 1}
        disableScroll
      />
    </View>
  );
}

/** A dot ends each line segment, which also makes an isolated reading visible. */
function isSegmentEnd(points: ChartPoint[], index: number): boolean {
  return Boolean(points[index]?.climate) && !points[index + 1]?.climate;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: -HEADROOM,
    left: VALUE_AXIS_WIDTH,
    right: 0,
    pointerEvents: 'none',
  },
});
