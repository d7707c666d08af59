import type { Dependencies } from './dependencies';
import {
  listHourlyMeansByRoom,
  listOutdoorTempTotals,
  listReadingMeans,
} from '../database/aggregateRepository';
import type { Connection } from '../database/connection';
import { listSessionMeasurements } from '../database/sessionMeasurementRepository';
import { createRollingGrid } from '../domain/history/timeGrid';
import type { RoomState } from '../domain/homeState';
import {
  estimateAirChangeRate,
  MAX_RATE_SAMPLE_COUNT,
  type AirChangeRate,
} from '../domain/insights/airChangeRate';
import {
  calculateMoldRisk,
  calculateOutdoorMeansC,
  INDOOR_HISTORY_HOURS,
  OUTDOOR_HISTORY_HOURS,
  type MoldRisk,
} from '../domain/insights/moldRisk';
import { createPeakHumidityGrid, findPeakHumidity } from '../domain/insights/peakHumidityHour';
import type { RoomInsights } from '../domain/insights/roomInsights';
import { getRetentionStart } from '../domain/reading';
import { HOUR_MS, type Timestamp } from '../domain/time';

const RECENT_MEASUREMENT_COUNT = 3 * MAX_RATE_SAMPLE_COUNT;

export function loadRoomInsights(
  { database, clock }: Dependencies,
  roomId: string,
): Promise<RoomInsights> {
  return database.runQuery(async (connection) => {
    const now = clock.getNow();
    const grid = createPeakHumidityGrid(now);
    const hourlyMeans = await listReadingMeans(connection, roomId, grid);
    return {
      airChangeRate: await readAirChangeRate(connection, roomId, now),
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
    const meansByRoomId = await listHourlyMeansByRoom(connection, roomIds, indoorGrid);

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

/** Reads the whole history only when the recent measurements have too few usable samples. */
async function readAirChangeRate(
  connection: Connection,
  roomId: string,
  now: Timestamp,
): Promise<AirChangeRate> {
  const minEndedAt = getRetentionStart(now);
  const recentMeasurements = await listSessionMeasurements(
    connection,
    roomId,
    minEndedAt,
    RECENT_MEASUREMENT_COUNT,
  );
  const rate = estimateAirChangeRate(recentMeasurements);
  const isWholeHistory = recentMeasurements.length < RECENT_MEASUREMENT_COUNT;
  if (isWholeHistory || rate.sampleCount === MAX_RATE_SAMPLE_COUNT) return rate;
  return estimateAirChangeRate(await listSessionMeasurements(connection, roomId, minEndedAt));
}
