import type { ActionContext } from './appState';
import { commitChange } from './reloadState';
import type { NotificationResponse } from '../domain/notification';
import type { PermissionStatus } from '../domain/permission';
import { getNotificationPermission } from '../services/notifications';
import { cancelSnooze, snoozeRoom } from '../services/recommendations';
import { scheduleTimerAlerts } from '../services/timerAlerts';

export interface NotificationActions {
  /** Shows the system prompt, or the system settings when the prompt is no longer available. */
  enableNotifications(): Promise<void>;
  requestNotificationPermission(): Promise<PermissionStatus>;
  rescheduleTimerAlerts(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  snoozeRoom(roomId: string): Promise<void>;
  cancelSnooze(roomId: string): Promise<void>;
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}

export function createNotificationActions(context: ActionContext): NotificationActions {
  const { store, dependencies } = context;
  const { notifier, systemSettings } = dependencies;

  async function requestNotificationPermission(): Promise<PermissionStatus> {
    const permission = await notifier.requestPermission();
    await refreshNotifications(context);
    return permission;
  }

  return {
    requestNotificationPermission,
    enableNotifications: async () => {
      if (store.getState().notificationPermission === 'denied') {
        await systemSettings.openAppSettings();
      } else await requestNotificationPermission();
    },
    rescheduleTimerAlerts: () => refreshNotifications(context),
    openExactAlarmSettings: async () => {
      await markExactAlarmOffered(context);
      await systemSettings.openExactAlarmSettings();
    },
    snoozeRoom: (roomId) => commitChange(context, snoozeRoom(dependencies, roomId)),
    cancelSnooze: (roomId) => commitChange(context, cancelSnooze(dependencies, roomId)),
    subscribeToResponses: (listener) => {
      try {
        return notifier.subscribeToResponses(listener);
      } catch (error) {
        dependencies.logger.logError('Notifier.subscribeToResponses', error);
        return () => undefined;
      }
    },
  };
}

/** A permission may have changed in the system settings, so running timers are scheduled again. */
export async function refreshNotifications({ store, dependencies }: ActionContext): Promise<void> {
  store.setState({ notificationPermission: await getNotificationPermission(dependencies) });
  store.setState({ timerAlertStatus: await scheduleTimerAlerts(dependencies) });
}

export async function markExactAlarmOffered({ store, dependencies }: ActionContext): Promise<void> {
  await dependencies.flagStore.setFlag('exactAlarmOffered');
  store.setState({ isExactAlarmOffered: true });
}
