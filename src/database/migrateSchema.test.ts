import { migrateSchema, NewerSchemaError } from './migrateSchema';
import { openNodeConnection, type NodeConnection } from '../../test/nodeConnection';

const CREATE_TABLE = 'CREATE TABLE items (id INTEGER); INSERT INTO items VALUES (1)';
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 2';

let connection: NodeConnection;

beforeEach(async () => {
  connection = openNodeConnection();
  await migrateSchema(connection, [CREATE_TABLE]);
});

function listRowsWithVersion() {
  return connection.getAllAsync('SELECT * FROM items, pragma_user_version', []);
}

describe('migrateSchema at version 1', () => {
  it('applies only the pending migrations, once', async () => {
    await migrateSchema(connection, [CREATE_TABLE, ADD_COLUMN]);
    await migrateSchema(connection, [CREATE_TABLE, ADD_COLUMN]);
    expect(await listRowsWithVersion()).toEqual([{ id: 1, size: 2, user_version: 2 }]);
  });

  it('rolls back every pending migration when one fails', async () => {
    const migration = migrateSchema(connection, [CREATE_TABLE, ADD_COLUMN, 'INVALID SQL']);
    await expect(migration).rejects.toThrow('syntax error');
    expect(await listRowsWithVersion()).toEqual([{ id: 1, user_version: 1 }]);
  });

  it('rejects with NewerSchemaError when fewer migrations are known', async () => {
    await expect(migrateSchema(connection, [])).rejects.toThrow(NewerSchemaError);
    expect(await listRowsWithVersion()).toEqual([{ id: 1, user_version: 1 }]);
  });
});
