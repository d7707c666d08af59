import { createNamedParameters, type Connection } from './connection';
import type { ReadingMean } from '../domain/history/chartSeries';
import { getGridBounds, type BucketValues, type TimeGrid } from '../domain/history/timeGrid';
import type { OutdoorTempTotal } from '../domain/insights/moldRisk';
import type { Climate } from '../domain/psychrometrics';
import { HOUR_MS } from '../domain/time';

type BucketRow<Value> = Value & { bucketIndex: number };

// A join with json_each(grid) scans one index range for each bucket. json_each returns its rows in
// rowid order, so grouping by rowid needs no sort, unlike grouping by key.
const MEANS_FROM_READINGS_SQL = `
  SELECT buckets.key AS bucketIndex, avg(tempC) AS tempC, avg(rh) AS rh,
         min(takenAt) AS firstTakenAt, max(takenAt) AS lastTakenAt
  FROM json_each(?) AS buckets CROSS JOIN readings
  WHERE roomId = ? AND takenAt >= buckets.value ->> 0 AND takenAt < buckets.value ->> 1
  GROUP BY buckets.rowid`;

const MEANS_FROM_HOURLY_TOTALS_SQL = `
  SELECT buckets.key AS bucketIndex,
         sum(tempSumC) / sum(readingCount) AS tempC, sum(rhSum) / sum(readingCount) AS rh,
         min(firstTakenAt) AS firstTakenAt, max(lastTakenAt) AS lastTakenAt
  FROM json_each(?) AS buckets CROSS JOIN hourly_reading_totals
  WHERE roomId = ? AND hourStart >= buckets.value ->> 0 AND hourStart < buckets.value ->> 1
  GROUP BY buckets.rowid`;

export async function listReadingMeans(
  connection: Connection,
  roomId: string,
  grid: TimeGrid,
): Promise<BucketValues<ReadingMean>> {
  // False for buckets shorter than an hour, and in time zones with a fractional offset.
  const isAlignedToUtcHours = grid.every(({ startTime }) => startTime % HOUR_MS === 0);
  const rows = await connection.getAllAsync<BucketRow<ReadingMean>>(
    isAlignedToUtcHours ? MEANS_FROM_HOURLY_TOTALS_SQL : MEANS_FROM_READINGS_SQL,
    [serializeGrid(grid), roomId],
  );
  return alignRowsToGrid(rows, grid);
}

/** For each room and each 1 h bucket of `grid`, the mean of the UTC hour that starts in it. */
export async function listHourlyMeansByRoom(
  connection: Connection,
  roomIds: string[],
  grid: TimeGrid,
): Promise<Map<string, BucketValues<Climate>>> {
  // One JSON value for each room is faster to transfer than one row for each hour.
  const rows = await connection.getAllAsync<{ roomId: string; meansJson: string }>(
    `SELECT roomId, json_group_array(json_object(
       'bucketIndex', CAST((hourStart - $startTime) / ${HOUR_MS} AS INTEGER),
       'tempC', tempSumC / readingCount, 'rh', rhSum / readingCount
     )) AS meansJson
     FROM hourly_reading_totals
     WHERE roomId IN (SELECT value FROM json_each($roomIds))
       AND hourStart >= $startTime AND hourStart < $endTime
     GROUP BY roomId`,
    createNamedParameters({ roomIds: JSON.stringify(roomIds), ...getGridBounds(grid) }),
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
    `SELECT buckets.key AS bucketIndex, sum(tempC) AS tempSumC, count(*) AS snapshotCount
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
