import { listSessionMeasurements } from './sessionMeasurementRepository';
import { seedDatabase, type Fixture } from '../../dev/seedDatabase';
import { buildCompletedSession, buildReading, buildRoom, buildSnapshot } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';
import { HOUR_MS, MINUTE_MS } from '../domain/time';

const SESSION = buildCompletedSession({ plannedMin: 10 });
const { startedAt, endedAt } = SESSION;

async function listMeasurements(overrides: Fixture) {
  const { database, connection } = createTestDependencies();
  await seedDatabase(database, {
    rooms: [buildRoom()],
    sessions: [SESSION],
    readings: [buildReading({ takenAt: startedAt }), buildReading({ takenAt: endedAt })],
    snapshots: [buildSnapshot({ fetchedAt: startedAt })],
    ...overrides,
  });
  return listSessionMeasurements(connection, 'bedroom', 0);
}

describe('listSessionMeasurements', () => {
  it.each([
    [1, 30 * MINUTE_MS, 15 * MINUTE_MS],
    [0, 30 * MINUTE_MS + 1, 0],
    [0, 0, 15 * MINUTE_MS + 1],
    [0, -1, 0],
    [0, 0, -1],
  ])(
    'returns %d for readings %d ms before the start and %d ms after the end',
    async (count, leadMs, lagMs) => {
      const readings = [
        buildReading({ takenAt: startedAt - leadMs }),
        buildReading({ takenAt: endedAt + lagMs }),
      ];
      expect(await listMeasurements({ readings })).toHaveLength(count);
    },
  );

  it('uses the readings closest to the session', async () => {
    const readings = [
      buildReading({ takenAt: startedAt - 20 * MINUTE_MS, rh: 60 }),
      buildReading({ takenAt: startedAt - MINUTE_MS, rh: 65 }),
      buildReading({ takenAt: endedAt + MINUTE_MS, rh: 50 }),
      buildReading({ takenAt: endedAt + 10 * MINUTE_MS, rh: 55 }),
    ];
    expect(await listMeasurements({ readings })).toMatchObject([
      { before: { rh: 65 }, after: { rh: 50 } },
    ]);
  });

  it('prefers a manual reading to a sensor reading of the same time', async () => {
    const readings = [startedAt, endedAt].flatMap((takenAt) => [
      buildReading({ takenAt, source: 'sensor', rh: 70 }),
      buildReading({ takenAt, source: 'manual', rh: 60 }),
    ]);
    expect(await listMeasurements({ readings })).toMatchObject([
      { before: { rh: 60 }, after: { rh: 60 } },
    ]);
  });

  it.each([
    [1, 2 * HOUR_MS],
    [0, 2 * HOUR_MS + 1],
  ])('returns %d for a snapshot %d ms before the start', async (count, ageMs) => {
    const snapshots = [buildSnapshot({ fetchedAt: startedAt - ageMs })];
    expect(await listMeasurements({ snapshots })).toHaveLength(count);
  });

  it('uses the newest snapshot of the preferred source up to the end', async () => {
    const snapshots = [
      buildSnapshot({ source: 'manual', fetchedAt: startedAt - 2 * HOUR_MS, tempC: 1 }),
      buildSnapshot({ source: 'manual', fetchedAt: startedAt - HOUR_MS, tempC: 2 }),
      buildSnapshot({ source: 'weather', fetchedAt: startedAt, tempC: 3 }),
      buildSnapshot({ source: 'manual', fetchedAt: endedAt + 1, tempC: 4 }),
    ];
    expect(await listMeasurements({ snapshots })).toMatchObject([{ outdoor: { tempC: 2 } }]);
  });

  it.each(['running', 'discarded'] as const)('omits a %s session', async (status) => {
    expect(await listMeasurements({ sessions: [{ ...SESSION, status }] })).toEqual([]);
  });
});
