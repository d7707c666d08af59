import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type RefAttributes } from 'react';
import {
  Alert,
  BackHandler,
  RefreshControl,
  Switch,
  type AlertButton,
  type RefreshControlProps,
  type SwitchProps,
  type TextInput,
  type TextInputProps,
} from 'react-native';

import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';

/** The controls that only a phone provides. An entry point may supply its own. */
export interface NativeControls {
  BackHandler: Pick<typeof BackHandler, 'addEventListener'>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
  Switch: ComponentType<SwitchProps>;
  showAlert: (title: string, message: string, buttons: AlertButton[]) => void;
}

export const NativeControlsContext = createContext<NativeControls>({
  BackHandler,
  DateTimePicker,
  RefreshControl,
  // The library types the ref as gesture-handler's TextInput, which wraps React Native's.
  SheetTextInput: BottomSheetTextInput as NativeControls['SheetTextInput'],
  Switch,
  showAlert: (title, message, buttons) =>
    Alert.alert(title, message, buttons, { cancelable: true }),
});

export function useNativeControls(): NativeControls {
  return useContext(NativeControlsContext);
}
