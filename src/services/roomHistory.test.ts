import { loadChartSeries, loadEntryPage } from './roomHistory';
import { seedDatabase, type Fixture } from '../../dev/seedDatabase';
import {
  buildCompletedSession,
  buildReading,
  buildRoom,
  buildRunningSession,
  NOW,
  parseLocalTime,
} from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';
import { CHART_RANGES } from '../domain/history/chartSeries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';

async function createHistoryDependencies(fixture: Fixture) {
  const dependencies = createTestDependencies();
  const rooms = [buildRoom(), buildRoom({ id: 'office', name: 'Office' })];
  await seedDatabase(dependencies.database, { rooms, ...fixture });
  return dependencies;
}

function buildHourlyReadings(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildReading({ takenAt: NOW - index * HOUR_MS }),
  );
}

describe('loadChartSeries', () => {
  it.each(CHART_RANGES)('returns only gaps for %s without readings', async (range) => {
    const { points } = await loadChartSeries(await createHistoryDependencies({}), 'bedroom', range);
    expect(points.filter(({ climate }) => climate !== null)).toEqual([]);
  });

  it.each(CHART_RANGES)(
    'returns a reading taken now as the last and only value of %s',
    async (range) => {
      const dependencies = await createHistoryDependencies({
        readings: [buildReading({ takenAt: NOW })],
      });
      const { points } = await loadChartSeries(dependencies, 'bedroom', range);
      expect(points.filter(({ climate }) => climate !== null)).toEqual([points.at(-1)]);
    },
  );

  it('gives each reading of a 4 h bucket equal weight', async () => {
    const dependencies = await createHistoryDependencies({
      readings: [
        buildReading({ takenAt: parseLocalTime('2027-01-11T04:00'), rh: 40 }),
        buildReading({ takenAt: parseLocalTime('2027-01-11T04:30'), rh: 40 }),
        buildReading({ takenAt: parseLocalTime('2027-01-11T07:59'), rh: 70 }),
      ],
    });
    const { points } = await loadChartSeries(dependencies, 'bedroom', '30d');
    expect(points.at(-2)).toMatchObject({
      startTime: parseLocalTime('2027-01-11T04:00'),
      climate: { rh: 50 },
    });
  });

  it.each([
    ['24h', 17, 3 * HOUR_MS],
    ['24h', 0, 3 * HOUR_MS + 1],
    ['7d', 2, 3 * HOUR_MS],
    ['7d', 0, 3 * HOUR_MS + 1],
  ] as const)(
    'for %s, interpolates %d points between readings %d ms apart',
    async (range, pointCount, intervalMs) => {
      const takenAt = parseLocalTime('2027-01-11T04:05');
      const readings = [buildReading({ takenAt }), buildReading({ takenAt: takenAt + intervalMs })];
      const dependencies = await createHistoryDependencies({ readings });
      const { points } = await loadChartSeries(dependencies, 'bedroom', range);
      expect(points.filter(({ isInterpolated }) => isInterpolated)).toHaveLength(pointCount);
    },
  );

  it.each(CHART_RANGES)('omits a reading 1 h in the future from %s', async (range) => {
    const readings = [buildReading({ takenAt: NOW + HOUR_MS })];
    const dependencies = await createHistoryDependencies({ readings });
    expect((await loadChartSeries(dependencies, 'bedroom', range)).summary).toBeNull();
  });

  it('counts only completed sessions of the room that started within the range', async () => {
    const dependencies = await createHistoryDependencies({
      sessions: [
        buildCompletedSession({ startedAt: NOW - HOUR_MS }),
        buildCompletedSession({ startedAt: NOW - DAY_MS, plannedMin: 60 }),
        buildCompletedSession({ roomId: 'office' }),
        { ...buildCompletedSession(), status: 'discarded' },
        buildRunningSession(),
      ],
    });
    expect((await loadChartSeries(dependencies, 'bedroom', '24h')).sessionCount).toBe(1);
  });
});

describe('loadEntryPage', () => {
  const session = buildCompletedSession({ startedAt: NOW - 15 * MINUTE_MS, plannedMin: 10 });
  const sensorReading = buildReading({ takenAt: NOW - 20 * MINUTE_MS, source: 'sensor', rh: 65 });
  const manualReading = buildReading({ takenAt: NOW, source: 'manual', rh: 50 });
  const fixture = { sessions: [session], readings: [sensorReading, manualReading] };

  it.each([
    ['all', [{ reading: manualReading }, { session }, { reading: sensorReading }]],
    ['manual', [{ reading: manualReading }]],
    ['sessions', [{ session }]],
  ] as const)('lists the entries of filter %s, newest first', async (filter, entries) => {
    const dependencies = await createHistoryDependencies(fixture);
    expect(await loadEntryPage(dependencies, 'bedroom', filter, null)).toMatchObject({ entries });
  });

  it('returns an empty last page for a room without entries', async () => {
    const dependencies = await createHistoryDependencies(fixture);
    expect(await loadEntryPage(dependencies, 'office', 'all', null)).toEqual({
      entries: [],
      nextCursor: null,
    });
  });

  it.each([
    [65, 50, [sensorReading, manualReading]],
    [65, null, [sensorReading]],
    [null, null, []],
  ])(
    'returns rhBefore %p and rhAfter %p from the readings around a session',
    async (rhBefore, rhAfter, readings) => {
      const dependencies = await createHistoryDependencies({ sessions: [session], readings });
      const { entries } = await loadEntryPage(dependencies, 'bedroom', 'sessions', null);
      expect(entries).toEqual([
        { kind: 'session', time: session.endedAt, session, rhBefore, rhAfter },
      ]);
    },
  );

  it.each(['running', 'discarded'] as const)('omits a %s session', async (status) => {
    const dependencies = await createHistoryDependencies({ sessions: [{ ...session, status }] });
    expect((await loadEntryPage(dependencies, 'bedroom', 'all', null)).entries).toEqual([]);
  });

  it('returns no cursor for exactly 50 entries', async () => {
    const dependencies = await createHistoryDependencies({ readings: buildHourlyReadings(50) });
    expect((await loadEntryPage(dependencies, 'bedroom', 'all', null)).nextCursor).toBeNull();
  });

  it('neither drops nor repeats entries with equal times across pages', async () => {
    const manualReadings = buildHourlyReadings(51);
    const dependencies = await createHistoryDependencies({
      readings: manualReadings.flatMap((reading) => [
        reading,
        buildReading({ takenAt: reading.takenAt, source: 'sensor' }),
      ]),
      sessions: manualReadings.map(({ takenAt }) =>
        buildCompletedSession({ startedAt: takenAt - 10 * MINUTE_MS, plannedMin: 10 }),
      ),
    });
    const firstPage = await loadEntryPage(dependencies, 'bedroom', 'all', null);
    const secondPage = await loadEntryPage(dependencies, 'bedroom', 'all', firstPage.nextCursor);
    expect([...firstPage.entries, ...secondPage.entries].map(({ time }) => time)).toEqual(
      manualReadings.flatMap(({ takenAt }) => [takenAt, takenAt, takenAt]),
    );
  });
});
