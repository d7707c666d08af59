import {
  cancelAllNotifications,
  cancelNotification,
  getNotificationPermission,
} from './notifications';
import { ADAPTER_FAULTS, awaitWithTimers } from '../../test/serviceHelpers';
import { createTestDependencies, type TestDependencies } from '../../test/testDependencies';
import { SECOND_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(() => {
  jest.useFakeTimers();
  dependencies = createTestDependencies();
});

describe.each(ADAPTER_FAULTS)('a notifier call that %s', (_, simulateFault) => {
  it.each([
    ['getPermission', 'denied', () => getNotificationPermission(dependencies)],
    ['cancel', undefined, () => cancelNotification(dependencies, 'timer:bedroom')],
    ['cancelAll', undefined, () => cancelAllNotifications(dependencies)],
  ] as const)(
    'is logged for %s, and gives %s within 3 s',
    async (method, expected, callService) => {
      dependencies.notifier[method] = simulateFault;
      expect(await awaitWithTimers<unknown>(callService(), 3 * SECOND_MS)).toBe(expected);
      expect(dependencies.loggedErrors).toHaveLength(1);
    },
  );
});
