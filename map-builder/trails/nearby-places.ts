import { sort } from 'd3-array';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { sampleLine, type MeasuredLine } from '@/core/geo/measured-line';
import { projectToPlane } from '@/core/geo/plane';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import type { PlaceRecord } from '@/map-builder/places/place-record';
import { selectEndName } from './end-names';

const NEARBY_RADIUS_M = 3000;

export interface NearbyPlaces {
  /** The official spellings come last. */
  listNamesAlong(line: MeasuredLine): string[];
  findEndName(end: Coordinate): string | null;
}

export function indexNearbyPlaces(places: PlaceRecord[]): NearbyPlaces {
  const findWithin = createPointIndex(
    places.filter(({ name }) => name !== ''),
    ({ shape }) => shape.position,
  );
  return {
    listNamesAlong(line) {
      const nearbyPlaces = sampleLine(line, NEARBY_RADIUS_M).flatMap((sample) =>
        findWithin(projectToPlane(toLatLon(sample)), NEARBY_RADIUS_M),
      );
      return sort(new Set(nearbyPlaces), ({ source }) => source === 'placeNames').map(({ name }) => name);
    },
    findEndName(end) {
      const point = projectToPlane(toLatLon(end));
      return selectEndName(point, findWithin(point, NEARBY_RADIUS_M));
    },
  };
}
