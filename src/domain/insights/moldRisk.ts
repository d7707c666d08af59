import type { BucketValues } from '../history/timeGrid';
import { clampToRange } from '../numbers';
import { calculateSaturationPressureHpa, RH_RANGE, type Climate } from '../psychrometrics';
import { isReadingStale, type Reading } from '../reading';
import type { WallType } from '../room';
import { calculateSum } from '../statistics';
import type { Timestamp } from '../time';

/** The estimated state of the coldest spot on a room's outside walls. */
interface SurfaceEstimate {
  surfaceTempC: number;
  surfaceRh: number;
  /** The room RH at which `surfaceRh` reaches `CRITICAL_SURFACE_RH`. */
  maxSafeRh: number;
}

interface EstimatedMoldRisk extends SurfaceEstimate {
  level: 'low' | 'elevated' | 'high';
  /** Hours of the last 24 with `surfaceRh` of at least `CRITICAL_SURFACE_RH`. */
  criticalHourCount: number;
  /** Hours of the last 24 with a reading and an outdoor mean. */
  measuredHourCount: number;
}

export type MoldRisk =
  { level: 'unknown'; missingInput: 'reading' | 'outdoor' } | EstimatedMoldRisk;
export type MoldRiskLevel = MoldRisk['level'];

/** Both arrays hold one element for each hour, oldest first, and end at `now`. */
interface MoldRiskInput {
  wallType: WallType;
  latestReading: Reading | null;
  indoorMeans: BucketValues<Climate>;
  /** The result of `calculateOutdoorMeansC`. */
  outdoorMeansC: BucketValues<number>;
  now: Timestamp;
}

/** The outdoor snapshots of one bucket. */
export interface OutdoorTempTotal {
  tempSumC: number;
  snapshotCount: number;
}

/** The surface humidity from which mold can grow: the criterion of DIN 4108-2. */
export const CRITICAL_SURFACE_RH = 80;

const MIN_CRITICAL_HOUR_COUNT = 6;
const PERIOD_HOURS = 24;
const HIGH_RISK_PERIOD_COUNT = 3;
export const INDOOR_HISTORY_HOURS = HIGH_RISK_PERIOD_COUNT * PERIOD_HOURS;
export const OUTDOOR_HISTORY_HOURS = INDOOR_HISTORY_HOURS + PERIOD_HOURS;

/** (surface − outdoor) / (indoor − outdoor) temperature. Assumed values, not measured ones. */
const TEMPERATURE_FACTORS: Record<WallType, number> = {
  uninsulated: 0.65,
  unknown: 0.75,
  renovated: 0.8,
  new: 0.88,
};

export function calculateMoldRisk(input: MoldRiskInput): MoldRisk {
  const { wallType, latestReading, outdoorMeansC, now } = input;
  if (!latestReading || isReadingStale(latestReading.takenAt, now)) {
    return { level: 'unknown', missingInput: 'reading' };
  }
  const outdoorMeanC = outdoorMeansC.at(-1) ?? null;
  if (outdoorMeanC === null) return { level: 'unknown', missingInput: 'outdoor' };

  const surface = estimateSurface(latestReading, outdoorMeanC, TEMPERATURE_FACTORS[wallType]);
  const hourlySurfaceRhs = listHourlySurfaceRhs(input);
  const latestPeriodRhs = listPeriodRhs(hourlySurfaceRhs, 0);
  return {
    level: getRiskLevel(surface.surfaceRh, hourlySurfaceRhs),
    ...surface,
    criticalHourCount: latestPeriodRhs.filter(isCriticalRh).length,
    measuredHourCount: latestPeriodRhs.length,
  };
}

/**
 * For each hour, the mean temperature of the snapshots in the 24 h that end with it.
 * A wall stores heat, so its temperature follows this mean and not the current value.
 */
export function calculateOutdoorMeansC(
  hourlyTotals: BucketValues<OutdoorTempTotal>,
): BucketValues<number> {
  return hourlyTotals.map((_, index) => {
    const totals = hourlyTotals
      .slice(Math.max(0, index + 1 - PERIOD_HOURS), index + 1)
      .filter((total) => total !== null);
    if (totals.length === 0) return null;
    const tempSumC = calculateSum(totals.map((total) => total.tempSumC));
    return tempSumC / calculateSum(totals.map((total) => total.snapshotCount));
  });
}

/** Steady-state heat flow; the air at the surface has the vapor pressure of the room. */
export function estimateSurface(
  indoor: Climate,
  outdoorMeanC: number,
  temperatureFactor: number,
): SurfaceEstimate {
  const surfaceTempC = Math.min(
    outdoorMeanC + temperatureFactor * (indoor.tempC - outdoorMeanC),
    indoor.tempC,
  );
  const saturationRatio =
    calculateSaturationPressureHpa(indoor.tempC) / calculateSaturationPressureHpa(surfaceTempC);
  return {
    surfaceTempC,
    surfaceRh: clampToRange(indoor.rh * saturationRatio, RH_RANGE),
    maxSafeRh: CRITICAL_SURFACE_RH / saturationRatio,
  };
}

/** Lists the `surfaceRh` of each hour, newest first. */
function listHourlySurfaceRhs({
  wallType,
  indoorMeans,
  outdoorMeansC,
}: MoldRiskInput): BucketValues<number> {
  return Array.from({ length: INDOOR_HISTORY_HOURS }, (_, ageHours) => {
    const indoor = indoorMeans.at(-1 - ageHours);
    const outdoorMeanC = outdoorMeansC.at(-1 - ageHours) ?? null;
    if (!indoor || outdoorMeanC === null) return null;
    return estimateSurface(indoor, outdoorMeanC, TEMPERATURE_FACTORS[wallType]).surfaceRh;
  });
}

/** Omits hours without data. `periodIndex` 0 is the last 24 h. */
function listPeriodRhs(hourlySurfaceRhs: BucketValues<number>, periodIndex: number): number[] {
  return hourlySurfaceRhs
    .slice(periodIndex * PERIOD_HOURS, (periodIndex + 1) * PERIOD_HOURS)
    .filter((surfaceRh) => surfaceRh !== null);
}

function getRiskLevel(
  currentSurfaceRh: number,
  hourlySurfaceRhs: BucketValues<number>,
): EstimatedMoldRisk['level'] {
  const isPeriodCritical = Array.from({ length: HIGH_RISK_PERIOD_COUNT }, (_, periodIndex) => {
    const criticalRhs = listPeriodRhs(hourlySurfaceRhs, periodIndex).filter(isCriticalRh);
    return criticalRhs.length >= MIN_CRITICAL_HOUR_COUNT;
  });
  if (isPeriodCritical.every(Boolean)) return 'high';
  return isPeriodCritical[0] || isCriticalRh(currentSurfaceRh) ? 'elevated' : 'low';
}

function isCriticalRh(surfaceRh: number): boolean {
  return surfaceRh >= CRITICAL_SURFACE_RH;
}
