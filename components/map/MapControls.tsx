import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { ResumeNavigationCard } from '@/components/navigation/ResumeNavigationCard';
import { DownloadPill } from '@/components/packages/DownloadPill';
import { RouteButton } from '@/components/planner/RouteButton';
import { RecordButton } from '@/components/tracks/RecordButton';
import { RecordingPanel } from '@/components/tracks/RecordingPanel';
import { SelectedLineCard } from '@/components/tracks/SelectedLineCard';
import { MapButton } from '@/components/ui/MapButton';
import { MAP_CONTROL } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMapState } from '@/hooks/use-map-state';
import { useIsPlannerOpen } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { Attribution } from './Attribution';
import { CompassButton } from './CompassButton';
import { LocateButton } from './LocateButton';
import { SampleMapLabel } from './SampleMapLabel';
import { SearchBar } from './SearchBar';

/** Everything that floats over the home map outside navigation. */
export function MapControls(): ReactElement {
  const { mapController } = useServices();
  const { map } = useStrings();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isPlannerOpen = useIsPlannerOpen();
  const isSheetOpen = useMapState((state) => state.sheet !== null) || isPlannerOpen;

  function openWeather(): void {
    navigation.navigate('Tabs', { screen: 'Conditions', params: { screen: 'Weather' } });
  }

  return (
    <View style={[styles.container, { top: insets.top, left: insets.left, right: insets.right }]}>
      <View style={styles.row}>
        <SearchBar />
        {isSheetOpen && <EmergencyButton />}
      </View>
      <View style={[styles.row, styles.flexible]}>
        <View style={[styles.column, styles.flexible]}>
          <SampleMapLabel />
          <DownloadPill />
          <ResumeNavigationCard />
          <SelectedLineCard />
        </View>
        <View style={styles.column}>
          <CompassButton />
          <MapButton
            icon="layers-outline"
            label={map.layers}
            onPress={() => mapController.openSheet({ type: 'layers' })}
          />
        </View>
      </View>
      {!isSheetOpen && (
        <>
          <Attribution />
          <View style={styles.row}>
            <View style={[styles.column, styles.flexible]}>
              <LocateButton />
            </View>
            <RouteButton />
            <RecordButton />
            <MapButton icon="weather-partly-cloudy" label={map.weather} onPress={openWeather} />
            <EmergencyButton />
          </View>
          <RecordingPanel />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    padding: MAP_CONTROL.inset,
    gap: MAP_CONTROL.gap,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: MAP_CONTROL.gap, pointerEvents: 'box-none' },
  column: { gap: MAP_CONTROL.gap, pointerEvents: 'box-none' },
  flexible: { flex: 1 },
});
