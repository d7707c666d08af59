import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findCursorIndex, getPointX, type TimeScale } from './chartScale';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ChartPoint, ChartSeries } from '../../domain/history/chartSeries';
import type { Timestamp } from '../../domain/time';
import { joinCaptionParts } from '../../i18n/formatter';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface ChartCursorProps {
  series: ChartSeries;
  timeScale: TimeScale;
  children: ReactNode;
}

interface PointReadoutProps extends ChartPoint {
  /** Shown for a long bucket, whose value is a mean. */
  endTime: Timestamp | undefined;
}

const DRAG_THRESHOLD = 8;
const CURSOR_HIT_DISTANCE = 12;

/**
 * Shows the values under a tap or a horizontal drag; a tap on the cursor hides them. One cursor
 * spans both charts, and moving it does not render them again.
 */
export function ChartCursor({
  series: { points, range },
  timeScale,
  children,
}: ChartCursorProps): ReactNode {
  const { colors } = useTheme();
  const [cursorX, setCursorX] = useState<number | null>(null);
  const dragGesture = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setCursorX(x));
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const isOnCursor = cursorX !== null && Math.abs(x - cursorX) <= CURSOR_HIT_DISTANCE;
      setCursorX(isOnCursor ? null : x);
    });
  const cursorIndex = cursorX === null ? -1 : findCursorIndex(timeScale, points, cursorX);
  const point = points[cursorIndex];

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View collapsable={false} style={styles.charts}>
        {children}
        {point && (
          <>
            <View
              style={[
                styles.line,
                { left: getPointX(timeScale, cursorIndex), backgroundColor: colors.text },
              ]}
            />
            <PointReadout
              {...point}
              endTime={range === '24h' ? undefined : points[cursorIndex + 1]?.startTime}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

function PointReadout({
  startTime,
  endTime,
  climate,
  isInterpolated,
}: PointReadoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayAndTime, formatRh, formatTemperature, formatTime } = useFormatter();
  const now = useAppState((state) => state.now);
  return (
    <Stack isRow gap="sm" style={[styles.readout, { backgroundColor: colors.toast }]}>
      <Text variant="caption" color="onHero">
        {formatDayAndTime(startTime, now)}
        {endTime !== undefined && `–${formatTime(endTime)}`}
      </Text>
      <Text variant="bodyBold" color="onHero">
        {climate && !isInterpolated
          ? joinCaptionParts(formatRh(climate.rh), formatTemperature(climate.tempC))
          : t('history.noValue')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  charts: { gap: SPACING.md },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  readout: {
    position: 'absolute',
    top: -SPACING.xs,
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
