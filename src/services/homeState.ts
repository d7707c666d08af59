import type { Connection } from '../database/connection';
import { listLatestSnapshots } from '../database/outdoorSnapshotRepository';
import { listLatestReadings } from '../database/readingRepository';
import { listRecommendations } from '../database/recommendationRepository';
import { listRooms } from '../database/roomRepository';
import { listLastSessionEnds, listRunningSessions } from '../database/sessionRepository';
import { getSettings } from '../database/settingsRepository';
import type { HomeState } from '../domain/homeState';
import { createRecommendation } from '../domain/recommendations/recommendation';
import type { Timestamp } from '../domain/time';

/** Uses a fixed number of queries, whatever the number of rooms. */
export async function readHomeState(connection: Connection, now: Timestamp): Promise<HomeState> {
  const rooms = await listRooms(connection);
  const readings = indexByRoomId(await listLatestReadings(connection, now));
  const recommendations = indexByRoomId(await listRecommendations(connection));
  const runningSessions = indexByRoomId(await listRunningSessions(connection));
  const sessionEnds = indexByRoomId(await listLastSessionEnds(connection, now));
  return {
    settings: await getSettings(connection),
    latestSnapshots: await listLatestSnapshots(connection, now),
    rooms: rooms.map((room) => ({
      room,
      latestReading: readings.get(room.id) ?? null,
      recommendation: recommendations.get(room.id) ?? createRecommendation(room.id, now),
      runningSession: runningSessions.get(room.id) ?? null,
      lastSessionEndedAt: sessionEnds.get(room.id)?.endedAt ?? null,
    })),
  };
}

function indexByRoomId<Row extends { roomId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.roomId, row]));
}
