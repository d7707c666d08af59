import { createSettingsState, type ActionContext } from './appState';
import { refreshOutdoor } from './refreshSources';
import { commitChange, logRejection } from './reloadState';
import type { HomeLocation, LocationResult } from '../domain/location';
import type { Settings } from '../domain/settings';
import { enableDeviceLocation, setManualLocation } from '../services/location';
import { changeSettings } from '../services/settings';

export interface SettingsActions {
  changeSettings(changes: Partial<Settings>): Promise<void>;
  enableDeviceLocation(): Promise<LocationResult>;
  setManualLocation(location: HomeLocation): Promise<void>;
  openAppSettings(): Promise<void>;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { store, dependencies } = context;

  async function commitLocationChange<Result>(write: Promise<Result>): Promise<Result> {
    const result = await commitChange(context, write);
    void logRejection(context, 'refreshOutdoor', refreshOutdoor(context));
    return result;
  }

  /** Publishes before the write, because a native switch resets unless its value follows at once. */
  async function writeSettings(changes: Partial<Settings>): Promise<void> {
    store.setState(({ storedSettings, pendingSettings }) =>
      createSettingsState(storedSettings, [...pendingSettings, changes]),
    );
    let storedChanges: Partial<Settings> = {};
    try {
      await changeSettings(dependencies, changes);
      storedChanges = changes;
    } finally {
      store.setState(({ storedSettings, pendingSettings }) =>
        createSettingsState(
          { ...storedSettings, ...storedChanges },
          pendingSettings.filter((pendingChanges) => pendingChanges !== changes),
        ),
      );
    }
  }

  return {
    changeSettings: (changes) => commitChange(context, writeSettings(changes)),
    enableDeviceLocation: () => commitLocationChange(enableDeviceLocation(dependencies)),
    setManualLocation: (location) =>
      commitLocationChange(setManualLocation(dependencies, location)),
    openAppSettings: () => dependencies.systemSettings.openAppSettings(),
  };
}
