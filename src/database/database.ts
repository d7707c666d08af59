import { Mutex } from 'async-mutex';

import type { Connection } from './connection';
import { migrateSchema } from './migrateSchema';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

type DatabaseTask<Result> = (connection: Connection) => Promise<Result>;

/** Runs one task at a time. A task must not call the database again: that is a deadlock. */
export interface Database {
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Replaces every table with an empty one, and removes the deleted rows from the file. */
  eraseData(): Promise<void>;
}

const BUSY_TIMEOUT_MS = 5000;

/**
 * Shares one connection behind a mutex, because expo-sqlite's transaction helpers either capture
 * unrelated queries or open a second connection without foreign keys. The first task opens and
 * migrates the database; after a failure, the next task tries again.
 */
export function createDatabase(openConnection: () => Promise<Connection>): Database {
  const mutex = new Mutex();
  let sharedConnection: Connection | null = null;
  let isMigrated = false;

  async function getConnection(): Promise<Connection> {
    sharedConnection ??= await openConnection();
    if (!isMigrated) {
      await sharedConnection.execAsync(`
        PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS};
        PRAGMA journal_mode = WAL;
        PRAGMA foreign_keys = ON;
      `);
      await migrateSchema(sharedConnection, MIGRATIONS);
      isMigrated = true;
    }
    return sharedConnection;
  }

  function runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => task(await getConnection()));
  }

  return {
    runQuery,
    runTransaction: (task) => runQuery((connection) => runInTransaction(connection, task)),
    eraseData: () =>
      runQuery(async (connection) => {
        await runInTransaction(connection, dropTables);
        isMigrated = false;
        await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
      }),
  };
}

async function dropTables(connection: Connection): Promise<void> {
  // Reverse creation order drops each child table before its parent.
  const tables = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC`,
    [],
  );
  for (const { name } of tables) {
    await connection.execAsync(`DROP TABLE "${name}"`);
  }
  await connection.execAsync('PRAGMA user_version = 0');
}
