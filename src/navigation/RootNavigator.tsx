import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { SheetProvider } from '../components/SheetProvider';
import { EntriesScreen } from '../screens/history/EntriesScreen';
import { LocationScreen } from '../screens/location/LocationScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RoomDetailScreen } from '../screens/roomDetail/RoomDetailScreen';
import { RoomEditorScreen } from '../screens/roomEditor/RoomEditorScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { HubConnectionScreen } from '../screens/smartHome/HubConnectionScreen';
import { SmartHomeScreen } from '../screens/smartHome/SmartHomeScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { useAppState } from '../store/StoreProvider';
import { useTheme } from '../theme/useTheme';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackRoutes>();

/** Swiping back starts at the edge only, because charts and sliders use horizontal drags. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Not `presentation: 'modal'`, which on iOS would cover the sheets and the toast. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator(): ReactNode {
  const { isDark, colors } = useTheme();
  const isOnboardingCompleted = useAppState((state) => state.isOnboardingCompleted);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, ...colors } }}>
      <SheetProvider>
        <Navigator screenOptions={SCREEN_OPTIONS}>
          {isOnboardingCompleted ? (
            <Screen name="Tabs" component={TabNavigator} />
          ) : (
            <Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Group navigationKey={isOnboardingCompleted ? 'main' : 'onboarding'}>
            <Screen name="RoomDetail" component={RoomDetailScreen} />
            <Screen name="RoomEditor" component={RoomEditorScreen} options={MODAL_OPTIONS} />
            <Screen name="Entries" component={EntriesScreen} />
            <Screen name="Timer" component={TimerScreen} options={MODAL_OPTIONS} />
            <Screen name="Location" component={LocationScreen} />
            <Screen name="SmartHome" component={SmartHomeScreen} />
            <Screen name="HubConnection" component={HubConnectionScreen} />
            <Screen name="About" component={AboutScreen} />
          </Group>
        </Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
