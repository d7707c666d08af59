import type { NotificationId, NotificationResponse } from '../domain/notification';
import type { PermissionStatus } from '../domain/permission';
import type { Timestamp } from '../domain/time';

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Delivers at once when `at` is not in the future. The same `id` replaces a pending request. */
  schedule(id: NotificationId, at: Timestamp, title: string, body: string): Promise<void>;
  /** Cancels the pending request and dismisses the delivered notification. */
  cancel(id: NotificationId): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each response once, including the one that launched the app. Returns unsubscribe. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
