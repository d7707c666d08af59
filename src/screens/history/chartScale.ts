import type { ChartPoint } from '../../domain/history/chartSeries';
import { clampToRange, type NumberRange } from '../../domain/numbers';

export interface ValueScale extends NumberRange {
  /** From `max` down to `min`. */
  ticks: number[];
}

export interface TimeScale {
  plotWidth: number;
  /** The distance between neighbouring points. */
  spacing: number;
}

/** The value labels are left of the plot. */
export const VALUE_AXIS_WIDTH = 24;

/** Keeps the first and the last dot inside the plot. */
export const PLOT_PADDING = 5;

const SNAP_DISTANCE = 22;
const TICK_STEPS = [1, 2, 5, 10, 20, 25];
const LARGEST_TICK_STEP = 50;

/** Extends `range` to round ticks, with at most `maxSectionCount` intervals between them. */
export function createValueScale(range: NumberRange, maxSectionCount: number): ValueScale {
  const step =
    TICK_STEPS.find((candidate) => countSections(range, candidate) <= maxSectionCount) ??
    LARGEST_TICK_STEP;
  const min = Math.floor(range.min / step) * step;
  const max = Math.ceil(range.max / step) * step;
  if (min === max)
    return { min: min - step, max: max + step, ticks: [max + step, max, min - step] };
  const ticks = Array.from(
    { length: countSections(range, step) + 1 },
    (_, index) => max - index * step,
  );
  return { min, max, ticks };
}

export function getValueY({ min, max }: ValueScale, value: number, plotHeight: number): number {
  return ((max - value) / (max - min)) * plotHeight;
}

export function createTimeScale(chartWidth: number, pointCount: number): TimeScale {
  const plotWidth = chartWidth - VALUE_AXIS_WIDTH;
  return { plotWidth, spacing: (plotWidth - 2 * PLOT_PADDING) / (pointCount - 1) };
}

export function getPointX({ spacing }: TimeScale, index: number): number {
  return VALUE_AXIS_WIDTH + PLOT_PADDING + index * spacing;
}

/** Snaps to the nearest measured point within `SNAP_DISTANCE`, so a finger can hit a single dot. */
export function findCursorIndex(scale: TimeScale, points: ChartPoint[], x: number): number {
  const [nearestMeasured] = points
    .map((point, index) => ({ ...point, index, distance: Math.abs(getPointX(scale, index) - x) }))
    .filter(
      ({ climate, isInterpolated, distance }) =>
        climate && !isInterpolated && distance <= SNAP_DISTANCE,
    )
    .sort((a, b) => a.distance - b.distance);
  const exactIndex = Math.round((x - getPointX(scale, 0)) / scale.spacing);
  return nearestMeasured?.index ?? clampToRange(exactIndex, { min: 0, max: points.length - 1 });
}

function countSections({ min, max }: NumberRange, step: number): number {
  return Math.ceil(max / step) - Math.floor(min / step);
}
