import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { getRowLabel, ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...row }: RadioRowProps): ReactNode {
  const indicator = isSelected ? (
    <Icon name="check-circle" size={24} color="primary" />
  ) : (
    <Icon name="circle-outline" size={24} color="inputBorder" />
  );
  return (
    <Touchable
      isLarge
      role="radio"
      aria-checked={isSelected}
      aria-label={getRowLabel(row)}
      onPress={onPress}
    >
      <ListRow {...row} trailing={indicator} />
    </Touchable>
  );
}
