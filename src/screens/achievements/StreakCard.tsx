import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Streak, StreakDay } from '../../domain/sessions/streak';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { BORDER_WIDTH, RADIUS } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';

interface StreakCardProps {
  streak: Streak;
  recentDays: StreakDay[];
}

export function StreakCard({
  streak: { currentDays, bestDays },
  recentDays,
}: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useLayout();
  const navigation = useStackNavigation();
  const valueVariant = isNarrow ? 'titleLarge' : 'headline';
  return (
    <HeroCard>
      <Stack isRow={!hasLargeText} gap="sm">
        {!isNarrow && <Icon name="fire" size={52} color="onHeroAccent" />}
        <Stack accessible isFlexible={!hasLargeText} gap="none">
          <Text variant="overline" color="onHeroSecondary">
            {t('achievements.currentStreak')}
          </Text>
          <Text variant={valueVariant} color="onHero">
            {currentDays > 0
              ? t('achievements.days', { count: currentDays })
              : t('achievements.startTitle')}
          </Text>
        </Stack>
        {bestDays > 0 && (
          <View
            accessible
            aria-label={`${t('achievements.best')}: ${t('achievements.days', { count: bestDays })}`}
            style={!hasLargeText && styles.best}
          >
            <Text variant="overline" color="onHeroSecondary">
              {t('achievements.best')}
            </Text>
            <Text variant={valueVariant} color="onHero">
              {bestDays}
            </Text>
          </View>
        )}
      </Stack>
      <Stack isRow gap="xs" style={styles.days}>
        {recentDays.map((day, index) => (
          <DayMarker key={index} {...day} />
        ))}
      </Stack>
      {currentDays === 0 && (
        <>
          <Text color="onHeroSecondary">
            {t(bestDays === 0 ? 'achievements.firstMessage' : 'achievements.startMessage')}
          </Text>
          <Button
            variant="hero"
            isCompact
            icon="window-open-variant"
            label={t('achievements.startAction')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Rooms' })}
          />
        </>
      )}
    </HeroCard>
  );
}

function DayMarker({ time, hasSession }: StreakDay): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatWeekdayInitial } = useFormatter();
  const now = useAppState((state) => state.now);
  const label = t(hasSession ? 'achievements.dayAired' : 'achievements.dayNotAired', {
    day: formatDay(time, now),
  });
  return (
    <Stack accessible aria-label={label} gap="xs" style={styles.day}>
      <View
        style={[
          styles.circle,
          hasSession
            ? { backgroundColor: colors.onHero }
            : [styles.emptyCircle, { borderColor: colors.onHeroSecondary }],
        ]}
      >
        {hasSession && <Icon name="check-bold" size={18} color="heroEnd" />}
      </View>
      <Text variant="caption" color="onHeroSecondary" isCentered>
        {formatWeekdayInitial(time)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  best: { alignItems: 'flex-end' },
  days: { justifyContent: 'space-between' },
  day: { flex: 1, maxWidth: 34 },
  circle: {
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyCircle: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed' },
});
