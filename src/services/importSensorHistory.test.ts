import { importSensorHistory } from './importSensorHistory';
import { addRoom, editRoom, removeRoom } from './rooms';
import { disconnectSmartHome } from './smartHomeConnection';
import { WEATHER_STATION } from '../../dev/fakeAccessories';
import { NOW } from '../../test/builders';
import {
  createConnectedDependencies,
  getRoomByName,
  listNonEmptyTables,
  listSensorReadings,
  listSnapshots,
} from '../../test/smartHomeHelpers';
import { createTestDependencies, type TestDependencies } from '../../test/testDependencies';
import { DEFAULT_ROOM_INPUT } from '../domain/room';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../domain/time';

/** 30 days at 10 min intervals, with both ends. */
const FULL_HISTORY_LENGTH = 30 * 24 * 6 + 1;
const BEDROOM_PAIR = { tempSensorId: 'bedroom-temp', humSensorId: 'bedroom-humidity' };

let dependencies: TestDependencies;
let listHistory: jest.SpyInstance;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createConnectedDependencies([WEATHER_STATION]);
  listHistory = jest.spyOn(dependencies.smartHome, 'listHistory');
});

/** Runs an import to its end. `action` runs after the first batches. */
async function runImport(action?: () => Promise<unknown>) {
  listHistory.mockClear();
  const pendingImport = importSensorHistory(dependencies);
  await jest.advanceTimersByTimeAsync(1);
  await action?.();
  await jest.runAllTimersAsync();
  await pendingImport;
}

async function countReadings(roomName: string) {
  return (await listSensorReadings(dependencies, roomName)).length;
}

describe('importSensorHistory', () => {
  it('imports 30 days for each room and for the outdoor sensors', async () => {
    await runImport();
    expect(await countReadings('Bedroom')).toBe(FULL_HISTORY_LENGTH);
    expect(await countReadings('Living room')).toBe(FULL_HISTORY_LENGTH);
    expect((await listSnapshots(dependencies)).length).toBe(FULL_HISTORY_LENGTH);
  });

  it('stores no row when the smart home is not connected', async () => {
    dependencies = createTestDependencies();
    await runImport();
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });

  it('requests only the time since the last import', async () => {
    await runImport();
    dependencies.clock.advanceTime(HOUR_MS);
    await runImport();
    expect(listHistory).toHaveBeenCalledWith('bedroom-temp', NOW);
    expect(listHistory).toHaveBeenCalledWith('weather-station', NOW);
    expect(await countReadings('Bedroom')).toBe(FULL_HISTORY_LENGTH + 6);
  });

  it('stores no duplicates when two imports overlap', async () => {
    const overlappingImport = importSensorHistory(dependencies);
    await runImport();
    await overlappingImport;
    expect(await countReadings('Bedroom')).toBe(FULL_HISTORY_LENGTH);
    expect(dependencies.loggedErrors).toEqual([]);
  });

  it('imports 30 days for a new room whose sensors were imported for another', async () => {
    await runImport();
    await addRoom(dependencies, { ...DEFAULT_ROOM_INPUT, ...BEDROOM_PAIR, name: 'Office' });
    await runImport();
    expect(await countReadings('Office')).toBe(FULL_HISTORY_LENGTH);
  });

  it('requests 30 days again after the sensors of a room change', async () => {
    await runImport();
    const room = await getRoomByName(dependencies, 'Living room');
    await editRoom(dependencies, room.id, BEDROOM_PAIR);
    await runImport();
    expect(listHistory).toHaveBeenCalledWith('bedroom-temp', NOW - 30 * DAY_MS);
  });

  it('lets a query run between batches', async () => {
    let readingCount = 0;
    await runImport(async () => {
      readingCount = await countReadings('Bedroom');
    });
    expect(readingCount).toBeGreaterThan(1);
    expect(readingCount).toBeLessThan(200);
  });
});

describe('importSensorHistory with a failure', () => {
  it.each(['unreachable', 'slow'] as const)('logs one error when a sensor is %s', async (mode) => {
    dependencies.smartHome.setSensorMode('bedroom-temp', mode);
    await runImport();
    expect(dependencies.loggedErrors).toMatchObject([{ operation: 'importSensorHistory' }]);
  });

  it.each(['unreachable', 'slow'] as const)(
    'imports the other room within 1 s when a sensor is %s',
    async (mode) => {
      dependencies.smartHome.setSensorMode('bedroom-temp', mode);
      await runImport(async () => {
        await jest.advanceTimersByTimeAsync(SECOND_MS);
        expect(await countReadings('Living room')).toBe(FULL_HISTORY_LENGTH);
      });
    },
  );

  it('imports the full period once an unreachable sensor responds', async () => {
    dependencies.smartHome.setSensorMode('bedroom-temp', 'unreachable');
    await runImport();
    dependencies.smartHome.setSensorMode('bedroom-temp', 'normal');
    await runImport();
    expect(await countReadings('Bedroom')).toBe(FULL_HISTORY_LENGTH);
  });

  it('imports the full period after a failed batch', async () => {
    const runTransaction = jest.spyOn(dependencies.database, 'runTransaction');
    await runImport(async () => runTransaction.mockRejectedValueOnce(new Error('Disk full')));
    await runImport();
    expect(await countReadings('Bedroom')).toBe(FULL_HISTORY_LENGTH);
  });
});

describe('importSensorHistory with a change between batches', () => {
  it('logs no error for a deleted room', async () => {
    const room = await getRoomByName(dependencies, 'Bedroom');
    await runImport(() => removeRoom(dependencies, room.id));
    expect(dependencies.loggedErrors).toEqual([]);
  });

  it('stores no history for the remaining room after a disconnect', async () => {
    await runImport(() => disconnectSmartHome(dependencies));
    expect(await countReadings('Living room')).toBe(1);
  });

  it('stores no row after eraseData', async () => {
    await runImport(dependencies.database.eraseData);
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });
});
