import { lightFormat } from 'date-fns/lightFormat';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date in the device's time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. String order is chronological order. */
export type LocalTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

export function getLocalTime(timestamp: Timestamp): LocalTime {
  return lightFormat(timestamp, 'HH:mm');
}
