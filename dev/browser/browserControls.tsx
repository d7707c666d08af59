import { lightFormat } from 'date-fns/lightFormat';
import { useRef, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type RefreshControlProps,
  type SwitchProps,
} from 'react-native';

import { showAlert } from './AlertDialog';
import type { DateTimePickerProps } from '../../src/components/DateTimePicker';
import type { NativeControls } from '../../src/components/NativeControlsContext';
import { getLocalDate } from '../../src/domain/time';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../src/theme/metrics';
import { FONT_FAMILY } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

export const BROWSER_CONTROLS: NativeControls = {
  BackHandler: { addEventListener: () => ({ remove: () => undefined }) },
  DateTimePicker,
  RefreshControl,
  SheetTextInput: TextInput,
  Switch,
  showAlert,
};

const PULL_DISTANCE = 100;

function DateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isTimeOnly = mode === 'time';
  return (
    <input
      aria-label={label}
      type={isTimeOnly ? 'time' : 'datetime-local'}
      defaultValue={lightFormat(value, isTimeOnly ? 'HH:mm' : "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        const time = Date.parse(
          isTimeOnly ? `${getLocalDate(value)}T${target.value}` : target.value,
        );
        if (!Number.isNaN(time)) onChange(time);
      }}
      style={{
        marginBottom: SPACING.md,
        padding: SPACING.md,
        border: `${BORDER_WIDTH}px solid ${colors.inputBorder}`,
        borderRadius: RADIUS.tile,
        font: `16px ${FONT_FAMILY.bold}`,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        background: colors.card,
      }}
    />
  );
}

/** react-native-web passes the scroll view as `children`. A downward drag refreshes. */
function RefreshControl({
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

/** react-native-web's own switch ignores `thumbColor` while it is on. */
function Switch({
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
  spinner: { marginTop: SPACING.lg },
  track: { width: 51, padding: 2, borderRadius: RADIUS.full },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.full },
});
