import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushUpdates, pressControl } from './renderApp';
import type { Timestamp } from '../src/domain/time';

beforeEach(() => {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
});

export function getLastDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

export function confirmDialog(timestamp: Timestamp) {
  const event = { nativeEvent: { timestamp, utcOffset: 60 } };
  act(() => getLastDialog()?.onValueChange?.(event, new Date(timestamp)));
}

/** Opens the row named `label`, and uses the wheel on iOS or each dialog on Android. */
export async function selectTimestamp(label: string, timestamp: Timestamp) {
  await pressControl(label);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
  } else {
    if (getLastDialog()?.mode === 'date') confirmDialog(timestamp);
    confirmDialog(timestamp);
  }
  await flushUpdates();
}
