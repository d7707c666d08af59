import { Mutex, Semaphore } from 'async-mutex';

import type { Dependencies } from './dependencies';
import { listFallbackReadings, upsertSamples } from '../database/sensorSampleRepository';
import {
  findImportWatermark,
  hasSensorTarget,
  listSensorTargets,
  upsertImportWatermark,
} from '../database/sensorTargetRepository';
import { findSmartHomeConfig } from '../database/smartHomeConfigRepository';
import {
  generateSampleBatches,
  getImportStart,
  type AccessoryHistory,
} from '../domain/smartHome/sensorHistory';
import { listPairAccessoryIds } from '../domain/smartHome/sensorPair';
import type { SensorTarget } from '../domain/smartHome/sensorSample';
import { SECOND_MS, type Timestamp } from '../domain/time';
import { applyTimeout } from '../platform/timeout';

interface TargetHistory {
  startTime: Timestamp;
  endTime: Timestamp;
  histories: AccessoryHistory[];
}

const HISTORY_TIMEOUT_MS = 30 * SECOND_MS;

/** Above 1, so that a slow sensor does not delay the rest; low, to limit the load on the hub. */
const MAX_CONCURRENT_TARGETS = 2;

/**
 * Imports what each linked sensor measured since its last successful import. A failure is logged,
 * and the next call requests the same period again.
 */
export async function importSensorHistory(dependencies: Dependencies): Promise<void> {
  const { database, logger } = dependencies;
  const targets = await database.runQuery(async (connection) =>
    (await findSmartHomeConfig(connection))?.isConnected ? listSensorTargets(connection) : [],
  );
  const requestSemaphore = new Semaphore(MAX_CONCURRENT_TARGETS);
  // With one writer, a query from a screen waits for at most one batch.
  const writeMutex = new Mutex();
  await Promise.all(
    targets.map(async (target) => {
      try {
        const history = await requestSemaphore.runExclusive(() =>
          requestHistory(dependencies, target),
        );
        if (history) {
          await writeMutex.runExclusive(() => storeHistory(dependencies, target, history));
        }
      } catch (error) {
        logger.logError('importSensorHistory', error);
      }
    }),
  );
}

/** Resolves with null when `target` was unlinked or deleted while it was queued. */
async function requestHistory(
  { database, smartHome, clock }: Dependencies,
  target: SensorTarget,
): Promise<TargetHistory | null> {
  if (!(await database.runQuery((connection) => hasSensorTarget(connection, target)))) return null;
  const watermark = await database.runQuery((connection) =>
    findImportWatermark(connection, target),
  );
  const endTime = clock.getNow();
  const startTime = getImportStart(watermark, endTime);
  const histories = await Promise.all(
    listPairAccessoryIds(target).map(async (accessoryId) => ({
      accessoryId,
      values: await applyTimeout(smartHome.listHistory(accessoryId, startTime), HISTORY_TIMEOUT_MS),
    })),
  );
  return { startTime, endTime, histories };
}

/** The user can unlink or delete `target` at any time, so each transaction checks it again. */
async function storeHistory(
  { database, createId }: Dependencies,
  target: SensorTarget,
  { startTime, endTime, histories }: TargetHistory,
): Promise<void> {
  const manualReadings = await database.runQuery((connection) =>
    listFallbackReadings(connection, target, startTime),
  );
  for (const samples of generateSampleBatches(target, histories, manualReadings, endTime)) {
    await yieldToEventLoop();
    const isStored = await database.runTransaction(async (connection) => {
      if (!(await hasSensorTarget(connection, target))) return false;
      await upsertSamples(connection, samples, createId);
      return true;
    });
    if (!isStored) return;
  }
  await database.runTransaction(async (connection) => {
    if (!(await hasSensorTarget(connection, target))) return;
    await upsertImportWatermark(connection, target, endTime);
  });
}

/** Lets input events and rendering run between two batches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
