import type { Dependencies } from './dependencies';
import type { NotificationId } from '../domain/notification';
import type { PermissionStatus } from '../domain/permission';
import { SECOND_MS, type Timestamp } from '../domain/time';
import type { Notifier } from '../platform/notifier';
import { applyTimeout } from '../platform/timeout';

interface NotificationRequest {
  id: NotificationId;
  at: Timestamp;
  title: string;
  body: string;
}

export const NOTIFIER_TIMEOUT_MS = 3 * SECOND_MS;

/** A notifier that fails cannot deliver, so its failure is reported as `denied`. */
export async function getNotificationPermission(
  dependencies: Dependencies,
): Promise<PermissionStatus> {
  const result = await callNotifier(dependencies, (notifier) => notifier.getPermission());
  return result === 'failed' ? 'denied' : result;
}

/** Resolves with whether the notifier accepted the request. */
export async function scheduleNotification(
  dependencies: Dependencies,
  { id, at, title, body }: NotificationRequest,
): Promise<boolean> {
  const result = await callNotifier(dependencies, (notifier) =>
    notifier.schedule(id, at, title, body),
  );
  return result !== 'failed';
}

export async function cancelNotification(
  dependencies: Dependencies,
  id: NotificationId,
): Promise<void> {
  await callNotifier(dependencies, (notifier) => notifier.cancel(id));
}

export async function cancelAllNotifications(dependencies: Dependencies): Promise<void> {
  await callNotifier(dependencies, (notifier) => notifier.cancelAll());
}

/** Never rejects or hangs, because the caller has already committed its data. */
async function callNotifier<Result>(
  { notifier, logger }: Dependencies,
  callMethod: (notifier: Notifier) => Promise<Result>,
): Promise<Result | 'failed'> {
  try {
    return await applyTimeout(callMethod(notifier), NOTIFIER_TIMEOUT_MS);
  } catch (error) {
    logger.logError('callNotifier', error);
    return 'failed';
  }
}
