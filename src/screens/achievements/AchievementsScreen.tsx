import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementSheet } from './AchievementSheet';
import { AchievementTile } from './AchievementTile';
import { StreakCard } from './StreakCard';
import { Grid } from '../../components/Grid';
import { QueryResult } from '../../components/QueryResult';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import {
  listAchievements,
  type Achievement,
  type SessionStatistics,
} from '../../domain/sessions/achievement';
import { calculateStreak, listRecentDays } from '../../domain/sessions/streak';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(useActions().loadSessionStatistics);
  return (
    <Screen>
      <TabHeader overline={t('achievements.overline')} title={t('tabs.achievements')} />
      <ScreenContent>
        <QueryResult query={query} placeholderHeight={160}>
          {(statistics) => <AchievementsOverview {...statistics} />}
        </QueryResult>
      </ScreenContent>
    </Screen>
  );
}

function AchievementsOverview(statistics: SessionStatistics): ReactNode {
  const { t } = useTranslation();
  const now = useAppState((state) => state.now);
  const [selectedAchievement, setSelectedAchievement] = useState<Achievement | null>(null);
  const streak = calculateStreak(statistics.streakDates, now);
  const achievements = listAchievements(statistics, streak);
  return (
    <>
      <StreakCard streak={streak} recentDays={listRecentDays(statistics.streakDates, now)} />
      <Section
        title={t('achievements.badges')}
        detail={t('achievements.unlockedCount', {
          unlocked: statistics.unlocks.length,
          total: achievements.length,
        })}
      >
        <Grid columnCount={2} gap="md">
          {achievements.map((achievement) => (
            <AchievementTile
              key={achievement.id}
              achievement={achievement}
              onPress={() => setSelectedAchievement(achievement)}
            />
          ))}
        </Grid>
      </Section>
      {selectedAchievement && (
        <AchievementSheet
          achievement={selectedAchievement}
          onClose={() => setSelectedAchievement(null)}
        />
      )}
    </>
  );
}
