import type { ReactNode } from 'react';

import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../theme/typography';

interface MeasurementProps {
  value: string;
  unit: string;
  variant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
}

/** A large number with a small unit. */
export function Measurement({
  value,
  unit,
  variant = 'titleMedium',
  color,
  unitColor = 'textSecondary',
}: MeasurementProps): ReactNode {
  return (
    <Text variant={variant} color={color}>
      {value}
      <Text
        variant={variant === 'display' ? 'titleLarge' : 'captionBold'}
        color={unitColor}
        // Android applies the last span's lineHeight to the whole line, which would clip `value`.
        style={{ lineHeight: TEXT_STYLES[variant].lineHeight }}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
      >
        {` ${unit}`}
      </Text>
    </Text>
  );
}
