import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown, useIsAwaitingConfirmation } from './useCountdown';
import { Chip } from '../../components/Chip';
import type { VentilationSession } from '../../domain/sessions/ventilationSession';

interface SessionChipProps {
  session: VentilationSession;
}

export function SessionChip({ session }: SessionChipProps): ReactNode {
  const { t } = useTranslation();
  const { remainingText } = useCountdown(session);
  const isEnded = useIsAwaitingConfirmation(session);
  return (
    <Chip
      variant="tinted"
      icon={isEnded ? 'check' : 'timer-outline'}
      label={isEnded ? t('timer.confirm') : remainingText}
    />
  );
}
