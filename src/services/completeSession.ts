import type { Dependencies } from './dependencies';
import { updateRecommendation } from './recommendations';
import { readSessionStatistics } from './sessionStatistics';
import { cancelTimerAlert } from './timerAlerts';
import { insertStreakDate, insertUnlock } from '../database/achievementRepository';
import type { Connection } from '../database/connection';
import { findRunningSession, upsertSession } from '../database/sessionRepository';
import { getSettings } from '../database/settingsRepository';
import { applyCooldown } from '../domain/recommendations/recommendationState';
import { listReachedAchievementIds } from '../domain/sessions/achievement';
import { calculateStreak } from '../domain/sessions/streak';
import {
  applyConfirmation,
  isSessionExpired,
  type CompletionResult,
  type VentilationSession,
} from '../domain/sessions/ventilationSession';
import type { Timestamp } from '../domain/time';

/** Stores the session, the cooldown, the streak date and the unlocks in one transaction. */
export async function completeSession(
  dependencies: Dependencies,
  roomId: string,
): Promise<CompletionResult> {
  const result = await dependencies.database.runTransaction<CompletionResult>(
    async (connection) => {
      const now = dependencies.clock.getNow();
      const runningSession = await findRunningSession(connection, roomId);
      if (!runningSession) return { outcome: 'notRunning' };

      const session = applyConfirmation(runningSession, now);
      await upsertSession(connection, session);
      if (session.status === 'completed') return creditSession(connection, session, now);
      return { outcome: isSessionExpired(session, now) ? 'expired' : 'tooShort' };
    },
  );
  await cancelTimerAlert(dependencies, roomId);
  return result;
}

async function creditSession(
  connection: Connection,
  session: VentilationSession,
  now: Timestamp,
): Promise<CompletionResult> {
  const { cooldownMin } = await getSettings(connection);
  await updateRecommendation(connection, session.roomId, now, (recommendation) =>
    applyCooldown(recommendation, cooldownMin, now),
  );
  await insertStreakDate(connection, session.localDate);

  const statistics = await readSessionStatistics(connection);
  const streak = calculateStreak(statistics.streakDates, now);
  const unlockedIds = listReachedAchievementIds(statistics, streak);
  for (const id of unlockedIds) {
    await insertUnlock(connection, { id, unlockedAt: now });
  }
  return { outcome: 'completed', streakDays: streak.currentDays, unlockedIds };
}
