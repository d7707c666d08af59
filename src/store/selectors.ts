import type { AppState } from './appState';
import type { AssessedRoom } from '../domain/recommendations/assessment';
import { isPairComplete } from '../domain/smartHome/sensorPair';

export function selectRoom({ rooms }: AppState, roomId: string | undefined): AssessedRoom | null {
  return rooms.find(({ room }) => room.id === roomId) ?? null;
}

/** Whether the last refresh of a source of outdoor values failed. */
export function selectIsOffline({ weatherStatus, syncFailure, smartHome }: AppState): boolean {
  return (
    weatherStatus === 'failed' || (syncFailure !== null && isPairComplete(smartHome.outdoorSensors))
  );
}
