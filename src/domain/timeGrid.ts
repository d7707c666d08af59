import type { Timestamp } from './time';

/** Consecutive buckets of `bucketMs` from `startTime` (inclusive) to `endTime` (exclusive). */
export interface TimeGrid {
  startTime: Timestamp;
  endTime: Timestamp;
  bucketMs: number;
}

/** The aggregated values of the bucket that begins at `startTime`. */
export type TimeBucket<Values> = Values & { startTime: Timestamp };
