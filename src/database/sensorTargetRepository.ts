import { createNamedParameters, type Connection } from './connection';
import type { SensorTarget } from '../domain/smartHome/sensorSample';
import type { Timestamp } from '../domain/time';

const TARGETS_QUERY = `
  SELECT id AS roomId, tempSensorId, humSensorId FROM rooms
  UNION ALL SELECT NULL, outdoorTempSensorId, outdoorHumSensorId FROM smart_home_config`;

const TARGET_CONDITION =
  'roomId IS $roomId AND tempSensorId IS $tempSensorId AND humSensorId IS $humSensorId';

/** Lists the targets that have at least one linked sensor. */
export function listSensorTargets(connection: Connection): Promise<SensorTarget[]> {
  return connection.getAllAsync<SensorTarget>(
    `SELECT * FROM (${TARGETS_QUERY}) WHERE tempSensorId IS NOT NULL OR humSensorId IS NOT NULL`,
    [],
  );
}

/** Whether `target` still exists with the same sensors. */
export async function hasSensorTarget(
  connection: Connection,
  target: SensorTarget,
): Promise<boolean> {
  const row = await connection.getFirstAsync(
    `SELECT 1 FROM (${TARGETS_QUERY}) WHERE ${TARGET_CONDITION}`,
    createNamedParameters(target),
  );
  return row !== null;
}

/** Returns null unless the last import into `target` was from the same sensors. */
export async function findImportWatermark(
  connection: Connection,
  target: SensorTarget,
): Promise<Timestamp | null> {
  const row = await connection.getFirstAsync<{ importedUntil: Timestamp }>(
    `SELECT importedUntil FROM history_imports WHERE ${TARGET_CONDITION}`,
    createNamedParameters(target),
  );
  return row?.importedUntil ?? null;
}

export async function upsertImportWatermark(
  connection: Connection,
  target: SensorTarget,
  importedUntil: Timestamp,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO history_imports (roomId, tempSensorId, humSensorId, importedUntil)
     VALUES ($roomId, $tempSensorId, $humSensorId, $importedUntil)`,
    createNamedParameters({ ...target, importedUntil }),
  );
}

export async function deleteImportWatermarks(connection: Connection): Promise<void> {
  await connection.runAsync('DELETE FROM history_imports', []);
}

export async function unlinkRoomSensors(connection: Connection): Promise<void> {
  await connection.runAsync('UPDATE rooms SET tempSensorId = NULL, humSensorId = NULL', []);
}
