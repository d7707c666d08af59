import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';

interface GridProps {
  /** Halved at very large text sizes. */
  columnCount: number;
  gap?: keyof typeof SPACING;
  role?: Role;
  children: ReactNode;
}

export function Grid({ columnCount, gap = 'sm', role, children }: GridProps): ReactNode {
  const { hasLargeText } = useLayout();
  const visibleColumnCount = hasLargeText ? Math.floor(columnCount / 2) : columnCount;
  const padding = SPACING[gap] / 2;
  // Rounded down, because three times 33.3… % can exceed the row and wrap the last cell.
  const width = `${Math.floor(10_000 / visibleColumnCount) / 100}%` as const;
  return (
    <View role={role} style={[styles.grid, { margin: -padding }]}>
      {Children.map(children, (child) => (
        <View style={{ width, padding }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
