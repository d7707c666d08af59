import { assessRooms } from './assessment';
import { isInQuietHours, selectNotifications, selectSuggestions } from './notificationPolicy';
import type { Recommendation } from './recommendation';
import {
  buildHomeState,
  buildReading,
  buildRecommendation,
  buildRoom,
  buildRoomState,
  buildSnapshot,
  NOW,
  parseLocalTime,
} from '../../../test/builders';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { HOUR_MS, MINUTE_MS } from '../time';

type RoomFields = Partial<Recommendation> & { rh: number; targetRhMax?: number };

/** Every room is at 21 °C. Returns indexes into `roomFields`, in order of notification. */
function listNotifiedIndexes(
  roomFields: RoomFields[],
  overrides: Partial<Settings> = {},
  outdoor = buildSnapshot(),
) {
  const settings = { ...DEFAULT_SETTINGS, notifDay: '2027-01-11', ...overrides };
  const rooms = roomFields.map(({ rh, targetRhMax = 60, ...fields }, index) =>
    buildRoomState({
      room: buildRoom({ id: String(index), targetRhMax }),
      latestReading: buildReading({ rh }),
      recommendation: buildRecommendation(fields),
    }),
  );
  const assessedRooms = assessRooms(buildHomeState({ rooms, latestSnapshots: [outdoor] }), NOW);
  const suggestedRooms = selectSuggestions(assessedRooms, settings, NOW);
  return selectNotifications(suggestedRooms, settings, NOW).map(({ room }) => Number(room.id));
}

describe('isInQuietHours', () => {
  const times = ['00:00', '06:59', '07:00', '21:59', '22:00'];

  it.each([
    ['22:00', '07:00', ['00:00', '06:59', '22:00']],
    ['07:00', '22:00', ['07:00', '21:59']],
    ['22:00', '00:00', ['22:00']],
    ['07:00', '07:00', []],
  ])('from %s to %s includes %j', (quietStart, quietEnd, expected) => {
    const settings = { ...DEFAULT_SETTINGS, quietStart, quietEnd };
    expect(
      times.filter((time) => isInQuietHours(settings, parseLocalTime(`2027-01-11T${time}`))),
    ).toEqual(expected);
  });
});

describe('high priority', () => {
  it('orders rooms by RH above targetRhMax', () => {
    const rooms = [{ rh: 75, targetRhMax: 74 }, { rh: 65 }, { rh: 70 }];
    expect(listNotifiedIndexes(rooms)).toEqual([2, 1, 0]);
  });

  it.each([
    [[0, 1], { notifSentToday: 2 }],
    [[0], { notifSentToday: 3 }],
    [[], { notifSentToday: 4 }],
    [[], { notifSentToday: 4, maxPerDay: 3 }],
    [[0, 1], { notifSentToday: 4, notifDay: '2027-01-10' }],
    [[], { quietStart: '10:00' }],
  ])('notifies %j of two rooms with %j', (expected, settings) => {
    expect(listNotifiedIndexes([{ rh: 70 }, { rh: 65 }], settings)).toEqual(expected);
  });

  it.each([
    [0, 'within cooldownMin', { lastNotifiedAt: NOW - 90 * MINUTE_MS + 1 }],
    [1, 'after cooldownMin', { lastNotifiedAt: NOW - 90 * MINUTE_MS }],
    [1, 'when suggested', { state: 'suggested' }],
    [0, 'when notified', { state: 'notified' }],
    [0, 'when snoozed', { state: 'snoozed' }],
    [0, 'when airing', { state: 'airing' }],
    [0, 'in cooldown', { state: 'cooldown' }],
  ] as const)('sends %d %s', (expected, _, fields) => {
    expect(listNotifiedIndexes([{ rh: 65, ...fields }])).toHaveLength(expected);
  });

  it('notifies despite a warning', () => {
    expect(listNotifiedIndexes([{ rh: 65 }], {}, buildSnapshot({ tempC: 30, rh: 20 }))).toEqual([
      0,
    ]);
  });
});

describe('normal priority', () => {
  it.each<[string, RoomFields[], number[]]>([
    ['the more humid room on a tie', [{ rh: 50 }, { rh: 55 }], [1]],
    ['the least recently notified room', [{ rh: 55, lastNotifiedAt: 1 }, { rh: 50 }], [1]],
    ['no room beside a high-priority room', [{ rh: 55 }, { rh: 65 }], [1]],
    ['no room with a warning', [{ rh: 39 }], []],
  ])('notifies %s', (_, rooms, expected) => {
    expect(listNotifiedIndexes(rooms)).toEqual(expected);
  });

  it.each([
    [0, 'under 6 h', NOW - 6 * HOUR_MS + 1],
    [1, '6 h', NOW - 6 * HOUR_MS],
  ])('sends %d when another room was notified %s ago', (expected, _, lastNotifiedAt) => {
    expect(listNotifiedIndexes([{ rh: 55 }, { rh: 20, lastNotifiedAt }])).toHaveLength(expected);
  });

  it.each([
    [1, 0, 1],
    [0, 1, 2],
    [1, 1, 3],
    [0, 2, 10],
  ])('sends %d after %d with maxPerDay %d', (expected, notifSentToday, maxPerDay) => {
    expect(listNotifiedIndexes([{ rh: 55 }], { notifSentToday, maxPerDay })).toHaveLength(expected);
  });

  it.each([
    [0, 0.99, 49.6],
    [1, 1.01, 49.5],
  ])('sends %d when outdoor air is %d g/m³ drier', (expected, _, outdoorRh) => {
    const outdoor = buildSnapshot({ tempC: 21, rh: outdoorRh });
    expect(listNotifiedIndexes([{ rh: 55 }], {}, outdoor)).toHaveLength(expected);
  });
});
