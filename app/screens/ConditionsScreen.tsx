import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ConditionsTabBar, getSelectedTopic } from '@/components/conditions/ConditionsTabBar';
import { RefreshButton } from '@/components/conditions/RefreshButton';
import { RoadsTab } from '@/components/conditions/roads/RoadsTab';
import { WeatherMapTab } from '@/components/conditions/weather-map/WeatherMapTab';
import { WeatherTab } from '@/components/conditions/weather/WeatherTab';
import { WebcamsTab } from '@/components/conditions/webcams/WebcamsTab';
import { Screen } from '@/components/ui/Screen';
import type { ConditionsParamList } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';

const Tab = createBottomTabNavigator<ConditionsParamList>();

/** The width that the title and a labelled Refresh button need at the default text size. */
const LABELLED_HEADER_WIDTH = 320;

export function ConditionsScreen(): ReactElement {
  const { common, conditions } = useStrings();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabel = width / fontScale >= LABELLED_HEADER_WIDTH;
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <ConditionsTabBar {...props} />}
      layout={({ state, children }) => (
        <Screen
          title={common.tabs.Conditions}
          actions={
            <RefreshButton
              topic={getSelectedTopic(state)}
              label={conditions.refresh}
              variant={hasRoomForLabel ? 'outlined' : 'icon'}
            />
          }
          isScrollable={false}
        >
          {children}
        </Screen>
      )}
    >
      <Tab.Screen name="Roads" component={RoadsTab} />
      <Tab.Screen name="Webcams" component={WebcamsTab} />
      <Tab.Screen name="Weather" component={WeatherTab} />
      <Tab.Screen name="WeatherMap" component={WeatherMapTab} />
    </Tab.Navigator>
  );
}
