import { Database } from 'node-sqlite3-wasm';

import type { Connection, SqlParameters } from '../src/database/connection';

export interface NodeConnection extends Connection {
  closeAsync(): Promise<void>;
}

/** Real SQLite behind expo-sqlite's method names. Without `filePath` the database is in memory. */
export function openNodeConnection(filePath?: string): NodeConnection {
  const sqlite = new Database(filePath);
  // This build has no shared memory, so a file supports WAL only with an exclusive lock.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    getFirstAsync: async <Row>(sql: string, parameters: SqlParameters) =>
      sqlite.get(sql, parameters) as Row | null,
    getAllAsync: async <Row>(sql: string, parameters: SqlParameters) =>
      sqlite.all(sql, parameters) as Row[],
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => sqlite.close(),
  };
}
