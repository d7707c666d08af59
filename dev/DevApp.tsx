import { useEffect, useState, type ReactNode } from 'react';

import { AlertDialog } from './browser/AlertDialog';
import { BROWSER_CONTROLS } from './browser/browserControls';
import { NotificationBanner } from './browser/NotificationBanner';
import { createDevDependencies, IS_BROWSER } from './devDependencies';
import { configureFakes, fakeSmartHome } from './devFakes';
import { useDevState, type DevOptions } from './devOptions';
import { RECORDED_LOCATION } from './fakeWeather';
import { DevMenu } from './menu/DevMenu';
import { App } from '../src/App';
import { NativeControlsContext } from '../src/components/NativeControlsContext';
import { getHomeLocation } from '../src/domain/location';
import { MINUTE_MS } from '../src/domain/time';
import { useActions, useAppState } from '../src/store/StoreProvider';

export function DevApp(): ReactNode {
  const [isHydrated, setIsHydrated] = useState(false);
  const launchKey = useDevState(getLaunchKey);

  useEffect(() => {
    const unsubscribe = useDevState.subscribe(configureFakes);
    const timer = setInterval(fakeSmartHome.emitCurrentValues, MINUTE_MS);
    void Promise.resolve(useDevState.persist.rehydrate()).then(() => setIsHydrated(true));
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, []);

  if (!isHydrated) return null;
  const app = <AppInstance key={launchKey} />;
  return IS_BROWSER ? (
    <NativeControlsContext value={BROWSER_CONTROLS}>{app}</NativeControlsContext>
  ) : (
    app
  );
}

/** The app reads these options only at launch, so changing one launches it again. */
function getLaunchKey({ weatherMode, smartHome, databaseFault }: DevOptions): string {
  return [
    weatherMode === 'none',
    smartHome,
    databaseFault === 'write' ? 'none' : databaseFault,
  ].join();
}

function AppInstance(): ReactNode {
  const [dependencies] = useState(createDevDependencies);
  return (
    <App dependencies={dependencies}>
      <DevEffects />
      {IS_BROWSER && <NotificationBanner />}
      <DevMenu database={dependencies.database} />
      {IS_BROWSER && <AlertDialog />}
    </App>
  );
}

/** Presets the city of the recorded weather, and refreshes the app when a dev option changes. */
function DevEffects(): null {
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
