import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ButtonRow } from './ButtonRow';
import type { DateTimePickerProps } from './DateTimePicker';
import type { IconName } from './Icon';
import { useNativeControls } from './NativeControlsContext';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'onClose'> {
  icon: IconName;
  valueText: string;
}

export function DateTimeRow({ icon, valueText, ...picker }: DateTimeRowProps): ReactNode {
  const { DateTimePicker } = useNativeControls();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View>
      <ButtonRow icon={icon} title={picker.label} value={valueText} onPress={togglePicker} />
      {isPickerOpen && <DateTimePicker {...picker} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}
