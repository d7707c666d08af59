import NativeSlider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampToRange, type NumberRange } from '../domain/numbers';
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

const THUMB_SIZE = 24;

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
    // On iOS the library's view forwards no VoiceOver gesture, so this view handles them.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(clampToRange(value + (actionName === 'increment' ? step : -step), range))
      }
    >
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        value={dragStartValue ?? value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        tapToSeek
        onSlidingStart={() => setDragStartValue(value)}
        onSlidingComplete={() => setDragStartValue(null)}
        onValueChange={(nextValue) => onChange(Math.round(nextValue))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.sliderTrack}
        thumbTintColor={colors.primary}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library styles only a wrapper. In a row, Android's thin control stretches to its height.
  slider: { height: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
