import { guessRoomType } from './guessRoomType';

describe('guessRoomType', () => {
  it.each([
    ['Living room', 'living'],
    ['Wohnzimmer', 'living'],
    ['Master Bedroom', 'bedroom'],
    ['Schlafzimmer', 'bedroom'],
    ['Gästezimmer', 'bedroom'],
    ['Kids bedroom', 'kids'],
    ['Kinderzimmer', 'kids'],
    ['Home office', 'office'],
    ['Buero', 'office'],
    ['Kitchen', 'kitchen'],
    ['KÜCHE', 'kitchen'],
    ['Wohnku\u0308che', 'kitchen'],
    ['Kids bathroom', 'bathroom'],
    ['Bad', 'bathroom'],
    ['Gäste-WC', 'bathroom'],
    ['Waschküche', 'other'],
    ['Hallway', 'other'],
  ])('maps "%s" to %s', (name, expectedType) => {
    expect(guessRoomType(name)).toBe(expectedType);
  });
});
