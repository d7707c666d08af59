import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from './Stack';
import { BORDER_WIDTH, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface HeaderBarProps {
  children: ReactNode;
}

export function HeaderBar({ children }: HeaderBarProps): ReactNode {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <Stack
      isRow
      style={[styles.bar, { paddingTop, backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    borderBottomWidth: BORDER_WIDTH,
  },
});
