import { completeSession } from './completeSession';
import { setManualLocation } from './location';
import { stopSession } from './sessions';
import { loadSessionStatistics } from './sessionStatistics';
import { NOW, parseLocalTime } from '../../test/builders';
import {
  createSeededDependencies,
  listRows,
  loadBedroom,
  rejectInserts,
  runSession,
  startTimer,
} from '../../test/serviceHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { HOUR_MS, MINUTE_MS } from '../domain/time';

declare function setTimeZone(timeZone: string): void;

const FIRST_COMPLETION = { outcome: 'completed', streakDays: 1, unlockedIds: ['sessions1'] };
const NO_PROGRESS = { totals: [], streakDates: [], unlocks: [] };

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createSeededDependencies();
});

function runSessionAt(localTime: string) {
  dependencies.clock.setNow(parseLocalTime(localTime));
  return runSession(dependencies, 10);
}

describe('completeSession of a 20 min timer', () => {
  beforeEach(() => startTimer(dependencies, 20));

  it('credits 20 min for a confirmation after 25 min', async () => {
    dependencies.clock.advanceTime(25 * MINUTE_MS);
    expect(await completeSession(dependencies, 'bedroom')).toEqual(FIRST_COMPLETION);
    expect((await loadBedroom(dependencies))?.lastSessionEndedAt).toBe(NOW + 20 * MINUTE_MS);
  });

  it('starts the cooldown at the confirmation', async () => {
    dependencies.clock.advanceTime(25 * MINUTE_MS);
    await completeSession(dependencies, 'bedroom');
    expect((await loadBedroom(dependencies))?.recommendation).toMatchObject({
      state: 'cooldown',
      cooldownUntil: NOW + (25 + 90) * MINUTE_MS,
    });
  });

  it('cancels the alert', async () => {
    await completeSession(dependencies, 'bedroom');
    expect(dependencies.notifier.active.size).toBe(0);
  });

  it.each([
    ['tooShort', 2, HOUR_MS],
    ['expired', 10, 12 * HOUR_MS + 1],
  ])(
    'returns %s and credits nothing for a stop at %d min, confirmed at %d ms',
    async (outcome, stopMin, elapsedMs) => {
      dependencies.clock.setNow(NOW + stopMin * MINUTE_MS);
      await stopSession(dependencies, 'bedroom');
      dependencies.clock.setNow(NOW + elapsedMs);
      expect(await completeSession(dependencies, 'bedroom')).toEqual({ outcome });
      expect(await loadSessionStatistics(dependencies)).toMatchObject(NO_PROGRESS);
    },
  );

  it.each([
    ['bedroom', { outcome: 'notRunning' }],
    ['kitchen', { outcome: 'completed', streakDays: 1, unlockedIds: [] }],
  ])('unlocks once when a call for the %s overlaps', async (roomId, expected) => {
    await startTimer(dependencies, 20, 'kitchen');
    dependencies.clock.advanceTime(20 * MINUTE_MS);
    const results = ['bedroom', roomId].map((id) => completeSession(dependencies, id));
    expect(await Promise.all(results)).toEqual([FIRST_COMPLETION, expected]);
  });

  it('stores nothing when the last write fails, so that a retry completes', async () => {
    dependencies.clock.advanceTime(20 * MINUTE_MS);
    const acceptInserts = await rejectInserts(dependencies, 'achievements');
    await expect(completeSession(dependencies, 'bedroom')).rejects.toThrow('Insert rejected');
    expect(await loadSessionStatistics(dependencies)).toMatchObject(NO_PROGRESS);
    expect(await listRows(dependencies, 'recommendations')).toEqual([]);

    await acceptInserts();
    expect(await completeSession(dependencies, 'bedroom')).toEqual(FIRST_COMPLETION);
  });
});

describe('completeSession and the calendar', () => {
  it('assigns a session across midnight to the date, month and hour of its start', async () => {
    expect(await runSessionAt('2027-02-28T23:55')).toMatchObject({ streakDays: 1 });
    expect(await loadSessionStatistics(dependencies)).toMatchObject({
      streakDates: ['2027-02-28'],
      totals: [{ localMonth: 2, localHour: 23, sessionCount: 1, creditedMs: 10 * MINUTE_MS }],
    });
  });

  it('counts 24–26 October 2026 in Berlin as 3 days', async () => {
    await runSessionAt('2026-10-24T00:10');
    await runSessionAt('2026-10-25T23:40');
    expect(await runSessionAt('2026-10-26T00:10')).toMatchObject({
      streakDays: 3,
      unlockedIds: ['streak3'],
    });
  });

  it.each([
    ['America/Los_Angeles', '2027-01-11T20:00', 2],
    ['Pacific/Auckland', '2027-01-13T08:00', 3],
  ])('keeps 11–12 January in Berlin after a change to %s', async (timeZone, time, streakDays) => {
    await runSessionAt('2027-01-11T00:30');
    await runSessionAt('2027-01-12T00:30');
    setTimeZone(timeZone);
    expect(await runSessionAt(time)).toMatchObject({ streakDays });
  });

  it.each([
    ['winter', 51.3],
    ['summer', -33.9],
  ])('unlocks %s with the 20th session in January at lat %d', async (season, lat) => {
    await setManualLocation(dependencies, { lat, lon: 18, cityName: null });
    for (let count = 0; count < 19; count += 1) await runSession(dependencies, 3);
    expect(await runSession(dependencies, 3)).toMatchObject({ unlockedIds: [season] });
  });

  it('ignores a completed session that is in the future after the clock moves back', async () => {
    await runSessionAt('2030-01-11T10:00');
    dependencies.clock.setNow(NOW);
    expect((await loadBedroom(dependencies))?.status).toBe('recommended');
  });
});
