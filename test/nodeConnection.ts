import { Database, type Statement } from 'node-sqlite3-wasm';

import type { Connection, SqlParameters } from '../src/database/connection';
import { createCachingConnection, type PreparedStatement } from '../src/database/statementCache';

export interface NodeConnection extends Connection {
  prepareAsync(sql: string): Promise<PreparedStatement>;
  closeAsync(): Promise<void>;
}

/** Real SQLite behind expo-sqlite's method names. Without `filePath` the database is in memory. */
export function openNodeConnection(filePath?: string): NodeConnection {
  const sqlite = new Database(filePath);
  const statements: Statement[] = [];
  // This build has no shared memory, so a file supports WAL only with an exclusive lock.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');

  async function prepareAsync(sql: string): Promise<PreparedStatement> {
    const statement = sqlite.prepare(sql);
    statements.push(statement);
    return {
      executeAsync: async <Row>(parameters: SqlParameters) => {
        const rows = statement.all(parameters) as Row[];
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => statement.finalize(),
    };
  }

  return {
    ...createCachingConnection({
      prepareAsync,
      execAsync: async (sql) => sqlite.exec(sql),
      isInTransactionAsync: async () => sqlite.inTransaction,
    }),
    prepareAsync,
    closeAsync: async () => {
      for (const statement of statements) if (!statement.isFinalized) statement.finalize();
      sqlite.close();
    },
  };
}
