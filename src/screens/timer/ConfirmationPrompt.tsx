import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from './HintCard';
import { ShortSessionBanner } from './ShortSessionBanner';
import { CenteredMessage } from '../../components/CenteredMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { calculateStreak } from '../../domain/sessions/streak';
import {
  getPlannedEnd,
  meetsCompletionThreshold,
  type VentilationSession,
} from '../../domain/sessions/ventilationSession';
import { useFormatter } from '../../store/LocalizationProvider';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';

interface ConfirmationPromptProps {
  session: VentilationSession;
}

export function ConfirmationPrompt({ session }: ConfirmationPromptProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const endedAt = session.endedAt ?? getPlannedEnd(session);
  useAnnouncement(t('timer.question'));
  return (
    <>
      <CenteredMessage
        title={t('timer.question')}
        titleVariant="headline"
        message={t(session.endedAt === null ? 'timer.endedAt' : 'timer.stoppedAt', {
          time: formatTime(endedAt),
        })}
      />
      {meetsCompletionThreshold(session, endedAt) ? (
        <StreakHint session={session} />
      ) : (
        <ShortSessionBanner />
      )}
    </>
  );
}

function StreakHint({ session: { localDate } }: ConfirmationPromptProps): ReactNode {
  const { t } = useTranslation();
  const now = useAppState((state) => state.now);
  const { data: statistics } = useQuery(useActions().loadSessionStatistics);
  if (!statistics || statistics.streakDates.includes(localDate)) return null;

  const { currentDays: days } = calculateStreak([...statistics.streakDates, localDate], now);
  return (
    <HintCard
      icon="fire"
      tone="accent"
      message={days > 1 ? t('timer.streakNext', { days }) : t('timer.streakStart')}
    />
  );
}
