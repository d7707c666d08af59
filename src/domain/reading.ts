import type { NumberRange } from './numbers';
import type { Climate } from './psychrometrics';
import { DAY_MS, HOUR_MS, type Timestamp } from './time';

export interface ReadingInput extends Climate {
  roomId: string;
  takenAt: Timestamp;
  source: 'sensor' | 'manual';
}

export interface Reading extends ReadingInput {
  id: string;
}

export const INDOOR_TEMP_RANGE_C: NumberRange = { min: -10, max: 45 };
export const READING_MAX_AGE_MS = 3 * HOUR_MS;
export const RETENTION_DAYS = 90;

export function isReadingStale(takenAt: Timestamp, now: Timestamp): boolean {
  return now - takenAt > READING_MAX_AGE_MS;
}

/** The oldest timestamp for which readings and outdoor snapshots are stored. */
export function getRetentionStart(now: Timestamp): Timestamp {
  return now - RETENTION_DAYS * DAY_MS;
}

export function findTimestampError(
  takenAt: Timestamp,
  now: Timestamp,
): 'future' | 'expired' | null {
  if (takenAt > now) return 'future';
  return takenAt < getRetentionStart(now) ? 'expired' : null;
}
