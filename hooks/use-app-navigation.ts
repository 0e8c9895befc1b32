import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RegionId } from '@/core/trails/trail';

export type TabParamList = {
  Map: undefined;
  Trails: undefined;
  Tracks: undefined;
  Conditions: NavigatorScreenParams<ConditionsParamList> | undefined;
  Settings: undefined;
};

export type ConditionsParamList = {
  Roads: undefined;
  Webcams: undefined;
  Weather: undefined;
  WeatherMap: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Emergency: undefined;
  Search: undefined;
  WaypointSearch: { waypointIndex: number; isInsertion: boolean };
  Legend: undefined;
  MapStorage: undefined;
  About: undefined;
  Disclaimer: undefined;
  TrackDetail: { trackId: string };
  PlanDetail: { planId: string };
  TrailList: { region: RegionId | 'all' };
  TrailDetail: { trailId: string };
  Webcam: { webcamId: string };
  StationForecast: { stationId: string };
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}

/** Returns a function that closes any stacked screens and selects the Map tab. */
export function useShowMap(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
}
