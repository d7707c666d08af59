import { createCachingConnection } from './statementCache';
import { openNodeConnection } from '../../test/nodeConnection';

const INSERT_SQL = 'INSERT INTO numbers VALUES (?)';
const SELECT_SQL = 'SELECT value FROM numbers WHERE value >= ? ORDER BY value';

async function createNumbersTable() {
  const driver = openNodeConnection();
  await driver.execAsync(
    'CREATE TABLE numbers (value UNIQUE); INSERT INTO numbers VALUES (1), (2)',
  );
  const prepareAsync = jest.spyOn(driver, 'prepareAsync');
  return { connection: createCachingConnection(driver), prepareAsync };
}

describe('createCachingConnection', () => {
  it('prepares one statement for two queries with different parameters', async () => {
    const { connection, prepareAsync } = await createNumbersTable();
    expect(await connection.getFirstAsync(SELECT_SQL, [2])).toEqual({ value: 2 });
    expect(await connection.getFirstAsync(SELECT_SQL, [3])).toBeNull();
    expect(prepareAsync).toHaveBeenCalledTimes(1);
  });

  it('prepares a second statement for an overlapping query', async () => {
    const { connection, prepareAsync } = await createNumbersTable();
    await connection.getAllAsync(SELECT_SQL, [1]);
    await Promise.all([1, 2].map((value) => connection.getAllAsync(SELECT_SQL, [value])));
    expect(prepareAsync).toHaveBeenCalledTimes(2);
  });

  it('runs the same SQL again after a constraint violation', async () => {
    const { connection } = await createNumbersTable();
    await expect(connection.runAsync(INSERT_SQL, [1])).rejects.toThrow('UNIQUE');
    await connection.runAsync(INSERT_SQL, [3]);
    expect(await connection.getAllAsync(SELECT_SQL, [3])).toEqual([{ value: 3 }]);
  });

  it('allows VACUUM after getFirstAsync on a query with two rows', async () => {
    const { connection } = await createNumbersTable();
    await connection.getFirstAsync(SELECT_SQL, [1]);
    await expect(connection.execAsync('VACUUM')).resolves.toBeUndefined();
  });
});
