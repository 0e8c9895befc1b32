import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { projectToPlane, type PlanePoint } from '@/core/geo/plane';
import { createPointIndex, type FindWithin } from '@/map-builder/geometry/point-index';
import { getWayCoordinates, type OsmData } from '@/map-builder/sources/osm';
import { createTagMatcher } from './classify-osm-tags';

const isVisitorAmenity = createTagMatcher(['tourism', 'amenity=parking|toilets|cafe|restaurant|bar|pub']);
const isRiver = createTagMatcher(['waterway=river|stream']);
const isFootpath = createTagMatcher(['highway=path|footway|steps']);

/** What is mapped around places, with or without names. */
export interface Surroundings {
  /** Car parks, toilets, viewpoints, lodging and the like. */
  findAmenities: FindWithin<PlanePoint>;
  findFootpathVertices: FindWithin<PlanePoint>;
  /** Of rivers and streams that have a name. */
  findRiverVertices: FindWithin<PlanePoint>;
}

function indexCoordinates(coordinates: Coordinate[]): FindWithin<PlanePoint> {
  return createPointIndex(coordinates.map(toLatLon).map(projectToPlane), (point) => point);
}

export function indexSurroundings(osm: OsmData): Surroundings {
  const ways = [...osm.ways.values()];
  return {
    findAmenities: indexCoordinates([
      ...osm.taggedNodes.filter(({ tags }) => isVisitorAmenity(tags)).map(({ coordinate }) => coordinate),
      ...ways
        .filter(({ tags }) => isVisitorAmenity(tags))
        .flatMap((way) => getWayCoordinates(osm, way).slice(0, 1)),
    ]),
    findFootpathVertices: indexCoordinates(
      ways.filter(({ tags }) => isFootpath(tags)).flatMap((way) => getWayCoordinates(osm, way)),
    ),
    findRiverVertices: indexCoordinates(
      ways.filter(({ tags }) => tags.name && isRiver(tags)).flatMap((way) => getWayCoordinates(osm, way)),
    ),
  };
}
