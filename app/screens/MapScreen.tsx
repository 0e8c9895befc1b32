import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConditionsOverlays } from '@/components/conditions/ConditionsOverlays';
import { HomeMap } from '@/components/map/HomeMap';
import { MapControls } from '@/components/map/MapControls';
import { MapSheets } from '@/components/map/MapSheets';
import { MissingMap } from '@/components/map/MissingMap';
import { NavigationView } from '@/components/navigation/NavigationView';
import { RouteOverlay } from '@/components/planner/RouteOverlay';
import { RecordingOverlay } from '@/components/tracks/RecordingOverlay';
import { SelectedLineOverlay } from '@/components/tracks/SelectedLineOverlay';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { useIsNavigating } from '@/hooks/use-navigator';

export function MapScreen(): ReactElement {
  const isNavigating = useIsNavigating();
  const base = useInstalledPackage('base');
  if (!base) return <MissingMap />;

  return (
    <View style={styles.screen}>
      <HomeMap />
      <ConditionsOverlays />
      <SelectedLineOverlay />
      <RouteOverlay />
      <RecordingOverlay />
      {isNavigating ? (
        <NavigationView />
      ) : (
        <>
          <MapControls />
          <MapSheets />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
