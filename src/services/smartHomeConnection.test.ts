import { removeRoom } from './rooms';
import {
  connectSmartHome,
  disconnectSmartHome,
  linkOutdoorSensors,
  loadSmartHomeState,
} from './smartHomeConnection';
import { syncSmartHome } from './syncSmartHome';
import { WEATHER_STATION } from '../../dev/fakeAccessories';
import type { FakeSmartHome } from '../../dev/fakeSmartHome';
import { NOW } from '../../test/builders';
import {
  createConnectedDependencies,
  getRoomByName,
  interceptListing,
  listNonEmptyTables,
  listRoomNames,
  listSensorReadings,
  listSnapshots,
} from '../../test/smartHomeHelpers';
import { createTestDependencies } from '../../test/testDependencies';
import { listRooms } from '../database/roomRepository';
import { EMPTY_SENSOR_PAIR } from '../domain/smartHome/sensorPair';
import { SECOND_MS } from '../domain/time';

const BEDROOM_PAIR = { tempSensorId: 'bedroom-temp', humSensorId: 'bedroom-humidity' };

jest.useFakeTimers();

describe('connectSmartHome', () => {
  it('returns the two rooms and four sensors of the fake home', async () => {
    expect(await connectSmartHome(createTestDependencies())).toEqual({
      status: 'synced',
      summary: {
        homeRoomNames: ['Bedroom', 'Living room'],
        sensorCount: 4,
        addedRoomCount: 2,
        addedSensorCount: 4,
        removedSensorCount: 0,
      },
    });
  });

  it('stores isConnected and syncedAt', async () => {
    const dependencies = createTestDependencies();
    await connectSmartHome(dependencies);
    expect(await loadSmartHomeState(dependencies)).toMatchObject({
      isConnected: true,
      syncedAt: NOW,
    });
  });

  it('passes the credentials to requestAccess', async () => {
    const dependencies = createTestDependencies();
    const requestAccess = jest.spyOn(dependencies.smartHome, 'requestAccess');
    await connectSmartHome(dependencies, { address: 'hub.local', token: 'token' });
    expect(requestAccess).toHaveBeenCalledWith({ address: 'hub.local', token: 'token' });
  });

  it('stores an outdoor snapshot with the wind and precipitation of a weather accessory', async () => {
    const dependencies = createTestDependencies();
    dependencies.smartHome.addAccessory(WEATHER_STATION);
    dependencies.smartHome.emitValue('weather-station', 'wind', 55);
    dependencies.smartHome.emitValue('weather-station', 'precipitation', 1.5);
    await connectSmartHome(dependencies);
    expect(await listSnapshots(dependencies)).toMatchObject([
      { source: 'sensor', windKmh: 55, precipMm: 1.5 },
    ]);
  });

  it.each<[string, string, Partial<FakeSmartHome>]>([
    ['denied', 'access is denied', { access: 'denied' }],
    ['noSensors', 'the listing is empty', { accessories: [] }],
    ['unreachable', 'the listing rejects', { listingError: new Error('Socket closed') }],
    ['unreachable', 'requestAccess rejects', { requestAccess: () => Promise.reject(new Error()) }],
    ['timeout', 'requestAccess never settles', { requestAccess: () => new Promise(() => {}) }],
  ])('returns %s and rolls back when %s', async (status, _, fault) => {
    const dependencies = createTestDependencies();
    Object.assign(dependencies.smartHome, fault);
    const revokeAccess = jest.spyOn(dependencies.smartHome, 'revokeAccess');
    const result = connectSmartHome(dependencies);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(await result).toEqual({ status });
    expect(revokeAccess).toHaveBeenCalledTimes(1);
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });

  it('rejects and rolls back when a write fails', async () => {
    const dependencies = { ...createTestDependencies(), createId: () => 'duplicate-id' };
    const revokeAccess = jest.spyOn(dependencies.smartHome, 'revokeAccess');
    await expect(connectSmartHome(dependencies)).rejects.toThrow();
    expect(revokeAccess).toHaveBeenCalledTimes(1);
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });

  it('rolls back when eraseData runs during the listing', async () => {
    const dependencies = createTestDependencies();
    const revokeAccess = jest.spyOn(dependencies.smartHome, 'revokeAccess');
    interceptListing(dependencies, dependencies.database.eraseData);
    await connectSmartHome(dependencies);
    expect(revokeAccess).toHaveBeenCalledTimes(1);
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });

  it('keeps an existing connection when a second attempt finds no sensors', async () => {
    const dependencies = await createConnectedDependencies();
    const initialState = await loadSmartHomeState(dependencies);
    const revokeAccess = jest.spyOn(dependencies.smartHome, 'revokeAccess');
    dependencies.smartHome.accessories = [];
    await connectSmartHome(dependencies);
    expect(revokeAccess).not.toHaveBeenCalled();
    expect(await loadSmartHomeState(dependencies)).toEqual(initialState);
  });
});

describe('disconnectSmartHome', () => {
  it('clears the state and every link', async () => {
    const dependencies = await createConnectedDependencies([WEATHER_STATION]);
    await disconnectSmartHome(dependencies);
    expect(await loadSmartHomeState(dependencies)).toEqual({
      isConnected: false,
      syncedAt: null,
      outdoorSensors: EMPTY_SENSOR_PAIR,
      sensorLinks: [],
    });
    expect(await getRoomByName(dependencies, 'Bedroom')).toMatchObject(EMPTY_SENSOR_PAIR);
  });

  it('keeps the readings and snapshots', async () => {
    const dependencies = await createConnectedDependencies([WEATHER_STATION]);
    await disconnectSmartHome(dependencies);
    expect(await listSensorReadings(dependencies, 'Bedroom')).toHaveLength(1);
    expect(await listSnapshots(dependencies)).toHaveLength(1);
  });

  it('rejects and stays connected when revokeAccess rejects', async () => {
    const dependencies = await createConnectedDependencies();
    dependencies.smartHome.revokeAccess = () => Promise.reject(new Error('Keychain unavailable'));
    await expect(disconnectSmartHome(dependencies)).rejects.toThrow('Keychain unavailable');
    expect(await loadSmartHomeState(dependencies)).toMatchObject({ isConnected: true });
  });
});

describe('connectSmartHome after a disconnect', () => {
  it('relinks the unedited rooms without duplicates', async () => {
    const dependencies = await createConnectedDependencies();
    const initialRooms = await dependencies.database.runQuery(listRooms);
    await disconnectSmartHome(dependencies);
    await connectSmartHome(dependencies);
    expect(await dependencies.database.runQuery(listRooms)).toEqual(initialRooms);
  });

  it('does not create a deleted room again', async () => {
    const dependencies = await createConnectedDependencies();
    await removeRoom(dependencies, (await getRoomByName(dependencies, 'Bedroom')).id);
    await disconnectSmartHome(dependencies);
    await connectSmartHome(dependencies);
    expect(await listRoomNames(dependencies)).toEqual(['Living room']);
  });
});

describe('linkOutdoorSensors', () => {
  it('stores a snapshot from the last values, with null wind and precipitation', async () => {
    const dependencies = createTestDependencies();
    dependencies.smartHome.emitValue('bedroom-temp', 'temp', -15);
    await connectSmartHome(dependencies);
    await linkOutdoorSensors(dependencies, BEDROOM_PAIR);
    expect(await listSnapshots(dependencies)).toMatchObject([
      { tempC: -15, windKmh: null, precipMm: null },
    ]);
  });

  it.each([BEDROOM_PAIR, EMPTY_SENSOR_PAIR])(
    'keeps %j across a sync that lists a weather accessory',
    async (outdoorSensors) => {
      const dependencies = await createConnectedDependencies([WEATHER_STATION]);
      await linkOutdoorSensors(dependencies, outdoorSensors);
      await syncSmartHome(dependencies);
      expect(await loadSmartHomeState(dependencies)).toMatchObject({ outdoorSensors });
    },
  );

  it('stores no row when the smart home is not connected', async () => {
    const dependencies = createTestDependencies();
    await linkOutdoorSensors(dependencies, BEDROOM_PAIR);
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });
});
