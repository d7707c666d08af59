import { findHomeRoom, listHomeRooms } from './homeRoom';
import { hasLinkedSensor, type Room } from '../room';
import type { AccessFailure, Accessory } from './sensor';
import { EMPTY_SENSOR_PAIR, findUnambiguousPair, listPairAccessoryIds } from './sensorPair';
import type { Timestamp } from '../time';

/** One characteristic of an accessory in the last listing, with its last plausible value. */
export interface SensorLink extends Omit<Accessory, 'currentValue'> {
  lastValue: number | null;
  lastAt: Timestamp | null;
}

/** Accessory ids. Both are equal for an accessory with both characteristics. */
export interface SensorPair {
  tempSensorId: string | null;
  humSensorId: string | null;
}

export interface SmartHomeState {
  isConnected: boolean;
  syncedAt: Timestamp | null;
  outdoorSensors: SensorPair;
  sensorLinks: SensorLink[];
}

export interface SmartHomeConfig extends Omit<SmartHomeState, 'sensorLinks'> {
  /** New after each disconnect, so that the response to an earlier request is discarded. */
  connectionId: string;
  /** Stops sync from linking a weather accessory, also when the user selected no sensor. */
  isOutdoorUserSelected: boolean;
}

/** Sensors are counted by accessory, not by characteristic. */
export interface SyncSummary {
  homeRoomNames: string[];
  sensorCount: number;
  addedRoomCount: number;
  addedSensorCount: number;
  removedSensorCount: number;
}

export interface SyncFailure {
  status: AccessFailure;
}

export type SyncResult = { status: 'synced'; summary: SyncSummary } | SyncFailure;

type LinkSuggestion = { kind: 'link'; sensors: SensorPair } | { kind: 'pick' };

export const DISCONNECTED_STATE: SmartHomeState = {
  isConnected: false,
  syncedAt: null,
  outdoorSensors: EMPTY_SENSOR_PAIR,
  sensorLinks: [],
};

/** Returns null for a room that has a linked sensor, or no matching home room. */
export function findLinkSuggestion(room: Room, sensorLinks: SensorLink[]): LinkSuggestion | null {
  if (hasLinkedSensor(room)) return null;
  const homeRoom = findHomeRoom(room, listHomeRooms(sensorLinks));
  if (!homeRoom) return null;
  const sensors = findUnambiguousPair(homeRoom.sensorLinks);
  return sensors ? { kind: 'link', sensors } : { kind: 'pick' };
}

/** The ids are unique and sorted, so that equal sets give equal arrays. */
export function listLinkedAccessoryIds(rooms: Room[], outdoorSensors: SensorPair): string[] {
  return [...new Set([...rooms, outdoorSensors].flatMap(listPairAccessoryIds))].sort();
}
