import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AchievementBadge } from './AchievementBadge';
import { AchievementProgress } from './AchievementProgress';
import { Confetti } from '../../components/Confetti';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Achievement } from '../../domain/sessions/achievement';
import { COMPLETION_THRESHOLD_MIN } from '../../domain/sessions/ventilationSession';
import { getAchievementText } from '../../i18n/achievementText';
import { formatMinutes } from '../../i18n/timeFormatter';
import { useFormatter } from '../../store/LocalizationProvider';
import { SPACING } from '../../theme/metrics';

interface AchievementSheetProps {
  achievement: Achievement;
  onClose: () => void;
}

export function AchievementSheet({ achievement, onClose }: AchievementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { title, hint, statusText } = getAchievementText(achievement, t, useFormatter());
  const isUnlocked = achievement.unlockedAt !== null;
  return (
    <Sheet
      overline={t(isUnlocked ? 'achievements.unlocked' : 'achievements.locked')}
      title={title}
      onClose={onClose}
    >
      <View style={styles.badge}>
        {isUnlocked && <Confetti />}
        <AchievementBadge achievement={achievement} size={104} />
      </View>
      <Text variant="titleMedium" isCentered>
        {hint}
      </Text>
      <AchievementProgress achievement={achievement} statusText={statusText} isCentered />
      {!isUnlocked && (
        <Text color="textSecondary" isCentered>
          {t('achievements.rule', { duration: formatMinutes(COMPLETION_THRESHOLD_MIN) })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', paddingVertical: SPACING.sm },
});
