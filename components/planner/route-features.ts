import type { Feature, FeatureCollection } from 'geojson';
import { toCoordinate, type LatLon } from '@/core/geo/lat-lon';
import { createFeatureCollection, createLineFeatures, createPointFeature } from '@/core/map/overlay-data';
import { getSpanGeometry } from '@/core/planner/route-summary';
import type { Route, RouteSpan } from '@/core/routing/route';

export type RouteFeatureKind = 'route' | 'nonRoad' | 'closed' | 'routeEnd' | 'ford' | 'closure' | 'waypoint';

export interface WaypointMarker extends LatLon {
  /** Null draws a flag. */
  text: string | null;
}

const MAX_OVERVIEW_ICON_COUNT = 8;

function createSpanLines(route: Route, spans: RouteSpan[], kind: RouteFeatureKind): Feature[] {
  const lines = spans.map((span) => getSpanGeometry(route, span));
  return createLineFeatures(lines, { kind });
}

/** In an overview, fords that would overlap are drawn as dots, between a few that keep their icon. */
function createHazardPoints({ hazards, distanceM }: Route): Feature[] {
  let lastIconM = -Infinity;
  return hazards.map((hazard) => {
    const isFord = hazard.type === 'ford';
    const hasOverviewIcon =
      !isFord || hazard.distanceFromStartM - lastIconM > distanceM / MAX_OVERVIEW_ICON_COUNT;
    if (hasOverviewIcon) lastIconM = hazard.distanceFromStartM;
    return createPointFeature(toCoordinate(hazard), { kind: isFord ? 'ford' : 'closure', hasOverviewIcon });
  });
}

/** Only the router's geometry is drawn: nothing joins the route to a waypoint that it does not reach. */
export function createRouteLineData(route: Route): FeatureCollection {
  const nonRoadSections = route.sections.filter(({ wayType }) => wayType !== 'road');
  const closures = route.hazards.filter(({ type }) => type !== 'ford');
  return createFeatureCollection([
    ...createLineFeatures([route.geometry], { kind: 'route' }),
    ...createSpanLines(route, nonRoadSections, 'nonRoad'),
    ...createSpanLines(route, closures, 'closed'),
  ]);
}

export function createRouteMarkerData(route: Route | null, waypoints: WaypointMarker[]): FeatureCollection {
  const routeEnds = route ? [route.geometry[0]!, route.geometry.at(-1)!] : [];
  const features = [
    ...routeEnds.map((coordinate) => createPointFeature(coordinate, { kind: 'routeEnd' })),
    ...(route ? createHazardPoints(route) : []),
    ...waypoints.map(({ text, ...point }) =>
      createPointFeature(toCoordinate(point), { kind: 'waypoint', ...(text !== null && { text }) }),
    ),
  ];
  return createFeatureCollection(features);
}
