import { useEffect, useEffectEvent } from 'react';

import { useStackNavigation } from './routes';
import type { NotificationResponse } from '../domain/notification';
import { isAwaitingConfirmation } from '../domain/sessions/ventilationSession';
import { useActions, useAppState } from '../store/StoreProvider';
import { useErrorHandler } from '../store/useErrorHandler';

/** Opens the screen that a notification response, or an unconfirmed session at launch, asks for. */
export function useExternalNavigation(): void {
  const navigation = useStackNavigation();
  const handleError = useErrorHandler();
  const { getNow, reloadRoom, snoozeRoom, startSession, subscribeToResponses } = useActions();
  const rooms = useAppState((state) => state.rooms);

  /** Pushes, because `navigate` would reuse another room's screen together with its state. */
  function openScreen(name: 'RoomDetail' | 'Timer', roomId: string): void {
    const { name: topName, params = {} } = navigation.getState().routes.at(-1) ?? {};
    const isOpen = topName === name && 'roomId' in params && params.roomId === roomId;
    if (!isOpen) navigation.push(name, { roomId });
  }

  const openUnconfirmedSession = useEffectEvent(() => {
    const unconfirmedRoom = rooms.find(
      ({ runningSession }) => runningSession && isAwaitingConfirmation(runningSession, getNow()),
    );
    if (unconfirmedRoom) openScreen('Timer', unconfirmedRoom.room.id);
  });

  async function followResponse({ kind, roomId, action }: NotificationResponse): Promise<void> {
    // `rooms` lacks what the background task stored while the app was suspended.
    const assessedRoom = await reloadRoom(roomId);
    if (!assessedRoom) return;
    if (action === 'start') await startSession(roomId);
    if (action === 'snooze') await snoozeRoom(roomId);
    const opensTimer = action === 'start' || (kind === 'timer' && assessedRoom.runningSession);
    openScreen(opensTimer ? 'Timer' : 'RoomDetail', roomId);
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    followResponse(response).catch(handleError);
  });

  useEffect(() => {
    openUnconfirmedSession();
    return subscribeToResponses(handleResponse);
  }, [subscribeToResponses]);
}
