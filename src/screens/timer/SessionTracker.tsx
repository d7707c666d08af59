import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown, useIsAwaitingConfirmation } from './useCountdown';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getPlannedEnd, type VentilationSession } from '../../domain/sessions/ventilationSession';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter } from '../../store/LocalizationProvider';

interface SessionTrackerProps {
  roomName: string;
  session: VentilationSession;
}

export function SessionTracker({ roomName, session }: SessionTrackerProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useStackNavigation();
  const { remainingText, remainingFraction } = useCountdown(session);
  const isEnded = useIsAwaitingConfirmation(session);
  return (
    <Card isHighlighted onPress={() => navigation.navigate('Timer', { roomId: session.roomId })}>
      <Stack isRow gap="sm">
        <Stack isFlexible gap="none">
          <Text variant="overline" color="primary">
            {t(isEnded ? 'timer.ended' : 'timer.running')}
          </Text>
          <Text variant="titleSmall">
            {isEnded
              ? t('timer.trackerEnded', { room: roomName })
              : t('timer.trackerRunning', {
                  room: roomName,
                  time: formatTime(getPlannedEnd(session)),
                })}
          </Text>
        </Stack>
        {!isEnded && (
          <Text variant="titleLarge" isTabular>
            {remainingText}
          </Text>
        )}
        <Icon name="chevron-right" color="textSecondary" />
      </Stack>
      {!isEnded && <ProgressBar fraction={remainingFraction} />}
    </Card>
  );
}
