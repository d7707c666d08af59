import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

type ButtonVariant = 'filled' | 'outlined' | 'plain' | 'muted' | 'danger' | 'hero';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  filled: { text: 'onPrimary', fill: 'primary' },
  outlined: { text: 'primary', border: 'primary' },
  plain: { text: 'primary' },
  muted: { text: 'textSecondary' },
  danger: { text: 'danger' },
  hero: { text: 'onHero', fill: 'heroOverlay', border: 'heroDivider' },
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isCompact,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: BORDER_WIDTH },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text variant={isCompact ? 'bodyBold' : 'titleSmall'} color={text} isCentered>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.tile,
    paddingHorizontal: SPACING.sm,
  },
});
