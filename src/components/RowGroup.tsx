import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { Card } from './Card';
import { useTheme } from '../theme/useTheme';

interface RowGroupProps {
  role?: Role;
  children: ReactNode;
}

/** A card with a divider between its rows. */
export function RowGroup({ role, children }: RowGroupProps): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card role={role} style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  divided: { borderTopWidth: 1 },
});
