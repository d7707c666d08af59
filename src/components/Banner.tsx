import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabeledAction;
  /** For the result of a user action, which a screen reader must speak without being moved. */
  isAnnounced?: boolean;
}

/** A longer label leaves too little width for the message beside it. */
const MAX_INLINE_LABEL_LENGTH = 11;

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  isAnnounced,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  useAnnouncement(isAnnounced ? [title, message].join('. ') : null);
  const isActionBelow = isNarrow || (action?.label.length ?? 0) > MAX_INLINE_LABEL_LENGTH;
  const actionButton = action && <TextButton {...action} color={tone} isUnderlined />;
  return (
    <Stack
      isRow
      style={[
        styles.banner,
        action && isActionBelow && styles.withActionBelow,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={22} color={tone} />
      <Stack isFlexible gap="none" style={styles.texts}>
        <Text variant="bodyBold" color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        )}
        {isActionBelow && actionButton}
      </Stack>
      {!isActionBelow && actionButton}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  withActionBelow: { paddingBottom: 0 },
  texts: { alignItems: 'flex-start' },
});
