import { type Calendar, getCalendars, getLocales, type Locale } from 'expo-localization';

import { getDeviceLocale } from './expoDeviceLocale';

jest.mock('expo-localization');

function buildLocale(languageTag: string, temperatureUnit: Locale['temperatureUnit'] = 'celsius') {
  return { languageTag, languageCode: languageTag.slice(0, 2), temperatureUnit } as Locale;
}

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([buildLocale('en-GB')]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true } as Calendar]);
});

describe('getDeviceLocale', () => {
  it('returns de for the preference order fr, de, en', () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([buildLocale('fr-CH'), buildLocale('de-CH'), buildLocale('en-GB')]);
    expect(getDeviceLocale().language).toBe('de');
  });

  it('returns en when no preferred language is supported', () => {
    jest.mocked(getLocales).mockReturnValue([buildLocale('fr-FR')]);
    expect(getDeviceLocale().language).toBe('en');
  });

  it('returns the languageTag of the first locale, even when its language is unsupported', () => {
    jest.mocked(getLocales).mockReturnValue([buildLocale('fr-CH'), buildLocale('en-US')]);
    expect(getDeviceLocale().languageTag).toBe('fr-CH');
  });

  it.each([
    ['fahrenheit', 'F'],
    ['celsius', 'C'],
    [null, 'C'],
  ] as const)('maps the temperatureUnit %s to %s', (temperatureUnit, expected) => {
    jest.mocked(getLocales).mockReturnValue([buildLocale('en-US', temperatureUnit)]);
    expect(getDeviceLocale().temperatureUnit).toBe(expected);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps uses24hourClock %s to %s', (uses24hourClock, expected) => {
    jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock } as Calendar]);
    expect(getDeviceLocale().uses24HourClock).toBe(expected);
  });
});
