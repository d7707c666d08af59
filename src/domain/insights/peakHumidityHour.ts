import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { createLocalGrid, type BucketValues, type TimeGrid } from '../history/timeGrid';
import { roundToDigits } from '../numbers';
import type { Climate } from '../psychrometrics';
import { calculateMean } from '../statistics';
import { HOUR_MS, type Timestamp } from '../time';

export interface PeakHumidity {
  /** 0–23; null while `dayCount` is below `MIN_PEAK_DAY_COUNT`, or without a distinct peak. */
  localHour: number | null;
  /** Local dates of the period that have a reading. */
  dayCount: number;
}

interface HourlySample {
  startDate: Date;
  rh: number;
}

export const PEAK_PERIOD_DAYS = 14;
export const MIN_PEAK_DAY_COUNT = 7;

/** Percentage points by which the peak must exceed the mean of the period. */
const MIN_PEAK_RH_EXCESS = 3;

/** The local hours of the last `PEAK_PERIOD_DAYS` dates, including the date of `now`. */
export function createPeakHumidityGrid(now: Timestamp): TimeGrid {
  const periodStart = startOfDay(subDays(now, PEAK_PERIOD_DAYS - 1)).getTime();
  // The extra bucket covers a clock change by a fraction of an hour.
  const maxBucketCount = Math.ceil((now - periodStart) / HOUR_MS) + 1;
  return createLocalGrid(now, HOUR_MS, maxBucketCount).filter(
    ({ startTime }) => startTime >= periodStart,
  );
}

export function findPeakHumidity(grid: TimeGrid, hourlyMeans: BucketValues<Climate>): PeakHumidity {
  const samples = grid.flatMap(({ startTime }, index) => {
    const mean = hourlyMeans[index];
    return mean ? [{ startDate: new Date(startTime), rh: mean.rh }] : [];
  });
  // The period is shorter than a month, so the day of the month identifies a date.
  const dayCount = new Set(samples.map(({ startDate }) => startDate.getDate())).size;
  return { localHour: dayCount >= MIN_PEAK_DAY_COUNT ? findPeakHour(samples) : null, dayCount };
}

/** The earliest hour of the day wins a tie. */
function findPeakHour(samples: HourlySample[]): number | null {
  const rhsByHour = new Map<number, number[]>();
  for (const { startDate, rh } of samples) {
    const localHour = startDate.getHours();
    rhsByHour.set(localHour, [...(rhsByHour.get(localHour) ?? []), rh]);
  }
  const [peak] = [...rhsByHour]
    .map(([localHour, rhs]) => ({ localHour, meanRh: calculateMean(rhs) }))
    .sort((a, b) => b.meanRh - a.meanRh || a.localHour - b.localHour);
  if (!peak) return null;

  // Rounded because a difference of exactly 3 can be below 3 in binary floating point.
  const rhExcess = roundToDigits(peak.meanRh - calculateMean(samples.map(({ rh }) => rh)), 6);
  return rhExcess >= MIN_PEAK_RH_EXCESS ? peak.localHour : null;
}
