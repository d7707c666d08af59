import { subDays } from 'date-fns/subDays';

import { DAY_MS, getLocalDate, type LocalDate, type Timestamp } from '../time';

export interface Streak {
  currentDays: number;
  bestDays: number;
}

export interface StreakDay {
  /** An instant on the day, for formatting. */
  time: Timestamp;
  hasSession: boolean;
}

const RECENT_DAY_COUNT = 7;

/** A streak stands until the midnight that ends a day without a session. */
export function calculateStreak(streakDates: LocalDate[], now: Timestamp): Streak {
  const dayIndexes = [...new Set(streakDates)].map(getDayIndex).sort((a, b) => a - b);
  const todayIndex = getDayIndex(getLocalDate(now));
  const streak = { currentDays: 0, bestDays: 0 };
  let runLength = 0;
  for (const [index, dayIndex] of dayIndexes.entries()) {
    runLength = dayIndexes[index - 1] === dayIndex - 1 ? runLength + 1 : 1;
    streak.bestDays = Math.max(streak.bestDays, runLength);
    // After westward travel, the last stored date can be tomorrow's.
    if (Math.abs(dayIndex - todayIndex) <= 1) streak.currentDays = runLength;
  }
  return streak;
}

/** Lists the last seven days, ending with today. */
export function listRecentDays(streakDates: LocalDate[], now: Timestamp): StreakDay[] {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const time = subDays(now, RECENT_DAY_COUNT - 1 - index).getTime();
    return { time, hasSession: streakDates.includes(getLocalDate(time)) };
  });
}

/** A date-only string is parsed as UTC, where every day has 24 h. */
function getDayIndex(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}
