import type { ActionContext, Toast } from './appState';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import { createNotificationActions, type NotificationActions } from './notificationActions';
import { createQueryActions, type QueryActions } from './queryActions';
import { createRoomActions, type RoomActions } from './roomActions';
import { createSessionActions, type SessionActions } from './sessionActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createSmartHomeActions, type SmartHomeActions } from './smartHomeActions';

export interface Actions
  extends
    LifecycleActions,
    NotificationActions,
    QueryActions,
    RoomActions,
    SessionActions,
    SettingsActions,
    SmartHomeActions {
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createActions(context: ActionContext): Actions {
  return {
    ...createLifecycleActions(context),
    ...createNotificationActions(context),
    ...createQueryActions(context),
    ...createRoomActions(context),
    ...createSessionActions(context),
    ...createSettingsActions(context),
    ...createSmartHomeActions(context),
    showToast: (toast) => context.store.setState({ toast }),
    hideToast: () => context.store.setState({ toast: null }),
  };
}
