import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { Tone } from '../theme/colors';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Replaces the outline with a tinted fill, for a button inside a field or card. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        tone
          ? { backgroundColor: colors[`${tone}Tint`] }
          : { borderWidth: BORDER_WIDTH, borderColor: colors.border },
      ]}
    >
      <Icon name={icon} size={22} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
