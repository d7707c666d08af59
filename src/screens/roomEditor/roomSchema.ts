import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import {
  getRoomNameKey,
  MAX_ROOM_NAME_LENGTH,
  normalizeRoomName,
  ROOM_TYPES,
  WALL_TYPES,
  type RoomInput,
} from '../../domain/room';

export function createRoomSchema(otherRoomNames: string[], t: TFunction): z.ZodType<RoomInput> {
  const usedNameKeys = new Set(otherRoomNames.map(getRoomNameKey));
  const nameSchema = z
    .string()
    .transform(normalizeRoomName)
    .refine((name) => name !== '', t('editor.nameMissing'))
    // Counted in code points, as SQLite does, so that an emoji is one character.
    .refine(
      (name) => [...name].length <= MAX_ROOM_NAME_LENGTH,
      t('editor.nameTooLong', { max: MAX_ROOM_NAME_LENGTH }),
    )
    .refine((name) => !usedNameKeys.has(getRoomNameKey(name)), t('editor.nameTaken'));
  return z
    .object({
      name: nameSchema,
      type: z.enum(ROOM_TYPES),
      targetRhMin: z.number(),
      targetRhMax: z.number(),
      heatingSeason: z.boolean(),
      defaultSessionMin: z.number(),
      wallType: z.enum(WALL_TYPES),
      floorAreaM2: z.nullable(z.number()),
      tempSensorId: z.nullable(z.string()),
      humSensorId: z.nullable(z.string()),
    })
    .refine((room) => room.targetRhMin < room.targetRhMax, {
      path: ['targetRhMax'],
      message: t('editor.targetOrder'),
    });
}
