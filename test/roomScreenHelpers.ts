import { screen } from '@testing-library/react-native';

import { buildRoom } from './builders';
import { enterText, launchApp, pressControl } from './renderApp';
import type { TestDependencies } from './testDependencies';
import type { Fixture } from '../dev/seedDatabase';

type TableName = 'rooms' | 'readings' | 'outdoor_snapshots';

/** Opens the detail of the room "Bedroom", which is the default for `fixture.rooms`. */
export async function launchRoomDetail(fixture: Fixture = {}) {
  const dependencies = await launchApp({ rooms: [buildRoom()], ...fixture });
  await pressControl(/Bedroom/);
  return dependencies;
}

export function getRoomRow(roomName: string) {
  return screen.getByRole('button', { name: new RegExp(roomName) });
}

/** Fills in and saves the open indoor or outdoor reading sheet. */
export async function submitClimate(temperature: string, humidity: string) {
  await enterText('Temperature', temperature);
  await enterText('Humidity', humidity);
  await pressControl('Save reading');
}

export function listTableRows({ connection }: TestDependencies, tableName: TableName) {
  return connection.getAllAsync(`SELECT * FROM ${tableName}`, []);
}

/** The next transaction runs all its statements, and then its COMMIT rejects. */
export function rejectNextCommit({ connection }: TestDependencies) {
  const { execAsync } = connection;
  const spy = jest.spyOn(connection, 'execAsync').mockImplementation(async (sql) => {
    if (sql !== 'COMMIT') return execAsync(sql);
    spy.mockRestore();
    throw new Error('database or disk is full');
  });
}
