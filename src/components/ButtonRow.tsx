import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { getRowLabel, ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ButtonRowProps extends Omit<ListRowProps, 'trailing'> {
  onPress: () => void;
  /** False for a row that acts in place instead of opening a screen or sheet. */
  hasChevron?: boolean;
  isBusy?: boolean;
}

export function ButtonRow({
  onPress,
  hasChevron = true,
  isBusy,
  ...row
}: ButtonRowProps): ReactNode {
  const { colors } = useTheme();
  const chevron = hasChevron && (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color="textSecondary" />
    </View>
  );
  return (
    <Touchable isLarge aria-label={getRowLabel(row)} aria-busy={isBusy} onPress={onPress}>
      <ListRow
        {...row}
        trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : chevron}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
