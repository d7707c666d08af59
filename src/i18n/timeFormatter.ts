import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { appendUnit } from './numberFormatter';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '../domain/time';
import type { DeviceLocale } from '../platform/deviceLocale';

export interface TimeFormatter {
  formatTime(time: Timestamp): string;
  formatHour(localHour: number): string;
  formatDate(time: Timestamp): string;
  formatWeekday(time: Timestamp): string;
  formatWeekdayInitial(time: Timestamp): string;
  /** "Today", "Yesterday", or the weekday and date. */
  formatDay(time: Timestamp, now: Timestamp): string;
  formatDayAndTime(time: Timestamp, now: Timestamp): string;
  formatAge(time: Timestamp, now: Timestamp): string;
}

export function createTimeFormatter(locale: DeviceLocale, t: TFunction): TimeFormatter {
  function createFormat(options: Intl.DateTimeFormatOptions): (time: Timestamp) => string {
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (time) => {
      dateFormat ??= new Intl.DateTimeFormat(locale.languageTag, options);
      return dateFormat.format(time);
    };
  }

  const hourOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const formatTime = createFormat({ ...hourOptions, minute: '2-digit' });
  // UTC, because for a past date Hermes's Date uses the current offset and Intl the historical one.
  const formatUtcHour = createFormat({ ...hourOptions, timeZone: 'UTC' });
  const formatDate = createFormat({ day: 'numeric', month: 'short' });
  const formatLongDate = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });

  return {
    formatTime,
    formatDate,
    formatHour: (localHour) => formatUtcHour(localHour * HOUR_MS),
    formatWeekday: createFormat({ weekday: 'short' }),
    formatWeekdayInitial: createFormat({ weekday: 'narrow' }),
    formatDay: (time, now) => {
      const dayCount = differenceInCalendarDays(now, time);
      if (dayCount === 0) return t('time.today');
      return dayCount === 1 ? t('time.yesterday') : formatLongDate(time);
    },
    formatDayAndTime: (time, now) => {
      const dayCount = differenceInCalendarDays(now, time);
      if (dayCount === 0) return t('time.todayAt', { time: formatTime(time) });
      if (dayCount === 1) return t('time.yesterdayAt', { time: formatTime(time) });
      return `${formatDate(time)}, ${formatTime(time)}`;
    },
    // Hermes has no Intl.RelativeTimeFormat.
    formatAge: (time, now) => {
      const ageMs = now - time;
      if (ageMs < MINUTE_MS) return t('time.justNow');
      if (ageMs >= DAY_MS) return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
      const duration =
        ageMs < HOUR_MS
          ? formatMinutes(Math.floor(ageMs / MINUTE_MS))
          : appendUnit(Math.floor(ageMs / HOUR_MS), 'h');
      return t('time.ago', { duration });
    },
  };
}

export function formatMinutes(durationMin: number): string {
  return appendUnit(Math.round(durationMin), 'min');
}

/** Formats a number of seconds as `m:ss`. */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
