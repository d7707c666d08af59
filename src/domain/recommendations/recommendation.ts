import type { Reason } from './reason';
import { MINUTE_MS, type Timestamp } from '../time';

export type RecommendationState =
  'idle' | 'suggested' | 'notified' | 'snoozed' | 'airing' | 'cooldown';

/** The stored result of a room's last evaluation, and the deadlines that limit notifications. */
export interface Recommendation {
  roomId: string;
  state: RecommendationState;
  reason: Reason['code'];
  indoorAbsHum: number | null;
  outdoorAbsHum: number | null;
  updatedAt: Timestamp;
  snoozeUntil: Timestamp | null;
  cooldownUntil: Timestamp | null;
  lastNotifiedAt: Timestamp | null;
  /** A notification was delivered, and the app has not dismissed it. */
  hasActiveNotification: boolean;
}

export const SNOOZE_DURATION_MS = 60 * MINUTE_MS;

export function createRecommendation(roomId: string, now: Timestamp): Recommendation {
  return {
    roomId,
    state: 'idle',
    reason: 'readingMissing',
    indoorAbsHum: null,
    outdoorAbsHum: null,
    updatedAt: now,
    snoozeUntil: null,
    cooldownUntil: null,
    lastNotifiedAt: null,
    hasActiveNotification: false,
  };
}

/** The end of the snooze, or null when the room is not snoozed at `now`. */
export function getActiveSnoozeEnd(
  { snoozeUntil }: Recommendation,
  now: Timestamp,
): Timestamp | null {
  return snoozeUntil !== null && now < snoozeUntil ? snoozeUntil : null;
}

export function isInCooldown({ cooldownUntil }: Recommendation, now: Timestamp): boolean {
  return cooldownUntil !== null && now < cooldownUntil;
}

export function wasNotifiedWithin(
  { lastNotifiedAt }: Recommendation,
  durationMs: number,
  now: Timestamp,
): boolean {
  return lastNotifiedAt !== null && now - lastNotifiedAt < durationMs;
}
