import { isAccessError } from './accessError';
import { isLocalUrl, listHubOrigins } from './address';
import { waitForDelay, waitForReply } from './cancellation';
import { CONNECT_TIMEOUT_MS } from './hubConnection';
import { openSocket } from './socket';
import type { HubCredentials } from '../../domain/smartHome/sensor';
import { SECOND_MS } from '../../domain/time';
import { SmartHomeAccessError } from '../smartHome';

/** On iOS the first local connection can fail while the local network prompt is open. */
export const LOCAL_RETRY_DELAY_MS = 3 * SECOND_MS;

/** Returns the normalized credentials that the hub accepts, or rejects with the cause. */
export async function verifyCredentials(
  typedCredentials: HubCredentials,
  signal: AbortSignal,
): Promise<HubCredentials> {
  const origins = listHubOrigins(typedCredentials.address);
  if (origins.length === 0) throw new SmartHomeAccessError('invalidAddress');
  const token = typedCredentials.token.replace(/\s/g, '');
  if (!token) throw new SmartHomeAccessError('denied');
  const candidates = origins.map((address) => ({ address, token }));
  try {
    return await findAcceptedCandidate(candidates, signal);
  } catch (error) {
    if (!isAccessError(error, 'unreachable') || !origins.some(isLocalUrl)) throw error;
    await waitForDelay(LOCAL_RETRY_DELAY_MS, signal);
    return findAcceptedCandidate(candidates, signal);
  }
}

/** When no candidate answers, rejects with the error of the first, which is the most likely. */
async function findAcceptedCandidate(
  candidates: HubCredentials[],
  signal: AbortSignal,
): Promise<HubCredentials> {
  let firstError: unknown;
  for (const candidate of candidates) {
    try {
      await probeHub(candidate, signal);
      return candidate;
    } catch (error) {
      if (isAccessError(error, 'denied')) throw error;
      firstError ??= error;
    }
  }
  throw firstError;
}

async function probeHub(credentials: HubCredentials, signal: AbortSignal): Promise<void> {
  if (signal.aborted) throw new SmartHomeAccessError('unreachable');
  const controller = new AbortController();
  try {
    await waitForReply(openSocket(credentials, controller.signal), CONNECT_TIMEOUT_MS, signal);
  } finally {
    controller.abort();
  }
}
