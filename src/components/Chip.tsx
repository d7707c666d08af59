import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export type ChipVariant = 'filled' | 'tinted' | 'warning' | 'neutral' | 'dashed' | 'hero';

interface ChipProps {
  label: string;
  variant: ChipVariant;
  icon?: IconName;
}

const VARIANT_COLORS: Record<ChipVariant, { text: ColorName; fill?: ColorName }> = {
  filled: { text: 'onPrimary', fill: 'primary' },
  tinted: { text: 'primary', fill: 'primaryTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  neutral: { text: 'neutral', fill: 'neutralTint' },
  dashed: { text: 'neutral' },
  hero: { text: 'heroStart', fill: 'onHero' },
};

export function Chip({ label, variant, icon }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill } = VARIANT_COLORS[variant];
  return (
    <Stack
      isRow
      gap="xs"
      style={[
        styles.chip,
        fill
          ? { backgroundColor: colors[fill] }
          : [styles.dashed, { borderColor: colors.inputBorder }],
      ]}
    >
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text variant="captionBold" color={text} isTabular>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.chip, paddingHorizontal: 10, paddingVertical: 6, maxWidth: '100%' },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
