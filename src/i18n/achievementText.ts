import type { TFunction } from 'i18next';

import type { Formatter } from './formatter';
import type { Achievement } from '../domain/sessions/achievement';

interface AchievementText {
  title: string;
  hint: string;
  /** The unlock date, or the progress of a locked achievement. */
  statusText: string;
}

export function getAchievementText(
  achievement: Achievement,
  t: TFunction,
  formatter: Formatter,
): AchievementText {
  return {
    title: t(`achievements.title.${achievement.id}`),
    hint: getHint(achievement, t, formatter),
    statusText: getStatusText(achievement, t, formatter),
  };
}

function getHint(
  achievement: Achievement,
  t: TFunction,
  { formatHour, formatNumber }: Formatter,
): string {
  const threshold = formatNumber(achievement.threshold);
  switch (achievement.kind) {
    case 'sessionCount':
      return t('achievements.hint.sessionCount', { count: achievement.threshold });
    case 'streak':
    case 'totalMinutes':
      return t(`achievements.hint.${achievement.kind}`, { threshold });
    case 'timeOfDay':
      return t('achievements.hint.timeOfDay', {
        threshold,
        start: formatHour(achievement.startHour),
        end: formatHour(achievement.endHour),
      });
    case 'seasonal':
      return t(`achievements.hint.${achievement.id}`, { threshold });
  }
}

function getStatusText(
  { kind, progress, threshold, unlockedAt }: Achievement,
  t: TFunction,
  { formatDate, formatNumber }: Formatter,
): string {
  if (unlockedAt !== null) return t('achievements.unlockedOn', { date: formatDate(unlockedAt) });
  if (kind !== 'streak' && kind !== 'totalMinutes')
    return t('achievements.progress.sessions', { progress, count: threshold });
  return t(`achievements.progress.${kind}`, {
    progress: formatNumber(progress),
    threshold: formatNumber(threshold),
  });
}
