import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  fraction: number;
  color?: ColorName;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.neutralTint }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full, overflow: 'hidden' },
});
