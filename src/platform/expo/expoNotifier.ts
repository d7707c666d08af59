import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createResponseSubscriber } from './notificationResponses';
import { mapPermission } from './permissionStatus';
import { type NotificationKind, parseNotificationId } from '../../domain/notification';
import type { PermissionStatus } from '../../domain/permission';
import { SECOND_MS } from '../../domain/time';
import type { Clock } from '../clock';
import type { Notifier } from '../notifier';

export interface NotifierLabels {
  recommendationChannel: string;
  timerChannel: string;
  startAction: string;
  snoozeAction: string;
}

/** iOS truncates a date trigger to whole seconds, and rejects it if that is in the past. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

const CONTENT_BY_KIND: Record<NotificationKind, Notifications.NotificationContentInput> = {
  recommendation: { sound: true, categoryIdentifier: 'recommendation' },
  // Android 7 has no channels, and reads `priority` in place of the channel's importance.
  timer: { sound: true, priority: Notifications.AndroidNotificationPriority.HIGH },
};

/** `getLabels` is called on each use, so that channels and actions follow a change of language. */
export function createExpoNotifier(clock: Clock, getLabels: () => NotifierLabels): Notifier {
  // `schedule` makes several native calls, so without the mutex a later `cancel` could run first.
  const mutex = new Mutex();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => mapNotificationPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await registerChannels(getLabels());
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return mapNotificationPermission(response);
    },
    schedule: (id, at, title, body) =>
      mutex.runExclusive(async () => {
        const kind = parseNotificationId(id)?.kind;
        if (!kind) throw new Error(`id must have the form kind:roomId, got ${id}`);
        const labels = getLabels();
        await registerChannels(labels);
        await registerCategory(labels);
        const isImmediate = at - clock.getNow() < MIN_TRIGGER_DELAY_MS;
        // On Android, an immediate request does not replace a pending one with the same identifier.
        if (isImmediate) await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, ...CONTENT_BY_KIND[kind] },
          trigger: isImmediate
            ? createImmediateTrigger(kind)
            : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: kind },
        });
      }),
    cancel: (id) =>
      mutex.runExclusive(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),
    cancelAll: () =>
      mutex.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    subscribeToResponses: createResponseSubscriber(),
  };
}

function mapNotificationPermission(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  // Provisional authorization delivers notifications, although its `status` is `undetermined`.
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isProvisional ? 'granted' : mapPermission(response);
}

function createImmediateTrigger(kind: NotificationKind): Notifications.NotificationTriggerInput {
  return Platform.OS === 'android' ? { channelId: kind } : null;
}

/** A channel's id is its `NotificationKind`. Without a `sound` key it plays the default sound. */
async function registerChannels(labels: NotifierLabels): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('recommendation', {
    name: labels.recommendationChannel,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('timer', {
    name: labels.timerChannel,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function registerCategory(labels: NotifierLabels): Promise<void> {
  // The response to an action that does not open the app is lost when the app is not running.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync('recommendation', [
    { identifier: 'start', buttonTitle: labels.startAction, options },
    { identifier: 'snooze', buttonTitle: labels.snoozeAction, options },
  ]);
}
