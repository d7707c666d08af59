import type { Reading } from '../reading';
import type { SensorValue } from './sensor';
import type { AccessoryValue } from './sensorLink';
import {
  getSampleIntervalEnd,
  normalizeTargetValue,
  pairValues,
  type LatestValues,
  type SensorSample,
  type SensorTarget,
} from './sensorSample';
import { DAY_MS, type Timestamp } from '../time';

export interface AccessoryHistory {
  accessoryId: string;
  /** Oldest first. */
  values: SensorValue[];
}

const MAX_HISTORY_MS = 30 * DAY_MS;

/** Bounds both the computation and the number of samples of one batch. */
const VALUES_PER_BATCH = 100;

export function getImportStart(importedUntil: Timestamp | null, now: Timestamp): Timestamp {
  const earliestTime = now - MAX_HISTORY_MS;
  // A watermark after `now` was written while the clock was ahead, so it marks no known time.
  if (importedUntil === null || importedUntil > now) return earliestTime;
  return Math.max(importedUntil, earliestTime);
}

/**
 * Pairs `histories` by the rules for live values, and yields the samples in batches, oldest first.
 * It is lazy because a sensor that reports every 10 s has 260,000 values in 30 days.
 */
export function* generateSampleBatches(
  target: SensorTarget,
  histories: AccessoryHistory[],
  manualReadings: Reading[],
  now: Timestamp,
): Generator<SensorSample[]> {
  const latestValues: LatestValues = {};
  const samplesByInterval = new Map<Timestamp, SensorSample>();
  let valueCount = 0;
  for (const accessoryValue of mergeHistories(histories)) {
    const value = normalizeTargetValue(target, accessoryValue, now);
    if (value) {
      latestValues[value.characteristic] = value;
      const sample = pairValues(target, latestValues, manualReadings, value.measuredAt);
      if (sample) samplesByInterval.set(getSampleIntervalEnd(sample.measuredAt), sample);
    }
    valueCount += 1;
    if (valueCount % VALUES_PER_BATCH === 0) {
      yield [...samplesByInterval.values()];
      samplesByInterval.clear();
    }
  }
  yield [...samplesByInterval.values()];
}

/** Yields the values of all `histories` in the order of `measuredAt`. */
function* mergeHistories(histories: AccessoryHistory[]): Generator<AccessoryValue> {
  const cursors = histories.map((history) => ({ ...history, index: 0 }));
  while (true) {
    let oldest: { cursor: (typeof cursors)[number]; value: SensorValue } | null = null;
    for (const cursor of cursors) {
      const value = cursor.values[cursor.index];
      if (value && (!oldest || value.measuredAt < oldest.value.measuredAt)) {
        oldest = { cursor, value };
      }
    }
    if (!oldest) return;
    oldest.cursor.index += 1;
    yield { accessoryId: oldest.cursor.accessoryId, ...oldest.value };
  }
}
