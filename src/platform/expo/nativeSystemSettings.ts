import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../systemSettings';

const ANDROID_12_API_LEVEL = 31;

export const nativeSystemSettings: SystemSettings = {
  get hasExactAlarmSetting() {
    return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  },
  openAppSettings: () => Linking.openSettings(),
  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
