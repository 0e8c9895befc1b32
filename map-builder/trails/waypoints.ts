import { pairs, sort } from 'd3-array';
import { toCoordinate, toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { getCoordinateAt } from '@/core/geo/measured-line';
import type { TrailWaypoint } from '@/core/trails/trail';
import { createLineIndex } from '@/map-builder/geometry/line-index';
import type { PlaceRecord } from '@/map-builder/places/place-record';
import { isolateNodes } from '@/map-builder/routing/edge-cuts';
import { findFords, isFord } from '@/map-builder/routing/fords';
import type { NodeKey, WayEdge } from '@/map-builder/routing/way-edges';
import type { OsmData, OsmTags } from '@/map-builder/sources/osm';
import type { TrailLine } from './trail-line';

const HUT_RADIUS_M = 500;
/** A mapped line runs exactly through its fords, so the ford beside a footbridge is not on it. */
const FORD_RADII_M: Record<TrailLine['source'], number> = { route: 0.5, path: 0.5, file: 25 };
/** The buildings of one site, or the channels of one river, are listed once. */
const MIN_HUT_SPACING_M = 300;
const MIN_FORD_SPACING_M = 60;

export interface WaypointSite extends Pick<TrailWaypoint, 'type' | 'name'> {
  coordinate: Coordinate;
}

export interface WaypointSites {
  huts: WaypointSite[];
  fords: WaypointSite[];
}

/** An unnamed shelter is left out, because it can be a bus stop or a picnic roof. */
export function listHutSites(places: PlaceRecord[]): WaypointSite[] {
  return places.flatMap(({ category, name, shape }) =>
    category === 'hut' || (category === 'shelter' && name)
      ? { type: category, name: name || null, coordinate: toCoordinate(shape.position) }
      : [],
  );
}

export function listFordSites(osm: OsmData, edges: WayEdge[]): WaypointSite[] {
  const fordNodes = new Map<NodeKey, OsmTags>(
    osm.taggedNodes.filter(({ tags }) => isFord(tags)).map(({ id, tags }) => [id, tags]),
  );
  const cutEdges = isolateNodes(edges, (key) => fordNodes.has(key));
  return [...findFords(osm, cutEdges, fordNodes)].map(([edge, { riverName }]) => ({
    type: 'ford',
    name: riverName,
    coordinate: getCoordinateAt(edge, edge.distanceM / 2),
  }));
}

/** Of waypoints within `minSpacingM` along the trail, keeps a named one, and then the nearest to the trail. */
function thinWaypoints(waypoints: TrailWaypoint[], minSpacingM: number): TrailWaypoint[] {
  const candidates = sort(
    waypoints,
    ({ name }) => name === null,
    ({ type }) => type === 'shelter',
    ({ distanceFromTrailM }) => distanceFromTrailM,
  );
  const keptWaypoints: TrailWaypoint[] = [];
  for (const candidate of candidates) {
    const isSeparate = keptWaypoints.every(
      ({ distanceFromStartM }) => Math.abs(distanceFromStartM - candidate.distanceFromStartM) >= minSpacingM,
    );
    if (isSeparate) keptWaypoints.push(candidate);
  }
  return keptWaypoints;
}

/** In walking order. A hut is listed once, and a ford each time that the trail crosses it. */
export function findWaypoints(line: TrailLine, { huts, fords }: WaypointSites): TrailWaypoint[] {
  const segmentIndex = createLineIndex(
    pairs(line.coordinates).map((coordinates, index) => ({ coordinates, startM: line.distancesM[index]! })),
  );

  function projectSite({ type, name, coordinate }: WaypointSite, radiusM: number): TrailWaypoint[] {
    const waypoints = segmentIndex.projectPoint(coordinate, radiusM).map((projection) => {
      const { coordinates, startM } = projection.line;
      const offsetM = getDistanceM(toLatLon(coordinates[0]), toLatLon(projection.coordinate));
      return {
        type,
        name,
        distanceFromStartM: Math.round(startM + offsetM),
        distanceFromTrailM: Math.round(projection.distanceM),
      };
    });
    return sort(
      waypoints,
      ({ distanceFromTrailM }) => distanceFromTrailM,
      ({ distanceFromStartM }) => distanceFromStartM,
    );
  }

  const hutWaypoints = huts.flatMap((hut) => projectSite(hut, HUT_RADIUS_M).slice(0, 1));
  const fordWaypoints = fords.flatMap((ford) => projectSite(ford, FORD_RADII_M[line.source]));
  return sort(
    [...thinWaypoints(hutWaypoints, MIN_HUT_SPACING_M), ...thinWaypoints(fordWaypoints, MIN_FORD_SPACING_M)],
    ({ distanceFromStartM }) => distanceFromStartM,
  );
}
