import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Medal } from '../../components/Medal';
import type { Achievement, AchievementId } from '../../domain/sessions/achievement';

interface AchievementBadgeProps {
  achievement: Achievement;
  size: number;
}

const ACHIEVEMENT_ICONS: Record<AchievementId, IconName> = {
  sessions1: 'weather-windy',
  sessions25: 'window-open-variant',
  sessions100: 'shield-star-outline',
  streak3: 'fire',
  streak7: 'calendar-check',
  streak30: 'calendar-month',
  streak100: 'crown-outline',
  minutes100: 'timer-sand',
  minutes500: 'windsock',
  minutes2000: 'sail-boat',
  morning: 'weather-sunset-up',
  evening: 'weather-night',
  winter: 'snowflake',
  spring: 'flower-tulip-outline',
  summer: 'white-balance-sunny',
  autumn: 'leaf-maple',
};

export function AchievementBadge({
  achievement: { id, progress, unlockedAt },
  size,
}: AchievementBadgeProps): ReactNode {
  const icon = ACHIEVEMENT_ICONS[id];
  if (unlockedAt !== null) return <Medal icon={icon} size={size} />;
  return (
    <IconDisc
      icon={icon}
      size={size}
      tone={progress > 0 || id === 'sessions1' ? 'primary' : 'neutral'}
    />
  );
}
