import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useActions, useAppState } from './StoreProvider';
import { listLinkedAccessoryIds } from '../domain/smartHome/smartHomeState';
import { MINUTE_MS } from '../domain/time';

/** Keeps the store current while the app is in the foreground. */
export function useAppLifecycle(): void {
  const { openApp, suspendApp } = useActions();
  const isInForeground = useIsInForeground();
  const isReady = useAppState((state) => state.openStatus === 'ready');

  useEffect(() => {
    if (!isInForeground) return;
    void openApp();
    return suspendApp;
  }, [isInForeground, openApp, suspendApp]);

  useMinuteUpdates(isInForeground && isReady);
  useSensorUpdates(isInForeground && isReady);
}

/** iOS also reports `inactive`, for example under a permission prompt, which is not an exit. */
function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Updates at each full minute, so that ages, statuses and the streak follow the clock. */
function useMinuteUpdates(isEnabled: boolean): void {
  const { getNow, updateStatuses } = useActions();
  useEffect(() => {
    if (!isEnabled) return;
    let timer = scheduleUpdate();
    function scheduleUpdate(): ReturnType<typeof setTimeout> {
      const delayMs = MINUTE_MS - (getNow() % MINUTE_MS);
      return setTimeout(() => {
        void updateStatuses();
        timer = scheduleUpdate();
      }, delayMs);
    }
    return () => clearTimeout(timer);
  }, [isEnabled, getNow, updateStatuses]);
}

function useSensorUpdates(isEnabled: boolean): void {
  const { watchSensors } = useActions();
  const accessoryIds = useAppState(
    useShallow(({ rooms, smartHome }) =>
      listLinkedAccessoryIds(
        rooms.map(({ room }) => room),
        smartHome.outdoorSensors,
      ),
    ),
  );
  useEffect(() => {
    if (isEnabled) return watchSensors(accessoryIds);
  }, [isEnabled, accessoryIds, watchSensors]);
}
