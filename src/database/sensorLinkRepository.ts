import type { Connection, StoredRow } from './connection';
import type { SensorLink } from '../domain/smartHome/smartHomeState';

export async function listSensorLinks(connection: Connection): Promise<SensorLink[]> {
  const rows = await connection.getAllAsync<StoredRow<SensorLink>>(
    'SELECT * FROM sensor_links ORDER BY homeRoomName NULLS LAST, name, accessoryId',
    [],
  );
  return rows.map((row) => ({ ...row, isOutdoor: row.isOutdoor === 1 }));
}

export async function upsertSensorLinks(
  connection: Connection,
  sensorLinks: SensorLink[],
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO sensor_links (
       accessoryId, characteristic, name, deviceId, homeRoomId, homeRoomName,
       isOutdoor, lastValue, lastAt
     )
     SELECT value ->> 'accessoryId', value ->> 'characteristic', value ->> 'name',
            value ->> 'deviceId', value ->> 'homeRoomId', value ->> 'homeRoomName',
            value ->> 'isOutdoor', value ->> 'lastValue', value ->> 'lastAt'
     FROM json_each(?)`,
    [JSON.stringify(sensorLinks)],
  );
}

export async function deleteSensorLinks(connection: Connection): Promise<void> {
  await connection.runAsync('DELETE FROM sensor_links', []);
}
