import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, type Database } from './database';
import { NewerSchemaError } from './migrateSchema';
import { deleteRoom, listRooms } from './roomRepository';
import { seedDatabase } from '../../dev/seedDatabase';
import { buildReading, buildRoom } from '../../test/builders';
import { openNodeConnection, type NodeConnection } from '../../test/nodeConnection';

const ROOM = buildRoom({ name: 'Nursery of Ada' });

let directory: string;
let connection: NodeConnection;
let database: Database;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'casement-'));
  connection = openNodeConnection(path.join(directory, 'casement.db'));
  database = createDatabase(async () => connection);
  await seedDatabase(database, {
    settings: { manualCityName: 'Leipzig' },
    rooms: [ROOM],
    readings: [buildReading()],
  });
});

afterEach(async () => {
  await connection.closeAsync();
  rmSync(directory, { recursive: true });
});

/** The bytes of the database file and its write-ahead log. */
function readDatabaseFiles() {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => readFileSync(path.join(directory, name), 'latin1'))
    .join('');
}

describe('opening a stored database', () => {
  it('retries after a failed open, and keeps the data', async () => {
    const openConnection = jest.fn(async () => connection);
    openConnection.mockRejectedValueOnce(new Error('Open failed'));
    database = createDatabase(openConnection);
    await expect(database.runQuery(listRooms)).rejects.toThrow('Open failed');
    expect(await database.runQuery(listRooms)).toEqual([ROOM]);
  });

  it('retries after a failed migration, and keeps the data', async () => {
    const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    await connection.execAsync('PRAGMA user_version = 0');
    database = createDatabase(async () => connection);
    await expect(database.runQuery(listRooms)).rejects.toThrow('already exists');
    await expect(database.runQuery(listRooms)).rejects.toThrow('already exists');

    await connection.execAsync(`PRAGMA user_version = ${row?.user_version}`);
    expect(await database.runQuery(listRooms)).toEqual([ROOM]);
  });

  it('rejects a newer version without changing a byte', async () => {
    await connection.execAsync('PRAGMA user_version = 999');
    const originalBytes = readDatabaseFiles();
    database = createDatabase(async () => connection);
    await expect(database.runQuery(listRooms)).rejects.toThrow(NewerSchemaError);
    expect(readDatabaseFiles() === originalBytes).toBe(true);
  });
});

describe('runTransaction', () => {
  it('rolls back a failed task before an overlapping query runs', async () => {
    const write = database.runTransaction(async () => {
      await deleteRoom(connection, ROOM.id);
      await new Promise((resolve) => setTimeout(resolve, 0));
      throw new Error('Task failed');
    });
    const read = database.runQuery(async () => ({
      isInTransaction: await connection.isInTransactionAsync(),
      rooms: await listRooms(connection),
    }));
    await expect(write).rejects.toThrow('Task failed');
    expect(await read).toEqual({ isInTransaction: false, rooms: [ROOM] });
  });

  it('reports the original error when SQLite has already rolled back', async () => {
    const write = database.runTransaction(() =>
      connection.execAsync('INSERT OR ROLLBACK INTO rooms SELECT * FROM rooms'),
    );
    await expect(write).rejects.toThrow('UNIQUE');
  });
});

describe('eraseData', () => {
  it('leaves no stored text in the files', async () => {
    const texts = ['Nursery of Ada', 'NURSERY OF ADA', 'Leipzig'];
    const listStoredTexts = () => texts.filter((text) => readDatabaseFiles().includes(text));
    await connection.execAsync('PRAGMA secure_delete = OFF; PRAGMA wal_checkpoint');
    expect(listStoredTexts()).toEqual(texts);
    await database.eraseData();
    expect(listStoredTexts()).toEqual([]);
  });

  it('leaves a database that accepts new rows', async () => {
    await database.eraseData();
    await seedDatabase(database, { rooms: [buildRoom()] });
    expect(await database.runQuery(listRooms)).toEqual([buildRoom()]);
  });
});
