import type { ActionContext } from './appState';
import type { ChartRange, ChartSeries } from '../domain/history/chartSeries';
import type { EntryFilter, EntryPage } from '../domain/history/historyEntry';
import type { RoomState } from '../domain/homeState';
import type { MoldRisk } from '../domain/insights/moldRisk';
import type { RoomInsights } from '../domain/insights/roomInsights';
import type { SessionStatistics } from '../domain/sessions/achievement';
import type { Timestamp } from '../domain/time';
import { loadChartSeries, loadEntryPage } from '../services/roomHistory';
import { loadMoldRisks, loadRoomInsights } from '../services/roomInsights';
import { loadSessionStatistics } from '../services/sessionStatistics';

/** Data that only some screens need. They load it with `useQuery`, and the store keeps no copy. */
export interface QueryActions {
  loadChartSeries(roomId: string, range: ChartRange): Promise<ChartSeries>;
  loadEntryPage(roomId: string, filter: EntryFilter, cursor: Timestamp | null): Promise<EntryPage>;
  loadMoldRisks(rooms: RoomState[]): Promise<Record<string, MoldRisk>>;
  loadRoomInsights(roomId: string): Promise<RoomInsights>;
  loadSessionStatistics(): Promise<SessionStatistics>;
  loadHubAddress(): Promise<string | null>;
}

export function createQueryActions({ dependencies }: ActionContext): QueryActions {
  return {
    loadChartSeries: (roomId, range) => loadChartSeries(dependencies, roomId, range),
    loadEntryPage: (roomId, filter, cursor) => loadEntryPage(dependencies, roomId, filter, cursor),
    loadMoldRisks: (rooms) => loadMoldRisks(dependencies, rooms),
    loadRoomInsights: (roomId) => loadRoomInsights(dependencies, roomId),
    loadSessionStatistics: () => loadSessionStatistics(dependencies),
    loadHubAddress: () => dependencies.smartHome.getHubAddress(),
  };
}
