import {
  getRemainingMs,
  isAwaitingConfirmation,
  type VentilationSession,
} from '../../domain/sessions/ventilationSession';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { formatCountdown } from '../../i18n/timeFormatter';
import { useClockValue } from '../../store/useClockValue';

interface Countdown {
  remainingText: string;
  creditedText: string;
  remainingFraction: number;
}

/** Renders its component every second, so only a component that shows the time may call it. */
export function useCountdown(session: VentilationSession): Countdown {
  const plannedSeconds = (session.plannedMin * MINUTE_MS) / SECOND_MS;
  const remainingSeconds = useClockValue((now) =>
    Math.ceil(getRemainingMs(session, now) / SECOND_MS),
  );
  return {
    remainingText: formatCountdown(remainingSeconds),
    creditedText: formatCountdown(plannedSeconds - remainingSeconds),
    remainingFraction: remainingSeconds / plannedSeconds,
  };
}

export function useIsAwaitingConfirmation(session: VentilationSession): boolean {
  return useClockValue((now) => isAwaitingConfirmation(session, now));
}
