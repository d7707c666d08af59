import { Linking, Platform } from 'react-native';

import { nativeSystemSettings } from './nativeSystemSettings';

describe('nativeSystemSettings', () => {
  it('has no exact alarm setting at platform version 30', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    expect(nativeSystemSettings.hasExactAlarmSetting).toBe(false);
  });

  it('has the exact alarm setting at platform version 31 on Android only', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    expect(nativeSystemSettings.hasExactAlarmSetting).toBe(
      Platform.select({ ios: false, android: true }),
    );
  });

  it('opens the settings page of the app', async () => {
    await nativeSystemSettings.openAppSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('sends the intent of the exact alarm page', async () => {
    await nativeSystemSettings.openExactAlarmSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });
});
