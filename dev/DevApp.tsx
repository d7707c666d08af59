import { useEffect, useState, type ReactNode } from 'react';

import { AlertDialog } from './browser/AlertDialog';
import { BROWSER_CONTROLS } from './browser/browserControls';
import { NotificationBanner } from './browser/NotificationBanner';
import { SingleTabGuard } from './browser/SingleTabGuard';
import { createDevDependencies, IS_BROWSER } from './devDependencies';
import { DevEffects } from './DevEffects';
import { configureFakes, fakeSmartHome } from './devFakes';
import { useDevState, type DevOptions } from './devOptions';
import { DevMenu } from './menu/DevMenu';
import { App } from '../src/App';
import { NativeControlsContext } from '../src/components/NativeControlsContext';
import { MINUTE_MS } from '../src/domain/time';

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
    <SingleTabGuard>
      <NativeControlsContext value={BROWSER_CONTROLS}>{app}</NativeControlsContext>
    </SingleTabGuard>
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
