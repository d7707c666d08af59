import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocket, WebSocketServer } from 'ws';

import { buildHubHome, type HubHome } from './homeAssistantBuilders';
import {
  createChangeEvent,
  listReplies,
  type HubCommand,
  type HubConfig,
} from './homeAssistantProtocol';
import type { HubCredentials } from '../src/domain/smartHome/sensor';

const API_PATH = '/api/websocket';
const HUB_VERSION = '2026.10.0';

export interface HomeAssistantServer {
  /** The origin that is routed to the server, and the token that it accepts. Assignable. */
  credentials: HubCredentials;
  /** `unreachable` refuses new sockets. `unresponsive` keeps sockets open and sends nothing. */
  mode: 'available' | 'unreachable' | 'unresponsive';
  config: HubConfig;
  /** The URL of every `new WebSocket`, in order. */
  requestedUrls: string[];
  /** Every message from a client, in order. */
  receivedCommands: HubCommand[];
  /** Changes an entity, merging `attributes`, and notifies the connected clients. */
  setState(entityId: string, state: string, attributes?: Record<string, unknown>): void;
  dropConnections(): void;
  /** Drops the connections and rejects the current token. `credentials` gets a new one. */
  revokeToken(): void;
  /** Counts the sockets that are not yet closed, on both the client and the server side. */
  countSockets(): number;
  /** Counts the client sockets that have completed the WebSocket handshake and are open. */
  countOpenSockets(): number;
  /** Also restores the global `WebSocket`. */
  stopServer(): Promise<void>;
}

/**
 * Serves `buildHubHome(overrides)` on loopback, and installs a global `WebSocket` that connects
 * only there: `credentials.address` reaches the API, and any other origin is refused.
 */
export async function startHomeAssistantServer(
  overrides: Partial<HubHome> = {},
): Promise<HomeAssistantServer> {
  const home = buildHubHome(overrides);
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0, path: API_PATH });
  await once(socketServer, 'listening');
  const { port } = socketServer.address() as AddressInfo;
  const originalWebSocket = globalThis.WebSocket;
  const clientSockets: WebSocket[] = [];
  const subscriptionIds = new Map<WebSocket, number>();

  const server: HomeAssistantServer = {
    credentials: { address: 'http://homeassistant.local:8123', token: 'long-lived-token' },
    mode: 'available',
    config: { state: 'RUNNING', components: ['history'] },
    requestedUrls: [],
    receivedCommands: [],
    setState: (entityId, state, attributes) => {
      const entity = home.entities.find((candidate) => candidate.entityId === entityId);
      if (!entity) throw new Error(`entityId must be in home.entities, got ${entityId}`);
      Object.assign(entity, { state, attributes: { ...entity.attributes, ...attributes } });
      const event = createChangeEvent(entity);
      subscriptionIds.forEach((id, socket) => sendMessage(socket, { id, ...event }));
    },
    dropConnections: () => socketServer.clients.forEach((socket) => socket.terminate()),
    revokeToken: () => {
      server.credentials = { ...server.credentials, token: `new-${server.credentials.token}` };
      server.dropConnections();
    },
    countSockets: () =>
      [...clientSockets, ...socketServer.clients].filter(
        (socket) => socket.readyState !== WebSocket.CLOSED,
      ).length,
    countOpenSockets: () =>
      clientSockets.filter((socket) => socket.readyState === WebSocket.OPEN).length,
    stopServer: async () => {
      globalThis.WebSocket = originalWebSocket;
      clientSockets.forEach((socket) => socket.terminate());
      server.dropConnections();
      await new Promise((resolve) => socketServer.close(resolve));
    },
  };

  function sendMessage(socket: WebSocket, message: object): void {
    if (server.mode !== 'unresponsive') socket.send(JSON.stringify(message));
  }

  function handleAuth(socket: WebSocket, command: HubCommand): void {
    if (command.type === 'auth' && command.access_token === server.credentials.token) {
      sendMessage(socket, { type: 'auth_ok', ha_version: HUB_VERSION });
      socket.on('message', (data) => handleCommand(socket, JSON.parse(String(data))));
    } else {
      sendMessage(socket, { type: 'auth_invalid', message: 'Invalid access token or password' });
      socket.close();
    }
  }

  function handleCommand(socket: WebSocket, command: HubCommand): void {
    if (command.type === 'subscribe_entities') subscriptionIds.set(socket, command.id);
    for (const reply of listReplies(command, home, server.config)) {
      sendMessage(socket, { id: command.id, ...reply });
    }
  }

  socketServer.on('connection', (socket) => {
    socket.on('message', (data) => server.receivedCommands.push(JSON.parse(String(data))));
    socket.once('message', (data) => handleAuth(socket, JSON.parse(String(data))));
    socket.on('close', () => subscriptionIds.delete(socket));
    sendMessage(socket, { type: 'auth_required', ha_version: HUB_VERSION });
  });

  class LoopbackWebSocket extends WebSocket {
    constructor(url: string) {
      const apiUrl = server.credentials.address.replace(/^http/, 'ws') + API_PATH;
      const isReachable = url === apiUrl && server.mode !== 'unreachable';
      super(`ws://127.0.0.1:${port}${isReachable ? API_PATH : '/refused'}`);
      server.requestedUrls.push(url);
      clientSockets.push(this);
    }
  }
  Object.assign(globalThis, { WebSocket: LoopbackWebSocket });
  return server;
}
