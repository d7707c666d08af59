export const HEATING_SEASON_REDUCTION_MIN = 2;

/** Colder air is exchanged faster. The shortest result, 3 min, still counts as a session. */
export function calculateSuggestedMin(outdoorTempC: number, heatingSeason: boolean): number {
  return getBaseLengthMin(outdoorTempC) - (heatingSeason ? HEATING_SEASON_REDUCTION_MIN : 0);
}

function getBaseLengthMin(outdoorTempC: number): number {
  if (outdoorTempC < 0) return 5;
  return outdoorTempC <= 10 ? 10 : 15;
}
