import { createNamedParameters, type Connection, type StoredRow } from './connection';
import type { SmartHomeConfig } from '../domain/smartHome/smartHomeState';

interface ConfigRow extends StoredRow<Omit<SmartHomeConfig, 'outdoorSensors'>> {
  outdoorTempSensorId: string | null;
  outdoorHumSensorId: string | null;
}

/** Returns null unless the smart home is connected, or a connection attempt is pending. */
export async function findSmartHomeConfig(connection: Connection): Promise<SmartHomeConfig | null> {
  const row = await connection.getFirstAsync<ConfigRow>('SELECT * FROM smart_home_config', []);
  return row && parseConfigRow(row);
}

export async function upsertSmartHomeConfig(
  connection: Connection,
  { outdoorSensors, ...config }: SmartHomeConfig,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO smart_home_config (
       id, connectionId, isConnected, syncedAt,
       outdoorTempSensorId, outdoorHumSensorId, isOutdoorUserSelected
     ) VALUES (
       1, $connectionId, $isConnected, $syncedAt,
       $tempSensorId, $humSensorId, $isOutdoorUserSelected
     )`,
    createNamedParameters({ ...config, ...outdoorSensors }),
  );
}

export async function deleteSmartHomeConfig(connection: Connection): Promise<void> {
  await connection.runAsync('DELETE FROM smart_home_config', []);
}

function parseConfigRow(row: ConfigRow): SmartHomeConfig {
  return {
    connectionId: row.connectionId,
    isConnected: row.isConnected === 1,
    syncedAt: row.syncedAt,
    outdoorSensors: { tempSensorId: row.outdoorTempSensorId, humSensorId: row.outdoorHumSensorId },
    isOutdoorUserSelected: row.isOutdoorUserSelected === 1,
  };
}
