import type { Climate } from '../psychrometrics';

export type Warning = 'lowHumidity' | 'highOutdoorTemp' | 'lowIndoorTemp';

const HIGH_OUTDOOR_TEMP_C = 26;
const LOW_INDOOR_TEMP_C = 16;

/** Lists the side effects of following a recommendation. */
export function listWarnings(indoor: Climate, outdoor: Climate, targetRhMin: number): Warning[] {
  const warnings: Warning[] = [];
  if (indoor.rh < targetRhMin) warnings.push('lowHumidity');
  if (outdoor.tempC >= HIGH_OUTDOOR_TEMP_C && outdoor.tempC > indoor.tempC) {
    warnings.push('highOutdoorTemp');
  }
  if (indoor.tempC < LOW_INDOOR_TEMP_C && outdoor.tempC < indoor.tempC) {
    warnings.push('lowIndoorTemp');
  }
  return warnings;
}
