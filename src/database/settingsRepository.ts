import { createNamedParameters, type Connection, type StoredRow } from './connection';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

type SettingsRow = StoredRow<Settings> & { id: 1 };

export async function hasStoredSettings(connection: Connection): Promise<boolean> {
  return (await connection.getFirstAsync('SELECT id FROM settings', [])) !== null;
}

export async function getSettings(connection: Connection): Promise<Settings> {
  const row = await connection.getFirstAsync<SettingsRow>('SELECT * FROM settings', []);
  return row ? parseSettingsRow(row) : DEFAULT_SETTINGS;
}

export async function updateSettings(
  connection: Connection,
  changes: Partial<Settings>,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO settings (
       id, daylightOnly, quietStart, quietEnd, maxPerDay, cooldownMin,
       useDeviceLocation, deviceLat, deviceLon, deviceCityName,
       manualLat, manualLon, manualCityName, unit, notifSentToday, notifDay
     ) VALUES (
       1, $daylightOnly, $quietStart, $quietEnd, $maxPerDay, $cooldownMin,
       $useDeviceLocation, $deviceLat, $deviceLon, $deviceCityName,
       $manualLat, $manualLon, $manualCityName, $unit, $notifSentToday, $notifDay
     )`,
    createNamedParameters({ ...(await getSettings(connection)), ...changes }),
  );
}

function parseSettingsRow({ id, ...row }: SettingsRow): Settings {
  return {
    ...row,
    daylightOnly: row.daylightOnly === 1,
    useDeviceLocation: row.useDeviceLocation === 1,
  };
}
