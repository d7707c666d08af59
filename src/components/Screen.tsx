import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/useTheme';

interface ScreenProps {
  /** The screen has no header, so it must clear the status bar itself. */
  hasTopInset?: boolean;
  children?: ReactNode;
}

/** The root of a screen. Android is edge-to-edge, so it needs keyboard padding just as iOS does. */
export function Screen({ hasTopInset, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = hasTopInset ? insets.top : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop, backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
