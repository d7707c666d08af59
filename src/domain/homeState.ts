import { getHomeLocation } from './location';
import { selectOutdoorSnapshot, type OutdoorSnapshot } from './outdoor';
import type { Reading } from './reading';
import type { Recommendation } from './recommendation';
import type { Room } from './room';
import type { Settings } from './settings';
import type { Timestamp } from './time';
import type { VentilationSession } from './ventilationSession';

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

export function getCurrentOutdoor(home: HomeState, now: Timestamp): OutdoorSnapshot | null {
  return selectOutdoorSnapshot(home.latestSnapshots, getHomeLocation(home.settings), now);
}
