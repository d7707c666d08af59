import { randomUUID } from 'node:crypto';

import { NOW } from './builders';
import { createFakeClock } from './fakeClock';
import { createFakeFlagStore } from './fakeFlagStore';
import { createFakeNotifier } from './fakeNotifier';
import { openNodeConnection } from './nodeConnection';
import { createFakeLocationSource } from '../dev/fakeLocationSource';
import { createFakeSmartHome } from '../dev/fakeSmartHome';
import { createFakeWeather } from '../dev/fakeWeather';
import { createDatabase } from '../src/database/database';
import type { DeviceLocale } from '../src/platform/deviceLocale';
import type { HapticFeedback } from '../src/platform/haptics';
import type { Dependencies } from '../src/services/dependencies';

export const BRITISH_LOCALE: DeviceLocale = {
  language: 'en',
  languageTag: 'en-GB',
  uses24HourClock: true,
  temperatureUnit: 'C',
};
export const GERMAN_LOCALE: DeviceLocale = {
  ...BRITISH_LOCALE,
  language: 'de',
  languageTag: 'de-DE',
};
export const US_LOCALE: DeviceLocale = {
  language: 'en',
  languageTag: 'en-US',
  uses24HourClock: false,
  temperatureUnit: 'F',
};

export type TestDependencies = ReturnType<typeof createTestDependencies>;

/** An empty in-memory database and recording fakes, at `NOW`, with onboarding completed. */
export function createTestDependencies() {
  const connection = openNodeConnection();
  const clock = createFakeClock(NOW);
  const loggedErrors: { operation: string; error: unknown }[] = [];
  const playedHaptics: HapticFeedback[] = [];
  const openedSettingsPages: string[] = [];
  const dependencies = {
    database: createDatabase(async () => connection),
    flagStore: createFakeFlagStore(['onboardingCompleted']),
    clock,
    logger: { logError: (operation, error) => void loggedErrors.push({ operation, error }) },
    notifier: createFakeNotifier(),
    smartHome: createFakeSmartHome(clock),
    weatherSource: createFakeWeather(clock),
    locationSource: createFakeLocationSource(),
    haptics: { playFeedback: async (feedback) => void playedHaptics.push(feedback) },
    systemSettings: {
      hasExactAlarmSetting: false,
      openAppSettings: async () => void openedSettingsPages.push('app'),
      openExactAlarmSettings: async () => void openedSettingsPages.push('exactAlarm'),
    },
    createId: (): string => randomUUID(),
    getDeviceLocale: () => BRITISH_LOCALE,
  } satisfies Dependencies;
  return { ...dependencies, connection, loggedErrors, playedHaptics, openedSettingsPages };
}
