import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT_ASSETS } from './components/Icon';
import { Screen } from './components/Screen';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/errors/ErrorBoundary';
import { ErrorScreen } from './screens/errors/ErrorScreen';
import type { Dependencies } from './services/dependencies';
import { LocalizationProvider } from './store/LocalizationProvider';
import { StoreProvider, useActions, useAppState } from './store/StoreProvider';
import { useAppLifecycle } from './store/useAppLifecycle';
import { FONT_ASSETS } from './theme/typography';

interface AppProps {
  dependencies: Dependencies;
  /** Rendered over the screens, with access to the store. */
  children?: ReactNode;
}

export function App({ dependencies, children }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider dependencies={dependencies}>
          <LocalizationProvider>
            <StatusBar />
            <AppContent />
            {children}
          </LocalizationProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactNode {
  const { logError, openApp } = useActions();
  const openStatus = useAppState((state) => state.openStatus);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isLoading = openStatus === 'opening' || (!areFontsLoaded && !fontError);

  useAppLifecycle();
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <Screen />;
  if (openStatus !== 'ready') return <ErrorScreen kind={openStatus} onRetry={openApp} />;
  return (
    <ErrorBoundary onError={(error) => logError('Render', error)}>
      <RootNavigator />
      <ToastHost />
    </ErrorBoundary>
  );
}
