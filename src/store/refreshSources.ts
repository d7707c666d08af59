import type { ActionContext } from './appState';
import { commitChange, logRejection, reloadState } from './reloadState';
import type { SyncResult } from '../domain/smartHome/smartHomeState';
import { importSensorHistory } from '../services/importSensorHistory';
import { refreshDeviceLocation } from '../services/location';
import { refreshWeather } from '../services/outdoor';
import { applyLatestSensorValues } from '../services/sensorValues';
import { syncSmartHome } from '../services/syncSmartHome';

/** Each source is published when it answers, so a slow one does not delay the others. */
export async function refreshSources(context: ActionContext): Promise<void> {
  await Promise.all([refreshLocation(context), refreshOutdoor(context), refreshSmartHome(context)]);
  await reloadState(context, { shouldNotify: true });
}

export async function refreshOutdoor(context: ActionContext): Promise<void> {
  const weatherStatus = await refreshWeather(context.dependencies);
  if (weatherStatus === 'updated') await reloadState(context);
  context.store.setState({ weatherStatus });
}

export async function refreshSmartHome(context: ActionContext): Promise<SyncResult | null> {
  const result = await syncSmartHome(context.dependencies);
  if (!result) return null;
  context.store.setState({ syncFailure: result.status === 'synced' ? null : result.status });
  await reloadState(context);
  if (result.status === 'synced') startHistoryImport(context);
  return result;
}

/** Gives newly linked sensors their current reading, and then their history. */
export async function loadLinkedSensors(context: ActionContext): Promise<void> {
  if (!context.store.getState().smartHome.isConnected) return;
  const write = commitChange(context, applyLatestSensorValues(context.dependencies));
  await logRejection(context, 'applyLatestSensorValues', write);
  startHistoryImport(context);
}

/** Not awaited, so that the import never delays the current status. */
export function startHistoryImport(context: ActionContext): void {
  const write = commitChange(context, importSensorHistory(context.dependencies));
  // Each request of the import reconnects, even after the app has left the foreground.
  void logRejection(context, 'importSensorHistory', write).then(() =>
    closeConnectionInBackground(context),
  );
}

export function closeConnectionInBackground({ store, dependencies }: ActionContext): void {
  if (store.getState().isInForeground) return;
  try {
    dependencies.smartHome.closeConnection();
  } catch (error) {
    dependencies.logger.logError('SmartHome.closeConnection', error);
  }
}

async function refreshLocation(context: ActionContext): Promise<void> {
  if (await refreshDeviceLocation(context.dependencies)) await refreshOutdoor(context);
}
