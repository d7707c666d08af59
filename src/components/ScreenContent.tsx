import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryTransition } from './EntryTransition';
import { SPACING } from '../theme/metrics';

interface ScreenContentProps {
  /** No footer or tab bar follows, so the content must clear the home indicator itself. */
  hasBottomInset?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

export function ScreenContent({
  hasBottomInset,
  isCentered,
  children,
}: ScreenContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (hasBottomInset ? insets.bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isCentered && styles.centered, { paddingBottom }]}
    >
      <EntryTransition style={styles.content}>{children}</EntryTransition>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg },
  centered: { justifyContent: 'center' },
  content: { gap: SPACING.md },
});
