import type { Connection } from './connection';
import type { AchievementUnlock, SessionTotal } from '../domain/sessions/achievement';
import type { LocalDate } from '../domain/time';

export function listSessionTotals(connection: Connection): Promise<SessionTotal[]> {
  return connection.getAllAsync<SessionTotal>('SELECT * FROM session_totals', []);
}

export async function listStreakDates(connection: Connection): Promise<LocalDate[]> {
  // One JSON value is faster to transfer than one row for each day.
  const row = await connection.getFirstAsync<{ datesJson: string }>(
    'SELECT json_group_array(localDate) AS datesJson FROM streak_dates',
    [],
  );
  return JSON.parse(row?.datesJson ?? '[]') as LocalDate[];
}

export async function insertStreakDate(
  connection: Connection,
  localDate: LocalDate,
): Promise<void> {
  await connection.runAsync('INSERT OR IGNORE INTO streak_dates (localDate) VALUES (?)', [
    localDate,
  ]);
}

export function listUnlocks(connection: Connection): Promise<AchievementUnlock[]> {
  return connection.getAllAsync<AchievementUnlock>('SELECT id, unlockedAt FROM achievements', []);
}

export async function insertUnlock(
  connection: Connection,
  { id, unlockedAt }: AchievementUnlock,
): Promise<void> {
  await connection.runAsync('INSERT INTO achievements (id, unlockedAt) VALUES (?, ?)', [
    id,
    unlockedAt,
  ]);
}
