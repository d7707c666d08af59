import type { NumberRange } from './numbers';
import type { Timestamp } from './time';

export const ROOM_TYPES = [
  'living',
  'bedroom',
  'kids',
  'office',
  'kitchen',
  'bathroom',
  'other',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const WALL_TYPES = ['uninsulated', 'unknown', 'renovated', 'new'] as const;
export type WallType = (typeof WALL_TYPES)[number];

/** The fields of a room that the user edits. */
export interface RoomInput {
  name: string;
  type: RoomType;
  targetRhMin: number;
  targetRhMax: number;
  heatingSeason: boolean;
  defaultSessionMin: number;
  wallType: WallType;
  /** null selects the default of the room type. */
  floorAreaM2: number | null;
  tempSensorId: string | null;
  humSensorId: string | null;
}

export interface Room extends RoomInput {
  id: string;
  homeRoomId: string | null;
  userEdited: boolean;
  createdAt: Timestamp;
}

export const MAX_ROOM_NAME_LENGTH = 40;
export const TARGET_RH_RANGE: NumberRange = { min: 20, max: 80 };
export const DEFAULT_SESSION_MIN_RANGE: NumberRange = { min: 1, max: 60 };
export const FLOOR_AREA_RANGE_M2: NumberRange = { min: 1, max: 500 };

export const DEFAULT_ROOM_INPUT: RoomInput = {
  name: '',
  type: 'living',
  targetRhMin: 40,
  targetRhMax: 60,
  heatingSeason: false,
  defaultSessionMin: 10,
  wallType: 'unknown',
  floorAreaM2: null,
  tempSensorId: null,
  humSensorId: null,
};

export const DEFAULT_FLOOR_AREA_M2: Record<RoomType, number> = {
  living: 24,
  bedroom: 14,
  kids: 12,
  office: 12,
  kitchen: 10,
  bathroom: 6,
  other: 12,
};

/** Composes accents, trims, and collapses repeated whitespace. */
export function normalizeRoomName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Names are equal when their keys are. Upper case also folds `ß` into `SS`. */
export function getRoomNameKey(name: string): string {
  return normalizeRoomName(name).toLowerCase().toUpperCase();
}

export function hasLinkedSensor(room: RoomInput): boolean {
  return room.tempSensorId !== null || room.humSensorId !== null;
}

export function getTargetRhRange({ targetRhMin, targetRhMax }: RoomInput): NumberRange {
  return { min: targetRhMin, max: targetRhMax };
}

export function isAboveTargetRh(room: RoomInput, rh: number): boolean {
  return rh > room.targetRhMax;
}
