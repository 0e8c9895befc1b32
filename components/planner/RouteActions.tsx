import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { LatLon } from '@/core/geo/lat-lon';
import { canAddViaPoint } from '@/core/planner/waypoints';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

/** The buttons of a place's or a point's sheet that put it in the plan. */
export function RouteActions({ point, label }: { point: LatLon; label: string }): ReactElement {
  const { planner } = useServices();
  const strings = useStrings().planner;
  const canAddVia = usePlannerState(
    ({ isOpen, waypoints }) => isOpen && !waypoints.includes(null) && canAddViaPoint(waypoints),
  );
  const waypoint = { lat: point.lat, lon: point.lon, label };

  return (
    <ButtonRow>
      <Button label={strings.routeHere} icon="directions" onPress={() => planner.routeTo(waypoint)} />
      <Button label={strings.startFromHere} variant="outlined" onPress={() => planner.routeFrom(waypoint)} />
      {canAddVia && (
        <Button
          label={strings.addAsVia}
          icon="map-marker-plus-outline"
          variant="outlined"
          onPress={() => planner.editWaypoints({ type: 'addVia', waypoint })}
        />
      )}
    </ButtonRow>
  );
}
