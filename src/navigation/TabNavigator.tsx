import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from './routes';
import { useExternalNavigation } from './useExternalNavigation';
import { Icon, type IconName } from '../components/Icon';
import { AchievementsScreen } from '../screens/achievements/AchievementsScreen';
import { RoomsScreen } from '../screens/rooms/RoomsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BORDER_WIDTH } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 60;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useExternalNavigation();
  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: TEXT_STYLES.captionBold,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopWidth: BORDER_WIDTH,
          elevation: 0,
        },
      }}
    >
      <Screen
        name="Rooms"
        component={RoomsScreen}
        options={getTabOptions(t('tabs.rooms'), 'home-variant', 'home-variant-outline')}
      />
      <Screen
        name="Achievements"
        component={AchievementsScreen}
        options={getTabOptions(t('tabs.achievements'), 'trophy', 'trophy-outline')}
      />
      <Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t('tabs.settings'), 'cog', 'cog-outline')}
      />
    </Navigator>
  );
}

function getTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}
