import { findLinkSuggestion, listLinkedAccessoryIds } from './smartHomeState';
import { buildRoom } from '../../../test/builders';
import { buildLinkPair } from '../../../test/smartHomeBuilders';

describe('findLinkSuggestion', () => {
  it('returns the pair of the home room whose name differs only by case', () => {
    const links = buildLinkPair(1, { homeRoomName: 'KÜCHE' });
    expect(findLinkSuggestion(buildRoom({ name: 'Küche' }), links)).toEqual({
      kind: 'link',
      sensors: { tempSensorId: 't1', humSensorId: 'h1' },
    });
  });

  it('returns the pair of a renamed room by its homeRoomId', () => {
    const room = buildRoom({ name: 'Guest room', homeRoomId: 'home-bedroom' });
    expect(findLinkSuggestion(room, buildLinkPair(1))).toMatchObject({ kind: 'link' });
  });

  it('returns pick when the home room has two pairs', () => {
    const links = [...buildLinkPair(1), ...buildLinkPair(2)];
    expect(findLinkSuggestion(buildRoom(), links)).toEqual({ kind: 'pick' });
  });

  it('returns null for a room with a linked sensor', () => {
    expect(findLinkSuggestion(buildRoom({ tempSensorId: 't1' }), buildLinkPair(1))).toBeNull();
  });

  it('returns null when no home room matches', () => {
    expect(findLinkSuggestion(buildRoom({ name: 'Office' }), buildLinkPair(1))).toBeNull();
  });
});

describe('listLinkedAccessoryIds', () => {
  it('returns the room and outdoor ids, unique and sorted', () => {
    const rooms = [
      buildRoom({ tempSensorId: 'c', humSensorId: 'b' }),
      buildRoom({ tempSensorId: 'c' }),
    ];
    expect(listLinkedAccessoryIds(rooms, { tempSensorId: 'a', humSensorId: 'a' })).toEqual([
      'a',
      'b',
      'c',
    ]);
  });
});
