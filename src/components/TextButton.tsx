import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabeledAction {
  color?: ColorName;
  /** For a button in the same colour as the text around it. */
  isUnderlined?: boolean;
}

/** An inline action without padding, so that its label aligns with the surrounding content. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
  isUnderlined,
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="bodyBold" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
