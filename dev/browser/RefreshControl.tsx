import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type RefreshControlProps } from 'react-native';

import { SPACING } from '../../src/theme/metrics';

const PULL_DISTANCE = 100;

/** react-native-web passes the scroll view as `children`. A downward drag refreshes. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const startYRef = useRef(0);

  function finishDrag(endY = 0): void {
    if (endY - startYRef.current > PULL_DISTANCE) onRefresh?.();
  }

  return (
    <div
      onPointerDownCapture={({ clientY }) => (startYRef.current = clientY)}
      onMouseUpCapture={({ clientY }) => finishDrag(clientY)}
      onTouchEndCapture={({ changedTouches }) => finishDrag(changedTouches[0]?.clientY)}
      style={{
        display: 'flex',
        flex: 1,
        flexDirection: 'column',
        minHeight: 0,
        userSelect: 'none',
      }}
    >
      {refreshing && <ActivityIndicator color={tintColor} style={styles.spinner} />}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: SPACING.lg },
});
