import { evaluateHome } from './evaluation';
import {
  buildHomeState,
  buildReading,
  buildRecommendation,
  buildRoomState,
  NOW,
} from '../../../test/builders';
import { DEFAULT_SETTINGS, type Settings } from '../settings';

/** One room at 21 °C for each value of `rhValues`. */
function buildHome(rhValues: number[], settings: Partial<Settings> = {}) {
  return buildHomeState({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    rooms: rhValues.map((rh) => buildRoomState({ latestReading: buildReading({ rh }) })),
  });
}

describe('evaluateHome', () => {
  it.each([
    [[65, 70], {}, ['notified', 'notified']],
    [[65, 70], { maxPerDay: 1 }, ['suggested', 'notified']],
    [[65, 55], { quietStart: '09:00' }, ['suggested', 'suggested']],
    [[65, 55], {}, ['notified', 'idle']],
    [[50, 55], {}, ['idle', 'notified']],
    [[39, 20], {}, ['idle', 'idle']],
  ])('maps rooms at RH %j with %j to %j', (rhValues, settings, expected) => {
    const { rooms } = evaluateHome(buildHome(rhValues, settings), true, NOW);
    expect(rooms.map(({ recommendation }) => recommendation.state)).toEqual(expected);
  });

  it.each([
    [3, '2027-01-11', true],
    [2, '2027-01-10', true],
    [1, '2027-01-11', false],
  ])(
    'counts %d for two rooms after 1 on %s, with canNotify %s',
    (expected, notifDay, canNotify) => {
      const home = buildHome([65, 70], { notifDay, notifSentToday: 1 });
      const { settings } = evaluateHome(home, canNotify, NOW);
      expect(settings).toMatchObject({ notifDay: '2027-01-11', notifSentToday: expected });
    },
  );

  it.each([
    [0, 55],
    [1, 20],
  ])('dismisses %d active notifications at RH %d', (expected, rh) => {
    const room = buildRoomState({
      latestReading: buildReading({ rh }),
      recommendation: buildRecommendation({ hasActiveNotification: true }),
    });
    const { dismissedRooms, rooms } = evaluateHome(buildHomeState({ rooms: [room] }), false, NOW);
    expect(dismissedRooms).toHaveLength(expected);
    expect(rooms[0]?.recommendation.hasActiveNotification).toBe(expected === 0);
  });
});
