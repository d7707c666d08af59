import { createFormatter } from './formatter';
import { formatCountdown } from './timeFormatter';
import { NOW, parseLocalTime } from '../../test/builders';
import { BRITISH_LOCALE, GERMAN_LOCALE, US_LOCALE } from '../../test/testDependencies';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';

const { formatAge, formatDay, formatDayAndTime } = createFormatter(BRITISH_LOCALE, 'C');

describe('formatTime', () => {
  it.each([
    { uses24HourClock: true, expectedText: /^00:05$/ },
    { uses24HourClock: false, expectedText: /^12:05\sAM$/ },
  ])('follows uses24HourClock $uses24HourClock for en-US', ({ uses24HourClock, expectedText }) => {
    const { formatTime } = createFormatter({ ...US_LOCALE, uses24HourClock }, 'F');

    expect(formatTime(parseLocalTime('2027-01-11T00:05'))).toMatch(expectedText);
  });
});

describe('formatHour', () => {
  it.each([
    { locale: GERMAN_LOCALE, expectedText: /^18:00$/ },
    { locale: US_LOCALE, expectedText: /^6\sPM$/ },
  ])('formats localHour 18 for $locale.languageTag', ({ locale, expectedText }) => {
    expect(createFormatter(locale, 'C').formatHour(18)).toMatch(expectedText);
  });
});

describe('formatAge', () => {
  it.each([
    { ageMs: -HOUR_MS, expectedText: 'just now' },
    { ageMs: MINUTE_MS - 1, expectedText: 'just now' },
    { ageMs: MINUTE_MS, expectedText: '1\u00A0min ago' },
    { ageMs: HOUR_MS - 1, expectedText: '59\u00A0min ago' },
    { ageMs: HOUR_MS, expectedText: '1\u00A0h ago' },
    { ageMs: DAY_MS - 1, expectedText: '23\u00A0h ago' },
    { ageMs: DAY_MS, expectedText: '1 day ago' },
    { ageMs: 2 * DAY_MS, expectedText: '2 days ago' },
  ])('formats $ageMs ms as "$expectedText"', ({ ageMs, expectedText }) => {
    expect(formatAge(NOW - ageMs, NOW)).toBe(expectedText);
  });

  it('uses the German plural for de-DE', () => {
    const formatter = createFormatter(GERMAN_LOCALE, 'C');

    expect(formatter.formatAge(NOW - 2 * DAY_MS, NOW)).toBe('vor 2 Tagen');
  });
});

describe('formatDay on 2027-01-11', () => {
  it.each([
    { time: '2027-01-11T00:00', expectedText: /^Today$/ },
    { time: '2027-01-10T23:59', expectedText: /^Yesterday$/ },
    // The comma depends on the ICU version.
    { time: '2027-01-09T23:59', expectedText: /^Saturday,? 9 January$/ },
  ])('formats $time as $expectedText', ({ time, expectedText }) => {
    expect(formatDay(parseLocalTime(time), NOW)).toMatch(expectedText);
  });
});

describe('formatDayAndTime on 2027-01-11', () => {
  it.each([
    { time: '2027-01-11T00:00', expectedText: 'today 00:00' },
    { time: '2027-01-10T23:59', expectedText: 'yesterday 23:59' },
    { time: '2027-01-09T08:30', expectedText: '9 Jan, 08:30' },
  ])('formats $time as "$expectedText"', ({ time, expectedText }) => {
    expect(formatDayAndTime(parseLocalTime(time), NOW)).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    { secondCount: 0, expectedText: '0:00' },
    { secondCount: 65, expectedText: '1:05' },
    { secondCount: 7200, expectedText: '120:00' },
  ])('formats $secondCount s as $expectedText', ({ secondCount, expectedText }) => {
    expect(formatCountdown(secondCount)).toBe(expectedText);
  });
});
