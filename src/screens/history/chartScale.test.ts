import {
  createTimeScale,
  createValueScale,
  findCursorIndex,
  getPointX,
  getValueY,
  PLOT_PADDING,
  VALUE_AXIS_WIDTH,
} from './chartScale';
import type { ChartPoint } from '../../domain/history/chartSeries';

describe('createValueScale', () => {
  it.each([
    { min: 39, max: 65, maxSectionCount: 5, expectedTicks: [70, 60, 50, 40, 30] },
    { min: 0, max: 100, maxSectionCount: 5, expectedTicks: [100, 80, 60, 40, 20, 0] },
    { min: 20.2, max: 21.7, maxSectionCount: 3, expectedTicks: [22, 21, 20] },
    { min: -7, max: 3, maxSectionCount: 3, expectedTicks: [5, 0, -5, -10] },
    { min: 14, max: 113, maxSectionCount: 3, expectedTicks: [150, 100, 50, 0] },
  ])('extends $min to $max to $expectedTicks', ({ min, max, maxSectionCount, expectedTicks }) => {
    expect(createValueScale({ min, max }, maxSectionCount).ticks).toEqual(expectedTicks);
  });

  it('centers a constant value of 21 between 20 and 22', () => {
    expect(createValueScale({ min: 21, max: 21 }, 3)).toEqual({
      min: 20,
      max: 22,
      ticks: [22, 21, 20],
    });
  });
});

describe('getValueY for a scale from 30 to 70 and a plotHeight of 100', () => {
  it.each([
    { value: 70, expectedY: 0 },
    { value: 60, expectedY: 25 },
    { value: 30, expectedY: 100 },
  ])('maps $value to $expectedY', ({ value, expectedY }) => {
    expect(getValueY({ min: 30, max: 70, ticks: [] }, value, 100)).toBe(expectedY);
  });
});

describe('createTimeScale', () => {
  it('spans from the value axis to chartWidth, inside the padding', () => {
    const scale = createTimeScale(300, 144);

    expect(getPointX(scale, 0)).toBe(VALUE_AXIS_WIDTH + PLOT_PADDING);
    expect(getPointX(scale, 143)).toBeCloseTo(300 - PLOT_PADDING);
  });
});

describe('findCursorIndex for 20 points 10 pt apart, measured at 5 and 8', () => {
  const scale = { plotWidth: 200, spacing: 10 };
  const points = Array.from({ length: 20 }, (_, index): ChartPoint => ({
    startTime: index,
    climate: index >= 5 && index <= 8 ? { tempC: 21, rh: 50 } : null,
    isInterpolated: index === 6 || index === 7,
    hasSession: false,
  }));

  it.each([
    { name: 'the nearer measured point', touchedIndex: 7, expectedIndex: 8 },
    { name: 'a measured point 20 pt away', touchedIndex: 10, expectedIndex: 8 },
    { name: 'the gap 30 pt from a measured point', touchedIndex: 11, expectedIndex: 11 },
    { name: 'the first point left of the plot', touchedIndex: -3, expectedIndex: 0 },
    { name: 'the last point right of the plot', touchedIndex: 25, expectedIndex: 19 },
  ])('returns $name', ({ touchedIndex, expectedIndex }) => {
    expect(findCursorIndex(scale, points, getPointX(scale, touchedIndex))).toBe(expectedIndex);
  });
});
