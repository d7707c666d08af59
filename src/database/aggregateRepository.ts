import type { Connection } from './connection';
import type { ReadingMean } from '../domain/chartSeries';
import type { OutdoorTempTotal } from '../domain/moldRisk';
import type { Climate } from '../domain/psychrometrics';
import type { BucketValues, TimeGrid } from '../domain/timeGrid';

// Each query scans one index range for each bucket. The rowid of json_each is the array index, and
// SQLite knows that it ascends, so grouping by it needs no sort.

type BucketRow<Value> = Value & { bucketIndex: number };

export async function listReadingMeans(
  connection: Connection,
  roomId: string,
  grid: TimeGrid,
): Promise<BucketValues<ReadingMean>> {
  const rows = await connection.getAllAsync<BucketRow<ReadingMean>>(
    `SELECT buckets.rowid AS bucketIndex, avg(tempC) AS tempC, avg(rh) AS rh,
            min(takenAt) AS firstTakenAt, max(takenAt) AS lastTakenAt
     FROM json_each(?) AS buckets CROSS JOIN readings
     WHERE roomId = ? AND takenAt >= buckets.value ->> 0 AND takenAt < buckets.value ->> 1
     GROUP BY buckets.rowid`,
    [serializeGrid(grid), roomId],
  );
  return alignRowsToGrid(rows, grid);
}

/** Uses one query, whatever the number of rooms. */
export async function listReadingMeansByRoom(
  connection: Connection,
  roomIds: string[],
  grid: TimeGrid,
): Promise<Map<string, BucketValues<Climate>>> {
  const rows = await connection.getAllAsync<{ roomId: string; meansJson: string }>(
    `SELECT roomIds.value AS roomId, (
       SELECT json_group_array(json_object('bucketIndex', bucketIndex, 'tempC', tempC, 'rh', rh))
       FROM (
         SELECT buckets.rowid AS bucketIndex, avg(tempC) AS tempC, avg(rh) AS rh
         FROM json_each(?) AS buckets CROSS JOIN readings
         WHERE readings.roomId = roomIds.value
           AND takenAt >= buckets.value ->> 0 AND takenAt < buckets.value ->> 1
         GROUP BY buckets.rowid
       )
     ) AS meansJson
     FROM json_each(?) AS roomIds`,
    [serializeGrid(grid), JSON.stringify(roomIds)],
  );
  return new Map(
    rows.map(({ roomId, meansJson }) => [
      roomId,
      alignRowsToGrid(JSON.parse(meansJson) as BucketRow<Climate>[], grid),
    ]),
  );
}

/** Includes the snapshots of every source. */
export async function listOutdoorTempTotals(
  connection: Connection,
  grid: TimeGrid,
): Promise<BucketValues<OutdoorTempTotal>> {
  const rows = await connection.getAllAsync<BucketRow<OutdoorTempTotal>>(
    `SELECT buckets.rowid AS bucketIndex, sum(tempC) AS tempSumC, count(*) AS snapshotCount
     FROM json_each(?) AS buckets CROSS JOIN outdoor_snapshots
     WHERE fetchedAt >= buckets.value ->> 0 AND fetchedAt < buckets.value ->> 1
     GROUP BY buckets.rowid`,
    [serializeGrid(grid)],
  );
  return alignRowsToGrid(rows, grid);
}

function serializeGrid(grid: TimeGrid): string {
  return JSON.stringify(grid.map(({ startTime, endTime }) => [startTime, endTime]));
}

function alignRowsToGrid<Value>(rows: BucketRow<Value>[], grid: TimeGrid): BucketValues<Value> {
  const values: BucketValues<Value> = grid.map(() => null);
  for (const row of rows) values[row.bucketIndex] = row;
  return values;
}
