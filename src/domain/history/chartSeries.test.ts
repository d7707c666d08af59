import * as fc from 'fast-check';

import { createChartGrid, createChartSeries } from './chartSeries';
import { isInRange } from '../numbers';
import { RH_RANGE } from '../psychrometrics';
import { HOUR_MS } from '../time';
import { createLocalGrid } from './timeGrid';
import { NOW } from '../../../test/builders';
import { createRangeArbitrary, PROPERTY_PARAMETERS } from '../../../test/climateArbitraries';

/** One 1 h bucket for each element, with its reading at the start. The last starts at `NOW`. */
function createHourlySeries(rhs: (number | null)[], sessionStarts: number[] = []) {
  const grid = createLocalGrid(NOW, HOUR_MS, rhs.length);
  const means = grid.map(({ startTime }, index) => {
    const rh = rhs[index] ?? null;
    return rh === null ? null : { tempC: 20, rh, firstTakenAt: startTime, lastTakenAt: startTime };
  });
  return createChartSeries({ range: '7d', grid, means, sessionStarts });
}

function listPointRhs(rhs: (number | null)[]) {
  return createHourlySeries(rhs).points.map(({ climate }) => climate?.rh ?? null);
}

describe('createChartGrid', () => {
  it.each([
    ['24h', 144],
    ['7d', 168],
    ['30d', 180],
  ] as const)('divides %s into %d buckets', (range, bucketCount) => {
    expect(createChartGrid(range, NOW)).toHaveLength(bucketCount);
  });
});

describe('createChartSeries', () => {
  it('interpolates between readings 3 h apart', () => {
    expect(listPointRhs([50, null, null, 56])).toEqual([50, 52, 54, 56]);
  });

  it('leaves a gap between readings 4 h apart', () => {
    expect(listPointRhs([50, null, null, null, 56])).toEqual([50, null, null, null, 56]);
  });

  it('does not extrapolate from a single reading', () => {
    expect(listPointRhs([null, 50, null])).toEqual([null, 50, null]);
  });

  it('sets isInterpolated only for filled buckets', () => {
    const { points } = createHourlySeries([50, null, 56, null]);
    expect(points.map(({ isInterpolated }) => isInterpolated)).toEqual([false, true, false, false]);
  });

  it('omits interpolated points from the summary', () => {
    expect(createHourlySeries([40, 40, null, null, 70]).summary).toEqual({
      tempC: { min: 20, max: 20, mean: 20 },
      rh: { min: 40, max: 70, mean: 50 },
    });
  });

  it('returns no summary without readings', () => {
    expect(createHourlySeries([null, null]).summary).toBeNull();
  });

  it('marks the later bucket for a session that starts on a boundary', () => {
    const { points } = createHourlySeries([null, null, null], [NOW - HOUR_MS]);
    expect(points.map(({ hasSession }) => hasSession)).toEqual([false, true, false]);
  });

  it('counts two sessions in one bucket as two', () => {
    expect(createHourlySeries([50, 50], [NOW - HOUR_MS, NOW - 1]).sessionCount).toBe(2);
  });

  it('returns gaps or humidities of 0–100 for every valid input', () => {
    const rhsArbitrary = fc.array(fc.option(createRangeArbitrary(RH_RANGE), { freq: 2 }));
    const property = fc.property(rhsArbitrary, (rhs) =>
      listPointRhs(rhs).every((rh) => rh === null || isInRange(rh, RH_RANGE)),
    );
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
