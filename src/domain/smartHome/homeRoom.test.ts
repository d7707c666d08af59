import { createUniqueName, listHomeRooms } from './homeRoom';
import { buildRoom } from '../../../test/builders';
import { buildLinkPair } from '../../../test/smartHomeBuilders';

describe('listHomeRooms', () => {
  it('groups links by homeRoomId', () => {
    const sensorLinks = buildLinkPair(1);
    expect(listHomeRooms(sensorLinks)).toEqual([
      { id: 'home-bedroom', name: 'Bedroom', sensorLinks },
    ]);
  });

  it.each([{ isOutdoor: true }, { homeRoomId: null }, { homeRoomName: ' ' }])(
    'skips links with %j',
    (overrides) => {
      expect(listHomeRooms(buildLinkPair(1, overrides))).toEqual([]);
    },
  );

  it.each([
    ['  Guest   room ', 'Guest room'],
    ['a'.repeat(41), 'a'.repeat(40)],
    [`${'a'.repeat(39)} b`, 'a'.repeat(39)],
    [`${'a'.repeat(39)}🛏`, 'a'.repeat(39)],
  ])('converts the name "%s" to "%s"', (homeRoomName, expectedName) => {
    expect(listHomeRooms(buildLinkPair(1, { homeRoomName }))).toMatchObject([
      { name: expectedName },
    ]);
  });
});

describe('createUniqueName', () => {
  it.each([
    ['Küche', ['Bad'], 'Küche'],
    ['KÜCHE', ['Küche'], 'KÜCHE 2'],
    ['Bad', ['Bad', 'bad 2'], 'Bad 3'],
    ['a'.repeat(40), ['a'.repeat(40)], `${'a'.repeat(38)} 2`],
  ])('converts "%s" among %j to "%s"', (name, takenNames, expectedName) => {
    const rooms = takenNames.map((takenName) => buildRoom({ name: takenName }));
    expect(createUniqueName(name, rooms)).toBe(expectedName);
  });
});
