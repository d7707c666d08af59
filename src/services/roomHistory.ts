import type { Dependencies } from './dependencies';
import { listReadingMeans } from '../database/aggregateRepository';
import { getEntryPage } from '../database/historyEntryRepository';
import { listSessionStarts } from '../database/sessionRepository';
import {
  createChartGrid,
  createChartSeries,
  type ChartRange,
  type ChartSeries,
} from '../domain/history/chartSeries';
import type { EntryFilter, EntryPage } from '../domain/history/historyEntry';
import type { Timestamp } from '../domain/time';

export function loadChartSeries(
  { database, clock }: Dependencies,
  roomId: string,
  range: ChartRange,
): Promise<ChartSeries> {
  return database.runQuery(async (connection) => {
    const grid = createChartGrid(range, clock.getNow());
    const means = await listReadingMeans(connection, roomId, grid);
    const sessionStarts = await listSessionStarts(connection, roomId, grid);
    return createChartSeries({ range, grid, means, sessionStarts });
  });
}

/** `cursor` is null for the first page, and the previous page's `nextCursor` after it. */
export function loadEntryPage(
  { database }: Dependencies,
  roomId: string,
  filter: EntryFilter,
  cursor: Timestamp | null,
): Promise<EntryPage> {
  return database.runQuery((connection) => getEntryPage(connection, roomId, filter, cursor));
}
