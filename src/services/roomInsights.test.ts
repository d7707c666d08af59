import { readHomeState } from './homeState';
import { loadMoldRisks, loadRoomInsights } from './roomInsights';
import { seedDatabase, type Fixture } from '../../dev/seedDatabase';
import {
  buildCompletedSession,
  buildReading,
  buildRoom,
  buildSnapshot,
  NOW,
  parseLocalTime,
} from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';

declare function setTimeZone(timeZone: string): void;

async function loadSeededRisks(fixture: Fixture) {
  const dependencies = createTestDependencies();
  await seedDatabase(dependencies.database, { rooms: [buildRoom()], ...fixture });
  const { rooms } = await readHomeState(dependencies.connection, NOW);
  return loadMoldRisks(dependencies, rooms);
}

async function loadSeededInsights(fixture: Fixture, now = NOW) {
  const dependencies = createTestDependencies();
  dependencies.clock.setNow(now);
  await seedDatabase(dependencies.database, { rooms: [buildRoom()], ...fixture });
  return loadRoomInsights(dependencies, 'bedroom');
}

function listPastTimes(count: number, intervalMs: number, now = NOW) {
  return Array.from({ length: count }, (_, index) => now - index * intervalMs);
}

/** One 10 min session a day, newest first, from 21/65 to 20/`rhAfter` with 5/80 outdoors. */
function buildSessionFixture(rhsAfter: number[]): Fixture {
  const sessions = listPastTimes(rhsAfter.length, DAY_MS, NOW - HOUR_MS).map((startedAt) =>
    buildCompletedSession({ startedAt }),
  );
  return {
    sessions,
    snapshots: sessions.map(({ startedAt }) => buildSnapshot({ fetchedAt: startedAt })),
    readings: sessions.flatMap(({ startedAt, endedAt }, index) => [
      buildReading({ takenAt: startedAt, tempC: 21, rh: 65 }),
      buildReading({ takenAt: endedAt, tempC: 20, rh: rhsAfter[index] }),
    ]),
  };
}

describe('loadMoldRisks', () => {
  it('returns no entry without rooms', async () => {
    expect(await loadSeededRisks({ rooms: [] })).toEqual({});
  });

  it('returns unknown for a room without readings', async () => {
    expect(await loadSeededRisks({ snapshots: [buildSnapshot()] })).toEqual({
      bedroom: { level: 'unknown', missingInput: 'reading' },
    });
  });

  it('reports one measured hour for one manual reading', async () => {
    const risks = await loadSeededRisks({
      readings: [buildReading({ tempC: 21, rh: 65, takenAt: NOW - 100 * MINUTE_MS })],
      snapshots: [buildSnapshot({ tempC: 5, fetchedAt: NOW - 5 * HOUR_MS })],
    });
    expect(risks.bedroom).toMatchObject({
      level: 'elevated',
      criticalHourCount: 1,
      measuredHourCount: 1,
    });
  });

  it('returns low and the indoor climate on a summer day', async () => {
    const risks = await loadSeededRisks({
      readings: [buildReading({ tempC: 24, rh: 65 })],
      snapshots: [buildSnapshot({ tempC: 29 })],
    });
    expect(risks.bedroom).toMatchObject({ level: 'low', surfaceTempC: 24, surfaceRh: 65 });
  });

  it.each([
    ['elevated', DAY_MS - 1],
    ['unknown', DAY_MS],
  ])('returns %s when the only snapshot is %d ms old', async (level, ageMs) => {
    const risks = await loadSeededRisks({
      readings: [buildReading()],
      snapshots: [buildSnapshot({ fetchedAt: NOW - ageMs })],
    });
    expect(risks.bedroom?.level).toBe(level);
  });

  it('evaluates each room from its own 72 h of readings', async () => {
    const times = listPastTimes(72, HOUR_MS);
    const risks = await loadSeededRisks({
      rooms: [buildRoom(), buildRoom({ id: 'office', name: 'Office' })],
      readings: times.flatMap((takenAt) => [
        buildReading({ roomId: 'bedroom', takenAt, rh: 65 }),
        buildReading({ roomId: 'office', takenAt, rh: 45 }),
      ]),
      snapshots: times.map((fetchedAt) => buildSnapshot({ fetchedAt, tempC: 5 })),
    });
    expect(risks).toMatchObject({
      bedroom: { level: 'high', criticalHourCount: 24, measuredHourCount: 24 },
      office: { level: 'low', criticalHourCount: 0, measuredHourCount: 24 },
    });
  });

  it('counts an hour by the mean of its readings', async () => {
    const risks = await loadSeededRisks({
      readings: [
        buildReading({ takenAt: NOW - 40 * MINUTE_MS, rh: 70 }),
        buildReading({ takenAt: NOW - 20 * MINUTE_MS, rh: 50 }),
      ],
      snapshots: [buildSnapshot({ tempC: 5, fetchedAt: NOW - 5 * HOUR_MS })],
    });
    expect(risks.bedroom).toMatchObject({ criticalHourCount: 0, measuredHourCount: 1 });
  });
});

describe('loadRoomInsights', () => {
  it.each([0, 1])(
    'returns no rate and no peak hour for %d manual readings',
    async (readingCount) => {
      const readings = Array(readingCount).fill(buildReading());
      expect(await loadSeededInsights({ readings, sessions: [buildCompletedSession()] })).toEqual({
        airChangeRate: { airChangesPerHour: null, sampleCount: 0 },
        peakHumidity: { localHour: null, dayCount: readingCount },
      });
    },
  );

  it('learns 4.01 from three sessions that end at 20 °C / 50 %', async () => {
    const { airChangeRate } = await loadSeededInsights(buildSessionFixture([50, 50, 50]));
    expect(airChangeRate).toEqual({ airChangesPerHour: expect.closeTo(4.01), sampleCount: 3 });
  });

  it('uses the newest 10 of 30 usable sessions', async () => {
    const fixture = buildSessionFixture([...Array(10).fill(50), ...Array(20).fill(35)]);
    expect((await loadSeededInsights(fixture)).airChangeRate.airChangesPerHour).toBeCloseTo(4.01);
  });

  it('finds three usable sessions that precede 40 unusable ones', async () => {
    const fixture = buildSessionFixture([...Array(40).fill(75), 50, 50, 50]);
    expect((await loadSeededInsights(fixture)).airChangeRate.sampleCount).toBe(3);
  });

  it.each([
    ['Asia/Kolkata', '2027-01-11T10:00'],
    ['Asia/Kathmandu', '2027-01-11T10:00'],
    ['Europe/Berlin', '2027-04-03T10:00'],
    ['Europe/Berlin', '2027-11-06T10:00'],
    ['Australia/Lord_Howe', '2027-10-09T10:00'],
  ])('finds a 4-point peak at local hour 7 in %s at %s', async (timeZone, localNow) => {
    setTimeZone(timeZone);
    const now = parseLocalTime(localNow);
    // Misaligned buckets would spread this peak over two hours, each below the 3-point threshold.
    const readings = listPastTimes(20 * 96, 15 * MINUTE_MS, now).map((takenAt) =>
      buildReading({ takenAt, rh: new Date(takenAt).getHours() === 7 ? 54 : 50 }),
    );
    const { peakHumidity } = await loadSeededInsights({ readings }, now);
    expect(peakHumidity).toEqual({ localHour: 7, dayCount: 14 });
  });
});
