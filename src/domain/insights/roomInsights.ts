import type { AirChangeRate } from './airChangeRate';
import type { PeakHumidity } from './peakHumidityHour';

/** The estimates that are learned from one room's history. */
export interface RoomInsights {
  airChangeRate: AirChangeRate;
  peakHumidity: PeakHumidity;
}
