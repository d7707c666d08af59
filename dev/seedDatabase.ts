import { insertStreakDate } from '../src/database/achievementRepository';
import type { Database } from '../src/database/database';
import { upsertSnapshots } from '../src/database/outdoorSnapshotRepository';
import { upsertReadings } from '../src/database/readingRepository';
import { insertRoom } from '../src/database/roomRepository';
import { upsertSession } from '../src/database/sessionRepository';
import { updateSettings } from '../src/database/settingsRepository';
import type { OutdoorSnapshot } from '../src/domain/outdoor';
import type { Reading } from '../src/domain/reading';
import type { Room } from '../src/domain/room';
import type { VentilationSession } from '../src/domain/sessions/ventilationSession';
import type { Settings } from '../src/domain/settings';

export interface Fixture {
  settings?: Partial<Settings>;
  rooms?: Room[];
  readings?: Reading[];
  snapshots?: OutdoorSnapshot[];
  sessions?: VentilationSession[];
}

export function seedDatabase(
  database: Database,
  { settings, rooms = [], readings = [], snapshots = [], sessions = [] }: Fixture,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    if (settings) await updateSettings(connection, settings);
    for (const room of rooms) await insertRoom(connection, room);
    await upsertReadings(connection, readings);
    await upsertSnapshots(connection, snapshots);
    for (const session of sessions) {
      await upsertSession(connection, session);
      if (session.status === 'completed') await insertStreakDate(connection, session.localDate);
    }
  });
}
