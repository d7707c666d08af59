import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DevMenuPanel, type DevMenuProps } from './DevMenuPanel';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/useTheme';

/** A handle on the right edge of every screen, which opens the menu. */
export function DevMenu({ database }: DevMenuProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) {
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        <DevMenuPanel database={database} onClose={() => setIsOpen(false)} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Dev menu"
      onPress={() => setIsOpen(true)}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: colors.inputBorder }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SPACING.gutter,
    paddingRight: 2,
    alignItems: 'flex-end',
  },
  grip: { width: 4, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.full, opacity: 0.4 },
});
