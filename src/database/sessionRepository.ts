import { createNamedParameters, type Connection } from './connection';
import type { Timestamp } from '../domain/time';
import type { CompletedSession, VentilationSession } from '../domain/ventilationSession';

type SessionRow<Session> = Omit<Session, 'triggeredByRecommendation'> & {
  triggeredByRecommendation: 0 | 1;
};
type SessionEnd = Pick<CompletedSession, 'roomId' | 'endedAt'>;

interface SessionFilter {
  roomId: string;
  /** Inclusive bounds of `endedAt`. */
  minEndedAt: Timestamp;
  maxEndedAt: Timestamp;
  limit?: number;
}

const NO_LIMIT = -1;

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

/** Lists a room's completed sessions, newest first. */
export async function listCompletedSessions(
  connection: Connection,
  { roomId, minEndedAt, maxEndedAt, limit = NO_LIMIT }: SessionFilter,
): Promise<CompletedSession[]> {
  const rows = await connection.getAllAsync<SessionRow<CompletedSession>>(
    `SELECT * FROM ventilation_sessions
     WHERE roomId = ? AND status = 'completed' AND endedAt BETWEEN ? AND ?
     ORDER BY endedAt DESC LIMIT ?`,
    [roomId, minEndedAt, maxEndedAt, limit],
  );
  return rows.map(parseSessionRow);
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

function parseSessionRow<Session extends VentilationSession>(row: SessionRow<Session>): Session {
  return { ...row, triggeredByRecommendation: row.triggeredByRecommendation === 1 } as Session;
}
