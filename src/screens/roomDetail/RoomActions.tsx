import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { needsReadingAfterSession, type RoomState } from '../../domain/homeState';
import { getActiveSnoozeEnd } from '../../domain/recommendations/recommendation';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';
import { useLayout } from '../../theme/useLayout';
import { AddReadingSheet } from '../readings/AddReadingSheet';

interface RoomActionsProps {
  roomState: RoomState;
}

export function RoomActions({ roomState }: RoomActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { cancelSnooze, snoozeRoom } = useActions();
  const { runTask } = useTask();
  const now = useAppState((state) => state.now);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { room, recommendation } = roomState;
  const isSnoozed = getActiveSnoozeEnd(recommendation, now) !== null;
  const snoozeIcon = isSnoozed ? 'bell-ring-outline' : 'bell-sleep-outline';

  return (
    <>
      {needsReadingAfterSession(roomState, now) && (
        <Banner
          tone="primary"
          icon="thermometer-plus"
          title={t('roomDetail.inviteTitle')}
          message={t('roomDetail.inviteMessage')}
          action={{ label: t('roomDetail.inviteAction'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <Grid columnCount={2}>
        <Button
          variant="outlined"
          isCompact
          icon={isNarrow ? undefined : 'plus'}
          label={t('reading.add')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          variant="outlined"
          isCompact
          icon={isNarrow ? undefined : snoozeIcon}
          label={t(isSnoozed ? 'roomDetail.cancelSnooze' : 'roomDetail.snooze')}
          onPress={() => runTask(() => (isSnoozed ? cancelSnooze(room.id) : snoozeRoom(room.id)))}
        />
      </Grid>
      {isSheetOpen && <AddReadingSheet room={room} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
