import type { ActionContext } from './appState';
import { loadLinkedSensors } from './refreshSources';
import { commitChange, reloadState } from './reloadState';
import { selectRoom } from './selectors';
import type { Climate } from '../domain/psychrometrics';
import type { Reading } from '../domain/reading';
import type { AssessedRoom } from '../domain/recommendations/assessment';
import type { RoomInput } from '../domain/room';
import type { Timestamp } from '../domain/time';
import { addManualSnapshot, clearManualSnapshot } from '../services/outdoor';
import { addReadings, removeManualReading } from '../services/readings';
import { addRoom, editRoom, removeRoom } from '../services/rooms';

export interface RoomActions {
  /** Evaluates the stored data, and resolves with null for a deleted room. */
  reloadRoom(roomId: string): Promise<AssessedRoom | null>;
  addRoom(input: RoomInput): Promise<void>;
  editRoom(roomId: string, changes: Partial<RoomInput>): Promise<void>;
  removeRoom(roomId: string): Promise<void>;
  addManualReading(roomId: string, climate: Climate, takenAt: Timestamp): Promise<void>;
  removeManualReading(reading: Reading): Promise<void>;
  addManualSnapshot(climate: Climate): Promise<void>;
  clearManualSnapshot(): Promise<void>;
}

export function createRoomActions(context: ActionContext): RoomActions {
  const { store, dependencies } = context;
  return {
    reloadRoom: async (roomId) => {
      await reloadState(context);
      return selectRoom(store.getState(), roomId);
    },
    addRoom: async (input) => {
      await commitChange(context, addRoom(dependencies, input));
      await loadLinkedSensors(context);
    },
    editRoom: async (roomId, changes) => {
      await commitChange(context, editRoom(dependencies, roomId, changes));
      await loadLinkedSensors(context);
    },
    removeRoom: (roomId) => commitChange(context, removeRoom(dependencies, roomId)),
    addManualReading: (roomId, { tempC, rh }, takenAt) =>
      commitChange(
        context,
        addReadings(dependencies, [{ roomId, tempC, rh, takenAt, source: 'manual' }]),
      ),
    removeManualReading: (reading) =>
      commitChange(context, removeManualReading(dependencies, reading)),
    addManualSnapshot: (climate) => commitChange(context, addManualSnapshot(dependencies, climate)),
    clearManualSnapshot: () => commitChange(context, clearManualSnapshot(dependencies)),
  };
}
