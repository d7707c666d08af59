import { listReadingMeans } from './aggregateRepository';
import { deleteManualReading, deleteReadingsBefore, upsertReadings } from './readingRepository';
import { deleteRoom } from './roomRepository';
import { seedDatabase } from '../../dev/seedDatabase';
import { buildReading, buildRoom, NOW } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';
import { HOUR_MS, MINUTE_MS } from '../domain/time';

const MANUAL_READING = buildReading({ takenAt: NOW + 10 * MINUTE_MS, tempC: 20, rh: 50 });
const SENSOR_READING = buildReading({
  takenAt: NOW + 20 * MINUTE_MS,
  source: 'sensor',
  tempC: 21,
  rh: 61,
});

async function createSeededConnection() {
  const { database, connection } = createTestDependencies();
  await seedDatabase(database, {
    rooms: [buildRoom()],
    readings: [SENSOR_READING, MANUAL_READING],
  });
  return connection;
}

describe.each([
  ['aligned', [{ startTime: NOW, endTime: NOW + HOUR_MS }]],
  ['not aligned', [{ startTime: NOW + MINUTE_MS, endTime: NOW + HOUR_MS }]],
])('listReadingMeans for a grid that is %s to UTC hours', (_, grid) => {
  it('returns the mean and the first and last time of a bucket', async () => {
    const connection = await createSeededConnection();
    expect(await listReadingMeans(connection, 'bedroom', grid)).toMatchObject([
      {
        tempC: 20.5,
        rh: 55.5,
        firstTakenAt: MANUAL_READING.takenAt,
        lastTakenAt: SENSOR_READING.takenAt,
      },
    ]);
  });

  it('omits a sensor reading that a later one of the same 5 min replaced', async () => {
    const connection = await createSeededConnection();
    const takenAt = SENSOR_READING.takenAt + MINUTE_MS;
    await upsertReadings(connection, [{ ...SENSOR_READING, takenAt, rh: 70 }]);
    expect(await listReadingMeans(connection, 'bedroom', grid)).toMatchObject([
      { rh: 60, lastTakenAt: takenAt },
    ]);
  });

  it('counts a reading that is stored twice once', async () => {
    const connection = await createSeededConnection();
    await upsertReadings(connection, [SENSOR_READING]);
    expect(await listReadingMeans(connection, 'bedroom', grid)).toMatchObject([{ rh: 55.5 }]);
  });

  it('omits a deleted reading', async () => {
    const connection = await createSeededConnection();
    await deleteManualReading(connection, MANUAL_READING);
    expect(await listReadingMeans(connection, 'bedroom', grid)).toMatchObject([
      { rh: 61, firstTakenAt: SENSOR_READING.takenAt },
    ]);
  });

  it('returns null after every reading of a bucket is deleted', async () => {
    const connection = await createSeededConnection();
    await deleteReadingsBefore(connection, NOW + HOUR_MS);
    expect(await listReadingMeans(connection, 'bedroom', grid)).toEqual([null]);
  });

  it('returns null after the room is deleted', async () => {
    const connection = await createSeededConnection();
    await deleteRoom(connection, 'bedroom');
    expect(await listReadingMeans(connection, 'bedroom', grid)).toEqual([null]);
  });

  it('omits the readings of other rooms', async () => {
    expect(await listReadingMeans(await createSeededConnection(), 'office', grid)).toEqual([null]);
  });
});
