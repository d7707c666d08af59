import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type SwitchProps } from 'react-native';

import { RADIUS } from '../../src/theme/metrics';

/** react-native-web's own switch ignores `thumbColor` while it is on. */
export function Switch({
  value,
  onValueChange,
  trackColor,
  thumbColor,
  'aria-label': label,
}: SwitchProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange?.(!value)}
      style={[
        styles.track,
        {
          backgroundColor: trackColor?.[value ? 'true' : 'false'] ?? undefined,
          alignItems: value ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: RADIUS.full },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.full },
});
