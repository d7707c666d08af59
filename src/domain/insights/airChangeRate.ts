import { isInRange, type NumberRange } from '../numbers';
import { calculateVaporPressureHpa, type Climate } from '../psychrometrics';
import { calculateMedian } from '../statistics';
import { HOUR_MS, MINUTE_MS } from '../time';

export interface AirChangeRate {
  /** null while `sampleCount` is below `MIN_RATE_SAMPLE_COUNT`. */
  airChangesPerHour: number | null;
  sampleCount: number;
}

/** The air before and after one completed session. `durationMs` is its credited time. */
export interface SessionMeasurement {
  durationMs: number;
  before: Climate;
  after: Climate;
  outdoor: Climate;
}

/** A reading describes a session up to this long before its start and after its end. */
export const MAX_READING_LEAD_MS = 30 * MINUTE_MS;
export const MAX_READING_LAG_MS = 15 * MINUTE_MS;

export const MIN_RATE_SAMPLE_COUNT = 3;
export const MAX_RATE_SAMPLE_COUNT = 10;
const AIR_CHANGES_PER_HOUR_RANGE: NumberRange = { min: 0.5, max: 40 };

/** Below this difference, a hygrometer's rounding dominates the result. */
const MIN_PRESSURE_DIFFERENCE_HPA = 2;

/** The median of the latest usable samples. `measurements` is ordered newest first. */
export function estimateAirChangeRate(measurements: SessionMeasurement[]): AirChangeRate {
  const samples = measurements
    .map(calculateAirChangesPerHour)
    .filter((sample) => sample !== null)
    .slice(0, MAX_RATE_SAMPLE_COUNT);
  return {
    airChangesPerHour: samples.length >= MIN_RATE_SAMPLE_COUNT ? calculateMedian(samples) : null,
    sampleCount: samples.length,
  };
}

/**
 * Tracer decay with water vapor as the tracer: n = −ln(Δe_after / Δe_before) / t, where Δe is
 * indoor minus outdoor vapor pressure and t is in hours. Returns null for an unusable measurement.
 */
function calculateAirChangesPerHour({
  durationMs,
  before,
  after,
  outdoor,
}: SessionMeasurement): number | null {
  const outdoorPressureHpa = calculateVaporPressureHpa(outdoor);
  const differenceBeforeHpa = calculateVaporPressureHpa(before) - outdoorPressureHpa;
  const differenceAfterHpa = calculateVaporPressureHpa(after) - outdoorPressureHpa;
  if (differenceBeforeHpa < MIN_PRESSURE_DIFFERENCE_HPA || differenceAfterHpa <= 0) return null;

  const durationHours = durationMs / HOUR_MS;
  const airChangesPerHour = -Math.log(differenceAfterHpa / differenceBeforeHpa) / durationHours;
  return isInRange(airChangesPerHour, AIR_CHANGES_PER_HOUR_RANGE) ? airChangesPerHour : null;
}
