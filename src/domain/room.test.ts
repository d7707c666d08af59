import { getRoomNameKey, normalizeRoomName } from './room';

describe('normalizeRoomName', () => {
  it('trims, collapses whitespace and composes accents', () => {
    expect(normalizeRoomName('  Große \t Ku\u0308che ')).toBe('Große Küche');
  });
});

describe('getRoomNameKey', () => {
  it.each([
    ['Bedroom', ' bedroom ', true],
    ['Küche', 'KÜCHE', true],
    ['Küche', 'Ku\u0308che', true],
    ['Großes Bad', 'GROSSES BAD', true],
    ['Großes Bad', 'GROẞES BAD', true],
    ['Кухня', 'КУХНЯ', true],
    ['Küche', 'Kuche', false],
  ])('compares %j and %j as equal: %s', (name, otherName, expected) => {
    expect(getRoomNameKey(name) === getRoomNameKey(otherName)).toBe(expected);
  });
});
