import type { Dependencies } from './dependencies';
import type { Connection } from '../database/connection';
import { listSensorLinks, upsertSensorLinks } from '../database/sensorLinkRepository';
import {
  deleteFutureSamplesInInterval,
  listFallbackReadings,
  upsertSamples,
} from '../database/sensorSampleRepository';
import { listSensorTargets } from '../database/sensorTargetRepository';
import { listUpdatedLinks, type AccessoryValue } from '../domain/smartHome/sensorLink';
import { getLatestValues, pairValues, type SensorSample } from '../domain/smartHome/sensorSample';

/** A device reports its temperature and its humidity in separate messages within this time. */
const COALESCING_DELAY_MS = 250;

/** Stores a reading for each linked room, and an outdoor snapshot, from the stored last values. */
export function applyLatestSensorValues(dependencies: Dependencies): Promise<void> {
  return dependencies.database.runTransaction((connection) =>
    storeLatestSamples(dependencies, connection),
  );
}

/** `applyLatestSensorValues` within the caller's transaction. */
export async function storeLatestSamples(
  { clock, createId }: Dependencies,
  connection: Connection,
): Promise<void> {
  const now = clock.getNow();
  const sensorLinks = await listSensorLinks(connection);
  const samples: SensorSample[] = [];
  for (const target of await listSensorTargets(connection)) {
    const manualReadings = await listFallbackReadings(connection, target, now);
    const sample = pairValues(target, getLatestValues(target, sensorLinks), manualReadings, now);
    if (sample) samples.push(sample);
  }
  if (samples.length === 0) return;
  await deleteFutureSamplesInInterval(connection, now);
  await upsertSamples(connection, samples, createId);
}

/**
 * Stores live values, with one transaction and one `onStored` call for each burst. The returned
 * function unsubscribes, and discards the values that are not stored yet.
 */
export function watchSensors(
  dependencies: Dependencies,
  accessoryIds: string[],
  onStored: () => void,
): () => void {
  const { smartHome, logger } = dependencies;
  const pendingValues: AccessoryValue[] = [];
  const unsubscribeCallbacks: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWatching = true;

  function enqueueValue(value: AccessoryValue): void {
    if (!isWatching) return;
    if (pendingValues.length === 0) timer = setTimeout(flushValues, COALESCING_DELAY_MS);
    pendingValues.push(value);
  }

  async function flushValues(): Promise<void> {
    try {
      const isStored = await storeValues(dependencies, pendingValues.splice(0));
      if (isStored && isWatching) onStored();
    } catch (error) {
      logger.logError('watchSensors', error);
    }
  }

  for (const accessoryId of accessoryIds) {
    try {
      unsubscribeCallbacks.push(
        smartHome.subscribe(accessoryId, (value) => enqueueValue({ ...value, accessoryId })),
      );
    } catch (error) {
      logger.logError('SmartHome.subscribe', error);
    }
  }

  return () => {
    isWatching = false;
    clearTimeout(timer);
    for (const unsubscribe of unsubscribeCallbacks.splice(0)) unsubscribe();
  };
}

/** Resolves with whether any value was stored. After a disconnect no link is left to accept one. */
function storeValues(dependencies: Dependencies, values: AccessoryValue[]): Promise<boolean> {
  const { database, clock } = dependencies;
  return database.runTransaction(async (connection) => {
    const storedLinks = await listSensorLinks(connection);
    const updatedLinks = listUpdatedLinks(storedLinks, values, clock.getNow());
    if (updatedLinks.length === 0) return false;
    await upsertSensorLinks(connection, updatedLinks);
    await storeLatestSamples(dependencies, connection);
    return true;
  });
}
