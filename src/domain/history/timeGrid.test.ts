import { getLocalTime, HOUR_MS, MINUTE_MS } from '../time';
import { createLocalGrid, createRollingGrid } from './timeGrid';
import { NOW, parseLocalTime } from '../../../test/builders';

declare function setTimeZone(timeZone: string): void;

describe('createRollingGrid', () => {
  it('returns equal buckets whose last instant is now', () => {
    expect(createRollingGrid(999, 100, 2)).toEqual([
      { startTime: 800, endTime: 900 },
      { startTime: 900, endTime: 1000 },
    ]);
  });
});

describe('createLocalGrid', () => {
  it('starts a new bucket when now is on a boundary', () => {
    expect(createLocalGrid(NOW, HOUR_MS, 2)).toEqual([
      { startTime: NOW - HOUR_MS, endTime: NOW },
      { startTime: NOW, endTime: NOW + 1 },
    ]);
  });

  it.each([
    ['Europe/Berlin', '2027-01-11T10:25', 10, ['10:00', '10:10', '10:20']],
    ['America/St_Johns', '2027-01-11T10:25', 240, ['00:00', '04:00', '08:00']],
    ['Asia/Kolkata', '2027-01-11T10:25', 60, ['08:00', '09:00', '10:00']],
    ['Asia/Kathmandu', '2027-01-11T10:25', 10, ['10:00', '10:10', '10:20']],
    // Clock changes: forwards, backwards, and forwards at midnight.
    ['Europe/Berlin', '2027-03-28T04:25', 60, ['01:00', '03:00', '04:00']],
    ['Europe/Berlin', '2027-03-28T04:25', 240, ['20:00', '00:00', '04:00']],
    ['Europe/Berlin', '2027-10-31T03:25', 60, ['01:00', '02:00', '02:00', '03:00']],
    ['Europe/Berlin', '2027-10-31T04:25', 240, ['20:00', '00:00', '04:00']],
    ['America/Santiago', '2027-09-05T04:25', 240, ['20:00', '01:00', '04:00']],
  ])(
    'in %s at %s, starts %d min buckets at %j',
    (timeZone, localNow, bucketMin, expectedStarts) => {
      setTimeZone(timeZone);
      const grid = createLocalGrid(
        parseLocalTime(localNow),
        bucketMin * MINUTE_MS,
        expectedStarts.length,
      );
      expect(grid.map(({ startTime }) => getLocalTime(startTime))).toEqual(expectedStarts);
    },
  );
});
