import { CORE_TABLES_MIGRATION } from './001_coreTables';
import { SMART_HOME_TABLES_MIGRATION } from './002_smartHomeTables';
import { buildRoom } from '../../../test/builders';
import { openNodeConnection } from '../../../test/nodeConnection';
import { migrateSchema } from '../migrateSchema';
import { insertRoom, listRooms } from '../roomRepository';
import { listSensorLinks } from '../sensorLinkRepository';

describe('SMART_HOME_TABLES_MIGRATION', () => {
  it('adds its tables to a version 1 database and keeps the rooms', async () => {
    const connection = openNodeConnection();
    await migrateSchema(connection, [CORE_TABLES_MIGRATION]);
    await insertRoom(connection, buildRoom());
    await migrateSchema(connection, [CORE_TABLES_MIGRATION, SMART_HOME_TABLES_MIGRATION]);
    expect(await listSensorLinks(connection)).toEqual([]);
    expect(await listRooms(connection)).toEqual([buildRoom()]);
  });
});
