import { createNamedParameters, type Connection } from './connection';
import { SESSION_READING_JOINS } from './sessionMeasurementRepository';
import { parseSessionRow, type SessionRow } from './sessionRepository';
import type { EntryFilter, EntryPage, HistoryEntry } from '../domain/history/historyEntry';
import type { Reading } from '../domain/reading';
import type { CompletedSession } from '../domain/sessions/ventilationSession';
import type { Timestamp } from '../domain/time';

interface EntryQuery {
  roomId: string;
  filter: EntryFilter;
  /** Inclusive. */
  maxTime: Timestamp;
}

type SessionEntryRow = SessionRow<CompletedSession> & {
  rhBefore: number | null;
  rhAfter: number | null;
};

/** A page is limited by distinct times, so that it never ends between entries with equal times. */
const TIMES_PER_PAGE = 50;

/** Literal SQL, because the planner selects a partial index only for a literal condition. */
const FILTER_CONDITIONS: Record<EntryFilter, { readings: string; sessions: string }> = {
  all: { readings: 'true', sessions: `status = 'completed'` },
  manual: { readings: `source = 'manual'`, sessions: 'false' },
  sessions: { readings: 'false', sessions: `status = 'completed'` },
};

export async function getEntryPage(
  connection: Connection,
  roomId: string,
  filter: EntryFilter,
  cursor: Timestamp | null,
): Promise<EntryPage> {
  const query = { roomId, filter, maxTime: cursor ?? Number.MAX_SAFE_INTEGER };
  const nextCursor = await findNextCursor(connection, query);
  const minTime = nextCursor === null ? Number.MIN_SAFE_INTEGER : nextCursor + 1;
  const readingEntries = await listReadingEntries(connection, query, minTime);
  const sessionEntries = await listSessionEntries(connection, query, minTime);
  // The sort is stable, so a reading taken at a session's end is listed as the newer entry.
  const entries = [...readingEntries, ...sessionEntries].sort((a, b) => b.time - a.time);
  return { entries, nextCursor };
}

async function findNextCursor(
  connection: Connection,
  { roomId, filter, maxTime }: EntryQuery,
): Promise<Timestamp | null> {
  const row = await connection.getFirstAsync<{ time: Timestamp }>(
    `SELECT takenAt AS time FROM readings
     WHERE roomId = $roomId AND ${FILTER_CONDITIONS[filter].readings} AND takenAt <= $maxTime
     UNION
     SELECT endedAt FROM ventilation_sessions
     WHERE roomId = $roomId AND ${FILTER_CONDITIONS[filter].sessions} AND endedAt <= $maxTime
     ORDER BY time DESC LIMIT 1 OFFSET ${TIMES_PER_PAGE}`,
    createNamedParameters({ roomId, maxTime }),
  );
  return row?.time ?? null;
}

async function listReadingEntries(
  connection: Connection,
  { roomId, filter, maxTime }: EntryQuery,
  minTime: Timestamp,
): Promise<HistoryEntry[]> {
  const readings = await connection.getAllAsync<Reading>(
    `SELECT * FROM readings
     WHERE roomId = ? AND ${FILTER_CONDITIONS[filter].readings} AND takenAt BETWEEN ? AND ?
     ORDER BY takenAt DESC, source = 'manual' DESC`,
    [roomId, minTime, maxTime],
  );
  return readings.map((reading) => ({ kind: 'reading', time: reading.takenAt, reading }));
}

async function listSessionEntries(
  connection: Connection,
  { roomId, filter, maxTime }: EntryQuery,
  minTime: Timestamp,
): Promise<HistoryEntry[]> {
  const rows = await connection.getAllAsync<SessionEntryRow>(
    `SELECT sessions.*, reading_before.rh AS rhBefore, reading_after.rh AS rhAfter
     FROM ventilation_sessions AS sessions ${SESSION_READING_JOINS}
     WHERE sessions.roomId = ? AND ${FILTER_CONDITIONS[filter].sessions}
       AND endedAt BETWEEN ? AND ?`,
    [roomId, minTime, maxTime],
  );
  return rows.map(({ rhBefore, rhAfter, ...row }) => ({
    kind: 'session',
    time: row.endedAt,
    session: parseSessionRow<CompletedSession>(row),
    rhBefore,
    rhAfter,
  }));
}
