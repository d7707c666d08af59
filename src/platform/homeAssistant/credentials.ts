import { fetchAccessories } from './accessories';
import { isLocalUrl, listHubOrigins } from './address';
import { applyAbortSignal, waitForDelay } from './cancellation';
import { openHubConnection } from './hubConnection';
import type { HubCredentials } from '../../domain/smartHome/sensor';
import { SECOND_MS } from '../../domain/time';
import type { Clock } from '../clock';
import { isAccessError, SmartHomeAccessError } from '../smartHome';

/** On iOS the first local connection can fail while the local network prompt is open. */
export const LOCAL_RETRY_DELAY_MS = 3 * SECOND_MS;

/** Returns the normalized credentials with which the hub lists sensors, or rejects with the cause. */
export async function verifyCredentials(
  typedCredentials: HubCredentials,
  clock: Clock,
  signal: AbortSignal,
): Promise<HubCredentials> {
  const origins = listHubOrigins(typedCredentials.address);
  if (origins.length === 0) throw new SmartHomeAccessError('invalidAddress');
  const token = typedCredentials.token.replace(/\s/g, '');
  if (!token) throw new SmartHomeAccessError('denied');
  const candidates = origins.map((address) => ({ address, token }));
  try {
    return await findAcceptedCandidate(candidates, clock, signal);
  } catch (error) {
    if (!isAccessError(error, 'unreachable') || !origins.some(isLocalUrl)) throw error;
    await waitForDelay(LOCAL_RETRY_DELAY_MS, signal);
    return findAcceptedCandidate(candidates, clock, signal);
  }
}

/** When no candidate answers, rejects with the error of the first, which is the most likely. */
async function findAcceptedCandidate(
  candidates: HubCredentials[],
  clock: Clock,
  signal: AbortSignal,
): Promise<HubCredentials> {
  let firstError: unknown;
  for (const candidate of candidates) {
    try {
      await probeHub(candidate, clock, signal);
      return candidate;
    } catch (error) {
      if (isAccessError(error, 'denied') || isAccessError(error, 'noSensors')) throw error;
      firstError ??= error;
    }
  }
  throw firstError;
}

async function probeHub(
  credentials: HubCredentials,
  clock: Clock,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) throw new SmartHomeAccessError('unreachable');
  const controller = new AbortController();
  try {
    const hub = await applyAbortSignal(openHubConnection(credentials, controller), signal);
    const accessories = await applyAbortSignal(fetchAccessories(hub, clock), signal);
    if (accessories.length === 0) throw new SmartHomeAccessError('noSensors');
  } finally {
    controller.abort();
  }
}
