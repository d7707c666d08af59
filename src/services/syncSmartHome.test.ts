import { editRoom, removeRoom } from './rooms';
import { connectSmartHome, disconnectSmartHome, loadSmartHomeState } from './smartHomeConnection';
import { syncSmartHome } from './syncSmartHome';
import { BEDROOM_TEMP_SENSOR, KITCHEN_SENSOR } from '../../dev/fakeAccessories';
import { NOW } from '../../test/builders';
import {
  createConnectedDependencies,
  getRoomByName,
  interceptListing,
  listNonEmptyTables,
  listRoomNames,
  listSensorReadings,
} from '../../test/smartHomeHelpers';
import { createTestDependencies, type TestDependencies } from '../../test/testDependencies';
import { HOUR_MS, SECOND_MS } from '../domain/time';
import { SmartHomeAccessError } from '../platform/smartHome';

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createConnectedDependencies();
  dependencies.clock.advanceTime(HOUR_MS);
});

describe('syncSmartHome', () => {
  it('returns null when the smart home is not connected', async () => {
    expect(await syncSmartHome(createTestDependencies())).toBeNull();
  });

  it('stores the current values as a reading', async () => {
    dependencies.smartHome.emitValue('bedroom-temp', 'temp', 21);
    dependencies.smartHome.emitValue('bedroom-humidity', 'humidity', 65);
    await syncSmartHome(dependencies);
    const readings = await listSensorReadings(dependencies, 'Bedroom');
    expect(readings.at(-1)).toMatchObject({ tempC: 21, rh: 65, takenAt: NOW + HOUR_MS });
  });

  it('keeps the name of a renamed room and adds a new sensor', async () => {
    const room = await getRoomByName(dependencies, 'Bedroom');
    await editRoom(dependencies, room.id, { name: 'Guest room' });
    dependencies.smartHome.addAccessory({ ...BEDROOM_TEMP_SENSOR, accessoryId: 'new-temp' });

    expect(await syncSmartHome(dependencies)).toMatchObject({
      summary: { addedSensorCount: 1, addedRoomCount: 0 },
    });
    expect(await listRoomNames(dependencies)).toEqual(['Guest room', 'Living room']);
    const { sensorLinks } = await loadSmartHomeState(dependencies);
    expect(sensorLinks.map(({ accessoryId }) => accessoryId)).toContain('new-temp');
  });

  it('clears the link to a removed accessory and keeps the history', async () => {
    dependencies.smartHome.removeAccessory('bedroom-humidity');
    await syncSmartHome(dependencies);
    expect(await getRoomByName(dependencies, 'Bedroom')).toMatchObject({
      tempSensorId: 'bedroom-temp',
      humSensorId: null,
    });
    expect(await listSensorReadings(dependencies, 'Bedroom')).toMatchObject([{ takenAt: NOW }]);
  });

  it('clears the link to a removed accessory that editRoom stored again', async () => {
    const { id, humSensorId } = await getRoomByName(dependencies, 'Bedroom');
    dependencies.smartHome.removeAccessory('bedroom-humidity');
    await syncSmartHome(dependencies);
    await editRoom(dependencies, id, { humSensorId });
    await syncSmartHome(dependencies);
    expect(await getRoomByName(dependencies, 'Bedroom')).toMatchObject({ humSensorId: null });
  });

  it('returns noSensors and stays connected when every accessory is removed', async () => {
    dependencies.smartHome.accessories = [];
    expect(await syncSmartHome(dependencies)).toEqual({ status: 'noSensors' });
    expect(await loadSmartHomeState(dependencies)).toMatchObject({
      isConnected: true,
      sensorLinks: [],
    });
  });

  it('does not create a deleted room again', async () => {
    await removeRoom(dependencies, (await getRoomByName(dependencies, 'Bedroom')).id);
    await syncSmartHome(dependencies);
    expect(await listRoomNames(dependencies)).toEqual(['Living room']);
  });

  it.each(['unreachable', 'slow'] as const)(
    'stores no new reading from %s sensors',
    async (mode) => {
      dependencies.smartHome.setSensorMode('bedroom-temp', mode);
      dependencies.smartHome.setSensorMode('bedroom-humidity', mode);
      await syncSmartHome(dependencies);
      expect(await listSensorReadings(dependencies, 'Bedroom')).toMatchObject([{ takenAt: NOW }]);
    },
  );

  it('adds a new room once when two syncs overlap', async () => {
    dependencies.smartHome.addAccessory(KITCHEN_SENSOR);
    await Promise.all([syncSmartHome(dependencies), syncSmartHome(dependencies)]);
    expect(await listRoomNames(dependencies)).toEqual(['Bedroom', 'Living room', 'Kitchen']);
  });
});

describe('syncSmartHome with a failed listing', () => {
  it.each([
    ['denied', new SmartHomeAccessError('denied')],
    ['unreachable', new TypeError('Invalid response')],
  ])('returns %s and logs the error %p', async (status, error) => {
    dependencies.smartHome.listingError = error;
    expect(await syncSmartHome(dependencies)).toEqual({ status });
    expect(dependencies.loggedErrors).toEqual([{ operation: 'SmartHome.listAccessories', error }]);
  });

  it('returns timeout after 10 s without a response', async () => {
    dependencies.smartHome.listAccessories = () => new Promise(() => undefined);
    const result = syncSmartHome(dependencies);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(await result).toEqual({ status: 'timeout' });
  });

  it('removes no link', async () => {
    const initialState = await loadSmartHomeState(dependencies);
    dependencies.smartHome.access = 'unreachable';
    await syncSmartHome(dependencies);
    expect(await loadSmartHomeState(dependencies)).toEqual(initialState);
    expect(await getRoomByName(dependencies, 'Bedroom')).toMatchObject({
      tempSensorId: 'bedroom-temp',
    });
  });
});

describe('syncSmartHome with a change during the listing', () => {
  it('does not restore a deleted room', async () => {
    const room = await getRoomByName(dependencies, 'Bedroom');
    interceptListing(dependencies, () => removeRoom(dependencies, room.id));
    await syncSmartHome(dependencies);
    expect(await listRoomNames(dependencies)).toEqual(['Living room']);
  });

  it('stores no link after a disconnect', async () => {
    interceptListing(dependencies, () => disconnectSmartHome(dependencies));
    expect(await syncSmartHome(dependencies)).toBeNull();
    expect(await loadSmartHomeState(dependencies)).toMatchObject({
      isConnected: false,
      sensorLinks: [],
    });
  });

  it('returns null for the listing of an earlier connection', async () => {
    interceptListing(dependencies, async () => {
      await disconnectSmartHome(dependencies);
      await connectSmartHome(dependencies);
    });
    expect(await syncSmartHome(dependencies)).toBeNull();
  });

  it('stores no row after eraseData', async () => {
    interceptListing(dependencies, dependencies.database.eraseData);
    await syncSmartHome(dependencies);
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });
});
