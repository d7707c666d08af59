import type { TestDependencies } from './testDependencies';
import { getSettings } from '../src/database/settingsRepository';
import type { VentilationSession } from '../src/domain/sessions/ventilationSession';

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
