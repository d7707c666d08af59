import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OutdoorSnapshot } from '../domain/outdoor';
import type { PermissionStatus } from '../domain/permission';
import type { AssessedRoom } from '../domain/recommendations/assessment';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import {
  DISCONNECTED_STATE,
  type SmartHomeState,
  type SyncFailure,
} from '../domain/smartHome/smartHomeState';
import type { Timestamp } from '../domain/time';
import type { DeviceLocale } from '../platform/deviceLocale';
import type { Dependencies } from '../services/dependencies';
import type { RefreshResult } from '../services/outdoor';
import type { OpenFailure } from '../services/storedData';
import type { TimerAlertStatus } from '../services/timerAlerts';

export interface Toast {
  kind: 'success' | 'info' | 'error' | 'streak' | 'unlock';
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A copy of what the screens need. SQLite is the source of truth. */
export interface AppState {
  openStatus: 'opening' | 'ready' | OpenFailure;
  isInForeground: boolean;
  locale: DeviceLocale;
  isOnboardingCompleted: boolean;
  /** The time of the last evaluation, at most a minute old while the app is in the foreground. */
  now: Timestamp;
  /** Increases with each evaluation, and makes `useQuery` load again. */
  revision: number;
  /** `storedSettings` with `pendingSettings` applied. */
  settings: Settings;
  storedSettings: Settings;
  /** Changes that are shown while their write is in progress, oldest first. */
  pendingSettings: Partial<Settings>[];
  outdoor: OutdoorSnapshot | null;
  rooms: AssessedRoom[];
  weatherStatus: 'pending' | RefreshResult;
  smartHome: SmartHomeState;
  syncFailure: SyncFailure['status'] | null;
  requiresHubCredentials: boolean;
  /** null until it has been read. */
  notificationPermission: PermissionStatus | null;
  timerAlertStatus: TimerAlertStatus;
  hasExactAlarmSetting: boolean;
  isExactAlarmOffered: boolean;
  toast: Toast | null;
}

export interface ActionContext {
  store: StoreApi<AppState>;
  dependencies: Dependencies;
}

export function createSettingsState(
  storedSettings: Settings,
  pendingSettings: Partial<Settings>[],
): Pick<AppState, 'settings' | 'storedSettings' | 'pendingSettings'> {
  const settings: Settings = Object.assign({}, storedSettings, ...pendingSettings);
  return { settings, storedSettings, pendingSettings };
}

export function createAppStore(dependencies: Dependencies): StoreApi<AppState> {
  return createStore<AppState>(() => ({
    openStatus: 'opening',
    isInForeground: false,
    locale: dependencies.getDeviceLocale(),
    isOnboardingCompleted: false,
    now: dependencies.clock.getNow(),
    revision: 0,
    ...createSettingsState(DEFAULT_SETTINGS, []),
    outdoor: null,
    rooms: [],
    weatherStatus: dependencies.weatherSource ? 'pending' : 'skipped',
    smartHome: DISCONNECTED_STATE,
    syncFailure: null,
    requiresHubCredentials: dependencies.smartHome.requiresCredentials,
    notificationPermission: null,
    timerAlertStatus: 'scheduled',
    hasExactAlarmSetting: dependencies.systemSettings.hasExactAlarmSetting,
    isExactAlarmOffered: false,
    toast: null,
  }));
}
