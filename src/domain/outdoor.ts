import { isDaylight, type Coordinates } from './location';
import type { NumberRange } from './numbers';
import type { Climate } from './psychrometrics';
import { HOUR_MS, type Timestamp } from './time';

/** In order of precedence. */
export const OUTDOOR_SOURCES = ['manual', 'sensor', 'weather'] as const;
type OutdoorSource = (typeof OUTDOOR_SOURCES)[number];

/** A field is null when the source does not report it. */
export interface OutdoorSnapshot extends Climate {
  id: string;
  source: OutdoorSource;
  fetchedAt: Timestamp;
  isDay: boolean | null;
  windKmh: number | null;
  precipMm: number | null;
  lat: number | null;
  lon: number | null;
}

export const OUTDOOR_TEMP_RANGE_C: NumberRange = { min: -50, max: 55 };
export const SNAPSHOT_MAX_AGE_MS = 2 * HOUR_MS;

export function isSnapshotStale(fetchedAt: Timestamp, now: Timestamp): boolean {
  return now - fetchedAt > SNAPSHOT_MAX_AGE_MS;
}

/**
 * Selects the fresh snapshot with the highest precedence, otherwise the newest one.
 * `latestSnapshots` holds at most one snapshot for each source.
 */
export function selectOutdoorSnapshot(
  latestSnapshots: OutdoorSnapshot[],
  location: Coordinates | null,
  now: Timestamp,
): OutdoorSnapshot | null {
  const [preferredSnapshot] = latestSnapshots
    .filter(({ fetchedAt }) => !isSnapshotStale(fetchedAt, now))
    .sort((a, b) => OUTDOOR_SOURCES.indexOf(a.source) - OUTDOOR_SOURCES.indexOf(b.source));
  const [newestSnapshot] = [...latestSnapshots].sort((a, b) => b.fetchedAt - a.fetchedAt);
  const snapshot = preferredSnapshot ?? newestSnapshot;
  if (!snapshot) return null;
  return { ...snapshot, isDay: snapshot.isDay ?? (location && isDaylight(location, now)) };
}
