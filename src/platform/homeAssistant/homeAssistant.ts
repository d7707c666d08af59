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
    const hub = await openHubConnection(await requireCredentials(), controller, subscriptions);
    controller.signal.addEventListener('abort', subscriptions.scheduleReconnection);
    // Subscriptions that stopped on a rejected token resume when another call connects.
    subscriptions.refreshValues();
    return hub;
  }

  async function requireCredentials(): Promise<HubCredentials> {
    const credentials = await credentialStore.loadCredentials();
    if (!credentials) throw new SmartHomeAccessError('denied');
    return credentials;
  }

  /** The stored credentials and their connection stay until the hub accepts the new ones. */
  async function replaceCredentials(typedCredentials: HubCredentials): Promise<void> {
    const controller = new AbortController();
    accessControllers.add(controller);
    try {
      const credentials = await verifyCredentials(typedCredentials, controller.signal);
      await credentialStore.saveCredentials(credentials);
    } finally {
      accessControllers.delete(controller);
    }
    sharedConnection?.controller.abort();
    subscriptions.refreshValues();
  }

  async function requestAccess(typedCredentials?: HubCredentials): Promise<SmartHomeAccess> {
    try {
      if (typedCredentials) await replaceCredentials(typedCredentials);
      else await (await getConnection()).sendRequest({ type: 'ping' });
      return 'granted';
    } catch (error) {
      if (error instanceof SmartHomeAccessError) return error.access;
      throw error;
    }
  }

  function closeConnection(): void {
    subscriptions.clearSubscriptions();
    accessControllers.forEach((controller) => controller.abort());
    sharedConnection?.controller.abort();
  }

  return {
    requiresCredentials: true,
    requestAccess,
    revokeAccess: async () => {
      closeConnection();
      await credentialStore.deleteCredentials();
      // A call during the deletion may have connected with the old credentials.
      sharedConnection?.controller.abort();
    },
    getHubAddress: async () => (await credentialStore.loadCredentials())?.address ?? null,
    listAccessories: async () => fetchAccessories(await getConnection(), clock),
    listHistory: async (accessoryId, startTime) =>
      fetchHistory(await getConnection(), accessoryId, startTime, clock.getNow()),
    subscribe: subscriptions.subscribe,
    closeConnection,
  };
}
