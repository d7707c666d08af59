import { useSyncExternalStore } from 'react';

import { useActions } from './StoreProvider';
import type { Timestamp } from '../domain/time';

/** Shorter than a second, so that timer drift never skips a digit of a countdown. */
const POLL_INTERVAL_MS = 200;

/** Derives a value from the clock, and renders again only when that value changes. */
export function useClockValue<Value extends number | boolean>(
  deriveValue: (now: Timestamp) => Value,
): Value {
  const { getNow } = useActions();
  return useSyncExternalStore(subscribeToInterval, () => deriveValue(getNow()));
}

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
