import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from './Stack';
import { BORDER_WIDTH, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ScreenFooterProps {
  isTransparent?: boolean;
  children: ReactNode;
}

/** Pins the screen's main action above the home indicator and the keyboard. */
export function ScreenFooter({ isTransparent, children }: ScreenFooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Stack
      gap="sm"
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom + SPACING.sm, SPACING.lg) },
        !isTransparent && {
          backgroundColor: colors.card,
          borderColor: colors.border,
          borderTopWidth: BORDER_WIDTH,
        },
      ]}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
