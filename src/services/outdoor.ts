import type { Dependencies } from './dependencies';
import { deleteManualSnapshotsSince, upsertSnapshots } from '../database/outdoorSnapshotRepository';
import { getSettings } from '../database/settingsRepository';
import { getHomeLocation, isSamePosition } from '../domain/location';
import { SNAPSHOT_MAX_AGE_MS, type OutdoorSnapshot } from '../domain/outdoor';
import type { Climate } from '../domain/psychrometrics';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { applyTimeout } from '../platform/timeout';

/** `skipped` means that there is no source to ask, which is not a failure. */
export type RefreshResult = 'updated' | 'failed' | 'skipped';

export const WEATHER_TIMEOUT_MS = 8 * SECOND_MS;

/** A manual snapshot that follows another this closely corrects it, and replaces it. */
const CORRECTION_INTERVAL_MS = 10 * MINUTE_MS;

/** On failure the stored snapshots stay, and age normally. */
export async function refreshWeather({
  database,
  weatherSource,
  logger,
  createId,
}: Dependencies): Promise<RefreshResult> {
  const location = getHomeLocation(await database.runQuery(getSettings));
  if (!weatherSource || !location) return 'skipped';
  const { lat, lon } = location;
  try {
    const weather = await applyTimeout(weatherSource.getCurrent(lat, lon), WEATHER_TIMEOUT_MS);
    const snapshot: OutdoorSnapshot = { ...weather, id: createId(), source: 'weather', lat, lon };
    await database.runTransaction(async (connection) => {
      // The location may have been changed or deleted while the request was pending.
      if (!isSamePosition(getHomeLocation(await getSettings(connection)), location)) return;
      await upsertSnapshots(connection, [snapshot]);
    });
    return 'updated';
  } catch (error) {
    logger.logError('refreshWeather', error);
    return 'failed';
  }
}

export function addManualSnapshot(
  { database, clock, createId }: Dependencies,
  { tempC, rh }: Climate,
): Promise<void> {
  const snapshot: OutdoorSnapshot = {
    id: createId(),
    source: 'manual',
    fetchedAt: clock.getNow(),
    tempC,
    rh,
    isDay: null,
    windKmh: null,
    precipMm: null,
    lat: null,
    lon: null,
  };
  return database.runTransaction(async (connection) => {
    await deleteManualSnapshotsSince(connection, snapshot.fetchedAt - CORRECTION_INTERVAL_MS);
    await upsertSnapshots(connection, [snapshot]);
  });
}

/** Deletes every manual snapshot that could take precedence. Older ones remain as history. */
export function clearManualSnapshot({ database, clock }: Dependencies): Promise<void> {
  return database.runTransaction((connection) =>
    deleteManualSnapshotsSince(connection, clock.getNow() - SNAPSHOT_MAX_AGE_MS),
  );
}
