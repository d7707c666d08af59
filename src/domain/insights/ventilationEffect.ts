import { clampToRange } from '../numbers';
import {
  calculateSaturationPressureHpa,
  calculateVaporPressureHpa,
  RH_RANGE,
  type Climate,
} from '../psychrometrics';
import { DEFAULT_FLOOR_AREA_M2, type Room } from '../room';
import { HOUR_MS, MINUTE_MS } from '../time';

interface VentilationInput {
  room: Room;
  indoor: Climate;
  outdoor: Climate;
  durationMin: number;
  /** null until the room's rate is learned. */
  airChangesPerHour: number | null;
}

interface VentilationEffect {
  /** The RH once the room is back at its current temperature. */
  predictedRh: number;
  /** null outside the heating season, and when the outdoor air is not colder. */
  heatLossWh: number | null;
}

const DEFAULT_AIR_CHANGES_PER_HOUR = 6;
const CEILING_HEIGHT_M = 2.5;

/** The density of air, 1.2 kg/m³, times its specific heat, 0.28 Wh/(kg·K). */
const AIR_HEAT_CAPACITY_WH_PER_M3_K = 0.34;

/** Dilution in a well-mixed room: n air changes per hour replace 1 − e^(−n·t) of the air in t h. */
export function calculateVentilationEffect(input: VentilationInput): VentilationEffect {
  const airChangesPerHour = input.airChangesPerHour ?? DEFAULT_AIR_CHANGES_PER_HOUR;
  const durationHours = (input.durationMin * MINUTE_MS) / HOUR_MS;
  const airExchangeFraction = 1 - Math.exp(-airChangesPerHour * durationHours);
  return {
    predictedRh: predictRh(input, airExchangeFraction),
    heatLossWh: calculateHeatLossWh(input, airExchangeFraction),
  };
}

/** The time in which half of the air is replaced: ln 2 / n. */
export function calculateHalfExchangeMin(airChangesPerHour: number): number {
  return (Math.LN2 / airChangesPerHour) * (HOUR_MS / MINUTE_MS);
}

function predictRh({ indoor, outdoor }: VentilationInput, airExchangeFraction: number): number {
  const indoorPressureHpa = calculateVaporPressureHpa(indoor);
  const differenceHpa = indoorPressureHpa - calculateVaporPressureHpa(outdoor);
  const vaporPressureHpa = indoorPressureHpa - airExchangeFraction * differenceHpa;
  const rh = (100 * vaporPressureHpa) / calculateSaturationPressureHpa(indoor.tempC);
  return clampToRange(rh, RH_RANGE);
}

/** The sensible heat of the replaced air. Heat that walls and furniture lose is not included. */
function calculateHeatLossWh(
  { room, indoor, outdoor }: VentilationInput,
  airExchangeFraction: number,
): number | null {
  const differenceK = indoor.tempC - outdoor.tempC;
  if (!room.heatingSeason || differenceK <= 0) return null;
  const volumeM3 = (room.floorAreaM2 ?? DEFAULT_FLOOR_AREA_M2[room.type]) * CEILING_HEIGHT_M;
  return AIR_HEAT_CAPACITY_WH_PER_M3_K * volumeM3 * differenceK * airExchangeFraction;
}
