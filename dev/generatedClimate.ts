import { clampToRange, roundToDigits } from '../src/domain/numbers';
import { RH_RANGE, type Climate } from '../src/domain/psychrometrics';
import { DAY_MS, HOUR_MS, type Timestamp } from '../src/domain/time';

/** The daily cycle of a room or of the outdoor air. Hours are local. */
export interface ClimateProfile {
  meanTempC: number;
  tempAmplitudeK: number;
  peakTempHour: number;
  baseRh: number;
  peakRh: number;
  peakRhHour: number;
}

export const BEDROOM_PROFILE: ClimateProfile = {
  meanTempC: 20,
  tempAmplitudeK: 0.9,
  peakTempHour: 9,
  baseRh: 53,
  peakRh: 69,
  peakRhHour: 7.5,
};

export const LIVING_ROOM_PROFILE: ClimateProfile = {
  meanTempC: 21.2,
  tempAmplitudeK: 1.2,
  peakTempHour: 18,
  baseRh: 44,
  peakRh: 53,
  peakRhHour: 20,
};

export const KITCHEN_PROFILE: ClimateProfile = {
  meanTempC: 20.8,
  tempAmplitudeK: 1.4,
  peakTempHour: 18.5,
  baseRh: 47,
  peakRh: 63,
  peakRhHour: 19,
};

export const OUTDOOR_PROFILE: ClimateProfile = {
  meanTempC: 4.5,
  tempAmplitudeK: 3,
  peakTempHour: 14.5,
  baseRh: 74,
  peakRh: 90,
  peakRhHour: 5,
};

/** A higher exponent narrows the humidity peak; 3 gives a half-width of about 3.6 h. */
const RH_PEAK_EXPONENT = 3;
const RH_VARIATION = 2.5;

/** No period divides a day, so no two days are equal. The weights sum to 1. */
const VARIATION_WAVES = [
  { periodMs: 6.3 * DAY_MS, weight: 0.55 },
  { periodMs: 1.7 * DAY_MS, weight: 0.3 },
  { periodMs: 3.7 * HOUR_MS, weight: 0.1 },
  { periodMs: 1.3 * HOUR_MS, weight: 0.05 },
];

/** Deterministic: equal arguments give an equal climate, at a sensor's resolution of 0.1. */
export function generateClimate(profile: ClimateProfile, time: Timestamp): Climate {
  const { meanTempC, tempAmplitudeK, peakTempHour, baseRh, peakRh, peakRhHour } = profile;
  const date = new Date(time);
  const localHour = date.getHours() + date.getMinutes() / 60;
  const tempCycle = calculateDailyCycle(localHour, peakTempHour);
  const rhCycle = ((1 + calculateDailyCycle(localHour, peakRhHour)) / 2) ** RH_PEAK_EXPONENT;
  // The peak hours also shift the phase, so that the profiles do not vary in step.
  const tempVariation = calculateVariation(time + peakTempHour * DAY_MS);
  const rhVariation = calculateVariation(time + peakRhHour * DAY_MS);
  const rh = baseRh + (peakRh - baseRh) * rhCycle + RH_VARIATION * rhVariation;
  return {
    tempC: roundToDigits(meanTempC + tempAmplitudeK * (tempCycle + tempVariation), 1),
    rh: roundToDigits(clampToRange(rh, RH_RANGE), 1),
  };
}

/** Returns 1 at `peakHour` and -1 at 12 h from it. */
function calculateDailyCycle(localHour: number, peakHour: number): number {
  return Math.cos((2 * Math.PI * (localHour - peakHour) * HOUR_MS) / DAY_MS);
}

/** Returns a smooth value between -1 and 1. */
function calculateVariation(time: Timestamp): number {
  return VARIATION_WAVES.reduce(
    (sum, { periodMs, weight }) => sum + weight * Math.sin((2 * Math.PI * time) / periodMs),
    0,
  );
}
