import { create } from 'zustand';

import {
  parseNotificationId,
  type NotificationId,
  type NotificationResponse,
} from '../../src/domain/notification';
import type { PermissionStatus } from '../../src/domain/permission';
import type { Timestamp } from '../../src/domain/time';
import type { Notifier } from '../../src/platform/notifier';
import { useDevState } from '../devOptions';

interface BannerState {
  /** Pending and delivered notifications, newest first. */
  notifications: { id: NotificationId; at: Timestamp; title: string; body: string }[];
  responseListener: ((response: NotificationResponse) => void) | null;
}

export const useBannerState = create<BannerState>(() => ({
  notifications: [],
  responseListener: null,
}));

/** `NotificationBanner` shows each notification when its time has come. */
export const bannerNotifier: Notifier = {
  getPermission: async () => getPermission(),
  requestPermission: async () => {
    useDevState.setState({ isNotificationPromptAnswered: true });
    return getPermission();
  },
  schedule: async (id, at, title, body) => {
    removeNotification(id);
    useBannerState.setState(({ notifications }) => ({
      notifications: [{ id, at, title, body }, ...notifications],
    }));
  },
  cancel: async (id) => removeNotification(id),
  cancelAll: async () => useBannerState.setState({ notifications: [] }),
  subscribeToResponses: (responseListener) => {
    useBannerState.setState({ responseListener });
    return () => useBannerState.setState({ responseListener: null });
  },
};

export function removeNotification(removedId: NotificationId): void {
  useBannerState.setState(({ notifications }) => ({
    notifications: notifications.filter(({ id }) => id !== removedId),
  }));
}

export function emitResponse(id: NotificationId, action: NotificationResponse['action']): void {
  const target = parseNotificationId(id);
  removeNotification(id);
  if (target) useBannerState.getState().responseListener?.({ ...target, action });
}

function getPermission(): PermissionStatus {
  const { isNotificationPromptAnswered, notificationPrompt } = useDevState.getState();
  return isNotificationPromptAnswered ? notificationPrompt : 'undetermined';
}
