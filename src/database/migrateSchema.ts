import type { Connection } from './connection';
import { runInTransaction } from './transaction';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, got ${storedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies the pending migrations in one transaction. `user_version` counts the applied ones. */
export function migrateSchema(
  connection: Connection,
  migrations: readonly string[],
): Promise<void> {
  return runInTransaction(connection, async () => {
    const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion === migrations.length) return;
    if (storedVersion > migrations.length) {
      throw new NewerSchemaError(storedVersion, migrations.length);
    }

    for (const migration of migrations.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
