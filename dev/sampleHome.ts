import { RECORDED_LOCATION_SETTINGS } from './fakeWeather';
import {
  BEDROOM_PROFILE,
  KITCHEN_PROFILE,
  LIVING_ROOM_PROFILE,
  type ClimateProfile,
} from './generatedClimate';
import { generateReadings, generateSession, generateSnapshots } from './generatedHistory';
import { seedDatabase, type Fixture } from './seedDatabase';
import { insertStreakDate, insertUnlock } from '../src/database/achievementRepository';
import type { Connection } from '../src/database/connection';
import type { Database } from '../src/database/database';
import { upsertSession } from '../src/database/sessionRepository';
import type { Climate } from '../src/domain/psychrometrics';
import { DEFAULT_ROOM_INPUT, type Room } from '../src/domain/room';
import { listReachedAchievementIds } from '../src/domain/sessions/achievement';
import { calculateStreak } from '../src/domain/sessions/streak';
import { getPlannedEnd } from '../src/domain/sessions/ventilationSession';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '../src/domain/time';
import { readSessionStatistics } from '../src/services/sessionStatistics';

interface SampleRoom {
  room: Pick<Room, 'name' | 'type'> & Partial<Room>;
  profile: ClimateProfile;
  finalClimate: Climate;
  readingAgeMs: number;
  /** The local hour of the room's daily session. */
  sessionHour?: number;
  latestSessionAgeMs?: number;
}

const HISTORY_DAY_COUNT = 30;

/** No room has a session on every sixth day, so the current streak is one day short of a week. */
const STREAK_GAP_INTERVAL_DAYS = 6;

const SAMPLE_ROOMS: SampleRoom[] = [
  {
    room: { name: 'Bedroom', type: 'bedroom' },
    profile: BEDROOM_PROFILE,
    finalClimate: { tempC: 21, rh: 65 },
    readingAgeMs: 2 * MINUTE_MS,
    sessionHour: 8,
  },
  {
    room: { name: 'Living room', type: 'living' },
    profile: LIVING_ROOM_PROFILE,
    finalClimate: { tempC: 19.5, rh: 43 },
    readingAgeMs: 5 * MINUTE_MS,
    latestSessionAgeMs: 50 * MINUTE_MS,
  },
  {
    room: { name: 'Office', type: 'office', wallType: 'new' },
    profile: { ...LIVING_ROOM_PROFILE, baseRh: 35, peakRh: 43, peakRhHour: 16 },
    finalClimate: { tempC: 22, rh: 36 },
    readingAgeMs: 8 * MINUTE_MS,
  },
  {
    room: { name: 'Bathroom', type: 'bathroom', wallType: 'uninsulated' },
    profile: { ...KITCHEN_PROFILE, baseRh: 58, peakRh: 78 },
    finalClimate: { tempC: 22.4, rh: 63 },
    readingAgeMs: MINUTE_MS,
  },
  {
    room: { name: 'Kids’ room', type: 'kids' },
    profile: KITCHEN_PROFILE,
    finalClimate: { tempC: 20.5, rh: 52 },
    readingAgeMs: 5 * HOUR_MS,
  },
];

/** Seeds five rooms in different states, with 30 days of generated history. */
export async function seedSampleHome(database: Database, now: Timestamp): Promise<void> {
  const startTime = now - HISTORY_DAY_COUNT * DAY_MS;
  await seedDatabase(database, {
    settings: RECORDED_LOCATION_SETTINGS,
    snapshots: generateSnapshots({ startTime, endTime: now - MINUTE_MS }),
  });
  const fixtures = SAMPLE_ROOMS.map((sampleRoom) => createRoomFixture(sampleRoom, startTime, now));
  for (const { rooms, readings } of fixtures) await seedDatabase(database, { rooms, readings });

  // Credited in order, so that each achievement has the date on which it was reached.
  const sessions = fixtures
    .flatMap((fixture) => fixture.sessions ?? [])
    .sort((a, b) => a.startedAt - b.startedAt);
  await database.runTransaction(async (connection) => {
    for (const session of sessions) {
      await upsertSession(connection, session);
      await insertStreakDate(connection, session.localDate);
      await insertReachedUnlocks(connection, getPlannedEnd(session));
    }
  });
}

async function insertReachedUnlocks(connection: Connection, unlockedAt: Timestamp): Promise<void> {
  const statistics = await readSessionStatistics(connection);
  const streak = calculateStreak(statistics.streakDates, unlockedAt);
  for (const id of listReachedAchievementIds(statistics, streak))
    await insertUnlock(connection, { id, unlockedAt });
}

function createRoomFixture(sampleRoom: SampleRoom, startTime: Timestamp, now: Timestamp): Fixture {
  const { room, profile, finalClimate, readingAgeMs } = sampleRoom;
  const roomId = `sample-${room.type}`;
  const sessions = listSessionStarts(sampleRoom, now).map((startedAt) =>
    generateSession(roomId, startedAt),
  );
  return {
    rooms: [
      {
        ...DEFAULT_ROOM_INPUT,
        id: roomId,
        heatingSeason: true,
        homeRoomId: null,
        userEdited: true,
        createdAt: startTime,
        ...room,
      },
    ],
    sessions,
    readings: generateReadings({
      roomId,
      profile,
      sessions,
      finalClimate,
      startTime,
      endTime: now - readingAgeMs,
    }),
  };
}

function listSessionStarts(
  { sessionHour, latestSessionAgeMs }: SampleRoom,
  now: Timestamp,
): Timestamp[] {
  if (latestSessionAgeMs !== undefined) return [now - latestSessionAgeMs];
  if (sessionHour === undefined) return [];
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => HISTORY_DAY_COUNT - 1 - index)
    .filter((ageDays) => ageDays === 0 || ageDays % STREAK_GAP_INTERVAL_DAYS !== 0)
    .map((ageDays) => new Date(now - ageDays * DAY_MS).setHours(sessionHour, 10, 0, 0))
    .filter((startedAt) => startedAt < now - 3 * HOUR_MS);
}
