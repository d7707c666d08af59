import { screen } from '@testing-library/react-native';

import { buildRoom } from '../../../test/builders';
import { createAppDependencies, pressControl, renderApp } from '../../../test/renderApp';
import { getRoomRow } from '../../../test/roomScreenHelpers';
import { listTableRows, rejectNextCommit } from '../../../test/storedState';
import { createTestDependencies, type TestDependencies } from '../../../test/testDependencies';
import { createDatabase } from '../../database/database';
import { migrateSchema } from '../../database/migrateSchema';
import { MIGRATIONS } from '../../database/migrations';
import { insertRoom } from '../../database/roomRepository';
import * as roomRowModule from '../rooms/RoomRow';

let dependencies: TestDependencies;

describe('when the database fails to open once', () => {
  beforeEach(async () => {
    dependencies = await createAppDependencies({ rooms: [buildRoom()] });
    const openConnection = jest
      .fn(async () => dependencies.connection)
      .mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp({ ...dependencies, database: createDatabase(openConnection) });
  });

  it('says that the data cannot be opened', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Casement can’t open your data');
  });

  it('lists the stored room after "Try again"', async () => {
    await pressControl('Try again');

    expect(getRoomRow('Bedroom')).toBeOnTheScreen();
  });
});

describe('when the migration from user_version 1 fails once', () => {
  beforeEach(async () => {
    dependencies = createTestDependencies();
    await migrateSchema(dependencies.connection, MIGRATIONS.slice(0, 1));
    await insertRoom(dependencies.connection, buildRoom());
    rejectNextCommit(dependencies);
    await renderApp(dependencies);
  });

  it('says that the data cannot be opened', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Casement can’t open your data');
  });

  it('lists the stored room after "Try again"', async () => {
    await pressControl('Try again');

    expect(getRoomRow('Bedroom')).toBeOnTheScreen();
  });
});

describe('when user_version is newer than the app supports', () => {
  beforeEach(async () => {
    dependencies = await createAppDependencies({ rooms: [buildRoom()] });
    const { connection } = dependencies;
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await renderApp({ ...dependencies, database: createDatabase(async () => connection) });
  });

  it('asks for an update', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Please update Casement');
  });

  it('keeps the stored room after "Try again"', async () => {
    await pressControl('Try again');

    expect(await listTableRows(dependencies, 'rooms')).toMatchObject([{ name: 'Bedroom' }]);
  });
});

describe('when a component throws during a render', () => {
  const error = new Error('RoomRow failed to render');

  beforeEach(async () => {
    dependencies = await createAppDependencies({ rooms: [buildRoom()] });
    const renderSpy = jest.spyOn(roomRowModule, 'RoomRow').mockImplementation(() => {
      throw error;
    });
    // React reports each error that a boundary catches to console.error.
    jest.mocked(console.error).mockImplementationOnce(() => {});
    await renderApp(dependencies);
    jest.mocked(console.error).mockClear();
    renderSpy.mockRestore();
  });

  it('shows the error screen', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
  });

  it('logs the error', () => {
    expect(dependencies.loggedErrors).toMatchObject([{ error }]);
  });

  it('lists the rooms after "Try again"', async () => {
    await pressControl('Try again');

    expect(getRoomRow('Bedroom')).toBeOnTheScreen();
  });
});
