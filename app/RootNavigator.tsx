import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { RecoveryBoundary } from '@/components/emergency/RecoveryBoundary';
import type { Theme } from '@/constants/theme';
import type { RootParamList } from '@/hooks/use-app-navigation';
import { useIsFirstLaunch } from '@/hooks/use-first-launch';
import { useTheme } from '@/hooks/use-theme';
import { AboutScreen } from './screens/AboutScreen';
import { DisclaimerScreen } from './screens/DisclaimerScreen';
import { EmergencyScreen } from './screens/EmergencyScreen';
import { FirstLaunchScreen } from './screens/FirstLaunchScreen';
import { LegendScreen } from './screens/LegendScreen';
import { MapStorageScreen } from './screens/MapStorageScreen';
import { PlanDetailScreen } from './screens/PlanDetailScreen';
import { SearchScreen } from './screens/SearchScreen';
import { StationForecastScreen } from './screens/StationForecastScreen';
import { TrackDetailScreen } from './screens/TrackDetailScreen';
import { TrailDetailScreen } from './screens/TrailDetailScreen';
import { TrailListScreen } from './screens/TrailListScreen';
import { WaypointSearchScreen } from './screens/WaypointSearchScreen';
import { WebcamScreen } from './screens/WebcamScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    ...(name === 'night' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.tint,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** One route serves both, so an open Emergency screen stays in place when the first download completes. */
function HomeRoute(): ReactElement {
  return useIsFirstLaunch() ? <FirstLaunchScreen /> : <TabNavigator />;
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        // On iOS 26 a rightward drag anywhere would go back, which competes with scrubbing a profile.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => <RecoveryBoundary>{children}</RecoveryBoundary>}
      >
        <Stack.Screen name="Tabs" component={HomeRoute} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="WaypointSearch" component={WaypointSearchScreen} />
        <Stack.Screen name="Legend" component={LegendScreen} />
        <Stack.Screen name="MapStorage" component={MapStorageScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        <Stack.Screen name="TrailList" component={TrailListScreen} />
        <Stack.Screen name="TrailDetail" component={TrailDetailScreen} />
        <Stack.Screen name="Webcam" component={WebcamScreen} />
        <Stack.Screen name="StationForecast" component={StationForecastScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
