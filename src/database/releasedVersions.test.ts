import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from './migrations';
import { readAllTables } from '../../test/databaseContent';
import { createTestDependencies } from '../../test/testDependencies';
import { MINUTE_MS } from '../domain/time';
import { evaluateRooms } from '../services/evaluateRooms';

const DUMP_DIRECTORY = 'test/databaseVersions';
const dumpFileNames = readdirSync(DUMP_DIRECTORY);

async function loadDump(fileName: string) {
  const dependencies = createTestDependencies();
  await dependencies.connection.execAsync(
    readFileSync(path.join(DUMP_DIRECTORY, fileName), 'utf8'),
  );
  return dependencies;
}

it('has a dump of the current format version', () => {
  expect(dumpFileNames).toContain(`${MIGRATIONS.length}.sql`);
});

describe.each(dumpFileNames)('a database restored from %s', (fileName) => {
  it('keeps every row when it is opened and migrated', async () => {
    const { connection, database } = await loadDump(fileName);
    const storedRows = await readAllTables(connection);

    expect(await database.runQuery(readAllTables)).toMatchObject(storedRows);
  });

  it('gives its room, reading, session and settings to an evaluation', async () => {
    const dependencies = await loadDump(fileName);
    dependencies.clock.advanceTime(15 * MINUTE_MS);

    const { rooms, settings } = await evaluateRooms(dependencies, { shouldNotify: false });

    expect(settings).toMatchObject({ unit: 'F', quietStart: '21:30' });
    expect(rooms[0]).toMatchObject({
      room: { name: 'Küche', floorAreaM2: 9.5 },
      latestReading: { tempC: 21.5, rh: 65 },
      runningSession: { plannedMin: 20 },
    });
  });
});
