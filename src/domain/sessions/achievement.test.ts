import {
  listAchievements,
  listReachedAchievementIds,
  type AchievementUnlock,
  type SessionTotal,
} from './achievement';
import { MINUTE_MS } from '../time';

const NO_STREAK = { currentDays: 0, bestDays: 0 };

/** By default the total is empty, and belongs to 12:00 in January. */
function buildStatistics(total: Partial<SessionTotal> = {}, unlocks: AchievementUnlock[] = []) {
  const totals = [{ localMonth: 1, localHour: 12, sessionCount: 0, creditedMs: 0, ...total }];
  return { totals, unlocks, streakDates: [], lat: null };
}

describe('listReachedAchievementIds', () => {
  it.each([
    ['sessions1', 'sessionCount', 1, {}],
    ['sessions25', 'sessionCount', 25, {}],
    ['sessions100', 'sessionCount', 100, {}],
    ['minutes100', 'creditedMs', 100 * MINUTE_MS, {}],
    ['minutes500', 'creditedMs', 500 * MINUTE_MS, {}],
    ['minutes2000', 'creditedMs', 2000 * MINUTE_MS, {}],
    ['morning', 'sessionCount', 10, { localHour: 7 }],
    ['evening', 'sessionCount', 10, { localHour: 19 }],
    ['winter', 'sessionCount', 20, { localMonth: 1 }],
    ['spring', 'sessionCount', 20, { localMonth: 4 }],
    ['summer', 'sessionCount', 20, { localMonth: 7 }],
    ['autumn', 'sessionCount', 20, { localMonth: 10 }],
  ])('includes %s from %s %d', (id, field, threshold, total) => {
    const belowThreshold = buildStatistics({ ...total, [field]: threshold - 1 });
    const atThreshold = buildStatistics({ ...total, [field]: threshold });
    expect(listReachedAchievementIds(belowThreshold, NO_STREAK)).not.toContain(id);
    expect(listReachedAchievementIds(atThreshold, NO_STREAK)).toContain(id);
  });

  it.each([3, 7, 30, 100])('includes the streak achievement from %d days', (days) => {
    const listIds = (bestDays: number) =>
      listReachedAchievementIds(buildStatistics(), { currentDays: 0, bestDays });
    expect(listIds(days - 1)).not.toContain(`streak${days}`);
    expect(listIds(days)).toContain(`streak${days}`);
  });

  it.each([
    ['morning', [5, 9]],
    ['evening', [18, 21]],
  ] as const)('counts %s between the hours %j', (id, expected) => {
    const hours = [4, 5, 9, 10, 17, 18, 21, 22].filter((localHour) => {
      const statistics = buildStatistics({ localHour, sessionCount: 10 });
      return listReachedAchievementIds(statistics, NO_STREAK).includes(id);
    });
    expect(hours).toEqual(expected);
  });

  it('omits an unlocked achievement', () => {
    const statistics = buildStatistics({ sessionCount: 2 }, [{ id: 'sessions1', unlockedAt: 1 }]);
    expect(listReachedAchievementIds(statistics, NO_STREAK)).toEqual([]);
  });
});

describe('listAchievements', () => {
  it('lists 16 achievements', () => {
    expect(listAchievements(buildStatistics(), NO_STREAK)).toHaveLength(16);
  });

  it('lists sessions1 first without sessions', () => {
    const [achievement] = listAchievements(buildStatistics(), NO_STREAK);
    expect(achievement).toMatchObject({ id: 'sessions1', progress: 0, unlockedAt: null });
  });

  it('lists unlocks newest first, then the rest by fraction completed', () => {
    const statistics = buildStatistics({ sessionCount: 10, creditedMs: 45.9 * MINUTE_MS }, [
      { id: 'sessions1', unlockedAt: 1 },
      { id: 'streak3', unlockedAt: 2 },
    ]);
    const achievements = listAchievements(statistics, { currentDays: 4, bestDays: 6 });
    expect(achievements.slice(0, 5)).toMatchObject([
      { id: 'streak3', progress: 3 },
      { id: 'sessions1', progress: 1 },
      { id: 'streak7', progress: 4 },
      { id: 'winter', progress: 10 },
      { id: 'minutes100', progress: 45 },
    ]);
  });
});
