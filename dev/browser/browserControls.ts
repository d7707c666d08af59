import { TextInput } from 'react-native';

import { showAlert } from './AlertDialog';
import { DateTimePicker } from './DateTimePicker';
import { RefreshControl } from './RefreshControl';
import { Switch } from './Switch';
import type { NativeControls } from '../../src/components/NativeControlsContext';

export const BROWSER_CONTROLS: NativeControls = {
  BackHandler: { addEventListener: () => ({ remove: () => undefined }) },
  DateTimePicker,
  RefreshControl,
  SheetTextInput: TextInput,
  Switch,
  showAlert,
};
