import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPointX, type TimeScale } from './chartScale';
import { Icon } from '../../components/Icon';
import type { ChartSeries } from '../../domain/history/chartSeries';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface SessionMarkersProps {
  series: ChartSeries;
  timeScale: TimeScale;
}

/** More icons than this would overlap, so the markers become dots. */
const MAX_ICON_COUNT = 8;

export function SessionMarkers({
  series: { points, sessionCount },
  timeScale,
}: SessionMarkersProps): ReactNode {
  const { colors } = useTheme();
  if (sessionCount === 0) return null;
  const hasIcons = sessionCount <= MAX_ICON_COUNT;
  const size = hasIcons ? 20 : 5;
  const markerStyle = { width: size, height: size, backgroundColor: colors.primary };
  return (
    <View style={[styles.row, { height: size }]}>
      {points.map(
        ({ startTime, hasSession }, index) =>
          hasSession && (
            <View
              key={startTime}
              testID="session-marker"
              style={[styles.marker, markerStyle, { left: getPointX(timeScale, index) - size / 2 }]}
            >
              {hasIcons && <Icon name="weather-windy" size={13} color="onPrimary" />}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.sm, marginBottom: -SPACING.sm, zIndex: 1 },
  marker: {
    position: 'absolute',
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
