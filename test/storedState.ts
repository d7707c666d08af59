import type { TestDependencies } from './testDependencies';
import { getSettings } from '../src/database/settingsRepository';
import type { VentilationSession } from '../src/domain/sessions/ventilationSession';

type TableName = 'rooms' | 'readings' | 'outdoor_snapshots';

export function getStoredSettings({ database }: TestDependencies) {
  return database.runQuery(getSettings);
}

/** Sessions of every status, oldest first. */
export function listStoredSessions({ database }: TestDependencies) {
  return database.runQuery((connection) =>
    connection.getAllAsync<VentilationSession>(
      'SELECT * FROM ventilation_sessions ORDER BY startedAt, roomId',
      [],
    ),
  );
}

/** The ids of the notifications that are pending or delivered, sorted. */
export function listActiveNotificationIds({ notifier }: TestDependencies) {
  return [...notifier.active.keys()].sort();
}

export function listTableRows({ connection }: TestDependencies, tableName: TableName) {
  return connection.getAllAsync(`SELECT * FROM ${tableName}`, []);
}

/** The next transaction runs all its statements, and then its COMMIT rejects. */
export function rejectNextCommit({ connection }: TestDependencies) {
  const { execAsync } = connection;
  const spy = jest.spyOn(connection, 'execAsync').mockImplementation(async (sql) => {
    if (sql !== 'COMMIT') return execAsync(sql);
    spy.mockRestore();
    throw new Error('database or disk is full');
  });
}
