import type { ReactElement } from 'react';
import { PlaceSearch } from '@/components/search/PlaceSearch';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { getWaypointRole, type WaypointInput } from '@/core/planner/waypoints';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

export function WaypointSearchScreen({ navigation, route }: ScreenProps<'WaypointSearch'>): ReactElement {
  const { waypointIndex, isInsertion } = route.params;
  const { planner } = useServices();
  const strings = useStrings().planner.waypoints;
  const waypointCount = usePlannerState((state) => state.waypoints.length);
  const role = isInsertion ? 'via' : getWaypointRole(waypointIndex, waypointCount);

  function selectWaypoint(waypoint: WaypointInput): void {
    // A second press during the closing transition would insert the point twice.
    if (!navigation.isFocused()) return;
    planner.editWaypoints({ type: isInsertion ? 'insert' : 'set', index: waypointIndex, waypoint });
    navigation.goBack();
  }

  return (
    <PlaceSearch
      label={strings.choose[role]}
      onSelect={({ lat, lon, name }) => selectWaypoint({ lat, lon, label: name })}
      shortcuts={
        <ListSection>
          <ListRow
            title={strings.myPosition}
            leading={<IconTile icon="crosshairs-gps" color="teal" />}
            onPress={() => selectWaypoint('position')}
          />
        </ListSection>
      }
    />
  );
}
