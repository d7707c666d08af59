import type { Dependencies } from './dependencies';
import { storeLatestSamples } from './sensorValues';
import { getSyncFailure, requestListing, storeListing } from './syncSmartHome';
import { deleteSensorLinks, listSensorLinks } from '../database/sensorLinkRepository';
import { deleteImportWatermarks, unlinkRoomSensors } from '../database/sensorTargetRepository';
import {
  deleteSmartHomeConfig,
  findSmartHomeConfig,
  upsertSmartHomeConfig,
} from '../database/smartHomeConfigRepository';
import type { HubCredentials } from '../domain/smartHome/sensor';
import { clearUnlistedSensors } from '../domain/smartHome/sensorPair';
import {
  DISCONNECTED_STATE,
  type SensorPair,
  type SmartHomeConfig,
  type SmartHomeState,
  type SyncFailure,
  type SyncResult,
} from '../domain/smartHome/smartHomeState';
import { SECOND_MS } from '../domain/time';
import { applyTimeout } from '../platform/timeout';

/** Long enough for the user to answer the local network prompt of iOS. */
const REQUEST_ACCESS_TIMEOUT_MS = 30 * SECOND_MS;
const REVOKE_ACCESS_TIMEOUT_MS = 5 * SECOND_MS;

export function loadSmartHomeState({ database }: Dependencies): Promise<SmartHomeState> {
  return database.runQuery(async (connection) => {
    const { isConnected, syncedAt, outdoorSensors } =
      (await findSmartHomeConfig(connection)) ?? DISCONNECTED_STATE;
    return {
      isConnected,
      syncedAt,
      outdoorSensors,
      sensorLinks: await listSensorLinks(connection),
    };
  });
}

/** Requests access and runs the first sync. Any result but `synced` leaves the data unchanged. */
export async function connectSmartHome(
  dependencies: Dependencies,
  credentials?: HubCredentials,
): Promise<SyncResult> {
  const { connectionId } = await getOrCreateConfig(dependencies);
  let result: SyncResult | null = null;
  try {
    result =
      (await requestAccess(dependencies, credentials)) ??
      (await runFirstSync(dependencies, connectionId));
    return result;
  } finally {
    if (result?.status !== 'synced') await rollBackConnection(dependencies);
  }
}

/** Deletes the stored credentials. Rejects when that fails or times out. */
export function revokeSmartHomeAccess({ smartHome }: Dependencies): Promise<void> {
  return applyTimeout(smartHome.revokeAccess(), REVOKE_ACCESS_TIMEOUT_MS);
}

/** Keeps the rooms and their history. */
export async function disconnectSmartHome(dependencies: Dependencies): Promise<void> {
  // Revoking comes first: if it fails, the state stays connected and the user can try again.
  await revokeSmartHomeAccess(dependencies);
  await dependencies.database.runTransaction(async (connection) => {
    await unlinkRoomSensors(connection);
    await deleteImportWatermarks(connection);
    await deleteSensorLinks(connection);
    await deleteSmartHomeConfig(connection);
  });
}

/** From then on sync links no weather accessory by itself, even when `sensors` is empty. */
export function linkOutdoorSensors(dependencies: Dependencies, sensors: SensorPair): Promise<void> {
  return dependencies.database.runTransaction(async (connection) => {
    const config = await findSmartHomeConfig(connection);
    if (!config?.isConnected) return;
    const outdoorSensors = clearUnlistedSensors(sensors, await listSensorLinks(connection));
    await upsertSmartHomeConfig(connection, {
      ...config,
      outdoorSensors,
      isOutdoorUserSelected: true,
    });
    await storeLatestSamples(dependencies, connection);
  });
}

function getOrCreateConfig({ database, createId }: Dependencies): Promise<SmartHomeConfig> {
  return database.runTransaction(async (connection) => {
    const storedConfig = await findSmartHomeConfig(connection);
    if (storedConfig) return storedConfig;
    const { sensorLinks, ...state } = DISCONNECTED_STATE;
    const config = { ...state, connectionId: createId(), isOutdoorUserSelected: false };
    await upsertSmartHomeConfig(connection, config);
    return config;
  });
}

/** Resolves with null when access is granted. */
async function requestAccess(
  { smartHome, logger }: Dependencies,
  credentials: HubCredentials | undefined,
): Promise<SyncFailure | null> {
  try {
    const access = await applyTimeout(
      smartHome.requestAccess(credentials),
      REQUEST_ACCESS_TIMEOUT_MS,
    );
    return access === 'granted' ? null : { status: access };
  } catch (error) {
    logger.logError('SmartHome.requestAccess', error);
    return getSyncFailure(error);
  }
}

async function runFirstSync(dependencies: Dependencies, connectionId: string): Promise<SyncResult> {
  const listing = await requestListing(dependencies);
  if (listing.status !== 'listed') return listing;
  if (listing.accessories.length === 0) return { status: 'noSensors' };
  return dependencies.database.runTransaction(async (connection) => {
    // The user may have disconnected, or deleted all data, while the requests were pending.
    const config = await findSmartHomeConfig(connection);
    if (config?.connectionId !== connectionId) return { status: 'denied' };
    return storeListing(dependencies, connection, config, listing.accessories);
  });
}

/** Deletes the token of a failed attempt. It never rejects, which would hide the first failure. */
async function rollBackConnection(dependencies: Dependencies): Promise<void> {
  const { database, logger } = dependencies;
  try {
    if ((await database.runQuery(findSmartHomeConfig))?.isConnected) return;
    await revokeSmartHomeAccess(dependencies);
    await database.runTransaction(async (connection) => {
      if (!(await findSmartHomeConfig(connection))?.isConnected) {
        await deleteSmartHomeConfig(connection);
      }
    });
  } catch (error) {
    logger.logError('rollBackConnection', error);
  }
}
