import type { Connection } from './connection';

/** IMMEDIATE takes the write lock first, so a second runtime cannot write between read and write. */
export async function runInTransaction<Result>(
  connection: Connection,
  task: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
