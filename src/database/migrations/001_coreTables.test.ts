import { seedDatabase, type Fixture } from '../../../dev/seedDatabase';
import {
  buildCompletedSession,
  buildReading,
  buildRoom,
  buildRunningSession,
  buildSnapshot,
} from '../../../test/builders';
import { createSeededDependencies, runSession } from '../../../test/serviceHelpers';
import { listNonEmptyTables } from '../../../test/smartHomeHelpers';
import { createTestDependencies } from '../../../test/testDependencies';
import { deleteRoom } from '../roomRepository';

describe('core tables', () => {
  it.each<[string, Fixture]>([
    ['an empty room name', { rooms: [buildRoom({ name: '' })] }],
    ['a room name of 41 characters', { rooms: [buildRoom({ name: 'x'.repeat(41) })] }],
    ['targetRhMin equal to targetRhMax', { rooms: [buildRoom({ targetRhMin: 60 })] }],
    ['defaultSessionMin 61', { rooms: [buildRoom({ defaultSessionMin: 61 })] }],
    ['a reading of an unknown room', { readings: [buildReading({ roomId: 'attic' })] }],
    ['a snapshot at 55.1 °C', { snapshots: [buildSnapshot({ tempC: 55.1 })] }],
    ['two running sessions', { sessions: ['a', 'b'].map((id) => buildRunningSession({ id })) }],
    ['endedAt before startedAt', { sessions: [buildCompletedSession({ endedAt: 0 })] }],
    ['maxPerDay 11', { settings: { maxPerDay: 11 } }],
    ['cooldownMin 29', { settings: { cooldownMin: 29 } }],
    ['quietEnd 7:00', { settings: { quietEnd: '7:00' } }],
  ])('reject %s', async (_, fixture) => {
    const { database } = createTestDependencies();
    const write = seedDatabase(database, { rooms: [buildRoom()], ...fixture });
    await expect(write).rejects.toThrow('constraint failed');
  });

  it('cascade the deletion of a room to all of its rows', async () => {
    const dependencies = await createSeededDependencies({ rooms: [buildRoom()], snapshots: [] });
    await runSession(dependencies, 10);
    await dependencies.database.runTransaction((connection) => deleteRoom(connection, 'bedroom'));
    const tableNames = await listNonEmptyTables(dependencies);
    expect(tableNames.sort()).toEqual(['achievements', 'settings', 'streak_dates']);
  });
});
