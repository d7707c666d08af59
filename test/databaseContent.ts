import type { Connection } from '../src/database/connection';

/** Every row of the database, by table name. */
export async function readAllTables(connection: Connection) {
  const tables = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    [],
  );
  const rowsByTable: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM "${name}"`, []);
  }
  return rowsByTable;
}
