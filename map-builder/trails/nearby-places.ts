import { least, sort } from 'd3-array';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { sampleLine, type MeasuredLine } from '@/core/geo/measured-line';
import { getPlaneDistanceM, projectToPlane } from '@/core/geo/plane';
import type { PlaceCategory } from '@/core/places/place';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import type { PlaceRecord } from '@/map-builder/places/place-record';

const NEARBY_RADIUS_M = 3000;

/** How far from a trail's end a place can be and still give the end its name. */
const END_RADII_M: Partial<Record<PlaceCategory, number>> = {
  town: 1200,
  hut: 800,
  farm: 300,
  peak: 250,
  volcano: 250,
  waterfall: 250,
  hotSpring: 150,
  cave: 100,
  lighthouse: 200,
};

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
      const getRelativeDistance = ({ category, shape }: PlaceRecord): number =>
        getPlaneDistanceM(point, shape.position) / END_RADII_M[category]!;
      const candidates = findWithin(point, NEARBY_RADIUS_M).filter(
        (place) => place.category in END_RADII_M && getRelativeDistance(place) <= 1,
      );
      return least(candidates, getRelativeDistance)?.name ?? null;
    },
  };
}
