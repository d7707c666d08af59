import { generateClimate, OUTDOOR_PROFILE, type ClimateProfile } from './generatedClimate';
import { roundToDigits } from '../src/domain/numbers';
import type { OutdoorSnapshot } from '../src/domain/outdoor';
import type { Climate } from '../src/domain/psychrometrics';
import type { Reading } from '../src/domain/reading';
import { createSession, type CompletedSession } from '../src/domain/sessions/ventilationSession';
import { HOUR_MS, MINUTE_MS, type Timestamp } from '../src/domain/time';

export interface Period {
  startTime: Timestamp;
  endTime: Timestamp;
}

interface RoomHistoryOptions extends Period {
  roomId: string;
  profile: ClimateProfile;
  /** Oldest first. */
  sessions: CompletedSession[];
  /** The last reading. The history approaches it gradually, whatever the time of day. */
  finalClimate: Climate;
}

const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;
const SESSION_MIN = 10;
const SESSION_DROP: Climate = { tempC: 1.4, rh: 13 };
const RECOVERY_TIME_CONSTANT_MS = 1.3 * HOUR_MS;
const APPROACH_TIME_CONSTANT_MS = 5 * HOUR_MS;

export function generateSession(roomId: string, startedAt: Timestamp): CompletedSession {
  const input = { roomId, plannedMin: SESSION_MIN, triggeredByRecommendation: true };
  return {
    ...createSession(`session-${roomId}-${startedAt}`, input, startedAt),
    status: 'completed',
    endedAt: startedAt + SESSION_MIN * MINUTE_MS,
  };
}

export function generateReadings({
  roomId,
  profile,
  sessions,
  finalClimate,
  ...period
}: RoomHistoryOptions): Reading[] {
  function getClimate(time: Timestamp): Climate {
    const { tempC, rh } = generateClimate(profile, time);
    const lastEnd = sessions.findLast(({ endedAt }) => endedAt <= time)?.endedAt ?? -Infinity;
    const dropFraction = Math.exp((lastEnd - time) / RECOVERY_TIME_CONSTANT_MS);
    return {
      tempC: tempC - SESSION_DROP.tempC * dropFraction,
      rh: rh - SESSION_DROP.rh * dropFraction,
    };
  }

  const uncorrectedFinal = getClimate(period.endTime);
  return listSampleTimes(period).map((takenAt) => {
    const { tempC, rh } = getClimate(takenAt);
    const weight = Math.exp((takenAt - period.endTime) / APPROACH_TIME_CONSTANT_MS);
    return {
      id: `${roomId}-${takenAt}`,
      roomId,
      takenAt,
      source: 'sensor',
      tempC: roundToDigits(tempC + weight * (finalClimate.tempC - uncorrectedFinal.tempC), 2),
      rh: roundToDigits(rh + weight * (finalClimate.rh - uncorrectedFinal.rh), 1),
    };
  });
}

export function generateSnapshots(period: Period): OutdoorSnapshot[] {
  return listSampleTimes(period).map((fetchedAt) => ({
    ...generateClimate(OUTDOOR_PROFILE, fetchedAt),
    id: `weather-${fetchedAt}`,
    source: 'weather',
    fetchedAt,
    isDay: null,
    windKmh: 12,
    precipMm: 0,
    lat: null,
    lon: null,
  }));
}

/** Oldest first, ending exactly at `endTime`. */
function listSampleTimes({ startTime, endTime }: Period): Timestamp[] {
  const intervalCount = Math.floor((endTime - startTime) / SAMPLE_INTERVAL_MS);
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => endTime - (intervalCount - index) * SAMPLE_INTERVAL_MS,
  );
}
