import { createPeakHumidityGrid, findPeakHumidity } from './peakHumidityHour';
import { parseLocalTime } from '../../../test/builders';

declare function setTimeZone(timeZone: string): void;

/** `getRh` returns null for an hour without readings. */
function findPeak(
  localNow: string,
  getRh: (localHour: number, dayOfMonth: number) => number | null,
) {
  const grid = createPeakHumidityGrid(parseLocalTime(localNow));
  const hourlyMeans = grid.map(({ startTime }) => {
    const rh = getRh(new Date(startTime).getHours(), new Date(startTime).getDate());
    return rh === null ? null : { tempC: 21, rh };
  });
  return findPeakHumidity(grid, hourlyMeans);
}

describe('createPeakHumidityGrid', () => {
  it.each([
    ['Europe/Berlin', '2027-01-20T00:00', '2027-01-07T00:00'],
    ['Europe/Berlin', '2027-03-30T23:59', '2027-03-17T00:00'],
    ['Europe/Berlin', '2027-11-02T23:59', '2027-10-20T00:00'],
    ['Asia/Kolkata', '2027-01-20T10:20', '2027-01-07T00:00'],
    ['Australia/Lord_Howe', '2027-04-06T10:00', '2027-03-24T00:00'],
  ])('in %s at %s, starts at %s', (timeZone, localNow, expectedStart) => {
    setTimeZone(timeZone);
    const grid = createPeakHumidityGrid(parseLocalTime(localNow));
    expect(grid[0]?.startTime).toBe(parseLocalTime(expectedStart));
  });
});

describe('findPeakHumidity', () => {
  it('returns the hour with the highest mean over 14 days', () => {
    const peak = findPeak('2027-01-20T10:00', (hour) => (hour === 7 ? 65 : 50));
    expect(peak).toEqual({ localHour: 7, dayCount: 14 });
  });

  it('ranks hours by their mean, not by a single high value', () => {
    const peak = findPeak('2027-01-20T10:00', (hour, day) => {
      if (hour === 19 && day === 15) return 95;
      return hour === 0 ? 60 : 50;
    });
    expect(peak.localHour).toBe(0);
  });

  it.each([
    [null, 6],
    [7, 7],
  ])('returns localHour %p with data on %d days', (localHour, dayCount) => {
    const peak = findPeak('2027-01-20T10:00', (hour, day) => {
      if (day <= 20 - dayCount) return null;
      return hour === 7 ? 65 : 50;
    });
    expect(peak).toEqual({ localHour, dayCount });
  });

  it.each([
    [null, 2.9],
    [7, 3],
  ])('returns localHour %p for a peak %d points above the mean', (localHour, rhExcess) => {
    const rhByHour: Record<number, number> = { 7: 50.1 + rhExcess, 19: 50.1 - rhExcess };
    expect(findPeak('2027-01-20T23:00', (hour) => rhByHour[hour] ?? null).localHour).toBe(
      localHour,
    );
  });

  it('returns no hour when every reading is from the same hour', () => {
    const peak = findPeak('2027-01-20T10:00', (hour, day) => (hour === 7 ? 50 + day : null));
    expect(peak).toEqual({ localHour: null, dayCount: 14 });
  });
});
