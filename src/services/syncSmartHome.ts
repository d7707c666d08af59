import type { Dependencies } from './dependencies';
import { storeLatestSamples } from './sensorValues';
import type { Connection } from '../database/connection';
import { insertRoom, listRooms, updateRoom } from '../database/roomRepository';
import { insertSeenHomeRoomIds, listSeenHomeRoomIds } from '../database/seenHomeRoomRepository';
import {
  deleteSensorLinks,
  listSensorLinks,
  upsertSensorLinks,
} from '../database/sensorLinkRepository';
import { findSmartHomeConfig, upsertSmartHomeConfig } from '../database/smartHomeConfigRepository';
import type { Accessory } from '../domain/smartHome/sensor';
import { createSensorLinks } from '../domain/smartHome/sensorLink';
import type { SmartHomeConfig, SyncFailure, SyncResult } from '../domain/smartHome/smartHomeState';
import { planSync } from '../domain/smartHome/syncPlan';
import { SECOND_MS } from '../domain/time';
import { SmartHomeAccessError } from '../platform/smartHome';
import { applyTimeout, TimeoutError } from '../platform/timeout';

type ListingResult = { status: 'listed'; accessories: Accessory[] } | SyncFailure;

/** Half of the 20 s that a whole background run may take. */
const LISTING_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves with null when the smart home is not connected. A failed listing changes nothing. */
export async function syncSmartHome(dependencies: Dependencies): Promise<SyncResult | null> {
  const { database } = dependencies;
  const initialConfig = await database.runQuery(findSmartHomeConfig);
  if (!initialConfig?.isConnected) return null;
  const listing = await requestListing(dependencies);
  return database.runTransaction(async (connection) => {
    // The user may have disconnected, or deleted all data, while the request was pending.
    const config = await findSmartHomeConfig(connection);
    if (config?.connectionId !== initialConfig.connectionId) return null;
    if (listing.status !== 'listed') return listing;
    return storeListing(dependencies, connection, config, listing.accessories);
  });
}

export async function requestListing({ smartHome, logger }: Dependencies): Promise<ListingResult> {
  try {
    const accessories = await applyTimeout(smartHome.listAccessories(), LISTING_TIMEOUT_MS);
    return { status: 'listed', accessories };
  } catch (error) {
    logger.logError('SmartHome.listAccessories', error);
    return getSyncFailure(error);
  }
}

export function getSyncFailure(error: unknown): SyncFailure {
  if (error instanceof SmartHomeAccessError) return { status: error.access };
  return { status: error instanceof TimeoutError ? 'timeout' : 'unreachable' };
}

/** Stores the rooms, links and current values of a listing, in the caller's transaction. */
export async function storeListing(
  dependencies: Dependencies,
  connection: Connection,
  config: SmartHomeConfig,
  accessories: Accessory[],
): Promise<SyncResult> {
  const now = dependencies.clock.getNow();
  const rooms = await listRooms(connection);
  const seenHomeRoomIds = await listSeenHomeRoomIds(connection);
  const storedLinks = await listSensorLinks(connection);
  const listedLinks = createSensorLinks(accessories, storedLinks, now);
  const { updatedRooms, addedRooms, newHomeRoomIds, outdoorSensors, summary } = planSync(
    { ...config, rooms, seenHomeRoomIds, storedLinks, listedLinks },
    now,
    dependencies.createId,
  );

  for (const room of updatedRooms) await updateRoom(connection, room);
  for (const room of addedRooms) await insertRoom(connection, room);
  await insertSeenHomeRoomIds(connection, newHomeRoomIds);
  await deleteSensorLinks(connection);
  await upsertSensorLinks(connection, listedLinks);
  await upsertSmartHomeConfig(connection, {
    ...config,
    isConnected: true,
    syncedAt: now,
    outdoorSensors,
  });
  await storeLatestSamples(dependencies, connection);
  return accessories.length > 0 ? { status: 'synced', summary } : { status: 'noSensors' };
}
