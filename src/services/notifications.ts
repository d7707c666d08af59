import type { Dependencies } from './dependencies';
import type { NotificationId } from '../domain/notification';
import type { PermissionStatus } from '../domain/permission';
import { SECOND_MS, type Timestamp } from '../domain/time';
import { applyTimeout } from '../platform/timeout';

interface NotificationRequest {
  id: NotificationId;
  at: Timestamp;
  title: string;
  body: string;
}

export const NOTIFIER_TIMEOUT_MS = 3 * SECOND_MS;

/** A notifier that fails cannot deliver, so its failure is reported as `denied`. */
export async function getNotificationPermission({
  notifier,
  logger,
}: Dependencies): Promise<PermissionStatus> {
  try {
    return await applyTimeout(notifier.getPermission(), NOTIFIER_TIMEOUT_MS);
  } catch (error) {
    logger.logError('Notifier.getPermission', error);
    return 'denied';
  }
}

/** Resolves with whether it succeeded. It never rejects, because the data is already committed. */
export async function scheduleNotification(
  { notifier, logger }: Dependencies,
  { id, at, title, body }: NotificationRequest,
): Promise<boolean> {
  try {
    await applyTimeout(notifier.schedule(id, at, title, body), NOTIFIER_TIMEOUT_MS);
    return true;
  } catch (error) {
    logger.logError('Notifier.schedule', error);
    return false;
  }
}

export async function cancelNotification(
  { notifier, logger }: Dependencies,
  id: NotificationId,
): Promise<void> {
  try {
    await applyTimeout(notifier.cancel(id), NOTIFIER_TIMEOUT_MS);
  } catch (error) {
    logger.logError('Notifier.cancel', error);
  }
}
