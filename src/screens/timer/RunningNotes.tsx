import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from './HintCard';
import { ShortSessionBanner } from './ShortSessionBanner';
import { CenteredMessage } from '../../components/CenteredMessage';
import type { Room } from '../../domain/room';
import {
  COMPLETION_THRESHOLD_MIN,
  getPlannedEnd,
  type VentilationSession,
} from '../../domain/sessions/ventilationSession';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';

interface RunningNotesProps {
  room: Room;
  session: VentilationSession;
}

export function RunningNotes({ room, session }: RunningNotesProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isAlertScheduled = useAppState((state) => state.timerAlertStatus === 'scheduled');
  return (
    <>
      <CenteredMessage
        title={t('timer.closeAt', { time: formatTime(getPlannedEnd(session)) })}
        message={t(isAlertScheduled ? 'timer.willAlert' : 'timer.keepsRunning')}
      />
      {session.plannedMin < COMPLETION_THRESHOLD_MIN && <ShortSessionBanner />}
      {room.heatingSeason ? (
        <HintCard icon="radiator" message={t('timer.heatingTip')} />
      ) : (
        <HintCard icon="swap-horizontal" message={t('timer.draughtTip')} />
      )}
    </>
  );
}
