import type { TFunction } from 'i18next';

import { joinCaptionParts, type Formatter } from './formatter';
import { isReadingStale, type Reading } from '../domain/reading';
import { isAboveTargetRh, type Room } from '../domain/room';
import type { Timestamp } from '../domain/time';

/** States the source and the age of a room's latest reading. */
export function getReadingCaption(
  reading: Reading | null,
  now: Timestamp,
  t: TFunction,
  { formatAge }: Formatter,
): string {
  if (!reading) return t('rooms.noReading');
  const age = formatAge(reading.takenAt, now);
  if (isReadingStale(reading.takenAt, now)) return t('rooms.lastReading', { age });
  return joinCaptionParts(t(`reading.source.${reading.source}`), age);
}

/** Adds a decimal where rounding would show a value above the target as the target itself. */
export function formatRoomRh(room: Room, rh: number, { formatNumber }: Formatter): string {
  const needsDecimal = isAboveTargetRh(room, rh) && !isAboveTargetRh(room, Math.round(rh));
  return formatNumber(rh, needsDecimal ? 1 : 0);
}
