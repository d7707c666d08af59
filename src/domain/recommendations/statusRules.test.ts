import type { OutdoorSnapshot } from '../outdoor';
import type { Reading } from '../reading';
import { STATUS_BY_REASON } from './reason';
import { findReason } from './statusRules';
import {
  buildReading,
  buildRecommendation,
  buildRoomState,
  buildSnapshot,
  NOW,
} from '../../../test/builders';
import { HOUR_MS } from '../time';

interface Conditions {
  indoor?: Partial<Reading> | null;
  outdoor?: Partial<OutdoorSnapshot> | null;
  daylightOnly?: boolean;
  endedAt?: number;
  cooldownUntil?: number;
}

/** The defaults are 21/65 indoors and 5/80 outdoors, both measured at `NOW`. */
function getReason({
  indoor = {},
  outdoor = {},
  daylightOnly = false,
  endedAt,
  cooldownUntil,
}: Conditions) {
  const roomState = buildRoomState({
    latestReading: indoor && buildReading(indoor),
    lastSessionEndedAt: endedAt ?? null,
    recommendation: buildRecommendation({ cooldownUntil: cooldownUntil ?? null }),
  });
  return findReason(roomState, {
    outdoor: outdoor && buildSnapshot(outdoor),
    daylightOnly,
    now: NOW,
  });
}

describe('findReason', () => {
  it.each<[string, string, Conditions]>([
    ['aboveTargetRh', 'a snapshot of 2 h', { outdoor: { fetchedAt: NOW - 2 * HOUR_MS } }],
    ['outdoorStale', 'a snapshot over 2 h', { outdoor: { fetchedAt: NOW - 2 * HOUR_MS - 1 } }],
    ['aboveTargetRh', 'a reading of 3 h', { indoor: { takenAt: NOW - 3 * HOUR_MS } }],
    ['readingStale', 'a reading over 3 h', { indoor: { takenAt: NOW - 3 * HOUR_MS - 1 } }],
    ['readingMissing', 'no reading', { indoor: null }],
    ['outdoorMissing', 'no snapshot', { outdoor: null }],
    ['night', 'night with daylightOnly', { outdoor: { isDay: false }, daylightOnly: true }],
    ['aboveTargetRh', 'night without daylightOnly', { outdoor: { isDay: false } }],
    ['aboveTargetRh', 'unknown daylight', { outdoor: { isDay: null }, daylightOnly: true }],
    ['aboveTargetRh', '0.5 mm of rain', { outdoor: { precipMm: 0.5 } }],
    ['rain', '0.51 mm of rain', { outdoor: { precipMm: 0.51 } }],
    ['aboveTargetRh', 'wind of 50 km/h', { outdoor: { windKmh: 50 } }],
    ['wind', 'wind of 50.1 km/h', { outdoor: { windKmh: 50.1 } }],
    ['aboveTargetRh', 'unknown rain and wind', { outdoor: { precipMm: null, windKmh: null } }],
    ['outdoorNotDrier', 'equal absolute humidity', { outdoor: { tempC: 21, rh: 65 } }],
    ['noRecentSession', 'a difference of 0.02', { outdoor: { tempC: 21, rh: 64.9 } }],
    ['noRecentSession', 'a difference of 0.99', { outdoor: { tempC: 21, rh: 59.6 } }],
    ['aboveTargetRh', 'a difference of 1.01', { outdoor: { tempC: 21, rh: 59.5 } }],
    ['noRecentSession', 'a difference of 1.99', { indoor: { rh: 40.6 } }],
    ['outdoorDrier', 'a difference of 2.01', { indoor: { rh: 40.7 } }],
    ['outdoorDrier', 'RH at targetRhMax', { indoor: { rh: 60 } }],
    ['aboveTargetRh', 'RH above targetRhMax', { indoor: { rh: 60.1 } }],
  ])('returns %s for %s', (expected, _, conditions) => {
    expect(getReason(conditions).code).toBe(expected);
  });

  it.each<[string, string, Conditions]>([
    ['recentSession', 'a reading before its end', { indoor: { takenAt: NOW - HOUR_MS - 1 } }],
    ['aboveTargetRh', 'a reading at its end', { indoor: { takenAt: NOW - HOUR_MS } }],
    ['aboveTargetRh', '21/65 in the cooldown', { cooldownUntil: NOW + 1 }],
    ['recentSession', '21/55 in the cooldown', { indoor: { rh: 55 }, cooldownUntil: NOW + 1 }],
    ['outdoorDrier', '21/55 at cooldownUntil', { indoor: { rh: 55 }, cooldownUntil: NOW }],
    ['recentSession', '21/40 within 6 h', { indoor: { rh: 40 }, endedAt: NOW - 6 * HOUR_MS + 1 }],
    ['noRecentSession', '21/40 after 6 h', { indoor: { rh: 40 }, endedAt: NOW - 6 * HOUR_MS }],
  ])('returns %s after a session for %s', (expected, _, conditions) => {
    expect(getReason({ endedAt: NOW - HOUR_MS, ...conditions }).code).toBe(expected);
  });

  it.each<[string, string, Conditions]>([
    [
      'weatherUnavailable',
      'stale snapshot, no reading',
      { outdoor: { fetchedAt: 0 }, indoor: null },
    ],
    ['noData', 'no reading, no snapshot', { indoor: null, outdoor: null }],
    ['noData', 'stale reading, no snapshot', { indoor: { takenAt: 0 }, outdoor: null }],
    ['weatherUnavailable', 'no snapshot, recent session', { outdoor: null, endedAt: NOW }],
    ['deferred', 'night, rain', { outdoor: { isDay: false, precipMm: 2 }, daylightOnly: true }],
    ['notRecommended', 'rain, high humidity', { outdoor: { precipMm: 2 } }],
    [
      'notRecommended',
      'wind, recent session',
      { outdoor: { windKmh: 60 }, indoor: { takenAt: NOW - 1 }, endedAt: NOW },
    ],
  ])('gives precedence to %s for: %s', (expected, _, conditions) => {
    expect(STATUS_BY_REASON[getReason(conditions).code]).toBe(expected);
  });

  it.each([
    [true, 25, 22],
    [false, 25, 22.1],
    [false, 24.9, 18],
    [true, 32.3, 29.3],
  ])(
    'sets wouldCool to %s for %d °C indoors and %d °C outdoors',
    (wouldCool, indoorC, outdoorC) => {
      const reason = getReason({
        indoor: { tempC: indoorC, rh: 40 },
        outdoor: { tempC: outdoorC },
      });
      expect(reason).toMatchObject({ code: 'outdoorNotDrier', wouldCool });
    },
  );
});
