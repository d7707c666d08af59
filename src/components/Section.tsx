import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface SectionProps {
  title: string;
  /** A value at the end of the title line. */
  detail?: string;
  action?: LabeledAction;
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.header}>
        <Stack isRow gap="xs" style={styles.title}>
          <Text role="heading" variant="overline">
            {title}
          </Text>
          <View style={[styles.dot, { backgroundColor: colors.primary }]} />
        </Stack>
        {detail !== undefined && (
          <Text variant="bodyBold" color="primary">
            {detail}
          </Text>
        )}
        {action && <TextButton {...action} />}
      </View>
      <Stack>{children}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  title: { maxWidth: '100%', paddingVertical: SPACING.xs },
  dot: { width: 5, height: 5, borderRadius: RADIUS.full },
});
