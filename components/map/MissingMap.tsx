import type { ReactElement } from 'react';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { RecordingPanel } from '@/components/tracks/RecordingPanel';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';

/** The empty state of any screen that needs the Base map. */
export function MissingMapState(): ReactElement {
  const navigation = useAppNavigation();
  const { map } = useStrings();
  return (
    <EmptyState
      icon="map-outline"
      title={map.missingTitle}
      hint={map.missingHint}
      action={{ label: map.missingAction, onPress: () => navigation.navigate('MapStorage') }}
    />
  );
}

/** The Map tab after the Base map has been deleted. Emergency and a running recording stay reachable. */
export function MissingMap(): ReactElement {
  const { common } = useStrings();
  return (
    <Screen title={common.tabs.Map} actions={<EmergencyButton />} footer={<RecordingPanel />}>
      <MissingMapState />
    </Screen>
  );
}
