import type { Dependencies } from './dependencies';
import { listSessionTotals, listStreakDates, listUnlocks } from '../database/achievementRepository';
import type { Connection } from '../database/connection';
import { getSettings } from '../database/settingsRepository';
import { getHomeLocation } from '../domain/location';
import type { SessionStatistics } from '../domain/sessions/achievement';

export function loadSessionStatistics({ database }: Dependencies): Promise<SessionStatistics> {
  return database.runQuery(readSessionStatistics);
}

export async function readSessionStatistics(connection: Connection): Promise<SessionStatistics> {
  return {
    totals: await listSessionTotals(connection),
    streakDates: await listStreakDates(connection),
    unlocks: await listUnlocks(connection),
    lat: getHomeLocation(await getSettings(connection))?.lat ?? null,
  };
}
