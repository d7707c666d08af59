import type { AchievementId } from './achievement';
import { clampToRange, isInRange, type NumberRange } from '../numbers';
import { getLocalDate, HOUR_MS, MINUTE_MS, type LocalDate, type Timestamp } from '../time';

export interface SessionInput {
  roomId: string;
  plannedMin: number;
  triggeredByRecommendation: boolean;
}

export interface VentilationSession extends SessionInput {
  id: string;
  startedAt: Timestamp;
  /** The end of the credited time. A running session has one after it was stopped early. */
  endedAt: Timestamp | null;
  /** A session stays `running` until the user confirms or discards it. */
  status: 'running' | 'completed' | 'discarded';
  /** Stored at the start, so that a later change of time zone does not move the session. */
  localDate: LocalDate;
  localHour: number;
}

export interface CompletedSession extends VentilationSession {
  endedAt: Timestamp;
  status: 'completed';
}

export type CompletionResult =
  | { outcome: 'completed'; streakDays: number; unlockedIds: AchievementId[] }
  | { outcome: 'tooShort' | 'expired' | 'notRunning' };

export const PLANNED_MIN_RANGE: NumberRange = { min: 1, max: 120 };
export const SESSION_EXTENSION_MIN = 5;
export const COMPLETION_THRESHOLD_MIN = 3;
const CONFIRMATION_TIMEOUT_MS = 12 * HOUR_MS;

export function createSession(id: string, input: SessionInput, now: Timestamp): VentilationSession {
  if (!isInRange(input.plannedMin, PLANNED_MIN_RANGE)) {
    const { min, max } = PLANNED_MIN_RANGE;
    throw new RangeError(`plannedMin must be between ${min} and ${max}, got ${input.plannedMin}`);
  }
  return {
    ...input,
    id,
    startedAt: now,
    endedAt: null,
    status: 'running',
    localDate: getLocalDate(now),
    localHour: new Date(now).getHours(),
  };
}

export function getPlannedEnd(session: VentilationSession): Timestamp {
  return session.startedAt + session.plannedMin * MINUTE_MS;
}

/** The time from the start to the earliest of the stop, the planned end and `now`. */
function getCreditedMs(session: VentilationSession, now: Timestamp): number {
  const elapsedMs = (session.endedAt ?? now) - session.startedAt;
  return clampToRange(elapsedMs, { min: 0, max: session.plannedMin * MINUTE_MS });
}

export function getRemainingMs(session: VentilationSession, now: Timestamp): number {
  return session.plannedMin * MINUTE_MS - getCreditedMs(session, now);
}

export function isAwaitingConfirmation(session: VentilationSession, now: Timestamp): boolean {
  return session.endedAt !== null || now >= getPlannedEnd(session);
}

export function meetsCompletionThreshold(session: VentilationSession, now: Timestamp): boolean {
  return getCreditedMs(session, now) >= COMPLETION_THRESHOLD_MIN * MINUTE_MS;
}

/** Symmetric, because a session would otherwise stay running after the clock moves far backwards. */
export function isSessionExpired(session: VentilationSession, now: Timestamp): boolean {
  return Math.abs(now - session.startedAt) > CONFIRMATION_TIMEOUT_MS;
}

export function applyExtension(session: VentilationSession): VentilationSession {
  const plannedMin = clampToRange(session.plannedMin + SESSION_EXTENSION_MIN, PLANNED_MIN_RANGE);
  return { ...session, plannedMin };
}

/** Freezes the credited time. */
export function applyStop(session: VentilationSession, now: Timestamp): VentilationSession {
  return { ...session, endedAt: session.startedAt + getCreditedMs(session, now) };
}

export function applyDiscard(session: VentilationSession, now: Timestamp): VentilationSession {
  return { ...applyStop(session, now), status: 'discarded' };
}

/** Completes the session, or discards it when it is too short or has expired. */
export function applyConfirmation(session: VentilationSession, now: Timestamp): VentilationSession {
  return meetsCompletionThreshold(session, now) && !isSessionExpired(session, now)
    ? { ...applyStop(session, now), status: 'completed' }
    : applyDiscard(session, now);
}
