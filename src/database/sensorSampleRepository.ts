import type { Connection } from './connection';
import { upsertSnapshots } from './outdoorSnapshotRepository';
import { upsertReadings } from './readingRepository';
import type { OutdoorSnapshot } from '../domain/outdoor';
import { READING_MAX_AGE_MS, type Reading } from '../domain/reading';
import { isPairComplete } from '../domain/smartHome/sensorPair';
import {
  getSampleIntervalEnd,
  type SensorSample,
  type SensorTarget,
} from '../domain/smartHome/sensorSample';
import type { Timestamp } from '../domain/time';

/** Stores a room's sample as a reading, and an outdoor sample as a snapshot. */
export async function upsertSamples(
  connection: Connection,
  samples: SensorSample[],
  createId: () => string,
): Promise<void> {
  const readings: Reading[] = [];
  const snapshots: OutdoorSnapshot[] = [];
  for (const { roomId, measuredAt, tempC, rh, windKmh, precipMm } of samples) {
    const row = { id: createId(), source: 'sensor', tempC, rh } as const;
    if (roomId === null) {
      snapshots.push({
        ...row,
        fetchedAt: measuredAt,
        windKmh,
        precipMm,
        isDay: null,
        lat: null,
        lon: null,
      });
    } else {
      readings.push({ ...row, roomId, takenAt: measuredAt });
    }
  }
  if (readings.length > 0) await upsertReadings(connection, readings);
  if (snapshots.length > 0) await upsertSnapshots(connection, snapshots);
}

/**
 * Deletes the samples between `now` and the end of its interval. They exist only when the clock
 * has moved backwards, and would win the interval against the current sample.
 */
export async function deleteFutureSamplesInInterval(
  connection: Connection,
  now: Timestamp,
): Promise<void> {
  const timeRange = [now, getSampleIntervalEnd(now)];
  // The roomId condition lets SQLite use the primary key instead of scanning the table.
  await connection.runAsync(
    `DELETE FROM readings WHERE roomId IN (SELECT id FROM rooms)
       AND source = 'sensor' AND takenAt > ? AND takenAt < ?`,
    timeRange,
  );
  await connection.runAsync(
    `DELETE FROM outdoor_snapshots WHERE source = 'sensor' AND fetchedAt > ? AND fetchedAt < ?`,
    timeRange,
  );
}

/**
 * Lists the manual readings that can supply the value for which `target` has no sensor, from
 * `startTime` on, newest first.
 */
export async function listFallbackReadings(
  connection: Connection,
  target: SensorTarget,
  startTime: Timestamp,
): Promise<Reading[]> {
  if (isPairComplete(target)) return [];
  return connection.getAllAsync<Reading>(
    `SELECT * FROM readings WHERE roomId = ? AND takenAt >= ? AND source = 'manual'
     ORDER BY takenAt DESC`,
    [target.roomId, startTime - READING_MAX_AGE_MS],
  );
}
