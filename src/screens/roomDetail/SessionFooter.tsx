import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionLengthSheet } from './SessionLengthSheet';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Stack } from '../../components/Stack';
import type { AssessedRoom } from '../../domain/recommendations/assessment';
import { formatMinutes } from '../../i18n/timeFormatter';
import { useStackNavigation } from '../../navigation/routes';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';
import { useLayout } from '../../theme/useLayout';

interface SessionFooterProps {
  assessedRoom: AssessedRoom;
  plannedMin: number;
  onLengthChange: (plannedMin: number) => void;
}

export function SessionFooter({
  assessedRoom,
  plannedMin,
  onLengthChange,
}: SessionFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useLayout();
  const navigation = useStackNavigation();
  const { startSession } = useActions();
  const { isRunning, runTask } = useTask();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { room, runningSession, suggestedMin } = assessedRoom;
  const duration = formatMinutes(plannedMin);

  function openTimer(): void {
    navigation.navigate('Timer', { roomId: room.id });
  }

  if (runningSession) {
    return (
      <ScreenFooter>
        <Button icon="timer-outline" label={t('roomDetail.openTimer')} onPress={openTimer} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Stack isRow={!hasLargeText} gap="sm">
        <Button
          variant="outlined"
          label={duration}
          trailingIcon="chevron-down"
          accessibilityLabel={t('sessionLength.change', { duration })}
          onPress={() => setIsSheetOpen(true)}
        />
        <Stack isFlexible={!hasLargeText}>
          <Button
            icon={isNarrow ? undefined : 'window-open-variant'}
            label={t('roomDetail.start')}
            isBusy={isRunning}
            onPress={() => runTask(() => startSession(room.id, plannedMin).then(openTimer))}
          />
        </Stack>
      </Stack>
      {isSheetOpen && (
        <SessionLengthSheet
          plannedMin={plannedMin}
          suggestedMin={suggestedMin}
          onChange={onLengthChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}
