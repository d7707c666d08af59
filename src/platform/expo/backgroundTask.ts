import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Logger } from '../logger';

const TASK_NAME = 'evaluateRooms';

/** A lower bound: the operating system decides when the task runs. */
const TASK_INTERVAL_MIN = 15;

/** Call it at module scope of the entry: a task that runs while undefined is unregistered. */
export function defineBackgroundTask(runTask: () => Promise<void>, logger: Logger): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError('Background task', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Idempotent. The registration persists across launches and reboots. */
export function registerBackgroundTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MIN });
}
