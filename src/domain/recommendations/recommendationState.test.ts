import { assessRoom } from './assessment';
import type { RoomState } from '../homeState';
import type { Recommendation } from './recommendation';
import {
  advanceRecommendation,
  applyCooldown,
  applySnooze,
  removeSnooze,
} from './recommendationState';
import {
  buildRecommendation,
  buildRoomState,
  buildRunningSession,
  buildSnapshot,
  NOW,
} from '../../../test/builders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** By default the room is `recommended`. `cooldownMin` is 90. */
function getNextRecommendation(fields: Partial<Recommendation>, overrides?: Partial<RoomState>) {
  const outdoor = buildSnapshot();
  const roomState = buildRoomState({ recommendation: buildRecommendation(fields), ...overrides });
  const room = assessRoom(roomState, { outdoor, daylightOnly: false, now: NOW });
  return advanceRecommendation(room, outdoor, 90, NOW);
}

describe('advanceRecommendation', () => {
  it.each([
    ['suggested', 'suggested', 'while recommended', {}],
    ['notified', 'notified', 'within cooldownMin', { lastNotifiedAt: NOW - 90 * MINUTE_MS + 1 }],
    ['notified', 'idle', 'after cooldownMin', { lastNotifiedAt: NOW - 90 * MINUTE_MS }],
    ['snoozed', 'snoozed', 'before snoozeUntil', { snoozeUntil: NOW + 1 }],
    ['snoozed', 'idle', 'at snoozeUntil', { snoozeUntil: NOW }],
    ['snoozed', 'cooldown', 'in a longer cooldown', { snoozeUntil: NOW, cooldownUntil: NOW + 1 }],
    ['cooldown', 'cooldown', 'before cooldownUntil', { cooldownUntil: NOW + 1 }],
    ['cooldown', 'idle', 'at cooldownUntil', { cooldownUntil: NOW }],
    ['airing', 'idle', 'without a running session', {}],
  ] as const)('maps %s to %s %s', (state, expected, _, fields) => {
    expect(getNextRecommendation({ state, ...fields }).state).toBe(expected);
  });

  it.each(['suggested', 'notified'] as const)('maps %s to idle for status noData', (state) => {
    const next = getNextRecommendation({ state, lastNotifiedAt: NOW }, { latestReading: null });
    expect(next.state).toBe('idle');
  });

  it('returns airing for a running session, even in a snooze', () => {
    const runningSession = buildRunningSession();
    const next = getNextRecommendation({ snoozeUntil: NOW + 1 }, { runningSession });
    expect(next.state).toBe('airing');
  });

  it('records the reason and both absolute humidities', () => {
    expect(getNextRecommendation({ updatedAt: 0 })).toMatchObject({
      reason: 'aboveTargetRh',
      indoorAbsHum: expect.closeTo(11.88),
      outdoorAbsHum: expect.closeTo(5.43),
      updatedAt: NOW,
    });
  });

  it('caps each timestamp after the clock moves backwards', () => {
    const time = NOW + DAY_MS;
    const fields = { snoozeUntil: time, cooldownUntil: time, lastNotifiedAt: time };
    expect(getNextRecommendation(fields)).toMatchObject({
      snoozeUntil: NOW + HOUR_MS,
      cooldownUntil: NOW + 4 * HOUR_MS,
      lastNotifiedAt: NOW,
    });
  });
});

describe('snooze and cooldown', () => {
  const cooldownUntil = NOW + 90 * MINUTE_MS;

  it('snoozes for 60 min without shortening a cooldown', () => {
    const next = applySnooze(buildRecommendation({ cooldownUntil }), NOW);
    expect(next).toMatchObject({ state: 'snoozed', snoozeUntil: NOW + HOUR_MS, cooldownUntil });
  });

  it('resumes the cooldown when the snooze is removed', () => {
    const next = removeSnooze(buildRecommendation({ cooldownUntil, snoozeUntil: NOW + 1 }), NOW);
    expect(next).toMatchObject({ state: 'cooldown', snoozeUntil: null, cooldownUntil });
  });

  it.each([
    ['ends', 90, null],
    ['keeps', 30, NOW + HOUR_MS],
  ])('%s a snooze of 60 min with a cooldown of %d min', (_, cooldownMin, expected) => {
    const recommendation = applySnooze(buildRecommendation(), NOW);
    expect(applyCooldown(recommendation, cooldownMin, NOW).snoozeUntil).toBe(expected);
  });
});
