import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { SPACING } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';

interface CenteredMessageProps {
  overline?: string;
  title: string;
  titleVariant?: TextVariant;
  message: string;
}

export function CenteredMessage({
  overline,
  title,
  titleVariant = 'titleLarge',
  message,
}: CenteredMessageProps): ReactNode {
  return (
    <Stack gap="sm" style={styles.container}>
      {overline !== undefined && (
        <Text variant="overline" color="primary" isCentered>
          {overline}
        </Text>
      )}
      <Text role="heading" variant={titleVariant} isCentered>
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" isCentered>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
});
