import { createNamedParameters, type Connection } from './connection';
import { getGridBounds, type TimeGrid } from '../domain/history/timeGrid';
import type { CompletedSession, VentilationSession } from '../domain/sessions/ventilationSession';
import type { Timestamp } from '../domain/time';

export type SessionRow<Session> = Omit<Session, 'triggeredByRecommendation'> & {
  triggeredByRecommendation: 0 | 1;
};
type SessionEnd = Pick<CompletedSession, 'roomId' | 'endedAt'>;

export async function upsertSession(
  connection: Connection,
  session: VentilationSession,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO ventilation_sessions (
       id, roomId, startedAt, plannedMin, endedAt, status,
       triggeredByRecommendation, localDate, localHour
     ) VALUES (
       $id, $roomId, $startedAt, $plannedMin, $endedAt, $status,
       $triggeredByRecommendation, $localDate, $localHour
     )
     ON CONFLICT (id) DO UPDATE SET plannedMin = $plannedMin, endedAt = $endedAt, status = $status`,
    createNamedParameters(session),
  );
}

export async function listRunningSessions(connection: Connection): Promise<VentilationSession[]> {
  const rows = await connection.getAllAsync<SessionRow<VentilationSession>>(
    `SELECT * FROM ventilation_sessions WHERE status = 'running'`,
    [],
  );
  return rows.map(parseSessionRow);
}

export async function findRunningSession(
  connection: Connection,
  roomId: string,
): Promise<VentilationSession | null> {
  const row = await connection.getFirstAsync<SessionRow<VentilationSession>>(
    `SELECT * FROM ventilation_sessions WHERE roomId = ? AND status = 'running'`,
    [roomId],
  );
  return row && parseSessionRow(row);
}

/** Lists the start of each completed session of a room that started within `grid`. */
export async function listSessionStarts(
  connection: Connection,
  roomId: string,
  grid: TimeGrid,
): Promise<Timestamp[]> {
  // The endedAt condition is implied by the others, and lets SQLite use the index.
  const rows = await connection.getAllAsync<{ startedAt: Timestamp }>(
    `SELECT startedAt FROM ventilation_sessions
     WHERE roomId = $roomId AND status = 'completed' AND endedAt >= $startTime
       AND startedAt >= $startTime AND startedAt < $endTime`,
    createNamedParameters({ roomId, ...getGridBounds(grid) }),
  );
  return rows.map(({ startedAt }) => startedAt);
}

/** Lists the end of each room's last session that was completed by `now`. */
export function listLastSessionEnds(connection: Connection, now: Timestamp): Promise<SessionEnd[]> {
  return connection.getAllAsync<SessionEnd>(
    `SELECT id AS roomId, (
       SELECT max(endedAt) FROM ventilation_sessions
       WHERE roomId = rooms.id AND status = 'completed' AND endedAt <= ?
     ) AS endedAt
     FROM rooms WHERE endedAt IS NOT NULL`,
    [now],
  );
}

export function parseSessionRow<Session extends VentilationSession>(
  row: SessionRow<Session>,
): Session {
  return { ...row, triggeredByRecommendation: row.triggeredByRecommendation === 1 } as Session;
}
