import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Lays the children out side by side, vertically centred. */
  isRow?: boolean;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Stack({ gap = 'md', isRow, isFlexible, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[{ gap: SPACING[gap] }, isRow && styles.row, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});
