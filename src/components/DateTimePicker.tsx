import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Timestamp } from '../domain/time';
import { useAppState } from '../store/StoreProvider';

export interface DateTimePickerProps {
  label: string;
  mode: 'time' | 'datetime';
  value: Timestamp;
  maxValue?: Timestamp;
  onChange: (value: Timestamp) => void;
  /** Called when Android's dialog closes. The wheel on iOS stays until it is unmounted. */
  onClose: () => void;
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialogs {...props} /> : <IosWheel {...props} />;
}

function IosWheel({ label, mode, value, maxValue, onChange }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={new Date(value)}
      maximumDate={maxValue === undefined ? undefined : new Date(maxValue)}
      onValueChange={(_, date) => onChange(date.getTime())}
      style={styles.wheel}
    />
  );
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
function AndroidDialogs({
  mode,
  value,
  maxValue,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const is24Hour = useAppState((state) => state.locale.uses24HourClock);

  function openTimeDialog(initialDate: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initialDate,
      is24Hour,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_, date) => {
        onChange(date.getTime());
        onClose();
      },
    });
  }

  const openFirstDialog = useEffectEvent(() => {
    if (mode === 'time') return openTimeDialog(new Date(value));
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      maximumDate: maxValue === undefined ? undefined : new Date(maxValue),
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_, date) => openTimeDialog(date),
    });
  });

  useEffect(() => openFirstDialog(), []);
  return null;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
