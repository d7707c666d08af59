import { getSeason } from './season';

describe('getSeason', () => {
  it.each([
    [[12, 1, 2], 'winter', 'summer'],
    [[3, 4, 5], 'spring', 'autumn'],
    [[6, 7, 8], 'summer', 'winter'],
    [[9, 10, 11], 'autumn', 'spring'],
  ])('maps months %j to northern %s and southern %s', (months, northernSeason, southernSeason) => {
    for (const month of months) {
      expect(getSeason(month, 51)).toBe(northernSeason);
      expect(getSeason(month, -34)).toBe(southernSeason);
    }
  });

  it.each([null, 0])('treats lat %s as northern', (lat) => {
    expect(getSeason(1, lat)).toBe('winter');
  });
});
