import { HOUR_MS, MINUTE_MS, type Timestamp } from '../time';

/** `startTime` is inclusive and `endTime` exclusive. */
interface TimeBucket {
  startTime: Timestamp;
  endTime: Timestamp;
}

/** Consecutive buckets, oldest first. The last instant of the last bucket is `now`. */
export type TimeGrid = TimeBucket[];

/** One element for each bucket of a grid; null for a bucket without data. */
export type BucketValues<Value> = (Value | null)[];

/** Every bucket lasts exactly `bucketMs`. */
export function createRollingGrid(now: Timestamp, bucketMs: number, bucketCount: number): TimeGrid {
  return Array.from({ length: bucketCount }, (_, index) => {
    const startTime = now + 1 - (bucketCount - index) * bucketMs;
    return { startTime, endTime: startTime + bucketMs };
  });
}

/** Every bucket starts at a wall-clock time that is a multiple of `bucketMs`. */
export function createLocalGrid(now: Timestamp, bucketMs: number, bucketCount: number): TimeGrid {
  const grid: TimeGrid = [];
  let endTime = now + 1;
  while (grid.length < bucketCount) {
    const startTime = getLocalBucketStart(endTime - 1, bucketMs);
    grid.push({ startTime, endTime });
    endTime = startTime;
  }
  return grid.reverse();
}

export function getGridBounds(grid: TimeGrid): TimeBucket {
  return { startTime: grid[0]?.startTime ?? 0, endTime: grid.at(-1)?.endTime ?? 0 };
}

export function isInBucket(time: Timestamp, { startTime, endTime }: TimeBucket): boolean {
  return time >= startTime && time < endTime;
}

function getLocalBucketStart(time: Timestamp, bucketMs: number): Timestamp {
  const date = new Date(time);
  if (bucketMs <= HOUR_MS) {
    // setHours cannot address the second occurrence of an hour that a clock change repeats.
    return time - ((time - date.getTimezoneOffset() * MINUTE_MS) % bucketMs);
  }
  const localHour = date.getHours();
  return date.setHours(localHour - (localHour % (bucketMs / HOUR_MS)), 0, 0, 0);
}
