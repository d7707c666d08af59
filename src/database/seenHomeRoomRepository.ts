import type { Connection } from './connection';

export async function listSeenHomeRoomIds(connection: Connection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ homeRoomId: string }>(
    'SELECT homeRoomId FROM seen_home_rooms',
    [],
  );
  return rows.map(({ homeRoomId }) => homeRoomId);
}

export async function insertSeenHomeRoomIds(
  connection: Connection,
  homeRoomIds: string[],
): Promise<void> {
  await connection.runAsync(
    'INSERT OR IGNORE INTO seen_home_rooms (homeRoomId) SELECT value FROM json_each(?)',
    [JSON.stringify(homeRoomIds)],
  );
}
