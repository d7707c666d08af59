import { connectSmartHome } from './smartHomeConnection';
import { classifyOpenFailure, deleteAllData, prepareStoredData } from './storedData';
import { buildReading, buildSnapshot, NOW } from '../../test/builders';
import {
  ADAPTER_FAULTS,
  awaitWithTimers,
  createSeededDependencies,
  listRows,
  loadBedroom,
  runSession,
  startTimer,
} from '../../test/serviceHelpers';
import { listNonEmptyTables } from '../../test/smartHomeHelpers';
import {
  createTestDependencies,
  US_LOCALE,
  type TestDependencies,
} from '../../test/testDependencies';
import { NewerSchemaError } from '../database/migrateSchema';
import { DAY_MS, SECOND_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createSeededDependencies();
});

async function openAppAt(time: number) {
  dependencies.clock.setNow(time);
  await prepareStoredData(dependencies);
  return loadBedroom(dependencies);
}

describe('prepareStoredData', () => {
  it('takes the unit from the locale at the first launch only', async () => {
    dependencies = createTestDependencies();
    await prepareStoredData({ ...dependencies, getDeviceLocale: () => US_LOCALE });
    await prepareStoredData(dependencies);
    expect(await listRows(dependencies, 'settings')).toMatchObject([{ unit: 'F' }]);
  });

  it('deletes readings and snapshots older than 90 days', async () => {
    const limit = NOW - 90 * DAY_MS;
    dependencies = await createSeededDependencies({
      readings: [limit - 1, limit].map((takenAt) => buildReading({ takenAt })),
      snapshots: [limit - 1, limit].map((fetchedAt) => buildSnapshot({ fetchedAt })),
    });
    await prepareStoredData(dependencies);
    expect(await listRows(dependencies, 'readings')).toMatchObject([{ takenAt: limit }]);
    expect(await listRows(dependencies, 'outdoor_snapshots')).toMatchObject([{ fetchedAt: limit }]);
  });

  it('deletes nothing while the clock is a year behind', async () => {
    expect(await openAppAt(NOW - 365 * DAY_MS)).toMatchObject({ status: 'noData' });
    expect(await openAppAt(NOW)).toMatchObject({ status: 'recommended' });
  });

  it('deletes readings, but no session or streak, while the clock is a year ahead', async () => {
    await runSession(dependencies, 10);
    await openAppAt(NOW + 365 * DAY_MS);
    expect(await openAppAt(NOW + DAY_MS)).toMatchObject({ latestReading: null });
    expect(await listRows(dependencies, 'ventilation_sessions')).toHaveLength(1);
    expect(await runSession(dependencies, 10)).toMatchObject({ streakDays: 2, unlockedIds: [] });
  });
});

describe('classifyOpenFailure', () => {
  it('distinguishes a newer schema from other errors', () => {
    expect(classifyOpenFailure(new NewerSchemaError(3, 2))).toBe('newerSchema');
    expect(classifyOpenFailure(new Error('Disk I/O error'))).toBe('failed');
  });
});

describe('deleteAllData', () => {
  it('leaves no row, flag, notification or hub access', async () => {
    await connectSmartHome(dependencies);
    await runSession(dependencies, 10);
    await startTimer(dependencies, 10);
    const revokeAccess = jest.spyOn(dependencies.smartHome, 'revokeAccess');

    await deleteAllData(dependencies);
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
    expect(await dependencies.flagStore.getFlag('onboardingCompleted')).toBe(false);
    expect(dependencies.notifier.active.size).toBe(0);
    expect(revokeAccess).toHaveBeenCalledTimes(1);
  });

  it.each(ADAPTER_FAULTS)(
    'rejects and deletes nothing when revokeAccess %s',
    async (_, simulateFault) => {
      dependencies.smartHome.revokeAccess = simulateFault;
      await expect(awaitWithTimers(deleteAllData(dependencies), 5 * SECOND_MS)).rejects.toThrow();
      expect(await listRows(dependencies, 'rooms')).toHaveLength(2);
    },
  );
});
