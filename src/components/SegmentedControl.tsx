import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface SegmentedControlProps<Option extends string | number> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  selectedOption,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Option>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralTint }]}
    >
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                variant="bodyBold"
                color={isSelected ? 'onPrimary' : 'neutral'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {getOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.tile },
  segment: { flex: 1, height: MIN_TOUCH_SIZE, padding: 3 },
  fill: {
    flex: 1,
    borderRadius: RADIUS.tile - 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
