import type { Timestamp } from '../src/domain/time';
import type { Clock } from '../src/platform/clock';

interface FakeClock extends Clock {
  setNow(now: Timestamp): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(initialTime: Timestamp): FakeClock {
  let currentTime = initialTime;
  return {
    getNow: () => currentTime,
    setNow: (now) => {
      currentTime = now;
    },
    advanceTime: (durationMs) => {
      currentTime += durationMs;
    },
  };
}
