import { getCurrentOutdoor, needsReadingAfterSession } from './homeState';
import { DEFAULT_SETTINGS } from './settings';
import { HOUR_MS } from './time';
import {
  buildHomeState,
  buildReading,
  buildRoom,
  buildRoomState,
  buildSnapshot,
  NOW,
} from '../../test/builders';

describe('getCurrentOutdoor', () => {
  it('returns night for a home in New York at 09:00 UTC in January', () => {
    const home = buildHomeState({
      settings: { ...DEFAULT_SETTINGS, manualLat: 40.7, manualLon: -74 },
      latestSnapshots: [buildSnapshot({ source: 'manual', isDay: null })],
    });
    expect(getCurrentOutdoor(home, NOW)?.isDay).toBe(false);
  });
});

describe('needsReadingAfterSession', () => {
  it.each([
    [true, 'no reading', {}],
    [true, 'a reading before the end', { latestReading: buildReading({ takenAt: NOW - 1 }) }],
    [false, 'a reading at the end', { latestReading: buildReading({ takenAt: NOW }) }],
    [true, 'an end 1 h ago', { lastSessionEndedAt: NOW - HOUR_MS }],
    [false, 'an end over 1 h ago', { lastSessionEndedAt: NOW - HOUR_MS - 1 }],
    [false, 'no session', { lastSessionEndedAt: null }],
    [false, 'a linked sensor', { room: buildRoom({ humSensorId: 'sensor' }) }],
  ])('returns %s for %s', (expected, _, overrides) => {
    const state = buildRoomState({ latestReading: null, lastSessionEndedAt: NOW, ...overrides });
    expect(needsReadingAfterSession(state, NOW)).toBe(expected);
  });
});
