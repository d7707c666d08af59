import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const DEV_OPTION_VALUES = {
  weatherMode: ['success', 'timeout', 'error', 'stale', 'none'],
  weatherConditions: ['recorded', 'night', 'rain', 'storm', 'frost', 'humid', 'hot'],
  smartHome: ['fake', 'homeAssistant'],
  smartHomeAccess: ['granted', 'denied', 'unreachable', 'timeout'],
  bedroomSensors: ['normal', 'unreachable', 'slow', 'removed'],
  extraAccessory: ['none', 'kitchen', 'outdoor'],
  locationPrompt: ['granted', 'denied', 'timeout'],
  notificationPrompt: ['granted', 'denied'],
  databaseFault: ['none', 'write', 'open', 'newerSchema'],
} as const;

export type DevOptions = {
  -readonly [Name in keyof typeof DEV_OPTION_VALUES]: (typeof DEV_OPTION_VALUES)[Name][number];
};

interface DevState extends DevOptions {
  clockOffsetMs: number;
  isNotificationPromptAnswered: boolean;
}

export const DEFAULT_DEV_STATE: DevState = {
  weatherMode: 'success',
  weatherConditions: 'recorded',
  smartHome: 'fake',
  smartHomeAccess: 'granted',
  bedroomSensors: 'normal',
  extraAccessory: 'none',
  locationPrompt: 'granted',
  notificationPrompt: 'granted',
  databaseFault: 'none',
  clockOffsetMs: 0,
  isNotificationPromptAnswered: false,
};

/** Persisted, so that a reload keeps the clock and the fakes consistent with the database. */
export const useDevState = create<DevState>()(
  persist(() => DEFAULT_DEV_STATE, {
    name: 'devState',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
