import type { Timestamp } from '../domain/time';

export interface Clock {
  getNow(): Timestamp;
}

export const systemClock: Clock = { getNow: () => Date.now() };
