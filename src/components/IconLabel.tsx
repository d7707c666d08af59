import type { ReactNode } from 'react';
import type { Role } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color: ColorName;
  role?: Role;
}

export function IconLabel({ icon, label, color, role }: IconLabelProps): ReactNode {
  return (
    <Stack isRow gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text role={role} variant="captionBold" color={color}>
        {label}
      </Text>
    </Stack>
  );
}
