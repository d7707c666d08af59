import { assessRoom, assessRooms, sortRoomsByUrgency } from './assessment';
import {
  buildHomeState,
  buildReading,
  buildRecommendation,
  buildRoom,
  buildRoomState,
  buildRunningSession,
  buildSnapshot,
  NOW,
} from '../../../test/builders';
import { MINUTE_MS } from '../time';

const CONTEXT = { outdoor: buildSnapshot(), daylightOnly: false, now: NOW };

describe('assessRoom', () => {
  it.each([
    [21, 65, 5, 80, { status: 'recommended', priority: 'high', warnings: [], suggestedMin: 10 }],
    [22, 50, 24, 80, { status: 'notRecommended', needsVentilation: false }],
    [21, 30, -5, 80, { status: 'recommended', priority: 'normal', warnings: ['lowHumidity'] }],
    [25, 55, 35, 25, { status: 'recommended', warnings: ['highOutdoorTemp'], suggestedMin: 15 }],
    [29, 40, 18, 80, { status: 'notRecommended', reason: { wouldCool: true } }],
    [21, 30, 30, 80, { status: 'notRecommended', warnings: [] }],
  ])('assesses %d/%d against %d/%d as %j', (tempC, rh, outdoorTempC, outdoorRh, expected) => {
    const roomState = buildRoomState({ latestReading: buildReading({ tempC, rh }) });
    const outdoor = buildSnapshot({ tempC: outdoorTempC, rh: outdoorRh });
    expect(assessRoom(roomState, { ...CONTEXT, outdoor })).toMatchObject(expected);
  });

  it('defers 19.5/43 against 5/80, 40 min after a session', () => {
    const roomState = buildRoomState({
      latestReading: buildReading({ tempC: 19.5, rh: 43 }),
      lastSessionEndedAt: NOW - 40 * MINUTE_MS,
    });
    expect(assessRoom(roomState, CONTEXT).status).toBe('deferred');
  });

  it.each([
    [8, 'with', buildReading()],
    [25, 'without', null],
  ])('suggests %d min in heating season %s a recommendation', (expected, _, latestReading) => {
    const room = buildRoom({ heatingSeason: true, defaultSessionMin: 25 });
    expect(assessRoom(buildRoomState({ room, latestReading }), CONTEXT).suggestedMin).toBe(
      expected,
    );
  });

  it.each([
    [false, 'in a snooze', { recommendation: buildRecommendation({ snoozeUntil: NOW + 1 }) }],
    [true, 'at snoozeUntil', { recommendation: buildRecommendation({ snoozeUntil: NOW }) }],
    [false, 'in a session', { runningSession: buildRunningSession() }],
  ])('keeps the status and sets needsVentilation to %s %s', (needsVentilation, _, overrides) => {
    const room = assessRoom(buildRoomState(overrides), CONTEXT);
    expect(room).toMatchObject({ status: 'recommended', needsVentilation });
  });
});

describe('sortRoomsByUrgency', () => {
  it('lists recommended rooms by humidity, then the others in their order', () => {
    const rooms = [20, 55, 25, 70].map((rh) =>
      buildRoomState({ latestReading: buildReading({ rh }) }),
    );
    const sortedRooms = sortRoomsByUrgency(assessRooms(buildHomeState({ rooms }), NOW));
    expect(sortedRooms.map(({ latestReading }) => latestReading?.rh)).toEqual([70, 55, 20, 25]);
  });
});
