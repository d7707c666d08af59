/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ə: 'a',
};

/** Folds case, accents and punctuation: `Düsseldorf`, `DUSSELDORF` and `Duesseldorf` are equal. */
export function getCityKey(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[-,/\s]+/g, ' ')
    .replace(/[^a-z ]/g, (character) => LETTER_REPLACEMENTS[character] ?? '')
    .replace(/([aou])e/g, '$1')
    .replace(/\b(saint|sankt) /g, 'st ')
    .trim();
}
