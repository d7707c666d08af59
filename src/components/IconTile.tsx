import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={isLarge ? 24 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  large: { width: 44, height: 44, borderRadius: RADIUS.tile },
});
