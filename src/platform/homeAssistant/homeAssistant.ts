import { fetchAccessories } from './accessories';
import { verifyCredentials } from './credentials';
import { fetchHistory } from './history';
import { openHubConnection, type HubConnection } from './hubConnection';
import { createSubscriptions } from './subscriptions';
import type { HubCredentials, SmartHomeAccess } from '../../domain/smartHome/sensor';
import type { Clock } from '../clock';
import type { CredentialStore } from '../credentialStore';
import { SmartHomeAccessError, type SmartHome } from '../smartHome';

interface SharedConnection {
  controller: AbortController;
  hub: Promise<HubConnection>;
}

/** Reads sensors through Home Assistant's WebSocket API. An `accessoryId` is an entity id. */
export function createHomeAssistant(credentialStore: CredentialStore, clock: Clock): SmartHome {
  const subscriptions = createSubscriptions(getConnection, clock);
  const accessControllers = new Set<AbortController>();
  let sharedConnection: SharedConnection | null = null;

  function getConnection(): Promise<HubConnection> {
    if (!sharedConnection || sharedConnection.controller.signal.aborted) {
      const controller = new AbortController();
      sharedConnection = { controller, hub: connectToStoredHub(controller) };
      sharedConnection.hub.catch(() => controller.abort());
    }
    return sharedConnection.hub;
  }

  async function connectToStoredHub(controller: AbortController): Promise<HubConnection> {
    const credentials = await credentialStore.loadCredentials();
    if (!credentials) throw new SmartHomeAccessError('denied');
    const hub = await openHubConnection(credentials, controller, subscriptions);
    controller.signal.addEventListener('abort', subscriptions.scheduleReconnection);
    // Subscriptions that stopped on a rejected token resume when another call connects.
    subscriptions.refreshValues();
    return hub;
  }

  /** Never falls back to stored credentials, because iOS keeps those of an earlier installation. */
  async function requestAccess(typedCredentials?: HubCredentials): Promise<SmartHomeAccess> {
    if (!typedCredentials) return 'denied';
    const controller = new AbortController();
    accessControllers.add(controller);
    try {
      const credentials = await verifyCredentials(typedCredentials, clock, controller.signal);
      await credentialStore.saveCredentials(credentials);
    } catch (error) {
      if (error instanceof SmartHomeAccessError) return error.access;
      throw error;
    } finally {
      accessControllers.delete(controller);
    }
    sharedConnection?.controller.abort();
    subscriptions.refreshValues();
    return 'granted';
  }

  function abortAccessRequests(): void {
    accessControllers.forEach((controller) => controller.abort());
  }

  function closeConnection(): void {
    subscriptions.clearSubscriptions();
    abortAccessRequests();
    sharedConnection?.controller.abort();
  }

  return {
    requiresCredentials: true,
    requestAccess,
    revokeAccess: async () => {
      // A pending request would otherwise store its credentials during the deletion.
      abortAccessRequests();
      await credentialStore.deleteCredentials();
      closeConnection();
    },
    getHubAddress: async () => (await credentialStore.loadCredentials())?.address ?? null,
    listAccessories: async () => fetchAccessories(await getConnection(), clock),
    listHistory: async (accessoryId, startTime) =>
      fetchHistory(await getConnection(), accessoryId, startTime, clock.getNow()),
    subscribe: subscriptions.subscribe,
    closeConnection,
  };
}
