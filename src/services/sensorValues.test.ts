import { addReadings } from './readings';
import { addRoom } from './rooms';
import { applyLatestSensorValues, watchSensors } from './sensorValues';
import { WEATHER_STATION } from '../../dev/fakeAccessories';
import { buildReading, NOW } from '../../test/builders';
import {
  createConnectedDependencies,
  getRoomByName,
  listNonEmptyTables,
  listSensorReadings,
  listSnapshots,
} from '../../test/smartHomeHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { listLatestReadings } from '../database/readingRepository';
import { DEFAULT_ROOM_INPUT } from '../domain/room';
import { HOUR_MS, MINUTE_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createConnectedDependencies([WEATHER_STATION]);
});

describe('applyLatestSensorValues', () => {
  const officeInput = { ...DEFAULT_ROOM_INPUT, name: 'Office', tempSensorId: 'bedroom-temp' };

  it('stores a reading for a newly linked room at the time of the last values', async () => {
    dependencies.clock.advanceTime(HOUR_MS);
    await addRoom(dependencies, { ...officeInput, humSensorId: 'bedroom-humidity' });
    await applyLatestSensorValues(dependencies);
    expect(await listSensorReadings(dependencies, 'Office')).toMatchObject([{ takenAt: NOW }]);
  });

  it('takes RH from the newest manual reading when only a temperature sensor is linked', async () => {
    const { id: roomId } = await addRoom(dependencies, officeInput);
    await addReadings(dependencies, [
      buildReading({ roomId, takenAt: NOW - 2 * HOUR_MS, rh: 41 }),
      buildReading({ roomId, takenAt: NOW - HOUR_MS, rh: 47 }),
    ]);
    await applyLatestSensorValues(dependencies);
    expect(await listSensorReadings(dependencies, 'Office')).toMatchObject([
      { takenAt: NOW, rh: 47 },
    ]);
  });

  it('keeps a manual reading with the same timestamp as the latest', async () => {
    const { id: roomId } = await getRoomByName(dependencies, 'Bedroom');
    await addReadings(dependencies, [buildReading({ roomId, takenAt: NOW })]);
    await applyLatestSensorValues(dependencies);
    expect(await listLatestReadings(dependencies.connection, NOW)).toContainEqual(
      expect.objectContaining({ roomId, source: 'manual' }),
    );
  });
});

describe('watchSensors', () => {
  let onStored: jest.Mock;
  let stopWatching: () => void;

  beforeEach(() => {
    onStored = jest.fn();
    const accessoryIds = ['bedroom-temp', 'bedroom-humidity', 'weather-station'];
    stopWatching = watchSensors(dependencies, accessoryIds, onStored);
  });

  async function emitHumidity(rh: number, time = NOW) {
    dependencies.clock.setNow(time);
    dependencies.smartHome.emitValue('bedroom-humidity', 'humidity', rh);
    await jest.runAllTimersAsync();
  }

  it('stores a burst with one transaction and one onStored call', async () => {
    const runTransaction = jest.spyOn(dependencies.database, 'runTransaction');
    dependencies.smartHome.emitValue('bedroom-temp', 'temp', 21);
    await jest.advanceTimersByTimeAsync(100);
    await emitHumidity(65);
    expect(await listSensorReadings(dependencies, 'Bedroom')).toMatchObject([
      { tempC: 21, rh: 65 },
    ]);
    expect(runTransaction).toHaveBeenCalledTimes(1);
    expect(onStored).toHaveBeenCalledTimes(1);
  });

  it('keeps the latest reading of each 5 min interval', async () => {
    await emitHumidity(61, NOW + MINUTE_MS);
    await emitHumidity(64, NOW + 4 * MINUTE_MS);
    await emitHumidity(65, NOW + 5 * MINUTE_MS);
    expect(await listSensorReadings(dependencies, 'Bedroom')).toMatchObject([
      { rh: 64 },
      { rh: 65 },
    ]);
  });

  it('stores no reading when the temperature is older than 3 h', async () => {
    await emitHumidity(65, NOW + 4 * HOUR_MS);
    expect(await listSensorReadings(dependencies, 'Bedroom')).toMatchObject([{ takenAt: NOW }]);
  });

  it('updates the outdoor snapshot when only the wind changes', async () => {
    dependencies.clock.advanceTime(MINUTE_MS);
    dependencies.smartHome.emitValue('weather-station', 'wind', 60);
    await jest.runAllTimersAsync();
    expect(await listSnapshots(dependencies)).toMatchObject([{ windKmh: 60 }]);
  });

  it('replaces a later reading of the same interval after the clock has moved backwards', async () => {
    await emitHumidity(50, NOW + 4 * MINUTE_MS);
    await emitHumidity(70, NOW + MINUTE_MS);
    expect(await listSensorReadings(dependencies, 'Bedroom')).toMatchObject([
      { takenAt: NOW + MINUTE_MS, rh: 70 },
    ]);
  });

  it('does not call onStored for an RH of 0', async () => {
    await emitHumidity(0);
    expect(onStored).not.toHaveBeenCalled();
  });

  it('stores neither pending nor later values after unsubscribing', async () => {
    const runTransaction = jest.spyOn(dependencies.database, 'runTransaction');
    dependencies.smartHome.emitCurrentValues();
    stopWatching();
    await emitHumidity(65);
    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('stores no row when eraseData runs while values are pending', async () => {
    dependencies.smartHome.emitCurrentValues();
    await dependencies.database.eraseData();
    await jest.runAllTimersAsync();
    expect(await listNonEmptyTables(dependencies)).toEqual([]);
  });

  it('logs a failed write and stores the next value', async () => {
    const error = new Error('Disk full');
    jest.spyOn(dependencies.database, 'runTransaction').mockRejectedValueOnce(error);
    await emitHumidity(60);
    await emitHumidity(65);
    expect(dependencies.loggedErrors).toEqual([{ operation: 'watchSensors', error }]);
    expect(await listSensorReadings(dependencies, 'Bedroom')).toMatchObject([{ rh: 65 }]);
  });

  it('logs a failed subscription and subscribes to the next accessory', () => {
    const subscribe = jest.spyOn(dependencies.smartHome, 'subscribe').mockImplementationOnce(() => {
      throw new Error('Socket closed');
    });
    watchSensors(dependencies, ['bedroom-temp', 'bedroom-humidity'], onStored);
    expect(dependencies.loggedErrors).toMatchObject([{ operation: 'SmartHome.subscribe' }]);
    expect(subscribe).toHaveBeenCalledTimes(2);
  });
});
