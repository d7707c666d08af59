import type { Dependencies } from './dependencies';
import {
  listOutdoorTempTotals,
  listReadingMeans,
  listReadingMeansByRoom,
} from '../database/aggregateRepository';
import { listSessionMeasurements } from '../database/sessionMeasurementRepository';
import { estimateAirChangeRate } from '../domain/airChangeRate';
import type { RoomState } from '../domain/homeState';
import {
  calculateMoldRisk,
  calculateOutdoorMeansC,
  INDOOR_HISTORY_HOURS,
  OUTDOOR_HISTORY_HOURS,
  type MoldRisk,
} from '../domain/moldRisk';
import { createPeakHumidityGrid, findPeakHumidity } from '../domain/peakHumidityHour';
import { getRetentionStart } from '../domain/reading';
import type { RoomInsights } from '../domain/roomInsights';
import { HOUR_MS } from '../domain/time';
import { createRollingGrid } from '../domain/timeGrid';

export function loadRoomInsights(
  { database, clock }: Dependencies,
  roomId: string,
): Promise<RoomInsights> {
  return database.runQuery(async (connection) => {
    const now = clock.getNow();
    const grid = createPeakHumidityGrid(now);
    const hourlyMeans = await listReadingMeans(connection, roomId, grid);
    const measurements = await listSessionMeasurements(connection, roomId, getRetentionStart(now));
    return {
      airChangeRate: estimateAirChangeRate(measurements),
      peakHumidity: findPeakHumidity(grid, hourlyMeans),
    };
  });
}

/** Maps each room id to its risk. Uses two queries, whatever the number of rooms. */
export function loadMoldRisks(
  { database, clock }: Dependencies,
  rooms: RoomState[],
): Promise<Record<string, MoldRisk>> {
  return database.runQuery(async (connection) => {
    const now = clock.getNow();
    const outdoorGrid = createRollingGrid(now, HOUR_MS, OUTDOOR_HISTORY_HOURS);
    const outdoorTotals = await listOutdoorTempTotals(connection, outdoorGrid);
    const outdoorMeansC = calculateOutdoorMeansC(outdoorTotals);

    const roomIds = rooms.map(({ room }) => room.id);
    const indoorGrid = createRollingGrid(now, HOUR_MS, INDOOR_HISTORY_HOURS);
    const meansByRoomId = await listReadingMeansByRoom(connection, roomIds, indoorGrid);

    return Object.fromEntries(
      rooms.map(({ room: { id, wallType }, latestReading }) => {
        const indoorMeans = meansByRoomId.get(id) ?? [];
        return [
          id,
          calculateMoldRisk({ wallType, latestReading, indoorMeans, outdoorMeansC, now }),
        ];
      }),
    );
  });
}
