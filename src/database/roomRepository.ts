import { createNamedParameters, type Connection, type StoredRow } from './connection';
import { getRoomNameKey, type Room } from '../domain/room';

type RoomRow = StoredRow<Room> & { nameKey: string };

export async function listRooms(connection: Connection): Promise<Room[]> {
  const rows = await connection.getAllAsync<RoomRow>(
    'SELECT * FROM rooms ORDER BY createdAt, rowid',
    [],
  );
  return rows.map(parseRoomRow);
}

export async function getRoom(connection: Connection, roomId: string): Promise<Room> {
  const row = await connection.getFirstAsync<RoomRow>('SELECT * FROM rooms WHERE id = ?', [roomId]);
  if (!row) throw new Error(`roomId must identify a stored room, got ${roomId}`);
  return parseRoomRow(row);
}

export async function insertRoom(connection: Connection, room: Room): Promise<void> {
  await connection.runAsync(
    `INSERT INTO rooms (
       id, name, nameKey, type, targetRhMin, targetRhMax, heatingSeason, defaultSessionMin,
       wallType, floorAreaM2, tempSensorId, humSensorId, homeRoomId, userEdited, createdAt
     ) VALUES (
       $id, $name, $nameKey, $type, $targetRhMin, $targetRhMax, $heatingSeason, $defaultSessionMin,
       $wallType, $floorAreaM2, $tempSensorId, $humSensorId, $homeRoomId, $userEdited, $createdAt
     )`,
    createNamedParameters({ ...room, nameKey: getRoomNameKey(room.name) }),
  );
}

export async function updateRoom(
  connection: Connection,
  { createdAt, ...room }: Room,
): Promise<void> {
  await connection.runAsync(
    `UPDATE rooms SET
       name = $name, nameKey = $nameKey, type = $type,
       targetRhMin = $targetRhMin, targetRhMax = $targetRhMax,
       heatingSeason = $heatingSeason, defaultSessionMin = $defaultSessionMin,
       wallType = $wallType, floorAreaM2 = $floorAreaM2,
       tempSensorId = $tempSensorId, humSensorId = $humSensorId,
       homeRoomId = $homeRoomId, userEdited = $userEdited
     WHERE id = $id`,
    createNamedParameters({ ...room, nameKey: getRoomNameKey(room.name) }),
  );
}

/** Cascades to the room's readings, sessions and recommendation. */
export async function deleteRoom(connection: Connection, roomId: string): Promise<void> {
  await connection.runAsync('DELETE FROM rooms WHERE id = ?', [roomId]);
}

function parseRoomRow({ nameKey, ...row }: RoomRow): Room {
  return { ...row, heatingSeason: row.heatingSeason === 1, userEdited: row.userEdited === 1 };
}
