import {
  createConnection,
  getConfig,
  getEntityStatesStore,
  type MessageBase,
} from 'home-assistant-js-websocket';

import { waitForReply } from './cancellation';
import { listEntityValues, type EntityState } from './entities';
import { createForecastCache } from './forecastCache';
import { openSocket } from './socket';
import type { HubCredentials, SensorValue } from '../../domain/smartHome/sensor';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import { isAccessError, SmartHomeAccessError } from '../smartHome';

export const CONNECT_TIMEOUT_MS = 6 * SECOND_MS;
export const REQUEST_TIMEOUT_MS = 4 * SECOND_MS;

/** One authenticated socket, with the entity states that the hub keeps current over it. */
export interface HubConnection {
  readonly states: ReadonlyMap<string, EntityState>;
  readonly hasHistory: boolean;
  /** A timeout closes the connection, since the socket may be half-open. */
  sendRequest<Result>(message: MessageBase, timeoutMs?: number): Promise<Result>;
  /** Adds precipitation to `listValues` for an entity with an hourly forecast. Never rejects. */
  loadForecast(entityId: string): Promise<void>;
  /** Reads cached state, so call it only right after a message from the hub. */
  listValues(entityId: string, now: Timestamp): SensorValue[];
}

export interface HubListener {
  handleEntityChange(hub: HubConnection, entityId: string): void;
}

/**
 * Aborting `controller` closes the connection, which the caller must also do after a rejection.
 * A lost connection aborts `controller`. That stops the library's own reconnection, whose backoff
 * timer cannot be cleared.
 */
export function openHubConnection(
  credentials: HubCredentials,
  controller: AbortController,
  listener?: HubListener,
): Promise<HubConnection> {
  const hub = initializeConnection(credentials, controller, listener);
  return waitForReply(hub, CONNECT_TIMEOUT_MS, controller.signal);
}

async function initializeConnection(
  credentials: HubCredentials,
  controller: AbortController,
  listener?: HubListener,
): Promise<HubConnection> {
  const { signal } = controller;
  const socket = await openSocket(credentials, signal);
  // Registered before the library's listener, which then schedules no reconnection.
  socket.addEventListener('close', () => controller.abort());
  const connection = await createConnection({ createSocket: async () => socket });
  signal.addEventListener('abort', () => connection.close());
  // The library also disconnects on a frame that is not JSON, without waiting for `close`.
  connection.addEventListener('disconnected', () => controller.abort());

  const config = await getConfig(connection);
  // A hub that is starting has only some of its entities, and the others would count as removed.
  if (config.state !== 'RUNNING') throw new SmartHomeAccessError('unreachable');

  const store = getEntityStatesStore(connection);
  const reportChange = (entityId: string): void => {
    if (!signal.aborted) listener?.handleEntityChange(hub, entityId);
  };
  const forecastCache = createForecastCache(connection, signal, reportChange);
  const hub: HubConnection = {
    states: store.states,
    hasHistory: config.components.includes('history'),
    sendRequest: async <Result>(message: MessageBase, timeoutMs = REQUEST_TIMEOUT_MS) => {
      try {
        return await waitForReply(
          connection.sendMessagePromise<Result>(message),
          timeoutMs,
          signal,
        );
      } catch (error) {
        if (isAccessError(error, 'timeout')) controller.abort();
        throw error;
      }
    },
    loadForecast: async (entityId) => {
      const entity = store.states.get(entityId);
      if (entity) await forecastCache.loadForecast(entity);
    },
    listValues: (entityId, now) => {
      const entity = store.states.get(entityId);
      const precipitation = forecastCache.getPrecipitation(entityId, now);
      return entity ? listEntityValues(entity, now, precipitation) : [];
    },
  };

  // The first call delivers the snapshot. The subscription ends with the socket.
  return new Promise((resolve) => {
    store.subscribe((_states, { changed }) => {
      resolve(hub);
      for (const entityId of changed.keys()) reportChange(entityId);
    });
  });
}
