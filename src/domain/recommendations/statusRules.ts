import type { RoomState } from '../homeState';
import { roundToDigits } from '../numbers';
import { isSnapshotStale, type OutdoorSnapshot } from '../outdoor';
import { calculateAbsoluteHumidity, type Climate } from '../psychrometrics';
import { isReadingStale, type Reading } from '../reading';
import type { Reason } from './reason';
import { isInCooldown } from './recommendation';
import { isAboveTargetRh } from '../room';
import { HOUR_MS, type Timestamp } from '../time';

/** The inputs that all rooms share. */
export interface StatusContext {
  outdoor: OutdoorSnapshot | null;
  daylightOnly: boolean;
  now: Timestamp;
}

/** Differences of absolute humidity, in g/m³. */
export const MIN_ABS_HUM_DIFFERENCE = 1;
const LARGE_ABS_HUM_DIFFERENCE = 2;

export const SESSION_INTERVAL_HOURS = 6;
const MAX_PRECIP_MM = 0.5;
const MAX_WIND_KMH = 50;
const COOLING_MIN_INDOOR_TEMP_C = 25;
const COOLING_MIN_DIFFERENCE_K = 3;

/** Returns the first status rule that matches. docs/rules.md lists them in the same order. */
export function findReason(
  roomState: RoomState,
  { outdoor, daylightOnly, now }: StatusContext,
): Reason {
  const reading = roomState.latestReading;
  if (outdoor && isSnapshotStale(outdoor.fetchedAt, now)) {
    return { code: 'outdoorStale', fetchedAt: outdoor.fetchedAt };
  }
  if (!reading) return { code: 'readingMissing' };
  if (isReadingStale(reading.takenAt, now)) {
    return { code: 'readingStale', takenAt: reading.takenAt };
  }
  if (!outdoor) return { code: 'outdoorMissing' };

  const { isDay, precipMm, windKmh } = outdoor;
  if (daylightOnly && isDay === false) return { code: 'night' };
  if (precipMm !== null && precipMm > MAX_PRECIP_MM) return { code: 'rain', precipMm };
  if (windKmh !== null && windKmh > MAX_WIND_KMH) return { code: 'wind', windKmh };
  return findHumidityReason(roomState, reading, outdoor, now);
}

function findHumidityReason(
  { room, recommendation, lastSessionEndedAt: endedAt }: RoomState,
  reading: Reading,
  outdoor: Climate,
  now: Timestamp,
): Reason {
  const absHumDifference = calculateAbsoluteHumidity(reading) - calculateAbsoluteHumidity(outdoor);
  if (absHumDifference <= 0) {
    return { code: 'outdoorNotDrier', absHumDifference, wouldCool: canCoolRoom(reading, outdoor) };
  }

  const isHighPriority =
    isAboveTargetRh(room, reading.rh) && absHumDifference >= MIN_ABS_HUM_DIFFERENCE;
  const isDeferredByCooldown = isInCooldown(recommendation, now) && !isHighPriority;
  if (endedAt !== null && (reading.takenAt < endedAt || isDeferredByCooldown)) {
    return { code: 'recentSession', endedAt };
  }

  if (isHighPriority) return { code: 'aboveTargetRh', absHumDifference };
  if (absHumDifference >= LARGE_ABS_HUM_DIFFERENCE) {
    return { code: 'outdoorDrier', absHumDifference };
  }
  if (endedAt === null || now - endedAt >= SESSION_INTERVAL_HOURS * HOUR_MS) {
    return { code: 'noRecentSession', absHumDifference };
  }
  return { code: 'recentSession', endedAt };
}

function canCoolRoom(indoor: Climate, outdoor: Climate): boolean {
  // Rounded because 32.3 − 29.3 is below 3 in binary floating point.
  const differenceK = roundToDigits(indoor.tempC - outdoor.tempC, 6);
  return indoor.tempC >= COOLING_MIN_INDOOR_TEMP_C && differenceK >= COOLING_MIN_DIFFERENCE_K;
}
