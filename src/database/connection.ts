type SqlValue = string | number | boolean | null;
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** The methods of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row | null>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
}

/** An entity as SQLite returns it, with 0 or 1 in place of each boolean. */
export type StoredRow<Entity> = {
  [Key in keyof Entity]: boolean extends Entity[Key]
    ? Exclude<Entity[Key], boolean> | 0 | 1
    : Entity[Key];
};

/** Maps each field to the named parameter `$field`. */
export function createNamedParameters<Entity extends Record<keyof Entity, SqlValue>>(
  entity: Entity,
): SqlParameters {
  return Object.fromEntries(
    Object.entries<SqlValue>(entity).map(([key, value]) => [`$${key}`, value]),
  );
}
