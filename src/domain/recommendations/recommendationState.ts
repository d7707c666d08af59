import type { AssessedRoom } from './assessment';
import { calculateAbsoluteHumidity, type Climate } from '../psychrometrics';
import {
  getActiveSnoozeEnd,
  isInCooldown,
  SNOOZE_DURATION_MS,
  wasNotifiedWithin,
  type Recommendation,
  type RecommendationState,
} from './recommendation';
import { COOLDOWN_MIN_RANGE } from '../settings';
import { MINUTE_MS, type Timestamp } from '../time';

/** Applies every transition except those into `suggested` and `notified`. */
export function advanceRecommendation(
  assessedRoom: AssessedRoom,
  outdoor: Climate | null,
  cooldownMin: number,
  now: Timestamp,
): Recommendation {
  const { recommendation, latestReading, reason, needsVentilation } = assessedRoom;
  return {
    ...capTimestamps(recommendation, now),
    state: getNextState(assessedRoom, cooldownMin, now),
    reason: reason.code,
    indoorAbsHum: latestReading && calculateAbsoluteHumidity(latestReading),
    outdoorAbsHum: outdoor && calculateAbsoluteHumidity(outdoor),
    updatedAt: now,
    hasActiveNotification: recommendation.hasActiveNotification && needsVentilation,
  };
}

export function applyNotification(recommendation: Recommendation, now: Timestamp): Recommendation {
  return { ...recommendation, state: 'notified', lastNotifiedAt: now, hasActiveNotification: true };
}

/** Leaves `cooldownUntil` unchanged, so a cooldown that ends later resumes after the snooze. */
export function applySnooze(recommendation: Recommendation, now: Timestamp): Recommendation {
  return { ...recommendation, state: 'snoozed', snoozeUntil: now + SNOOZE_DURATION_MS };
}

export function removeSnooze(recommendation: Recommendation, now: Timestamp): Recommendation {
  const state = isInCooldown(recommendation, now) ? 'cooldown' : 'idle';
  return { ...recommendation, state, snoozeUntil: null };
}

/** A snooze is kept only when it ends after the cooldown. */
export function applyCooldown(
  recommendation: Recommendation,
  cooldownMin: number,
  now: Timestamp,
): Recommendation {
  const cooldownUntil = now + cooldownMin * MINUTE_MS;
  const snoozeUntil = getActiveSnoozeEnd(recommendation, cooldownUntil);
  return { ...recommendation, state: 'cooldown', cooldownUntil, snoozeUntil };
}

function getNextState(
  { recommendation, runningSession, status }: AssessedRoom,
  cooldownMin: number,
  now: Timestamp,
): RecommendationState {
  if (runningSession) return 'airing';
  if (getActiveSnoozeEnd(recommendation, now) !== null) return 'snoozed';
  if (isInCooldown(recommendation, now)) return 'cooldown';
  if (status !== 'recommended') return 'idle';
  if (recommendation.state === 'notified') {
    return wasNotifiedWithin(recommendation, cooldownMin * MINUTE_MS, now) ? 'notified' : 'idle';
  }
  return recommendation.state === 'suggested' ? 'suggested' : 'idle';
}

/** After the clock moves backwards, uncapped timestamps would block notifications for that long. */
function capTimestamps(recommendation: Recommendation, now: Timestamp): Recommendation {
  const { snoozeUntil, cooldownUntil, lastNotifiedAt } = recommendation;
  const maxCooldownMs = COOLDOWN_MIN_RANGE.max * MINUTE_MS;
  return {
    ...recommendation,
    snoozeUntil: snoozeUntil && Math.min(snoozeUntil, now + SNOOZE_DURATION_MS),
    cooldownUntil: cooldownUntil && Math.min(cooldownUntil, now + maxCooldownMs),
    lastNotifiedAt: lastNotifiedAt && Math.min(lastNotifiedAt, now),
  };
}
