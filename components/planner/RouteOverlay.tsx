import { useMemo } from 'react';
import type { HomeOverlay } from '@/core/map/map-controller';
import { createLineData } from '@/core/map/overlay-data';
import { selectTrip } from '@/core/navigation/navigation-state';
import type { Trip } from '@/core/navigation/trip';
import { selectOtherRoute, selectPlannedRoute } from '@/core/planner/planner-state';
import type { WaypointInput } from '@/core/planner/waypoints';
import { useMapOverlay } from '@/hooks/use-map-overlay';
import { useNavigatorState } from '@/hooks/use-navigator';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { createRouteLineData, createRouteMarkerData, type WaypointMarker } from './route-features';
import { createAlternativeLayers, createRouteLineLayers, createRouteMarkerLayers } from './route-layers';

function getTripMarkers({ stops }: Trip): WaypointMarker[] {
  return stops.map((stop, index) => ({
    ...stop,
    text: index === stops.length - 1 ? null : String(index + 1),
  }));
}

/** The position dot marks a waypoint at the user's position. */
function getPlanMarkers(waypoints: WaypointInput[]): WaypointMarker[] {
  return waypoints.flatMap((waypoint, index) =>
    waypoint && waypoint !== 'position' ? [{ ...waypoint, text: String(index + 1) }] : [],
  );
}

/** Draws the route that is being navigated, or else the planner's. */
export function RouteOverlay(): null {
  const { planner } = useServices();
  const { colors } = useTheme();
  const trip = useNavigatorState(selectTrip);
  const plannedRoute = usePlannerState(selectPlannedRoute);
  const otherRoute = usePlannerState(selectOtherRoute);
  const waypoints = usePlannerState((state) => (state.isOpen ? state.waypoints : null));
  const route = (trip ?? plannedRoute)?.route ?? null;

  const alternativeOverlay = useMemo<HomeOverlay | null>(
    () =>
      otherRoute && {
        id: 'route-alternative',
        slot: 'slot-road-status',
        data: createLineData([otherRoute.route.geometry]),
        layers: createAlternativeLayers(colors),
        onPress: () => planner.selectAlternative(otherRoute.options.allowFRoads ? 'primary' : 'mainRoad'),
      },
    [planner, otherRoute, colors],
  );
  const lineOverlay = useMemo<HomeOverlay | null>(
    () =>
      route && {
        id: 'route',
        slot: 'slot-route',
        data: createRouteLineData(route),
        layers: createRouteLineLayers(colors),
      },
    [route, colors],
  );
  const markerOverlay = useMemo<HomeOverlay | null>(() => {
    const markers = trip ? getTripMarkers(trip) : waypoints && getPlanMarkers(waypoints);
    return (
      markers && {
        id: 'route-markers',
        slot: 'slot-marker',
        data: createRouteMarkerData(route, markers),
        layers: createRouteMarkerLayers(colors),
      }
    );
  }, [trip, waypoints, route, colors]);

  useMapOverlay(alternativeOverlay);
  useMapOverlay(lineOverlay);
  useMapOverlay(markerOverlay);
  return null;
}
