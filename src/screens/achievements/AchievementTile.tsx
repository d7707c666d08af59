import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AchievementBadge } from './AchievementBadge';
import { AchievementProgress } from './AchievementProgress';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getCompletedFraction, type Achievement } from '../../domain/sessions/achievement';
import { getAchievementText } from '../../i18n/achievementText';
import { useFormatter } from '../../store/LocalizationProvider';
import { useLayout } from '../../theme/useLayout';

interface AchievementTileProps {
  achievement: Achievement;
  onPress: () => void;
}

const NEARLY_COMPLETED_FRACTION = 0.8;

export function AchievementTile({ achievement, onPress }: AchievementTileProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { title, hint, statusText } = getAchievementText(achievement, t, useFormatter());
  return (
    <Card aria-label={`${title}, ${hint}, ${statusText}`} onPress={onPress} style={styles.growing}>
      <View style={styles.header}>
        <AchievementBadge achievement={achievement} size={isNarrow ? 36 : 52} />
        <StateIndicator {...achievement} />
      </View>
      <Stack gap="xs" style={styles.growing}>
        <Text variant={isNarrow ? 'bodyBold' : 'titleSmall'}>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </Stack>
      <AchievementProgress achievement={achievement} statusText={statusText} />
    </Card>
  );
}

function StateIndicator(achievement: Achievement): ReactNode {
  const { t } = useTranslation();
  if (achievement.unlockedAt !== null) return <Icon name="check-decagram" color="accent" />;
  if (getCompletedFraction(achievement) >= NEARLY_COMPLETED_FRACTION)
    return <Chip variant="tinted" label={t('achievements.almost')} />;
  return <Icon name="lock-outline" size={18} color="textSecondary" />;
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
