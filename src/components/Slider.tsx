import NativeSlider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NumberRange } from '../domain/numbers';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit, for screen readers. */
  valueText: string;
  range: NumberRange;
  step?: number;
  onChange: (value: number) => void;
}

/** `onChange` reports every step, because a screen reader adjusts a slider without a release. */
export function Slider({
  label,
  value,
  valueText,
  range,
  step = 1,
  onChange,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  // A `value` that follows the finger arrives late, and would pull the native thumb back.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={dragStartValue ?? value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      tapToSeek
      onSlidingStart={() => setDragStartValue(value)}
      onSlidingComplete={() => setDragStartValue(null)}
      onValueChange={(nextValue) => onChange(Math.round(nextValue))}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
