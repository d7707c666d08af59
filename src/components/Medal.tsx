import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../theme/useTheme';

interface MedalProps {
  icon: IconName;
  size: number;
}

export function Medal({ icon, size }: MedalProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.badgeStart, colors.badgeEnd]}
      style={[styles.medal, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon name={icon} size={size * 0.55} color="onHero" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
});
