import { guessRoomType } from '../guessRoomType';
import {
  createUniqueName,
  findHomeRoom,
  isNameTaken,
  listHomeRooms,
  type HomeRoom,
} from './homeRoom';
import { DEFAULT_ROOM_INPUT, type Room } from '../room';
import {
  clearUnlistedSensors,
  EMPTY_SENSOR_PAIR,
  findUnambiguousPair,
  findWeatherPair,
  isPairComplete,
} from './sensorPair';
import type { SensorLink, SensorPair, SmartHomeConfig, SyncSummary } from './smartHomeState';
import type { Timestamp } from '../time';

export interface SyncInput extends Pick<
  SmartHomeConfig,
  'outdoorSensors' | 'isOutdoorUserSelected'
> {
  rooms: Room[];
  seenHomeRoomIds: string[];
  storedLinks: SensorLink[];
  listedLinks: SensorLink[];
}

interface SyncPlan {
  /** In an order that keeps the room names unique after each update. */
  updatedRooms: Room[];
  addedRooms: Room[];
  newHomeRoomIds: string[];
  outdoorSensors: SensorPair;
  summary: SyncSummary;
}

const SYNCED_FIELDS = ['name', 'type', 'homeRoomId', 'tempSensorId', 'humSensorId'] as const;

export function planSync(input: SyncInput, now: Timestamp, createId: () => string): SyncPlan {
  const { storedLinks, listedLinks, seenHomeRoomIds } = input;
  const homeRooms = listHomeRooms(listedLinks);
  const newHomeRooms = homeRooms.filter(({ id }) => !seenHomeRoomIds.includes(id));
  const rooms = syncStoredRooms(input, homeRooms);
  const updatedRooms = rooms.filter((room, index) =>
    SYNCED_FIELDS.some((field) => room[field] !== input.rooms[index]?.[field]),
  );

  const unsyncedRooms = rooms.filter((room) => !homeRooms.some(({ id }) => id === room.homeRoomId));
  const addedRooms: Room[] = [];
  for (const homeRoom of newHomeRooms) {
    if (rooms.some(({ homeRoomId }) => homeRoomId === homeRoom.id)) continue;
    // The user's own room of that name offers the sensors through `findLinkSuggestion` instead.
    if (isNameTaken(homeRoom.name, unsyncedRooms)) continue;
    addedRooms.push({
      ...DEFAULT_ROOM_INPUT,
      ...findUnambiguousPair(homeRoom.sensorLinks),
      id: createId(),
      name: createUniqueName(homeRoom.name, [...rooms, ...addedRooms]),
      type: guessRoomType(homeRoom.name),
      homeRoomId: homeRoom.id,
      userEdited: false,
      createdAt: now,
    });
  }

  return {
    updatedRooms,
    addedRooms,
    newHomeRoomIds: newHomeRooms.map(({ id }) => id),
    outdoorSensors: selectOutdoorSensors(input),
    summary: {
      homeRoomNames: homeRooms.map(({ name }) => name),
      sensorCount: getAccessoryIds(listedLinks).size,
      addedRoomCount: addedRooms.length,
      addedSensorCount: countAccessoriesExcept(listedLinks, storedLinks),
      removedSensorCount: countAccessoriesExcept(storedLinks, listedLinks),
    },
  };
}

/** Each room is compared with the synced state of the rooms before it, so names stay unique. */
function syncStoredRooms({ rooms, listedLinks }: SyncInput, homeRooms: HomeRoom[]): Room[] {
  const syncedRooms = [...rooms];
  for (const [index, room] of rooms.entries()) {
    const otherRooms = syncedRooms.filter(({ id }) => id !== room.id);
    syncedRooms[index] = {
      ...room,
      ...clearUnlistedSensors(room, listedLinks),
      ...(room.userEdited ? {} : getHomeRoomChanges(room, homeRooms, otherRooms)),
    };
  }
  return syncedRooms;
}

/** An unedited room follows the name and the sensors of its home room. */
function getHomeRoomChanges(room: Room, homeRooms: HomeRoom[], otherRooms: Room[]): Partial<Room> {
  const homeRoom = findHomeRoom(room, homeRooms);
  if (!homeRoom || otherRooms.some(({ homeRoomId }) => homeRoomId === homeRoom.id)) {
    return EMPTY_SENSOR_PAIR;
  }
  const { id, name, sensorLinks } = homeRoom;
  const retainedSensors = clearUnlistedSensors(room, sensorLinks);
  const isRenamed = name !== room.name && !isNameTaken(name, otherRooms);
  return {
    homeRoomId: id,
    ...retainedSensors,
    // A complete pair stays linked when a further sensor makes the home room ambiguous.
    ...(isPairComplete(retainedSensors) ? {} : findUnambiguousPair(sensorLinks)),
    ...(isRenamed ? { name, type: guessRoomType(name) } : {}),
  };
}

function selectOutdoorSensors({
  outdoorSensors,
  isOutdoorUserSelected,
  listedLinks,
}: SyncInput): SensorPair {
  const retainedSensors = clearUnlistedSensors(outdoorSensors, listedLinks);
  if (isOutdoorUserSelected || isPairComplete(retainedSensors)) return retainedSensors;
  return findWeatherPair(listedLinks) ?? retainedSensors;
}

function getAccessoryIds(sensorLinks: SensorLink[]): Set<string> {
  return new Set(sensorLinks.map(({ accessoryId }) => accessoryId));
}

function countAccessoriesExcept(sensorLinks: SensorLink[], excludedLinks: SensorLink[]): number {
  const excludedIds = getAccessoryIds(excludedLinks);
  return [...getAccessoryIds(sensorLinks)].filter((id) => !excludedIds.has(id)).length;
}
