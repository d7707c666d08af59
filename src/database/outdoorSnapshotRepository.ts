import type { Connection, StoredRow } from './connection';
import { OUTDOOR_SOURCES, type OutdoorSnapshot } from '../domain/outdoor';
import type { Timestamp } from '../domain/time';

/** Within one 5 min interval, only the latest sensor snapshot is kept. */
export async function upsertSnapshots(
  connection: Connection,
  snapshots: OutdoorSnapshot[],
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO outdoor_snapshots
       (id, source, fetchedAt, tempC, rh, isDay, windKmh, precipMm, lat, lon)
     SELECT value ->> 'id', value ->> 'source', value ->> 'fetchedAt', value ->> 'tempC',
            value ->> 'rh', value ->> 'isDay', value ->> 'windKmh', value ->> 'precipMm',
            value ->> 'lat', value ->> 'lon'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
       SET fetchedAt = excluded.fetchedAt, tempC = excluded.tempC, rh = excluded.rh,
           isDay = excluded.isDay, windKmh = excluded.windKmh, precipMm = excluded.precipMm,
           lat = excluded.lat, lon = excluded.lon
       WHERE excluded.fetchedAt >= fetchedAt`,
    [JSON.stringify(snapshots)],
  );
}

/** Lists the newest snapshot of each source at `time`. */
export async function listLatestSnapshots(
  connection: Connection,
  time: Timestamp,
): Promise<OutdoorSnapshot[]> {
  const rows = await connection.getAllAsync<StoredRow<OutdoorSnapshot>>(
    `SELECT snapshots.* FROM json_each(?) AS sources CROSS JOIN outdoor_snapshots AS snapshots
     WHERE snapshots.source = sources.value AND snapshots.fetchedAt = (
       SELECT max(fetchedAt) FROM outdoor_snapshots WHERE source = sources.value AND fetchedAt <= ?
     )`,
    [JSON.stringify(OUTDOOR_SOURCES), time],
  );
  return rows.map((row) => ({ ...row, isDay: row.isDay === null ? null : row.isDay === 1 }));
}

export async function deleteManualSnapshotsSince(
  connection: Connection,
  time: Timestamp,
): Promise<void> {
  await connection.runAsync(
    `DELETE FROM outdoor_snapshots WHERE source = 'manual' AND fetchedAt >= ?`,
    [time],
  );
}

export async function deleteSnapshotsBefore(
  connection: Connection,
  time: Timestamp,
): Promise<void> {
  await connection.runAsync('DELETE FROM outdoor_snapshots WHERE fetchedAt < ?', [time]);
}
