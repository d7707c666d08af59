import type { Connection } from './connection';
import type { AchievementUnlock, SessionTotal } from '../domain/achievement';
import type { LocalDate } from '../domain/time';

export function listSessionTotals(connection: Connection): Promise<SessionTotal[]> {
  return connection.getAllAsync<SessionTotal>(
    `SELECT CAST(substr(localDate, 6, 2) AS INTEGER) AS localMonth, localHour,
            count(*) AS sessionCount, sum(endedAt - startedAt) AS creditedMs
     FROM ventilation_sessions WHERE status = 'completed' GROUP BY localMonth, localHour`,
    [],
  );
}

export async function listStreakDates(connection: Connection): Promise<LocalDate[]> {
  const rows = await connection.getAllAsync<{ localDate: LocalDate }>(
    'SELECT localDate FROM streak_dates',
    [],
  );
  return rows.map(({ localDate }) => localDate);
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
