import * as Notifications from 'expo-notifications';

import { type NotificationResponse, parseNotificationId } from '../../domain/notification';
import type { Notifier } from '../notifier';

/** The response that launched the app can arrive as the last response, as an event, or as both. */
export function createResponseSubscriber(): Notifier['subscribeToResponses'] {
  let lastResponseKey: string | null = null;

  return (listener) => {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // The native module also stores each event as the last response.
      Notifications.clearLastNotificationResponse();
      const { date, request } = response.notification;
      // A room reuses its identifier, so the delivery date distinguishes its notifications.
      const responseKey = `${request.identifier}/${date}/${response.actionIdentifier}`;
      const target = parseNotificationId(request.identifier);
      if (!target || responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      listener({ ...target, action: parseAction(response.actionIdentifier) });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  };
}

function parseAction(actionIdentifier: string): NotificationResponse['action'] {
  return actionIdentifier === 'start' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
}
