import { SmartHomeAccessError } from '../smartHome';
import { applyTimeout, TimeoutError } from '../timeout';

/** Rejects with `SmartHomeAccessError` when `reply` fails, exceeds `timeoutMs` or is aborted. */
export async function waitForReply<Result>(
  reply: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result> {
  try {
    return await applyTimeout(applyAbortSignal(reply, signal), timeoutMs);
  } catch (error) {
    if (error instanceof SmartHomeAccessError) throw error;
    const access = error instanceof TimeoutError ? 'timeout' : 'unreachable';
    throw Object.assign(new SmartHomeAccessError(access), { cause: error });
  }
}

/** Rejects with `SmartHomeAccessError` and clears its timer when `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, delayMs);
  });
  return applyAbortSignal(delay, signal).finally(() => clearTimeout(timer));
}

/** Rejects with `SmartHomeAccessError` when `signal` aborts before `promise` settles. */
export function applyAbortSignal<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new SmartHomeAccessError('unreachable'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
