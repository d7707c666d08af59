import type { Measurements } from './measurements';
import { RECORDED_LOCATION_SETTINGS } from '../../dev/fakeWeather';
import { seedDatabase } from '../../dev/seedDatabase';
import { isInQuietHours } from '../../src/domain/recommendations/notificationPolicy';
import type { RecommendationStatus } from '../../src/domain/recommendations/reason';
import { getLocalDate, HOUR_MS, type Timestamp } from '../../src/domain/time';
import { evaluateRooms } from '../../src/services/evaluateRooms';
import { refreshWeather } from '../../src/services/outdoor';
import { addReadings } from '../../src/services/readings';
import { buildRoom } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';

interface RoomEvent {
  room: string;
  time: Timestamp;
}

export interface ReplayResult {
  dayCount: number;
  statusCounts: Record<RecommendationStatus, number>;
  notifications: (RoomEvent & { timestamp: string })[];
  highHumidityEvents: RoomEvent[];
}

/** A room that has high priority again after a longer gap starts a new event. */
const EVENT_GAP_MS = HOUR_MS;

/** Runs one evaluation for each row, at default settings. A room's id is its column prefix. */
export async function replayMeasurements({ roomNames, rows }: Measurements): Promise<ReplayResult> {
  const dependencies = createTestDependencies();
  await seedDatabase(dependencies.database, {
    settings: RECORDED_LOCATION_SETTINGS,
    rooms: roomNames.map((id, index) => buildRoom({ id, name: `Room ${index + 1}` })),
  });
  const result: ReplayResult = {
    dayCount: new Set(rows.map(({ time }) => getLocalDate(time))).size,
    statusCounts: {
      recommended: 0,
      notRecommended: 0,
      deferred: 0,
      noData: 0,
      weatherUnavailable: 0,
    },
    notifications: [],
    highHumidityEvents: [],
  };
  const lastHighPriorityTimes = new Map<string, Timestamp>();

  for (const { timestamp, time, rooms, outdoor } of rows) {
    dependencies.clock.setNow(time);
    if (outdoor) {
      dependencies.weatherSource.conditions = { ...outdoor, isDay: true };
      await refreshWeather(dependencies);
    }
    await addReadings(
      dependencies,
      [...rooms].map(([roomId, climate]) => ({
        ...climate,
        roomId,
        takenAt: time,
        source: 'sensor',
      })),
    );
    const evaluation = await evaluateRooms(dependencies, { shouldNotify: true });

    for (const { room } of evaluation.notifiedRooms) {
      result.notifications.push({ timestamp, time, room: room.id });
    }
    for (const { room, status, priority } of evaluation.rooms) {
      result.statusCounts[status] += 1;
      if (priority !== 'high' || isInQuietHours(evaluation.settings, time)) continue;
      if (time - (lastHighPriorityTimes.get(room.id) ?? -Infinity) > EVENT_GAP_MS) {
        result.highHumidityEvents.push({ room: room.id, time });
      }
      lastHighPriorityTimes.set(room.id, time);
    }
  }
  return result;
}
