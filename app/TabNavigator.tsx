import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecoveryBoundary } from '@/components/emergency/RecoveryBoundary';
import { Icon, type IconName } from '@/components/ui/Icon';
import { FONTS } from '@/constants/theme';
import type { TabParamList } from '@/hooks/use-app-navigation';
import { useConditionsAutoRefresh } from '@/hooks/use-conditions-auto-refresh';
import { useIsNavigating } from '@/hooks/use-navigator';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { ConditionsScreen } from './screens/ConditionsScreen';
import { MapScreen } from './screens/MapScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TracksScreen } from './screens/TracksScreen';
import { TrailsScreen } from './screens/TrailsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Map: 'map',
  Trails: 'hiking',
  Tracks: 'map-marker-path',
  Conditions: 'weather-partly-cloudy',
  Settings: 'cog',
};

export function TabNavigator(): ReactElement {
  const { device } = useServices();
  const { colors } = useTheme();
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const isNavigating = useIsNavigating();
  useConditionsAutoRefresh();

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <RecoveryBoundary>{children}</RecoveryBoundary>}
      screenListeners={{ tabPress: () => device.playHaptic('light') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: strings.common.tabs[route.name],
        tabBarAccessibilityLabel: strings.common.tabs[route.name],
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} color={focused ? 'tint' : 'textMuted'} />
        ),
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
        tabBarStyle:
          isNavigating && route.name === 'Map'
            ? { display: 'none' }
            : { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Trails" component={TrailsScreen} />
      <Tab.Screen name="Tracks" component={TracksScreen} />
      <Tab.Screen name="Conditions" component={ConditionsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
