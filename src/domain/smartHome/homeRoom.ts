import { getRoomNameKey, MAX_ROOM_NAME_LENGTH, normalizeRoomName, type Room } from '../room';
import type { SensorLink } from './smartHomeState';

/** A room of the smart home that has at least one indoor sensor. */
export interface HomeRoom {
  id: string;
  /** Valid as a room name, but not unique. */
  name: string;
  sensorLinks: SensorLink[];
}

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export function listHomeRooms(sensorLinks: SensorLink[]): HomeRoom[] {
  const homeRooms = new Map<string, HomeRoom>();
  for (const link of sensorLinks) {
    const { homeRoomId: id, homeRoomName, isOutdoor } = link;
    const name = truncateName(normalizeRoomName(homeRoomName ?? ''), MAX_ROOM_NAME_LENGTH);
    if (isOutdoor || id === null || name === '') continue;
    const homeRoom = homeRooms.get(id) ?? { id, name, sensorLinks: [] };
    homeRoom.sensorLinks.push(link);
    homeRooms.set(id, homeRoom);
  }
  return [...homeRooms.values()];
}

/** Returns the home room that `room` was created from, otherwise the one with its name. */
export function findHomeRoom(room: Room, homeRooms: HomeRoom[]): HomeRoom | null {
  return (
    homeRooms.find(({ id }) => id === room.homeRoomId) ??
    homeRooms.find(({ name }) => isNameTaken(name, [room])) ??
    null
  );
}

export function isNameTaken(name: string, rooms: Room[]): boolean {
  const nameKey = getRoomNameKey(name);
  return rooms.some((room) => getRoomNameKey(room.name) === nameKey);
}

/** Appends the lowest number from 2 that makes `name` unique among `rooms`. */
export function createUniqueName(name: string, rooms: Room[]): string {
  let uniqueName = name;
  for (let index = 2; isNameTaken(uniqueName, rooms); index += 1) {
    const suffix = ` ${index}`;
    uniqueName = truncateName(name, MAX_ROOM_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}

function truncateName(name: string, maxLength: number): string {
  return name.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}
