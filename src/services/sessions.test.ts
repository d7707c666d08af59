import { discardSession, extendSession, stopSession } from './sessions';
import { NOW } from '../../test/builders';
import {
  createSeededDependencies,
  listRows,
  loadBedroom,
  rejectInserts,
  startTimer,
} from '../../test/serviceHelpers';
import { listStoredSessions } from '../../test/storedState';
import type { TestDependencies } from '../../test/testDependencies';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createSeededDependencies();
});

function listAlerts() {
  return [...dependencies.notifier.active.values()];
}

describe('startSession', () => {
  it('stores one session and one alert for two overlapping calls', async () => {
    await Promise.all([startTimer(dependencies, 10), startTimer(dependencies, 20)]);
    expect(await listStoredSessions(dependencies)).toMatchObject([
      { status: 'running', plannedMin: 10 },
    ]);
    expect(listAlerts()).toMatchObject([{ id: 'timer:bedroom', at: NOW + 10 * MINUTE_MS }]);
  });

  it('replaces an expired session', async () => {
    await startTimer(dependencies, 10);
    dependencies.clock.advanceTime(13 * HOUR_MS);
    await startTimer(dependencies, 20);
    expect(await listStoredSessions(dependencies)).toMatchObject([
      { status: 'discarded' },
      { status: 'running' },
    ]);
  });

  it('schedules no alert when the write fails', async () => {
    await rejectInserts(dependencies, 'ventilation_sessions');
    await expect(startTimer(dependencies, 10)).rejects.toThrow('Insert rejected');
    expect(listAlerts()).toEqual([]);
  });
});

describe('4 min into a session of 10 min', () => {
  beforeEach(async () => {
    await startTimer(dependencies, 10);
    dependencies.clock.advanceTime(4 * MINUTE_MS);
  });

  it('extendSession moves the alert by 5 min', async () => {
    await extendSession(dependencies, 'bedroom');
    expect(listAlerts()).toMatchObject([{ at: NOW + 15 * MINUTE_MS }]);
  });

  it('stopSession sets endedAt of the running session', async () => {
    await stopSession(dependencies, 'bedroom');
    expect(await listStoredSessions(dependencies)).toMatchObject([
      { status: 'running', endedAt: NOW + 4 * MINUTE_MS },
    ]);
  });

  it('stopSession cancels the alert', async () => {
    await stopSession(dependencies, 'bedroom');
    expect(listAlerts()).toEqual([]);
  });

  it('discardSession starts no cooldown and no streak', async () => {
    await discardSession(dependencies, 'bedroom');
    expect((await loadBedroom(dependencies))?.recommendation.state).toBe('suggested');
    expect(await listRows(dependencies, 'streak_dates')).toEqual([]);
  });

  it('discardSession leaves the session and the alert of another room', async () => {
    await startTimer(dependencies, 20, 'kitchen');
    await discardSession(dependencies, 'bedroom');
    expect(await listStoredSessions(dependencies)).toMatchObject([
      { status: 'discarded' },
      { status: 'running' },
    ]);
    expect(listAlerts()).toMatchObject([{ id: 'timer:kitchen', at: NOW + 24 * MINUTE_MS }]);
  });

  it.each([
    ['running', '12 h after the start', 12 * HOUR_MS, 1],
    ['discarded', 'over 12 h after the start', 12 * HOUR_MS + 1, 0],
    ['running', '1 h before the start', -HOUR_MS, 1],
    ['discarded', 'a year before the start', -365 * DAY_MS, 0],
  ])('an evaluation leaves it %s with the clock %s', async (status, _, offsetMs, alertCount) => {
    dependencies.clock.setNow(NOW + offsetMs);
    await loadBedroom(dependencies);
    expect(await listStoredSessions(dependencies)).toMatchObject([{ status }]);
    expect(listAlerts()).toHaveLength(alertCount);
  });
});
