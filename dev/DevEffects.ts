import { useEffect } from 'react';

import { useDevState } from './devOptions';
import { RECORDED_LOCATION } from './fakeWeather';
import { getHomeLocation } from '../src/domain/location';
import { useActions, useAppState } from '../src/store/StoreProvider';

/** Presets the city of the recorded weather, and refreshes the app when a dev option changes. */
export function DevEffects(): null {
  const { openApp, setManualLocation } = useActions();
  const hasWeather = useDevState((state) => state.weatherMode !== 'none');
  const needsLocation = useAppState(
    (state) => state.openStatus === 'ready' && !getHomeLocation(state.settings),
  );

  useEffect(() => {
    if (hasWeather && needsLocation) void setManualLocation(RECORDED_LOCATION);
  }, [hasWeather, needsLocation, setManualLocation]);
  useEffect(
    () =>
      useDevState.subscribe((state, previousState) => {
        if (state.isNotificationPromptAnswered === previousState.isNotificationPromptAnswered)
          void openApp();
      }),
    [openApp],
  );
  return null;
}
