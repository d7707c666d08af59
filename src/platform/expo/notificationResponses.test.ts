import * as Notifications from 'expo-notifications';

import { createResponseSubscriber } from './notificationResponses';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/mockExpoNotifications').mockExpoNotifications(),
);

const mockModule = jest.mocked(Notifications);
const listener = jest.fn();
const removeSubscription = jest.fn();

function buildResponse({
  identifier = 'recommendation:room-1',
  actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER,
  date = 1000,
} = {}) {
  const notification = { date, request: { identifier } };
  return { actionIdentifier, notification } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  mockModule.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockModule.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
});

describe('createResponseSubscriber', () => {
  it.each([
    [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['start', 'start'],
    ['snooze', 'snooze'],
  ])('reports the action identifier %s as %s', (actionIdentifier, action) => {
    createResponseSubscriber()(listener);
    emitResponse(buildResponse({ identifier: 'recommendation:room-1', actionIdentifier }));
    expect(listener).toHaveBeenCalledWith({ kind: 'recommendation', roomId: 'room-1', action });
  });

  it('reports the response that launched the app', () => {
    const response = buildResponse({ identifier: 'timer:room-2' });
    mockModule.getLastNotificationResponse.mockReturnValue(response);
    createResponseSubscriber()(listener);
    expect(listener).toHaveBeenCalledWith({ kind: 'timer', roomId: 'room-2', action: 'open' });
  });

  it('clears the response that launched the app', () => {
    mockModule.getLastNotificationResponse.mockReturnValue(buildResponse());
    createResponseSubscriber()(listener);
    expect(mockModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports the launch response once when it also arrives as an event', () => {
    mockModule.getLastNotificationResponse.mockReturnValue(buildResponse());
    createResponseSubscriber()(listener);
    emitResponse(buildResponse());
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the launch response once across 2 subscriptions', () => {
    mockModule.getLastNotificationResponse.mockReturnValue(buildResponse());
    const subscribeToResponses = createResponseSubscriber();
    const unsubscribe = subscribeToResponses(listener);
    unsubscribe();
    subscribeToResponses(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a later notification that reuses the identifier', () => {
    createResponseSubscriber()(listener);
    emitResponse(buildResponse({ date: 1000 }));
    emitResponse(buildResponse({ date: 2000 }));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores an identifier that is not a NotificationId', () => {
    createResponseSubscriber()(listener);
    emitResponse(buildResponse({ identifier: 'unknown' }));
    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the native subscription on unsubscribe', () => {
    const unsubscribe = createResponseSubscriber()(listener);
    unsubscribe();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
