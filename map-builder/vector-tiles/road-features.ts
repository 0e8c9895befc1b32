import type { Coordinate } from '@/core/geo/lat-lon';
import { measureLine } from '@/core/geo/measured-line';
import {
  FORD_MIN_ZOOM,
  HIKING_ROUTE_MIN_ZOOM,
  ROAD_MIN_ZOOMS,
  ROUTE_NAME_CLASSES,
  type RoadClass,
  type TileLayerProperties,
} from '@/core/map-style/tile-schema';
import { findHikingWayIds } from '@/map-builder/routing/hiking-routes';
import type { WayPart } from '@/map-builder/routing/way-classification';
import { isPaved, isTagSet } from '@/map-builder/routing/way-tags';
import type { OsmData } from '@/map-builder/sources/osm';
import type { TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { findZoomForSize } from '@/map-builder/tiles/tile-scale';
import { joinLines } from './join-lines';
import { createShieldFeatures } from './shield-features';

const CLASSES_BY_HIGHWAY = new Map<string, RoadClass>([
  ['motorway', 'trunk'],
  ['trunk', 'trunk'],
  ['primary', 'primary'],
  ['secondary', 'secondary'],
  ['tertiary', 'tertiary'],
  ['residential', 'street'],
  ['living_street', 'street'],
  ['service', 'service'],
  ['pedestrian', 'service'],
  ['footway', 'footway'],
  ['cycleway', 'footway'],
  ['steps', 'footway'],
]);

/** Short lines of these classes are unreadable at low zooms, so they are omitted until they are long enough on the screen. */
const LENGTH_RANKED_CLASSES: RoadClass[] = ['track', 'path', 'ferry'];
const MIN_LINE_LENGTH_PT = 24;
const ALL_LINES_ZOOM = 12;
const ROUTE_NAME_MIN_ZOOMS = { fRoad: 8, hikingRoute: 9, default: 11 };

interface Road extends WayPart {
  roadClass: RoadClass;
}

interface Ford {
  coordinates: Coordinate;
  isOnRoad: boolean;
}

/** The router's way type takes precedence, so that the map shows as an F-road exactly what it treats as one. */
function classifyRoad({ way, wayType }: WayPart): RoadClass {
  if (wayType !== 'road' && wayType !== 'path') return wayType;
  return CLASSES_BY_HIGHWAY.get(way.tags.highway ?? '') ?? (wayType === 'path' ? 'path' : 'minor');
}

function chooseMinZoom(
  properties: TileLayerProperties['roads'],
  isNumbered: boolean,
  coordinates: Coordinate[],
): number {
  const classMinZoom = ROAD_MIN_ZOOMS[properties.class];
  if (properties.isHikingRoute) return Math.min(classMinZoom, HIKING_ROUTE_MIN_ZOOM);
  if (properties.class === 'fRoad' && !isNumbered) return ROAD_MIN_ZOOMS.track;
  if (!LENGTH_RANKED_CLASSES.includes(properties.class)) return classMinZoom;
  const lengthZoom = findZoomForSize(measureLine(coordinates).distanceM, MIN_LINE_LENGTH_PT);
  return Math.max(classMinZoom, Math.min(lengthZoom, ALL_LINES_ZOOM));
}

function createLineFeatures(roads: Road[], hikingWayIds: Set<number>): TileFeature[] {
  const lines = roads.map(({ way: { id, tags }, wayType, roadClass, roadNumber, coordinates }) => {
    const isNumberedRoad = wayType === 'road' && roadNumber !== null;
    const properties: TileLayerProperties['roads'] = {
      class: roadClass,
      ...(tags.name && { name: tags.name }),
      ...(isTagSet(tags.tunnel) && wayType !== 'path' && { isTunnel: true }),
      ...(isNumberedRoad && tags.surface && !isPaved(tags) && { isUnpaved: true }),
      ...(hikingWayIds.has(id) && wayType !== 'ferry' && { isHikingRoute: true }),
    };
    return { properties: { ...properties, isNumbered: roadNumber !== null }, coordinates };
  });
  return joinLines(lines).map(({ properties: { isNumbered, ...properties }, coordinates }) => ({
    layer: 'roads',
    properties,
    minZoom: chooseMinZoom(properties, isNumbered, coordinates),
    geometry: { type: 'LineString', coordinates },
  }));
}

function createRouteNameFeatures(roads: Road[], hikingWayIds: Set<number>): TileFeature[] {
  const lines = roads.flatMap(({ way: { id, tags }, roadClass, coordinates }) => {
    if (!tags.name || !ROUTE_NAME_CLASSES.includes(roadClass)) return [];
    const offRoadKind = hikingWayIds.has(id) ? 'hikingRoute' : 'default';
    const minZoom = ROUTE_NAME_MIN_ZOOMS[roadClass === 'fRoad' ? roadClass : offRoadKind];
    return [{ properties: { class: roadClass, name: tags.name, minZoom }, coordinates }];
  });
  return joinLines(lines).map(({ properties: { minZoom, ...properties }, coordinates }) => ({
    layer: 'routeNames',
    properties,
    minZoom,
    geometry: { type: 'LineString', coordinates },
  }));
}

/** One ford for each crossing, whether it is mapped as a node, as a way or as both. */
function findFords(roads: Road[], osm: OsmData): Ford[] {
  const fordNodeIds = new Set(osm.taggedNodes.filter(({ tags }) => isTagSet(tags.ford)).map(({ id }) => id));
  const fords = new Map<string, Ford>();
  for (const { way, wayType } of roads) {
    const nodeIds = isTagSet(way.tags.ford)
      ? [
          way.nodeIds.find((nodeId) => fordNodeIds.has(nodeId)) ??
            way.nodeIds[Math.floor(way.nodeIds.length / 2)]!,
        ]
      : way.nodeIds.filter((nodeId) => fordNodeIds.has(nodeId));
    for (const coordinates of nodeIds
      .map(osm.getNodeCoordinate)
      .filter((coordinate) => coordinate !== null)) {
      const key = String(coordinates);
      if (!fords.get(key)?.isOnRoad)
        fords.set(key, { coordinates, isOnRoad: wayType === 'road' || wayType === 'fRoad' });
    }
  }
  return [...fords.values()];
}

function createFordFeature({ coordinates, isOnRoad }: Ford): TileFeature {
  return {
    layer: 'fords',
    properties: { isOnRoad },
    minZoom: FORD_MIN_ZOOM,
    geometry: { type: 'Point', coordinates },
  };
}

/** Road lines with their names, number shields and fords. */
export function createRoadFeatures(osm: OsmData, wayParts: WayPart[]): TileFeature[] {
  const roads = wayParts
    .filter(({ way: { tags }, wayType }) => (tags.highway || wayType === 'ferry') && tags.area !== 'yes')
    .map((part) => ({ ...part, roadClass: classifyRoad(part) }));
  const numberedRoads = roads.flatMap(({ roadClass, roadNumber, wayType, coordinates }) =>
    roadNumber && wayType !== 'path' && wayType !== 'ferry'
      ? [{ properties: { class: roadClass, number: roadNumber }, coordinates }]
      : [],
  );
  const hikingWayIds = findHikingWayIds(osm);
  const fords = findFords(roads, osm);
  const roadFordCoordinates = fords.filter(({ isOnRoad }) => isOnRoad).map(({ coordinates }) => coordinates);
  return [
    ...createLineFeatures(roads, hikingWayIds),
    ...createRouteNameFeatures(roads, hikingWayIds),
    ...createShieldFeatures(numberedRoads, roadFordCoordinates),
    ...fords.map(createFordFeature),
  ];
}
