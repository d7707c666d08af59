import type { Connection } from './connection';
import {
  MAX_READING_LAG_MS,
  MAX_READING_LEAD_MS,
  type SessionMeasurement,
} from '../domain/insights/airChangeRate';
import { OUTDOOR_SOURCES, SNAPSHOT_MAX_AGE_MS } from '../domain/outdoor';
import type { Timestamp } from '../domain/time';

interface MeasurementRow {
  durationMs: number;
  beforeTempC: number;
  beforeRh: number;
  afterTempC: number;
  afterRh: number;
  outdoorTempC: number;
  outdoorRh: number;
}

const NO_LIMIT = -1;

/**
 * Joins `sessions` to the last reading before its start (`reading_before`) and the first after its
 * end (`reading_after`). A manual reading wins a tie.
 */
export const SESSION_READING_JOINS = `
  LEFT JOIN readings AS reading_before
    ON reading_before.roomId = sessions.roomId
    AND (reading_before.takenAt, reading_before.source) = (
      SELECT takenAt, source FROM readings WHERE roomId = sessions.roomId
        AND takenAt BETWEEN sessions.startedAt - ${MAX_READING_LEAD_MS} AND sessions.startedAt
      ORDER BY takenAt DESC, source = 'manual' DESC LIMIT 1
    )
  LEFT JOIN readings AS reading_after
    ON reading_after.roomId = sessions.roomId
    AND (reading_after.takenAt, reading_after.source) = (
      SELECT takenAt, source FROM readings WHERE roomId = sessions.roomId
        AND takenAt BETWEEN sessions.endedAt AND sessions.endedAt + ${MAX_READING_LAG_MS}
      ORDER BY takenAt, source = 'manual' DESC LIMIT 1
    )`;

/**
 * Lists a room's completed sessions that have both readings and an outdoor snapshot, newest first.
 * Of the snapshots that were fresh during a session, the newest of the preferred source is used.
 */
export async function listSessionMeasurements(
  connection: Connection,
  roomId: string,
  minEndedAt: Timestamp,
  limit: number = NO_LIMIT,
): Promise<SessionMeasurement[]> {
  const rows = await connection.getAllAsync<MeasurementRow>(
    `SELECT endedAt - startedAt AS durationMs,
            reading_before.tempC AS beforeTempC, reading_before.rh AS beforeRh,
            reading_after.tempC AS afterTempC, reading_after.rh AS afterRh,
            snapshots.tempC AS outdoorTempC, snapshots.rh AS outdoorRh
     FROM ventilation_sessions AS sessions ${SESSION_READING_JOINS}
     CROSS JOIN outdoor_snapshots AS snapshots ON (snapshots.source, snapshots.fetchedAt) = (
       SELECT sources.value, (
         SELECT max(fetchedAt) FROM outdoor_snapshots WHERE source = sources.value
           AND fetchedAt BETWEEN sessions.startedAt - ${SNAPSHOT_MAX_AGE_MS} AND sessions.endedAt
       ) AS lastFetchedAt
       FROM json_each(?) AS sources WHERE lastFetchedAt IS NOT NULL ORDER BY sources.rowid LIMIT 1
     )
     WHERE sessions.roomId = ? AND status = 'completed' AND endedAt >= ?
       AND reading_before.rh IS NOT NULL AND reading_after.rh IS NOT NULL
     ORDER BY endedAt DESC LIMIT ?`,
    [JSON.stringify(OUTDOOR_SOURCES), roomId, minEndedAt, limit],
  );
  return rows.map((row) => ({
    durationMs: row.durationMs,
    before: { tempC: row.beforeTempC, rh: row.beforeRh },
    after: { tempC: row.afterTempC, rh: row.afterRh },
    outdoor: { tempC: row.outdoorTempC, rh: row.outdoorRh },
  }));
}
