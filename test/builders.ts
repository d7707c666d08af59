import type { HomeState, RoomState } from '../src/domain/homeState';
import type { OutdoorSnapshot } from '../src/domain/outdoor';
import type { Reading } from '../src/domain/reading';
import {
  createRecommendation,
  type Recommendation,
} from '../src/domain/recommendations/recommendation';
import { DEFAULT_ROOM_INPUT, type Room } from '../src/domain/room';
import {
  createSession,
  type CompletedSession,
  type VentilationSession,
} from '../src/domain/sessions/ventilationSession';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { MINUTE_MS } from '../src/domain/time';

/** Parses `yyyy-MM-ddTHH:mm` in the current time zone, which is Europe/Berlin under Jest. */
export function parseLocalTime(text: string) {
  return new Date(text).getTime();
}

/** 10:00 in Berlin on a Monday in winter, outside quiet hours. */
export const NOW = Date.parse('2027-01-11T10:00+01:00');

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    ...DEFAULT_ROOM_INPUT,
    id: 'bedroom',
    name: 'Bedroom',
    type: 'bedroom',
    homeRoomId: null,
    userEdited: true,
    createdAt: NOW,
    ...overrides,
  };
}

/** 21 °C and 65 %: high priority against the default snapshot. */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const { roomId = 'bedroom', takenAt = NOW, source = 'manual' } = overrides;
  return {
    id: `${roomId}-${source}-${takenAt}`,
    roomId,
    takenAt,
    source,
    tempC: 21,
    rh: 65,
    ...overrides,
  };
}

/** 5 °C and 80 %, by day, without rain. */
export function buildSnapshot(overrides: Partial<OutdoorSnapshot> = {}): OutdoorSnapshot {
  return {
    id: 'snapshot',
    source: 'weather',
    fetchedAt: NOW,
    tempC: 5,
    rh: 80,
    isDay: true,
    windKmh: 12,
    precipMm: 0,
    lat: null,
    lon: null,
    ...overrides,
  };
}

export function buildRunningSession(
  overrides: Partial<VentilationSession> = {},
): VentilationSession {
  const { roomId = 'bedroom', startedAt = NOW, plannedMin = 10 } = overrides;
  const input = { roomId, plannedMin, triggeredByRecommendation: false };
  return { ...createSession(`${roomId}-${startedAt}`, input, startedAt), ...overrides };
}

/** Ends after `plannedMin`; by default 10 min, ending at `NOW`. */
export function buildCompletedSession(overrides: Partial<CompletedSession> = {}): CompletedSession {
  const { plannedMin = 10, startedAt = NOW - plannedMin * MINUTE_MS } = overrides;
  const session = buildRunningSession({ ...overrides, startedAt, plannedMin });
  return {
    ...session,
    status: 'completed',
    endedAt: startedAt + plannedMin * MINUTE_MS,
    ...overrides,
  };
}

export function buildRecommendation(overrides: Partial<Recommendation> = {}): Recommendation {
  return { ...createRecommendation('bedroom', NOW), ...overrides };
}

export function buildRoomState(overrides: Partial<RoomState> = {}): RoomState {
  const { room = buildRoom() } = overrides;
  return {
    room,
    latestReading: buildReading({ roomId: room.id }),
    recommendation: buildRecommendation({ roomId: room.id }),
    runningSession: null,
    lastSessionEndedAt: null,
    ...overrides,
  };
}

export function buildHomeState(overrides: Partial<HomeState> = {}): HomeState {
  return {
    settings: DEFAULT_SETTINGS,
    latestSnapshots: [buildSnapshot()],
    rooms: [buildRoomState()],
    ...overrides,
  };
}
