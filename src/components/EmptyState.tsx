import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CenteredMessage } from './CenteredMessage';
import { Stack } from './Stack';
import { SPACING } from '../theme/metrics';

interface EmptyStateProps {
  graphic: ReactNode;
  title: string;
  message: string;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({ graphic, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Stack style={styles.container}>
      {graphic && <View style={styles.graphic}>{graphic}</View>}
      <CenteredMessage title={title} message={message} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
  graphic: { alignItems: 'center', marginTop: SPACING.lg },
});
