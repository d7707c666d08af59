import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function Card({ isHighlighted, onPress, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.primary : colors.border;
  const cardStyle = [styles.card, { backgroundColor: colors.card, borderColor }, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return <Touchable isLarge onPress={onPress} style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    gap: SPACING.md,
  },
});
