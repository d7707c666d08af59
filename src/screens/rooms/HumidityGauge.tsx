import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampToRange } from '../../domain/numbers';
import { isAboveTargetRh, TARGET_RH_RANGE, type Room } from '../../domain/room';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface HumidityGaugeProps {
  room: Room;
  rh: number;
}

const MARKER_SIZE = 16;

/** Shows `rh` against the room's target range. */
export function HumidityGauge({ room, rh }: HumidityGaugeProps): ReactNode {
  const { colors } = useTheme();
  const targetStart = getPositionPercent(room.targetRhMin);
  const targetWidth = getPositionPercent(room.targetRhMax) - targetStart;
  const markerColor = isAboveTargetRh(room, rh) ? colors.accent : colors.primary;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.neutralTint }]}>
      <View
        style={[
          styles.target,
          { left: `${targetStart}%`, width: `${targetWidth}%`, backgroundColor: colors.primary },
        ]}
      />
      <View
        style={[
          styles.marker,
          {
            left: `${getPositionPercent(rh)}%`,
            backgroundColor: markerColor,
            borderColor: colors.card,
          },
        ]}
      />
    </View>
  );
}

function getPositionPercent(rh: number): number {
  const { min, max } = TARGET_RH_RANGE;
  return ((clampToRange(rh, TARGET_RH_RANGE) - min) / (max - min)) * 100;
}

const styles = StyleSheet.create({
  track: { flex: 1, minWidth: 80, height: 6, borderRadius: RADIUS.full, justifyContent: 'center' },
  target: { position: 'absolute', height: '100%', borderRadius: RADIUS.full, opacity: 0.35 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 3,
  },
});
