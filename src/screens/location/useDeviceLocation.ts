import { useState } from 'react';

import type { LocationFailure } from '../../domain/location';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

interface DeviceLocationRequest {
  isLocating: boolean;
  failure: LocationFailure | null;
  requestLocation: () => void;
}

export function useDeviceLocation(onLocated: () => void): DeviceLocationRequest {
  const { enableDeviceLocation } = useActions();
  const { isRunning, runTask } = useTask();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function locateDevice(): Promise<void> {
    setFailure(null);
    const result = await enableDeviceLocation();
    if (result === 'located') onLocated();
    else setFailure(result);
  }

  return { isLocating: isRunning, failure, requestLocation: () => runTask(locateDevice) };
}
