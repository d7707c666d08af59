import { readAllTables } from './databaseContent';
import { createTestDependencies, type TestDependencies } from './testDependencies';
import type { FakeAccessory } from '../dev/fakeAccessories';
import { listRooms } from '../src/database/roomRepository';
import type { OutdoorSnapshot } from '../src/domain/outdoor';
import type { Reading } from '../src/domain/reading';
import { connectSmartHome } from '../src/services/smartHomeConnection';

/** Connected at `NOW` to the fake home, with `extraAccessories` added to it. */
export async function createConnectedDependencies(extraAccessories: FakeAccessory[] = []) {
  const dependencies = createTestDependencies();
  for (const accessory of extraAccessories) dependencies.smartHome.addAccessory(accessory);
  await connectSmartHome(dependencies);
  return dependencies;
}

export async function listRoomNames({ database }: TestDependencies) {
  return (await database.runQuery(listRooms)).map(({ name }) => name);
}

export async function getRoomByName({ database }: TestDependencies, roomName: string) {
  const room = (await database.runQuery(listRooms)).find(({ name }) => name === roomName);
  if (!room) throw new Error(`roomName must identify a stored room, got ${roomName}`);
  return room;
}

/** Oldest first. */
export function listSensorReadings({ database }: TestDependencies, roomName: string) {
  return database.runQuery((connection) =>
    connection.getAllAsync<Reading>(
      `SELECT readings.* FROM readings JOIN rooms ON rooms.id = roomId
       WHERE name = ? AND source = 'sensor' ORDER BY takenAt`,
      [roomName],
    ),
  );
}

/** Oldest first. */
export function listSnapshots({ database }: TestDependencies) {
  return database.runQuery((connection) =>
    connection.getAllAsync<OutdoorSnapshot>(
      'SELECT * FROM outdoor_snapshots ORDER BY fetchedAt',
      [],
    ),
  );
}

export async function listNonEmptyTables({ database }: TestDependencies) {
  const tables = Object.entries(await database.runQuery(readAllTables));
  return tables.filter(([, rows]) => rows.length > 0).map(([tableName]) => tableName);
}

/** Runs `action` between the next `listAccessories` call and its response. */
export function interceptListing({ smartHome }: TestDependencies, action: () => Promise<unknown>) {
  const { listAccessories } = smartHome;
  jest.spyOn(smartHome, 'listAccessories').mockImplementationOnce(async () => {
    const accessories = await listAccessories();
    await action();
    return accessories;
  });
}
