import { listSessionTotals } from './achievementRepository';
import { deleteRoom } from './roomRepository';
import { seedDatabase } from '../../dev/seedDatabase';
import { buildCompletedSession, buildRoom, NOW } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';
import type { VentilationSession } from '../domain/sessions/ventilationSession';
import { MINUTE_MS } from '../domain/time';

const SESSION = buildCompletedSession({
  id: 'first',
  roomId: 'bedroom',
  startedAt: NOW,
  endedAt: NOW + 10 * MINUTE_MS,
});
const KITCHEN_SESSION = { ...SESSION, id: 'second', roomId: 'kitchen' };
const SESSION_TOTAL = { localMonth: 1, localHour: 10, sessionCount: 1, creditedMs: 10 * MINUTE_MS };

async function upsertSessions(sessions: VentilationSession[]) {
  const { database } = createTestDependencies();
  const rooms = ['bedroom', 'kitchen'].map((id) => buildRoom({ id, name: id }));
  await seedDatabase(database, { rooms, sessions });
  return database;
}

describe('listSessionTotals', () => {
  it('sums two sessions of the same month and hour', async () => {
    const database = await upsertSessions([SESSION, KITCHEN_SESSION]);
    expect(await database.runQuery(listSessionTotals)).toEqual([
      { ...SESSION_TOTAL, sessionCount: 2, creditedMs: 20 * MINUTE_MS },
    ]);
  });

  it('counts a session once when it is stored as running and then twice as completed', async () => {
    const runningSession: VentilationSession = { ...SESSION, status: 'running', endedAt: null };
    const database = await upsertSessions([runningSession, SESSION, SESSION]);
    expect(await database.runQuery(listSessionTotals)).toEqual([SESSION_TOTAL]);
  });

  it('returns no total for a discarded session', async () => {
    const database = await upsertSessions([{ ...SESSION, status: 'discarded' }]);
    expect(await database.runQuery(listSessionTotals)).toEqual([]);
  });

  it('excludes the sessions of a deleted room', async () => {
    const database = await upsertSessions([SESSION, KITCHEN_SESSION]);
    await database.runTransaction((connection) => deleteRoom(connection, 'kitchen'));
    expect(await database.runQuery(listSessionTotals)).toEqual([SESSION_TOTAL]);
  });
});
