import { useRef, type PointerEvent, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type RefreshControlProps } from 'react-native';

import { SPACING } from '../../src/theme/metrics';

const PULL_DISTANCE = 100;

/** react-native-web passes the scroll view as `children`. A drag down from its top refreshes. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const startYRef = useRef<number | null>(null);

  function startDrag({ clientY, currentTarget }: PointerEvent): void {
    const isAtTop = currentTarget.lastElementChild?.scrollTop === 0;
    startYRef.current = isAtTop ? clientY : null;
  }

  function finishDrag(endY = 0): void {
    if (startYRef.current !== null && endY - startYRef.current > PULL_DISTANCE) onRefresh?.();
  }

  return (
    <div
      onPointerDownCapture={startDrag}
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
