import { HOUR_MS, MINUTE_MS } from '../time';
import {
  applyConfirmation,
  applyExtension,
  applyStop,
  createSession,
  getRemainingMs,
  isAwaitingConfirmation,
} from './ventilationSession';
import { buildRunningSession, NOW, parseLocalTime } from '../../../test/builders';

const INPUT = { roomId: 'bedroom', plannedMin: 20, triggeredByRecommendation: false };
const SESSION = createSession('session', INPUT, NOW);

describe('createSession', () => {
  it('stores the local date and hour of the start', () => {
    const session = createSession('session', INPUT, parseLocalTime('2027-01-12T00:30'));
    expect(session).toMatchObject({ localDate: '2027-01-12', localHour: 0 });
  });

  it.each([0, 121, NaN])('rejects plannedMin %d', (plannedMin) => {
    expect(() => createSession('session', { ...INPUT, plannedMin }, NOW)).toThrow(
      `plannedMin must be between 1 and 120, got ${plannedMin}`,
    );
  });
});

describe('applyExtension', () => {
  it.each([
    [1, 6],
    [118, 120],
    [120, 120],
  ])('extends %d min to %d min', (plannedMin, expected) => {
    expect(applyExtension(buildRunningSession({ plannedMin })).plannedMin).toBe(expected);
  });
});

describe('a session of 20 min', () => {
  it.each([
    [-60, 20, false],
    [19, 1, false],
    [20, 0, true],
    [25, 0, true],
  ])(
    'after %d min has %d min left, and awaits confirmation: %s',
    (elapsedMin, remainingMin, isAwaiting) => {
      const now = NOW + elapsedMin * MINUTE_MS;
      expect(getRemainingMs(SESSION, now)).toBe(remainingMin * MINUTE_MS);
      expect(isAwaitingConfirmation(SESSION, now)).toBe(isAwaiting);
    },
  );

  it('keeps the time of the first stop', () => {
    const session = applyStop(applyStop(SESSION, NOW + 4 * MINUTE_MS), NOW + 9 * MINUTE_MS);
    expect(session).toMatchObject({ status: 'running', endedAt: NOW + 4 * MINUTE_MS });
  });

  it.each([
    ['discarded', 'before its start', -HOUR_MS, 0],
    ['discarded', 'before 3 min', 3 * MINUTE_MS - 1, 3 * MINUTE_MS - 1],
    ['completed', 'at 3 min', 3 * MINUTE_MS, 3 * MINUTE_MS],
    ['completed', 'at 25 min', 25 * MINUTE_MS, 20 * MINUTE_MS],
    ['completed', 'at 12 h', 12 * HOUR_MS, 20 * MINUTE_MS],
    ['discarded', 'after 12 h', 12 * HOUR_MS + 1, 20 * MINUTE_MS],
  ])('is %s when confirmed %s', (status, _, elapsedMs, creditedMs) => {
    const session = applyConfirmation(SESSION, NOW + elapsedMs);
    expect(session).toMatchObject({ status, endedAt: NOW + creditedMs });
  });
});
