import { getHomeLocation, isDaylight } from './location';
import { DEFAULT_SETTINGS } from './settings';

const DEVICE = { deviceLat: 52.5, deviceLon: 13.4 };
const MANUAL = { manualLat: 0, manualLon: 0 };

describe('getHomeLocation', () => {
  it.each([
    [52.5, { useDeviceLocation: true, ...DEVICE, ...MANUAL }],
    [0, { useDeviceLocation: false, ...DEVICE, ...MANUAL }],
    [0, { useDeviceLocation: true, ...MANUAL }],
    [undefined, { useDeviceLocation: true }],
  ])('returns lat %s for %j', (expected, settings) => {
    expect(getHomeLocation({ ...DEFAULT_SETTINGS, ...settings })?.lat).toBe(expected);
  });
});

describe('isDaylight', () => {
  it.each([
    [false, 'Leipzig', '2027-01-11T08:05+01:00', 51.34, 12.38],
    [true, 'Leipzig', '2027-01-11T08:20+01:00', 51.34, 12.38],
    [true, 'Leipzig', '2027-01-11T16:15+01:00', 51.34, 12.38],
    [false, 'Leipzig', '2027-01-11T16:35+01:00', 51.34, 12.38],
    [true, 'Sydney', '2027-01-11T19:30+11:00', -33.87, 151.21],
    [false, 'Tromsø', '2026-12-21T12:00+01:00', 69.65, 18.96],
    [true, 'Tromsø', '2027-06-21T00:45+02:00', 69.65, 18.96],
  ])('returns %s in %s at %s', (expected, _, time, lat, lon) => {
    expect(isDaylight({ lat, lon }, Date.parse(time))).toBe(expected);
  });
});
