import type { Climate } from '../psychrometrics';
import { calculateMean } from '../statistics';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '../time';
import { createLocalGrid, isInBucket, type BucketValues, type TimeGrid } from './timeGrid';

export const CHART_RANGES = ['24h', '7d', '30d'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export interface ChartPoint {
  startTime: Timestamp;
  /** null is a gap in the line. */
  climate: Climate | null;
  isInterpolated: boolean;
  /** A completed session started in the bucket. */
  hasSession: boolean;
}

/** Summarizes the measured bucket means, so that it agrees with the line. */
export interface SeriesSummary {
  min: number;
  max: number;
  mean: number;
}

export interface ChartSeries {
  range: ChartRange;
  /** A 4 h bucket that contains a clock change is shorter or longer by that change. */
  bucketMs: number;
  /** One for each bucket, oldest first. The last bucket contains the current time. */
  points: ChartPoint[];
  /** null when the range has no reading. */
  summary: { tempC: SeriesSummary; rh: SeriesSummary } | null;
  sessionCount: number;
}

/** The mean of the readings in one bucket. */
export interface ReadingMean extends Climate {
  firstTakenAt: Timestamp;
  lastTakenAt: Timestamp;
}

interface ChartInput {
  range: ChartRange;
  grid: TimeGrid;
  means: BucketValues<ReadingMean>;
  /** The start of each completed session that started within `grid`. */
  sessionStarts: Timestamp[];
}

const RANGE_DEFINITIONS: Record<ChartRange, { durationMs: number; bucketMs: number }> = {
  '24h': { durationMs: DAY_MS, bucketMs: 10 * MINUTE_MS },
  '7d': { durationMs: 7 * DAY_MS, bucketMs: HOUR_MS },
  '30d': { durationMs: 30 * DAY_MS, bucketMs: 4 * HOUR_MS },
};

const MAX_INTERPOLATION_INTERVAL_MS = 3 * HOUR_MS;

export function createChartGrid(range: ChartRange, now: Timestamp): TimeGrid {
  const { durationMs, bucketMs } = RANGE_DEFINITIONS[range];
  return createLocalGrid(now, bucketMs, durationMs / bucketMs);
}

export function createChartSeries({ range, grid, means, sessionStarts }: ChartInput): ChartSeries {
  const climates = interpolateGaps(means);
  return {
    range,
    bucketMs: RANGE_DEFINITIONS[range].bucketMs,
    points: grid.map((bucket, index) => {
      const climate = climates[index] ?? null;
      return {
        startTime: bucket.startTime,
        climate,
        isInterpolated: climate !== null && !means[index],
        hasSession: sessionStarts.some((startedAt) => isInBucket(startedAt, bucket)),
      };
    }),
    summary: summarizeClimates(means.filter((mean) => mean !== null)),
    sessionCount: sessionStarts.length,
  };
}

/** Fills the empty buckets between readings up to `MAX_INTERPOLATION_INTERVAL_MS` apart. */
function interpolateGaps(means: BucketValues<ReadingMean>): BucketValues<Climate> {
  const climates = means.map((mean) => mean && { tempC: mean.tempC, rh: mean.rh });
  let startIndex = -1;
  for (const [endIndex, end] of means.entries()) {
    if (!end) continue;
    const start = means[startIndex];
    if (start && end.firstTakenAt - start.lastTakenAt <= MAX_INTERPOLATION_INTERVAL_MS) {
      for (let index = startIndex + 1; index < endIndex; index++) {
        const fraction = (index - startIndex) / (endIndex - startIndex);
        climates[index] = interpolateClimate(start, end, fraction);
      }
    }
    startIndex = endIndex;
  }
  return climates;
}

function interpolateClimate(start: Climate, end: Climate, fraction: number): Climate {
  return {
    tempC: start.tempC + fraction * (end.tempC - start.tempC),
    rh: start.rh + fraction * (end.rh - start.rh),
  };
}

function summarizeClimates(climates: Climate[]): ChartSeries['summary'] {
  if (climates.length === 0) return null;
  return {
    tempC: summarizeValues(climates.map(({ tempC }) => tempC)),
    rh: summarizeValues(climates.map(({ rh }) => rh)),
  };
}

function summarizeValues(values: number[]): SeriesSummary {
  return { min: Math.min(...values), max: Math.max(...values), mean: calculateMean(values) };
}
