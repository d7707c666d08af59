import type { ReactNode } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getCompletedFraction, type Achievement } from '../../domain/sessions/achievement';

interface AchievementProgressProps {
  achievement: Achievement;
  statusText: string;
  isCentered?: boolean;
}

export function AchievementProgress({
  achievement,
  statusText,
  isCentered,
}: AchievementProgressProps): ReactNode {
  return (
    <Stack gap="sm">
      <ProgressBar
        fraction={getCompletedFraction(achievement)}
        color={achievement.unlockedAt === null ? 'primary' : 'accentGraphic'}
      />
      <Text variant="captionBold" isCentered={isCentered}>
        {statusText}
      </Text>
    </Stack>
  );
}
