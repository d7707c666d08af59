import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompletionToast } from './useCompletionToast';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { useConfirmation } from '../../components/useConfirmation';
import {
  meetsCompletionThreshold,
  PLANNED_MIN_RANGE,
  SESSION_EXTENSION_MIN,
  type VentilationSession,
} from '../../domain/sessions/ventilationSession';
import { getShortSessionMessage } from '../../i18n/sessionText';
import { formatMinutes } from '../../i18n/timeFormatter';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

interface TimerButtonsProps {
  session: VentilationSession;
  isEnded: boolean;
}

export function TimerButtons({ session, isEnded }: TimerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { completeSession, discardSession, extendSession, stopSession, getNow } = useActions();
  const { confirmAction } = useConfirmation();
  const { isRunning, runTask } = useTask();
  const showCompletionToast = useCompletionToast();
  const { roomId } = session;

  function handleComplete(): void {
    void runTask(() => completeSession(roomId).then(showCompletionToast));
  }

  function handleDone(): void {
    if (meetsCompletionThreshold(session, getNow())) return handleComplete();
    confirmAction({
      title: t('timer.tooShortTitle'),
      message: getShortSessionMessage(t),
      confirmLabel: t('timer.endAnyway'),
      cancelLabel: t('timer.keepAiring'),
      onConfirm: handleComplete,
    });
  }

  if (isEnded) {
    return (
      <>
        <Button
          icon="check"
          label={t('timer.complete')}
          isBusy={isRunning}
          onPress={handleComplete}
        />
        <Button
          variant="muted"
          label={t('timer.discard')}
          onPress={() => runTask(() => discardSession(roomId))}
        />
      </>
    );
  }
  return (
    <>
      <Grid columnCount={2}>
        <Button
          variant="outlined"
          label={t('timer.extend', { duration: formatMinutes(SESSION_EXTENSION_MIN) })}
          isDisabled={session.plannedMin >= PLANNED_MIN_RANGE.max}
          onPress={() => runTask(() => extendSession(roomId))}
        />
        <Button
          variant="outlined"
          label={t('timer.stop')}
          onPress={() => runTask(() => stopSession(roomId))}
        />
      </Grid>
      {/* The key cancels a press that is in progress when Discard replaces this button. */}
      <Button key="done" label={t('common.done')} onPress={handleDone} />
    </>
  );
}
