// Writes test/databaseVersions/<version>.sql: the current schema, with rows in every table.
import { writeFileSync } from 'node:fs';

import { WEATHER_STATION } from '../dev/fakeAccessories';
import { RECORDED_LOCATION_SETTINGS } from '../dev/fakeWeather';
import { seedDatabase } from '../dev/seedDatabase';
import { MIGRATIONS } from '../src/database/migrations';
import { MINUTE_MS } from '../src/domain/time';
import { completeSession } from '../src/services/completeSession';
import { evaluateRooms } from '../src/services/evaluateRooms';
import { importSensorHistory } from '../src/services/importSensorHistory';
import { startSession } from '../src/services/sessions';
import { connectSmartHome } from '../src/services/smartHomeConnection';
import { buildReading, buildRoom, buildRunningSession } from '../test/builders';
import { readAllTables } from '../test/databaseContent';
import { createTestDependencies, type TestDependencies } from '../test/testDependencies';

async function fillEveryTable(dependencies: TestDependencies): Promise<void> {
  const roomId = 'kitchen';
  await seedDatabase(dependencies.database, {
    settings: { ...RECORDED_LOCATION_SETTINGS, unit: 'F', quietStart: '21:30' },
    rooms: [buildRoom({ id: roomId, name: 'Küche', type: 'kitchen', floorAreaM2: 9.5 })],
    readings: [buildReading({ roomId, tempC: 21.5 })],
    sessions: [buildRunningSession({ roomId })],
  });
  dependencies.clock.advanceTime(10 * MINUTE_MS);
  await completeSession(dependencies, roomId);
  await startSession(dependencies, { roomId, plannedMin: 20, triggeredByRecommendation: true });

  dependencies.smartHome.addAccessory(WEATHER_STATION);
  dependencies.smartHome.listHistory = async () => [];
  await connectSmartHome(dependencies);
  await importSensorHistory(dependencies);
  await evaluateRooms(dependencies, { shouldNotify: true });
}

function formatLiteral(value: unknown): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

async function dumpDatabase(): Promise<void> {
  const dependencies = createTestDependencies();
  await fillEveryTable(dependencies);
  const { connection } = dependencies;
  const schema = await connection.getAllAsync<{ type: string; sql: string }>(
    'SELECT type, sql FROM sqlite_schema WHERE sql IS NOT NULL',
    [],
  );
  const insertStatements = Object.entries(await readAllTables(connection)).flatMap(
    ([table, rows]) =>
      rows.map(
        (row) =>
          `INSERT INTO ${table} VALUES (${Object.values(row).map(formatLiteral).join(', ')})`,
      ),
  );
  const statements = [
    ...schema.filter(({ type }) => type !== 'trigger').map(({ sql }) => sql),
    ...insertStatements,
    // After the rows, because the triggers would add them to the totals a second time.
    ...schema.filter(({ type }) => type === 'trigger').map(({ sql }) => sql),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  // The flag refuses to overwrite the dump of a released version.
  writeFileSync(`test/databaseVersions/${MIGRATIONS.length}.sql`, `${statements.join(';\n')};\n`, {
    flag: 'wx',
  });
}

void dumpDatabase();
