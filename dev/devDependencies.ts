import { Platform } from 'react-native';

import { bannerNotifier } from './browser/bannerNotifier';
import { memoryCredentialStore } from './browser/memoryCredentialStore';
import { devClock, fakeLocationSource, fakeSmartHome, fakeWeather } from './devFakes';
import { useDevState } from './devOptions';
import type { Database } from '../src/database/database';
import { NewerSchemaError } from '../src/database/migrateSchema';
import { MIGRATIONS } from '../src/database/migrations';
import type { DeviceLocale } from '../src/platform/deviceLocale';
import { secureCredentialStore } from '../src/platform/expo/secureCredentialStore';
import { createHomeAssistant } from '../src/platform/homeAssistant/homeAssistant';
import type { Notifier } from '../src/platform/notifier';
import { createReleaseDependencies } from '../src/releaseDependencies';
import type { Dependencies } from '../src/services/dependencies';

export const IS_BROWSER = Platform.OS === 'web';

const releaseDependencies = createReleaseDependencies();
const homeAssistant = createHomeAssistant(
  IS_BROWSER ? memoryCredentialStore : secureCredentialStore,
  devClock,
);

/** The release dependencies, with the fakes and browser stand-ins that the dev options select. */
export function createDevDependencies(): Dependencies {
  const { weatherMode, smartHome } = useDevState.getState();
  return {
    ...releaseDependencies,
    clock: devClock,
    database: injectFaults(releaseDependencies.database),
    weatherSource: weatherMode === 'none' ? null : fakeWeather,
    smartHome: smartHome === 'fake' ? fakeSmartHome : homeAssistant,
    ...(IS_BROWSER
      ? createBrowserStandIns()
      : { notifier: removeClockOffset(releaseDependencies.notifier) }),
  };
}

function createBrowserStandIns(): Partial<Dependencies> {
  return {
    notifier: bannerNotifier,
    locationSource: fakeLocationSource,
    getDeviceLocale: getBrowserLocale,
    systemSettings: {
      ...releaseDependencies.systemSettings,
      openAppSettings: async () => {
        useDevState.setState({ locationPrompt: 'granted', notificationPrompt: 'granted' });
      },
    },
  };
}

/** In a browser, expo-localization reports no clock format. */
function getBrowserLocale(): DeviceLocale {
  const locale = releaseDependencies.getDeviceLocale();
  const hourFormat = new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' });
  return { ...locale, uses24HourClock: !hourFormat.resolvedOptions().hour12 };
}

/** The operating system schedules by the real clock. */
function removeClockOffset(notifier: Notifier): Notifier {
  return {
    ...notifier,
    schedule: (id, at, title, body) =>
      notifier.schedule(id, at - useDevState.getState().clockOffsetMs, title, body),
  };
}

function injectFaults(database: Database): Database {
  return {
    ...database,
    runTransaction: async (task) => {
      const { databaseFault } = useDevState.getState();
      if (databaseFault === 'none') return database.runTransaction(task);
      if (databaseFault === 'newerSchema')
        throw new NewerSchemaError(MIGRATIONS.length + 1, MIGRATIONS.length);
      throw new Error(`Transaction failed because databaseFault is "${databaseFault}"`);
    },
  };
}
