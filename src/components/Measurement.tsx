import type { ReactNode } from 'react';

import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';

interface MeasurementProps {
  value: string;
  unit: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A large number with a small unit. */
export function Measurement({
  value,
  unit,
  variant = 'titleMedium',
  color,
}: MeasurementProps): ReactNode {
  return (
    <Text variant={variant} color={color}>
      {value}
      <Text variant="captionBold" color="textSecondary">{` ${unit}`}</Text>
    </Text>
  );
}
