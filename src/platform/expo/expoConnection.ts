import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'casement.db';

export function openExpoConnection(): Promise<SQLiteDatabase> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
