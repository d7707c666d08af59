import type { Connection, SqlParameters } from './connection';

/** The methods of expo-sqlite's `SQLiteStatement` that the cache uses. */
export interface PreparedStatement {
  executeAsync<Row>(parameters: SqlParameters): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

interface Driver extends Pick<Connection, 'execAsync' | 'isInTransactionAsync'> {
  prepareAsync(sql: string): Promise<PreparedStatement>;
}

/**
 * Prepares each SQL text once, which saves its compilation and two native calls on every later
 * query. Values are always bound as parameters, so the number of texts is fixed.
 */
export function createCachingConnection(driver: Driver): Connection {
  const idleStatementsBySql = new Map<string, PreparedStatement[]>();

  /** Reads every row, because a statement with unread rows keeps its read transaction open. */
  async function listRows<Row>(sql: string, parameters: SqlParameters): Promise<Row[]> {
    // A statement has one cursor, so overlapping queries must not share it.
    const idleStatements = idleStatementsBySql.get(sql) ?? [];
    idleStatementsBySql.set(sql, idleStatements);
    const statement = idleStatements.pop() ?? (await driver.prepareAsync(sql));
    try {
      const result = await statement.executeAsync<Row>(parameters);
      const rows = await result.getAllAsync();
      idleStatements.push(statement);
      return rows;
    } catch (error) {
      // Finalizing a failed statement releases it, and reports `error` a second time.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (sql) => driver.execAsync(sql),
    runAsync: listRows,
    getFirstAsync: async <Row>(sql: string, parameters: SqlParameters) =>
      (await listRows<Row>(sql, parameters))[0] ?? null,
    getAllAsync: listRows,
    isInTransactionAsync: () => driver.isInTransactionAsync(),
  };
}
