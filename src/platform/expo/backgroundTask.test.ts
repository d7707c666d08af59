import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { defineBackgroundTask, registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

const logger = { logError: jest.fn() };

function runDefinedTask() {
  return jest.mocked(defineTask).mock.lastCall?.[1]({} as TaskManagerTaskBody);
}

beforeEach(() => jest.resetAllMocks());

describe('defineBackgroundTask', () => {
  it('defines evaluateRooms without calling runTask', () => {
    const runTask = jest.fn();
    defineBackgroundTask(runTask, logger);
    expect(defineTask).toHaveBeenCalledWith('evaluateRooms', expect.any(Function));
    expect(runTask).not.toHaveBeenCalled();
  });

  it('returns Success when runTask resolves', async () => {
    const runTask = jest.fn().mockResolvedValue(undefined);
    defineBackgroundTask(runTask, logger);
    expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('logs the error and returns Failed when runTask rejects', async () => {
    const error = new Error('Database is locked');
    defineBackgroundTask(() => Promise.reject(error), logger);
    expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
    expect(logger.logError).toHaveBeenCalledWith('Background task', error);
  });
});

describe('registerBackgroundTask', () => {
  it('registers evaluateRooms with a minimumInterval of 15 min', async () => {
    await registerBackgroundTask();
    expect(registerTaskAsync).toHaveBeenCalledWith('evaluateRooms', { minimumInterval: 15 });
  });
});
