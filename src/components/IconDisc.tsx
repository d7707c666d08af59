import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 88 }: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
