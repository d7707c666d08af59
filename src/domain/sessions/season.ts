type Season = 'winter' | 'spring' | 'summer' | 'autumn';

/** The meteorological season of `month` (1–12). An unknown `lat` counts as northern. */
export function getSeason(month: number, lat: number | null): Season {
  const northernMonth = lat !== null && lat < 0 ? ((month + 5) % 12) + 1 : month;
  if (northernMonth <= 2 || northernMonth === 12) return 'winter';
  if (northernMonth <= 5) return 'spring';
  return northernMonth <= 8 ? 'summer' : 'autumn';
}
