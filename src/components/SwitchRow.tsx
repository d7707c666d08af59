import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { useNativeControls } from './NativeControlsContext';
import { useTheme } from '../theme/useTheme';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { Switch } = useNativeControls();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.controlThumb}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // On iOS a Switch aligns itself to the start of its row.
  control: { alignSelf: 'center' },
});
