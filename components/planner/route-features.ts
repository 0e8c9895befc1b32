import type { Feature, FeatureCollection } from 'geojson';
import { toCoordinate, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import { getSpanGeometry } from '@/core/planner/route-summary';
import type { Route } from '@/core/routing/route';
import { createLineData, createPointFeature } from '@/core/tracks/line-overlay';

export type RouteFeatureKind = 'route' | 'rough' | 'closed' | 'routeEnd' | 'ford' | 'closure' | 'waypoint';

export interface WaypointMarker extends LatLon {
  /** Null draws a flag. */
  text: string | null;
}

function createLines(kind: RouteFeatureKind, lines: Coordinate[][]): Feature[] {
  return createLineData(lines).features.map((feature) => ({ ...feature, properties: { kind } }));
}

function createPoint(kind: RouteFeatureKind, coordinate: Coordinate): Feature {
  return createPointFeature(coordinate, { kind });
}

/** Only the router's geometry is drawn: nothing joins the route to a waypoint that it does not reach. */
export function createRouteLineData(route: Route): FeatureCollection {
  const roughSections = route.sections.filter(({ wayType }) => wayType !== 'road');
  const closures = route.hazards.filter(({ type }) => type !== 'ford');
  const features = [
    ...createLines('route', [route.geometry]),
    ...createLines(
      'rough',
      roughSections.map((section) => getSpanGeometry(route, section)),
    ),
    ...createLines(
      'closed',
      closures.map((closure) => getSpanGeometry(route, closure)),
    ),
  ];
  return { type: 'FeatureCollection', features };
}

export function createRouteMarkerData(route: Route | null, waypoints: WaypointMarker[]): FeatureCollection {
  const routeEnds = route ? [route.geometry[0]!, route.geometry.at(-1)!] : [];
  const features = [
    ...routeEnds.map((coordinate) => createPoint('routeEnd', coordinate)),
    ...(route?.hazards ?? []).map((hazard) =>
      createPoint(hazard.type === 'ford' ? 'ford' : 'closure', toCoordinate(hazard)),
    ),
    ...waypoints.map(({ text, ...point }) =>
      createPointFeature(toCoordinate(point), { kind: 'waypoint', ...(text !== null && { text }) }),
    ),
  ];
  return { type: 'FeatureCollection', features };
}
