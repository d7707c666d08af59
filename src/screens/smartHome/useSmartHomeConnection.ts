import { useState } from 'react';

import type { HubCredentials } from '../../domain/smartHome/sensor';
import type { SyncFailure } from '../../domain/smartHome/smartHomeState';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

interface SmartHomeConnection {
  isConnecting: boolean;
  failure: SyncFailure['status'] | null;
  /** Opens the hub's form first, when credentials are required and not given. */
  requestConnection: (credentials?: HubCredentials) => void;
}

export function useSmartHomeConnection(onConnected?: () => void): SmartHomeConnection {
  const navigation = useStackNavigation();
  const { connectSmartHome } = useActions();
  const { isRunning, runTask } = useTask();
  const requiresCredentials = useAppState((state) => state.requiresHubCredentials);
  const [failure, setFailure] = useState<SyncFailure['status'] | null>(null);

  function requestConnection(credentials?: HubCredentials): void {
    if (requiresCredentials && !credentials) return navigation.navigate('HubConnection');
    void runTask(async () => {
      setFailure(null);
      const { status } = await connectSmartHome(credentials);
      if (status === 'synced') onConnected?.();
      else setFailure(status);
    });
  }

  return { isConnecting: isRunning, failure, requestConnection };
}
