import type { HubConnection, HubListener } from './hubConnection';
import type { SensorValue } from '../../domain/smartHome/sensor';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Clock } from '../clock';
import { isAccessError, type SmartHome } from '../smartHome';

export const HEARTBEAT_INTERVAL_MS = 5 * MINUTE_MS;
export const RECONNECT_DELAY_MS = 5 * SECOND_MS;

interface Subscription {
  entityId: string;
  listener: (value: SensorValue) => void;
}

interface Subscriptions extends HubListener, Pick<SmartHome, 'subscribe'> {
  /** Connects if necessary, and reports every subscribed value once the hub answers a ping. */
  refreshValues(): void;
  scheduleReconnection(): void;
  clearSubscriptions(): void;
}

export function createSubscriptions(
  getConnection: () => Promise<HubConnection>,
  clock: Clock,
): Subscriptions {
  const subscriptions = new Set<Subscription>();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let latestRefreshId = 0;

  function scheduleRefresh(delayMs: number): void {
    clearTimeout(refreshTimer);
    if (subscriptions.size > 0) refreshTimer = setTimeout(refreshValues, delayMs);
  }

  function refreshValues(): void {
    if (subscriptions.size === 0) return;
    // Of overlapping refreshes, only the latest reports values and schedules the next.
    const refreshId = ++latestRefreshId;
    verifyConnection().then(
      (hub) => {
        if (refreshId !== latestRefreshId) return;
        scheduleRefresh(HEARTBEAT_INTERVAL_MS);
        subscriptions.forEach((subscription) => reportValues(hub, subscription));
      },
      (error: unknown) => {
        if (refreshId !== latestRefreshId) return;
        // Home Assistant can ban an IP address that repeats a rejected token.
        if (isAccessError(error, 'denied')) clearTimeout(refreshTimer);
        else scheduleRefresh(RECONNECT_DELAY_MS);
      },
    );
  }

  async function verifyConnection(): Promise<HubConnection> {
    const hub = await getConnection();
    await Promise.all([...subscriptions].map(({ entityId }) => hub.loadForecast(entityId)));
    await hub.sendRequest({ type: 'ping' });
    return hub;
  }

  function reportValues(hub: HubConnection, { entityId, listener }: Subscription): void {
    hub.listValues(entityId, clock.getNow()).forEach((value) => listener(value));
  }

  return {
    refreshValues,
    subscribe: (entityId, listener) => {
      const subscription = { entityId, listener };
      subscriptions.add(subscription);
      refreshValues();
      return () => {
        subscriptions.delete(subscription);
        if (subscriptions.size === 0) clearTimeout(refreshTimer);
      };
    },
    handleEntityChange: (hub, entityId) => {
      for (const subscription of subscriptions) {
        if (subscription.entityId === entityId) reportValues(hub, subscription);
      }
    },
    scheduleReconnection: () => scheduleRefresh(RECONNECT_DELAY_MS),
    clearSubscriptions: () => {
      subscriptions.clear();
      clearTimeout(refreshTimer);
    },
  };
}
