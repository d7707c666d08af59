import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openExpoConnection } from './expoConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('openExpoConnection', () => {
  it('returns the connection to casement.db', async () => {
    const connection = {} as SQLiteDatabase;
    jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
    expect(await openExpoConnection()).toBe(connection);
    expect(openDatabaseAsync).toHaveBeenCalledWith('casement.db');
  });
});
