import type { Connection, StoredRow } from './connection';
import type { Recommendation } from '../domain/recommendations/recommendation';

type RecommendationRow = StoredRow<Recommendation>;

export async function listRecommendations(connection: Connection): Promise<Recommendation[]> {
  const rows = await connection.getAllAsync<RecommendationRow>('SELECT * FROM recommendations', []);
  return rows.map(parseRecommendationRow);
}

/** Returns null before the room's first evaluation. */
export async function findRecommendation(
  connection: Connection,
  roomId: string,
): Promise<Recommendation | null> {
  const row = await connection.getFirstAsync<RecommendationRow>(
    'SELECT * FROM recommendations WHERE roomId = ?',
    [roomId],
  );
  return row && parseRecommendationRow(row);
}

export async function upsertRecommendations(
  connection: Connection,
  recommendations: Recommendation[],
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO recommendations (
       roomId, state, reason, indoorAbsHum, outdoorAbsHum, updatedAt,
       snoozeUntil, cooldownUntil, lastNotifiedAt, hasActiveNotification
     )
     SELECT value ->> 'roomId', value ->> 'state', value ->> 'reason', value ->> 'indoorAbsHum',
            value ->> 'outdoorAbsHum', value ->> 'updatedAt', value ->> 'snoozeUntil',
            value ->> 'cooldownUntil', value ->> 'lastNotifiedAt', value ->> 'hasActiveNotification'
     FROM json_each(?)`,
    [JSON.stringify(recommendations)],
  );
}

function parseRecommendationRow(row: RecommendationRow): Recommendation {
  return { ...row, hasActiveNotification: row.hasActiveNotification === 1 };
}
