import type { NotificationId, NotificationResponse } from '../src/domain/notification';
import type { PermissionStatus } from '../src/domain/permission';
import type { Timestamp } from '../src/domain/time';
import type { Notifier } from '../src/platform/notifier';

interface RecordedNotification {
  id: NotificationId;
  at: Timestamp;
  title: string;
  body: string;
}

interface FakeNotifier extends Notifier {
  permission: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus;
  /** Every `schedule` call, in order. */
  scheduled: RecordedNotification[];
  /** The notifications that are pending or delivered, and not cancelled. */
  active: Map<NotificationId, RecordedNotification>;
  /** Without a subscriber the response is queued, like one that launches the app. */
  emitResponse(response: NotificationResponse): void;
}

export function createFakeNotifier(): FakeNotifier {
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  const queuedResponses: NotificationResponse[] = [];
  const notifier: FakeNotifier = {
    permission: 'granted',
    promptResult: 'granted',
    scheduled: [],
    active: new Map(),
    getPermission: async () => notifier.permission,
    requestPermission: async () => {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    schedule: async (id, at, title, body) => {
      notifier.scheduled.push({ id, at, title, body });
      notifier.active.set(id, { id, at, title, body });
    },
    cancel: async (id) => {
      notifier.active.delete(id);
    },
    cancelAll: async () => notifier.active.clear(),
    subscribeToResponses: (listener) => {
      responseListener = listener;
      queuedResponses.splice(0).forEach((response) => listener(response));
      return () => {
        responseListener = null;
      };
    },
    emitResponse: (response) => {
      if (responseListener) responseListener(response);
      else queuedResponses.push(response);
    },
  };
  return notifier;
}
