import { getSeason } from './season';
import type { Streak } from './streak';
import { calculateSum } from '../statistics';
import { MINUTE_MS, type LocalDate, type Timestamp } from '../time';

/** The ids are stored, so they never change. `endHour` is exclusive. */
const ACHIEVEMENT_DEFINITIONS = [
  { id: 'sessions1', kind: 'sessionCount', threshold: 1 },
  { id: 'sessions25', kind: 'sessionCount', threshold: 25 },
  { id: 'sessions100', kind: 'sessionCount', threshold: 100 },
  { id: 'streak3', kind: 'streak', threshold: 3 },
  { id: 'streak7', kind: 'streak', threshold: 7 },
  { id: 'streak30', kind: 'streak', threshold: 30 },
  { id: 'minutes100', kind: 'totalMinutes', threshold: 100 },
  { id: 'minutes500', kind: 'totalMinutes', threshold: 500 },
  { id: 'minutes2000', kind: 'totalMinutes', threshold: 2000 },
  { id: 'morning', kind: 'timeOfDay', threshold: 10, startHour: 5, endHour: 10 },
  { id: 'evening', kind: 'timeOfDay', threshold: 10, startHour: 18, endHour: 22 },
  { id: 'winter', kind: 'seasonal', threshold: 20 },
  { id: 'spring', kind: 'seasonal', threshold: 20 },
  { id: 'summer', kind: 'seasonal', threshold: 20 },
  { id: 'autumn', kind: 'seasonal', threshold: 20 },
  { id: 'streak100', kind: 'streak', threshold: 100 },
] as const;

type AchievementDefinition = (typeof ACHIEVEMENT_DEFINITIONS)[number];
export type AchievementId = AchievementDefinition['id'];
export type Achievement = AchievementDefinition & {
  progress: number;
  unlockedAt: Timestamp | null;
};

export interface AchievementUnlock {
  id: AchievementId;
  unlockedAt: Timestamp;
}

/** The completed sessions that started in one local hour of one month (1–12), in any year. */
export interface SessionTotal {
  localMonth: number;
  localHour: number;
  sessionCount: number;
  creditedMs: number;
}

/** The stored data from which streaks and achievements are calculated. */
export interface SessionStatistics {
  totals: SessionTotal[];
  streakDates: LocalDate[];
  unlocks: AchievementUnlock[];
  lat: number | null;
}

/** Lists unlocked achievements, newest first, then locked ones by fraction completed. */
export function listAchievements(statistics: SessionStatistics, streak: Streak): Achievement[] {
  const achievements = ACHIEVEMENT_DEFINITIONS.map((definition): Achievement => {
    const unlock = statistics.unlocks.find(({ id }) => id === definition.id);
    const progress = unlock
      ? definition.threshold
      : Math.min(
          calculateProgress(definition, statistics, streak.currentDays),
          definition.threshold,
        );
    return { ...definition, progress, unlockedAt: unlock?.unlockedAt ?? null };
  });
  return achievements.sort(
    (a, b) =>
      (b.unlockedAt ?? 0) - (a.unlockedAt ?? 0) ||
      getCompletedFraction(b) - getCompletedFraction(a),
  );
}

/** Lists the locked achievements whose threshold is reached. */
export function listReachedAchievementIds(
  statistics: SessionStatistics,
  streak: Streak,
): AchievementId[] {
  return ACHIEVEMENT_DEFINITIONS.filter(
    (definition) => !statistics.unlocks.some(({ id }) => id === definition.id),
  )
    .filter(
      (definition) =>
        calculateProgress(definition, statistics, streak.bestDays) >= definition.threshold,
    )
    .map(({ id }) => id);
}

export function getCompletedFraction({ progress, threshold }: Achievement): number {
  return progress / threshold;
}

function calculateProgress(
  definition: AchievementDefinition,
  { totals, lat }: SessionStatistics,
  streakDays: number,
): number {
  switch (definition.kind) {
    case 'streak':
      return streakDays;
    case 'sessionCount':
      return countSessions(totals);
    case 'totalMinutes':
      return Math.floor(calculateSum(totals.map(({ creditedMs }) => creditedMs)) / MINUTE_MS);
    case 'timeOfDay': {
      const { startHour, endHour } = definition;
      return countSessions(
        totals.filter(({ localHour }) => localHour >= startHour && localHour < endHour),
      );
    }
    case 'seasonal':
      return countSessions(
        totals.filter(({ localMonth }) => getSeason(localMonth, lat) === definition.id),
      );
  }
}

function countSessions(totals: SessionTotal[]): number {
  return calculateSum(totals.map(({ sessionCount }) => sessionCount));
}
