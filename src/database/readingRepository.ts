import type { Connection } from './connection';
import type { Reading } from '../domain/reading';
import type { Timestamp } from '../domain/time';

/** Within one 5 min interval, only a room's latest sensor reading is kept. */
export async function upsertReadings(connection: Connection, readings: Reading[]): Promise<void> {
  // One JSON parameter makes a batch one native call. `WHERE true` is required by SQLite's parser.
  await connection.runAsync(
    `INSERT INTO readings (id, roomId, takenAt, source, tempC, rh)
     SELECT value ->> 'id', value ->> 'roomId', value ->> 'takenAt',
            value ->> 'source', value ->> 'tempC', value ->> 'rh'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
       SET takenAt = excluded.takenAt, tempC = excluded.tempC, rh = excluded.rh
       WHERE excluded.takenAt >= takenAt`,
    [JSON.stringify(readings)],
  );
}

/**
 * Lists each room's newest reading; a manual reading wins a tie. Readings after `now` exist only
 * when the clock has moved backwards, and would hide every new one.
 */
export function listLatestReadings(connection: Connection, now: Timestamp): Promise<Reading[]> {
  // CROSS JOIN fixes rooms as the outer loop, so the query is one index lookup for each room.
  return connection.getAllAsync<Reading>(
    `SELECT readings.* FROM rooms CROSS JOIN readings
     WHERE readings.roomId = rooms.id AND (readings.takenAt, readings.source) = (
       SELECT takenAt, source FROM readings WHERE roomId = rooms.id AND takenAt <= ?
       ORDER BY takenAt DESC, source = 'manual' DESC LIMIT 1
     )`,
    [now],
  );
}

export async function deleteManualReading(
  connection: Connection,
  { roomId, takenAt }: Reading,
): Promise<void> {
  await connection.runAsync(
    `DELETE FROM readings WHERE roomId = ? AND takenAt = ? AND source = 'manual'`,
    [roomId, takenAt],
  );
}

export async function deleteReadingsBefore(connection: Connection, time: Timestamp): Promise<void> {
  // The roomId condition lets SQLite use the primary key instead of scanning the table.
  await connection.runAsync(
    'DELETE FROM readings WHERE roomId IN (SELECT id FROM rooms) AND takenAt < ?',
    [time],
  );
}
