import {
  createLongLivedTokenAuth,
  MSG_TYPE_AUTH_INVALID,
  MSG_TYPE_AUTH_OK,
  MSG_TYPE_AUTH_REQUIRED,
  type HaWebSocket,
} from 'home-assistant-js-websocket';

import { canSendToken } from './address';
import type { HubCredentials } from '../../domain/smartHome/sensor';
import { SmartHomeAccessError } from '../smartHome';

type AuthMessage =
  | { type: typeof MSG_TYPE_AUTH_REQUIRED | typeof MSG_TYPE_AUTH_INVALID }
  | { type: typeof MSG_TYPE_AUTH_OK; ha_version: string };

/**
 * Opens an authenticated socket that closes when `signal` aborts. The library's `createSocket`
 * hides its socket until authentication ends, so a pending attempt could not be closed.
 */
export async function openSocket(
  { address, token }: HubCredentials,
  signal: AbortSignal,
): Promise<HaWebSocket> {
  if (!canSendToken(address)) throw new SmartHomeAccessError('insecureAddress');
  if (signal.aborted) throw new SmartHomeAccessError('unreachable');
  const socket = new WebSocket(createLongLivedTokenAuth(address, token).wsUrl);
  signal.addEventListener('abort', () => socket.close());
  // React Native on Android ignores `close` while connecting, and the socket opens later.
  socket.addEventListener('open', () => {
    if (signal.aborted) socket.close();
  });

  return new Promise((resolve, reject) => {
    function handleMessage(event: MessageEvent<string>): void {
      if (signal.aborted) return;
      const message = parseAuthMessage(event.data);
      switch (message?.type) {
        case MSG_TYPE_AUTH_REQUIRED:
          return socket.send(JSON.stringify({ type: 'auth', access_token: token }));
        case MSG_TYPE_AUTH_OK:
          socket.removeEventListener('message', handleMessage);
          return resolve(Object.assign(socket, { haVersion: message.ha_version }));
        case MSG_TYPE_AUTH_INVALID:
          return reject(new SmartHomeAccessError('denied'));
        default:
          return handleFailure();
      }
    }
    function handleFailure(): void {
      reject(new SmartHomeAccessError('unreachable'));
    }
    socket.addEventListener('message', handleMessage);
    socket.addEventListener('error', handleFailure);
    socket.addEventListener('close', handleFailure);
  });
}

/** Returns null for a frame that is not JSON, as another service on the port may send. */
function parseAuthMessage(text: string): AuthMessage | null {
  try {
    return JSON.parse(text) as AuthMessage | null;
  } catch {
    return null;
  }
}
