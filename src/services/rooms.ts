import type { Dependencies } from './dependencies';
import { cancelNotification } from './notifications';
import { cancelTimerAlert } from './timerAlerts';
import { deleteRoom, getRoom, insertRoom, updateRoom } from '../database/roomRepository';
import { getNotificationId } from '../domain/notification';
import type { Room, RoomInput } from '../domain/room';

export async function addRoom(
  { database, clock, createId }: Dependencies,
  input: RoomInput,
): Promise<Room> {
  const room: Room = {
    ...input,
    id: createId(),
    homeRoomId: null,
    userEdited: true,
    createdAt: clock.getNow(),
  };
  await database.runTransaction((connection) => insertRoom(connection, room));
  return room;
}

/** Sets `userEdited`, which stops smart-home sync from changing the room. */
export function editRoom(
  { database }: Dependencies,
  roomId: string,
  changes: Partial<RoomInput>,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const room = await getRoom(connection, roomId);
    await updateRoom(connection, { ...room, ...changes, userEdited: true });
  });
}

export async function removeRoom(dependencies: Dependencies, roomId: string): Promise<void> {
  await dependencies.database.runTransaction((connection) => deleteRoom(connection, roomId));
  await Promise.all([
    cancelTimerAlert(dependencies, roomId),
    cancelNotification(dependencies, getNotificationId('recommendation', roomId)),
  ]);
}
