import type { ReactNode } from 'react';

import { ConfirmationPrompt } from './ConfirmationPrompt';
import { CountdownRing } from './CountdownRing';
import { RunningNotes } from './RunningNotes';
import { TimerAlertBanner } from './TimerAlertBanner';
import { TimerButtons } from './TimerButtons';
import { useIsAwaitingConfirmation } from './useCountdown';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StackHeader } from '../../components/StackHeader';
import { useToastDismissal } from '../../components/useToastDismissal';
import type { Room } from '../../domain/room';
import type { VentilationSession } from '../../domain/sessions/ventilationSession';
import type { ScreenProps } from '../../navigation/routes';
import { useRouteEntity } from '../../navigation/useRouteEntity';
import { selectRoom } from '../../store/selectors';
import { useAppState } from '../../store/StoreProvider';
import { useLayout } from '../../theme/useLayout';

interface TimerProps {
  room: Room;
  session: VentilationSession;
}

export function TimerScreen({ route }: ScreenProps<'Timer'>): ReactNode {
  const storedRoom = useAppState((state) => selectRoom(state, route.params.roomId));
  const roomState = useRouteEntity(storedRoom?.runningSession ? storedRoom : null);
  return (
    roomState?.runningSession && <Timer room={roomState.room} session={roomState.runningSession} />
  );
}

function Timer({ room, session }: TimerProps): ReactNode {
  const { isShort } = useLayout();
  const isEnded = useIsAwaitingConfirmation(session);
  useToastDismissal();
  return (
    <Screen>
      <StackHeader exitKind="minimize" title={room.name} />
      <ScreenContent isCentered>
        {!isEnded && <TimerAlertBanner />}
        <CountdownRing session={session} isEnded={isEnded} />
        {isEnded ? (
          <ConfirmationPrompt session={session} />
        ) : (
          <RunningNotes room={room} session={session} />
        )}
      </ScreenContent>
      <ScreenFooter isTransparent={!isShort}>
        <TimerButtons session={session} isEnded={isEnded} />
      </ScreenFooter>
    </Screen>
  );
}
