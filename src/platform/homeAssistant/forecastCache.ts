import type { Connection } from 'home-assistant-js-websocket';

import { waitForReply } from './cancellation';
import { hasHourlyForecast, isUnavailable, type EntityState } from './entities';
import { HOUR_MS, SECOND_MS, type Timestamp } from '../../domain/time';

export const FORECAST_TIMEOUT_MS = 2 * SECOND_MS;

interface ForecastHour {
  datetime: string;
  precipitation?: number | null;
}

interface ForecastEvent {
  forecast: ForecastHour[] | null;
}

interface ForecastCache {
  /** Subscribes once for each entity, and waits for its first forecast. Never rejects. */
  loadForecast(entity: EntityState): Promise<void>;
  /** The amount for the current hour, in the entity's `precipitation_unit`. */
  getPrecipitation(entityId: string, now: Timestamp): number | null;
}

export function createForecastCache(
  connection: Connection,
  signal: AbortSignal,
  onChange: (entityId: string) => void,
): ForecastCache {
  const forecasts = new Map<string, ForecastHour[]>();
  const initialLoads = new Map<string, Promise<void>>();

  function subscribeToForecast(entityId: string): Promise<void> {
    const firstEvent = new Promise<void>((resolve, reject) => {
      const handleEvent = ({ forecast }: ForecastEvent): void => {
        forecasts.set(entityId, forecast ?? []);
        resolve();
        onChange(entityId);
      };
      const message = {
        type: 'weather/subscribe_forecast',
        entity_id: entityId,
        forecast_type: 'hourly',
      };
      connection.subscribeMessage(handleEvent, message).catch(reject);
    });
    // Precipitation is optional: a slow or failing provider must not block the other values.
    return waitForReply(firstEvent, FORECAST_TIMEOUT_MS, signal).catch(() => undefined);
  }

  return {
    loadForecast: async (entity) => {
      if (!hasHourlyForecast(entity) || isUnavailable(entity)) return;
      const entityId = entity.entity_id;
      if (!initialLoads.has(entityId)) initialLoads.set(entityId, subscribeToForecast(entityId));
      await initialLoads.get(entityId);
    },
    getPrecipitation: (entityId, now) => {
      // The next hour is the fallback for a forecast that omits the current hour.
      const forecastHour = forecasts.get(entityId)?.find(({ datetime }) => {
        const offsetMs = Date.parse(datetime) - now;
        return offsetMs > -HOUR_MS && offsetMs <= HOUR_MS;
      });
      return forecastHour?.precipitation ?? null;
    },
  };
}
