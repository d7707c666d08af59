import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from './expoNotifier';
import { NOW } from '../../../test/builders';
import { createFakeClock } from '../../../test/fakeClock';
import { MINUTE_MS } from '../../domain/time';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/mockExpoNotifications').mockExpoNotifications(),
);

const mockModule = jest.mocked(Notifications);
const { AndroidImportance, IosAuthorizationStatus } = Notifications;
const LABELS = {
  recommendationChannel: 'Airing tips',
  timerChannel: 'Timer',
  startAction: 'Start',
  snoozeAction: 'Snooze',
};

function createNotifier(getLabels = () => LABELS) {
  return createExpoNotifier(createFakeClock(NOW), getLabels);
}

function getScheduledRequest() {
  return mockModule.scheduleNotificationAsync.mock.lastCall?.[0];
}

function setPermissionResponse(fields: object) {
  const response = fields as Notifications.NotificationPermissionsStatus;
  mockModule.getPermissionsAsync.mockResolvedValue(response);
  mockModule.requestPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermissionResponse({ status: 'granted', granted: true, canAskAgain: true });
});

describe('createExpoNotifier', () => {
  it('sets every field of the foreground handler', async () => {
    createNotifier();
    const handler = mockModule.setNotificationHandler.mock.lastCall?.[0];
    expect(await handler?.handleNotification({} as Notifications.Notification)).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('getPermission', () => {
  it('returns undetermined for a denied status that can still prompt', async () => {
    setPermissionResponse({ status: 'denied', granted: false, canAskAgain: true });
    expect(await createNotifier().getPermission()).toBe('undetermined');
  });

  it('returns granted for provisional authorization', async () => {
    const ios = { status: IosAuthorizationStatus.PROVISIONAL };
    setPermissionResponse({ status: 'undetermined', granted: false, canAskAgain: true, ios });
    expect(await createNotifier().getPermission()).toBe('granted');
  });
});

describe('requestPermission', () => {
  it('requests alerts and sound without a badge', async () => {
    expect(await createNotifier().requestPermission()).toBe('granted');
    expect(mockModule.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  });

  it('creates 2 channels before the prompt on Android, and none on iOS', async () => {
    await createNotifier().requestPermission();
    const [promptOrder = 0] = mockModule.requestPermissionsAsync.mock.invocationCallOrder;
    const channelOrders = mockModule.setNotificationChannelAsync.mock.invocationCallOrder;
    const channelCount = channelOrders.filter((order) => order < promptOrder).length;
    expect(channelCount).toBe(Platform.select({ ios: 0, android: 2 }));
  });
});

describe('schedule', () => {
  it('passes a future timer with sound and a date trigger on the timer channel', async () => {
    const at = NOW + 10 * MINUTE_MS;
    await createNotifier().schedule('timer:room-1', at, 'Bedroom', 'Close the window');
    expect(getScheduledRequest()).toEqual({
      identifier: 'timer:room-1',
      content: { title: 'Bedroom', body: 'Close the window', sound: true, priority: 'high' },
      trigger: { type: 'date', date: at, channelId: 'timer' },
    });
  });

  it.each([-1, 0, 999])('passes an immediate trigger for a delay of %d ms', async (delayMs) => {
    await createNotifier().schedule('recommendation:room-1', NOW + delayMs, 'Bedroom', 'Air now');
    expect(getScheduledRequest()?.trigger).toEqual(
      Platform.select({ ios: null, android: { channelId: 'recommendation' } }),
    );
  });

  it('cancels the pending request that an immediate one replaces', async () => {
    await createNotifier().schedule('timer:room-1', NOW, 'Bedroom', 'Close the window');
    expect(mockModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer:room-1');
  });

  it('creates the Android channels when it is the first call of the runtime', async () => {
    await createNotifier().schedule('recommendation:room-1', NOW, 'Bedroom', 'Air now');
    expect(mockModule.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [
          ['recommendation', { name: 'Airing tips', importance: AndroidImportance.DEFAULT }],
          ['timer', { name: 'Timer', importance: AndroidImportance.HIGH, enableVibrate: true }],
        ],
      }),
    );
  });

  it('gives a recommendation start and snooze actions that open the app', async () => {
    await createNotifier().schedule('recommendation:room-1', NOW, 'Bedroom', 'Air now');
    expect(getScheduledRequest()?.content.categoryIdentifier).toBe('recommendation');
    expect(mockModule.setNotificationCategoryAsync).toHaveBeenCalledWith('recommendation', [
      { identifier: 'start', buttonTitle: 'Start', options: { opensAppToForeground: true } },
      { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
    ]);
  });

  it('uses the new labels after a change of language', async () => {
    let labels = LABELS;
    const notifier = createNotifier(() => labels);
    await notifier.schedule('recommendation:room-1', NOW, 'Bedroom', 'Air now');
    labels = { ...LABELS, startAction: 'Starten' };
    await notifier.schedule('recommendation:room-1', NOW, 'Bedroom', 'Jetzt lüften');
    const actions = mockModule.setNotificationCategoryAsync.mock.lastCall?.[1];
    expect(actions?.[0]?.buttonTitle).toBe('Starten');
  });
});

describe('cancel', () => {
  it('cancels the pending request and dismisses the delivered notification', async () => {
    await createNotifier().cancel('timer:room-1');
    expect(mockModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer:room-1');
    expect(mockModule.dismissNotificationAsync).toHaveBeenCalledWith('timer:room-1');
  });

  it('runs after a schedule call that has not resolved', async () => {
    const operations: string[] = [];
    mockModule.scheduleNotificationAsync.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      operations.push('schedule');
      return 'timer:room-1';
    });
    mockModule.cancelScheduledNotificationAsync.mockImplementation(async () => {
      operations.push('cancel');
    });
    const notifier = createNotifier();
    await Promise.all([
      notifier.schedule('timer:room-1', NOW + MINUTE_MS, 'Bedroom', 'Close the window'),
      notifier.cancel('timer:room-1'),
    ]);
    expect(operations).toEqual(['schedule', 'cancel']);
  });

  it('resolves after a schedule call that rejected', async () => {
    mockModule.scheduleNotificationAsync.mockRejectedValue(new Error('Native failure'));
    const notifier = createNotifier();
    await expect(notifier.schedule('timer:room-1', NOW, '', '')).rejects.toThrow('Native failure');
    await expect(notifier.cancel('timer:room-1')).resolves.toBeUndefined();
  });
});

describe('cancelAll', () => {
  it('cancels every pending request and dismisses every delivered notification', async () => {
    await createNotifier().cancelAll();
    expect(mockModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(mockModule.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
