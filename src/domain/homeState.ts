import { getHomeLocation } from './location';
import { selectOutdoorSnapshot, type OutdoorSnapshot } from './outdoor';
import type { Reading } from './reading';
import type { Recommendation } from './recommendations/recommendation';
import { hasLinkedSensor, type Room } from './room';
import type { VentilationSession } from './sessions/ventilationSession';
import type { Settings } from './settings';
import { HOUR_MS, type Timestamp } from './time';

export interface RoomState {
  room: Room;
  latestReading: Reading | null;
  recommendation: Recommendation;
  runningSession: VentilationSession | null;
  /** The end of the room's last completed session. */
  lastSessionEndedAt: Timestamp | null;
}

/** The stored data that decides every status. Its size does not depend on the history. */
export interface HomeState {
  settings: Settings;
  /** The latest snapshot of each outdoor source. */
  latestSnapshots: OutdoorSnapshot[];
  rooms: RoomState[];
}

const READING_INVITATION_MS = HOUR_MS;

export function getCurrentOutdoor(home: HomeState, now: Timestamp): OutdoorSnapshot | null {
  return selectOutdoorSnapshot(home.latestSnapshots, getHomeLocation(home.settings), now);
}

/** Whether a room without sensors recently completed a session, and has no reading since. */
export function needsReadingAfterSession(
  { room, latestReading, lastSessionEndedAt: endedAt }: RoomState,
  now: Timestamp,
): boolean {
  if (hasLinkedSensor(room) || endedAt === null || now - endedAt > READING_INVITATION_MS) {
    return false;
  }
  return latestReading === null || latestReading.takenAt < endedAt;
}
