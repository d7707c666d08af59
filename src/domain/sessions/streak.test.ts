import { calculateStreak, listRecentDays } from './streak';
import { parseLocalTime } from '../../../test/builders';

describe('calculateStreak', () => {
  it.each([
    [[], '2027-01-11T10:00', 0, 0],
    [['2027-01-11', '2027-01-10', '2027-01-11'], '2027-01-11T10:00', 2, 2],
    [['2027-01-09', '2027-01-10'], '2027-01-11T23:59', 2, 2],
    [['2027-01-09', '2027-01-10'], '2027-01-12T00:00', 0, 2],
    [['2026-12-31', '2027-01-01', '2027-01-03'], '2027-01-03T10:00', 1, 2],
    [['2028-02-28', '2028-03-01'], '2028-03-01T10:00', 1, 1],
    [['2026-10-24', '2026-10-25', '2026-10-26'], '2026-10-26T10:00', 3, 3],
    [['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29T00:10', 3, 3],
    [['2027-01-11', '2027-01-12'], '2027-01-11T20:00', 2, 2],
    [['2027-01-10', '2027-01-11', '2030-01-01'], '2027-01-11T10:00', 2, 2],
  ])('maps %j at %s to current %d and best %d', (dates, time, currentDays, bestDays) => {
    expect(calculateStreak(dates, parseLocalTime(time))).toEqual({ currentDays, bestDays });
  });
});

describe('listRecentDays', () => {
  it('lists seven calendar days across a clock change', () => {
    const days = listRecentDays(['2027-03-23', '2027-03-28'], parseLocalTime('2027-03-29T00:10'));
    const expected = [true, false, false, false, false, true, false];
    expect(days.map(({ hasSession }) => hasSession)).toEqual(expected);
  });
});
