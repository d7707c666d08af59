import { normalizeRoomName, type RoomType } from './room';

/** English and German. The first match wins: "Kids bathroom" is a bathroom. */
const NAME_PATTERNS: [RoomType, RegExp][] = [
  ['other', /waschk(ü|ue)che/],
  ['bathroom', /bath|shower|toilet|en.?suite|\bwc\b|bad\b|badezimmer|dusch/],
  ['kitchen', /kitchen|k(ü|ue)che/],
  ['kids', /\bkid|child|nursery|baby|playroom|\bkind|spielzimmer|jugendzimmer/],
  ['office', /office|study|b(ü|ue)ro|arbeitszimmer/],
  ['bedroom', /\bbed|guest|schlaf|g(ä|ae)stezimmer/],
  ['living', /living|lounge|sitting|family|dining|wohn|esszimmer|stube/],
];

export function guessRoomType(name: string): RoomType {
  const lowerCaseName = normalizeRoomName(name).toLowerCase();
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(lowerCaseName))?.[0] ?? 'other';
}
