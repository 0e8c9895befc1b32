import { rollup } from 'd3-array';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { projectToPlane, type PlanePoint } from '@/core/geo/plane';
import { createPointIndex, type FindWithin } from '@/map-builder/geometry/point-index';
import { getWayCoordinates, type OsmData, type OsmTags, type OsmWay } from '@/map-builder/sources/osm';
import { createTagMatcher } from './classify-osm-tags';

const TOURISM_SELECTORS = ['tourism', 'amenity=cafe|restaurant|bar|pub'];

const isVisitorAmenity = createTagMatcher([...TOURISM_SELECTORS, 'amenity=parking|toilets']);
const isTourismSite = createTagMatcher(TOURISM_SELECTORS);
const isRiver = createTagMatcher(['waterway=river|stream']);
const isFootpath = createTagMatcher(['highway=path|footway|steps']);

/** What is mapped around places, with or without names. */
export interface Surroundings {
  /** Tourism sites, car parks and toilets. */
  findAmenities: FindWithin<PlanePoint>;
  findFootpathVertices: FindWithin<PlanePoint>;
  /** Where a footpath stops without meeting another way. */
  findFootpathEnds: FindWithin<PlanePoint>;
  /** Sights, signboards, lodging and restaurants. */
  findTourismSites: FindWithin<PlanePoint>;
  /** Of rivers and streams that have a name. */
  findRiverVertices: FindWithin<PlanePoint>;
}

function indexCoordinates(coordinates: Coordinate[]): FindWithin<PlanePoint> {
  return createPointIndex(coordinates.map(toLatLon).map(projectToPlane), (point) => point);
}

/** One coordinate for each node and way that matches. */
function listSiteCoordinates(osm: OsmData, isMatch: (tags: OsmTags) => boolean): Coordinate[] {
  const nodes = osm.taggedNodes.filter(({ tags }) => isMatch(tags));
  const ways = [...osm.ways.values()].filter(({ tags }) => isMatch(tags));
  return [
    ...nodes.map(({ coordinate }) => coordinate),
    ...ways.flatMap((way) => getWayCoordinates(osm, way).slice(0, 1)),
  ];
}

function listFootpathEndNodeIds(ways: OsmWay[]): number[] {
  const endNodeIds = new Set(
    ways.filter(({ tags }) => isFootpath(tags)).flatMap(({ nodeIds }) => [nodeIds[0]!, nodeIds.at(-1)!]),
  );
  const referenceCounts = rollup(
    ways
      .filter(({ tags }) => tags.highway)
      .flatMap(({ nodeIds }) => nodeIds.filter((id) => endNodeIds.has(id))),
    (references) => references.length,
    (nodeId) => nodeId,
  );
  return [...endNodeIds].filter((nodeId) => referenceCounts.get(nodeId) === 1);
}

export function indexSurroundings(osm: OsmData): Surroundings {
  const ways = [...osm.ways.values()];
  return {
    findAmenities: indexCoordinates(listSiteCoordinates(osm, isVisitorAmenity)),
    findTourismSites: indexCoordinates(listSiteCoordinates(osm, isTourismSite)),
    findFootpathEnds: indexCoordinates(
      listFootpathEndNodeIds(ways)
        .map((nodeId) => osm.getNodeCoordinate(nodeId))
        .filter((coordinate) => coordinate !== null),
    ),
    findFootpathVertices: indexCoordinates(
      ways.filter(({ tags }) => isFootpath(tags)).flatMap((way) => getWayCoordinates(osm, way)),
    ),
    findRiverVertices: indexCoordinates(
      ways.filter(({ tags }) => tags.name && isRiver(tags)).flatMap((way) => getWayCoordinates(osm, way)),
    ),
  };
}
