import type { ActionContext } from './appState';
import { refreshSmartHome, startHistoryImport } from './refreshSources';
import { commitChange, logRejection, reloadState } from './reloadState';
import type { HubCredentials } from '../domain/smartHome/sensor';
import type { SensorPair, SyncResult } from '../domain/smartHome/smartHomeState';
import { watchSensors } from '../services/sensorValues';
import {
  connectSmartHome,
  disconnectSmartHome,
  linkOutdoorSensors,
} from '../services/smartHomeConnection';

export interface SmartHomeActions {
  connectSmartHome(credentials?: HubCredentials): Promise<SyncResult>;
  disconnectSmartHome(): Promise<void>;
  resyncSmartHome(): Promise<SyncResult | null>;
  linkOutdoorSensors(sensors: SensorPair): Promise<void>;
  /** Evaluates after each new sensor reading. Returns unsubscribe. */
  watchSensors(accessoryIds: string[]): () => void;
}

export function createSmartHomeActions(context: ActionContext): SmartHomeActions {
  const { store, dependencies } = context;
  return {
    connectSmartHome: async (credentials) => {
      const result = await commitChange(context, connectSmartHome(dependencies, credentials));
      if (result.status === 'synced') {
        store.setState({ syncFailure: null });
        startHistoryImport(context);
      }
      return result;
    },
    disconnectSmartHome: async () => {
      await commitChange(context, disconnectSmartHome(dependencies));
      store.setState({ syncFailure: null });
    },
    resyncSmartHome: () => refreshSmartHome(context),
    linkOutdoorSensors: async (sensors) => {
      await commitChange(context, linkOutdoorSensors(dependencies, sensors));
      startHistoryImport(context);
    },
    watchSensors: (accessoryIds) =>
      watchSensors(dependencies, accessoryIds, () => {
        store.setState({ syncFailure: null });
        void logRejection(context, 'reloadState', reloadState(context, { shouldNotify: true }));
      }),
  };
}
