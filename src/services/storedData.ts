import type { Dependencies } from './dependencies';
import { cancelAllNotifications } from './notifications';
import { revokeSmartHomeAccess } from './smartHomeConnection';
import { NewerSchemaError } from '../database/migrateSchema';
import { deleteSnapshotsBefore } from '../database/outdoorSnapshotRepository';
import { deleteReadingsBefore } from '../database/readingRepository';
import { hasStoredSettings, updateSettings } from '../database/settingsRepository';
import { getRetentionStart } from '../domain/reading';

export type OpenFailure = 'failed' | 'newerSchema';

/** Stores the first settings and applies the retention limit. Runs each time the app opens. */
export function prepareStoredData({
  database,
  clock,
  getDeviceLocale,
}: Dependencies): Promise<void> {
  return database.runTransaction(async (connection) => {
    if (!(await hasStoredSettings(connection))) {
      await updateSettings(connection, { unit: getDeviceLocale().temperatureUnit });
    }
    const retentionStart = getRetentionStart(clock.getNow());
    await deleteReadingsBefore(connection, retentionStart);
    await deleteSnapshotsBefore(connection, retentionStart);
  });
}

export function classifyOpenFailure(error: unknown): OpenFailure {
  return error instanceof NewerSchemaError ? 'newerSchema' : 'failed';
}

export async function deleteAllData(dependencies: Dependencies): Promise<void> {
  // Access is revoked first, so that no sensor value arrives after the tables are emptied.
  await revokeSmartHomeAccess(dependencies);
  await dependencies.database.eraseData();
  await cancelAllNotifications(dependencies);
  await dependencies.flagStore.clearFlags();
}
