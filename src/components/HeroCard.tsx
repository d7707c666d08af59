import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface HeroCardProps {
  isSubdued?: boolean;
  children: ReactNode;
}

export function HeroCard({ isSubdued, children }: HeroCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={
        isSubdued
          ? [colors.subduedHeroStart, colors.subduedHeroEnd]
          : [colors.heroStart, colors.heroEnd]
      }
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.hero,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 18,
    gap: SPACING.md,
    overflow: 'hidden',
  },
});
