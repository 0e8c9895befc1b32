import { least } from 'd3-array';
import { getPlaneDistanceM, type PlanePoint } from '@/core/geo/plane';
import type { PlaceCategory } from '@/core/places/place';
import type { PlaceRecord } from '@/map-builder/places/place-record';

/** How far from a trail's end a place can be and still give the end its name. */
const CATEGORY_RADII_M: Partial<Record<PlaceCategory, number>> = {
  town: 1200,
  hut: 800,
  peak: 350,
  volcano: 350,
  farm: 300,
  waterfall: 250,
  lighthouse: 200,
  hotSpring: 150,
  cave: 100,
  campsite: 100,
  viewpoint: 100,
};
/** The same for OpenStreetMap's `place=region` and `place=locality`, which have no category of their own. */
const REGION_RADIUS_M = 1000;
const LOCALITY_RADIUS_M = 200;

const BUILDING_NAME_PATTERN = /(skáli|skálinn|kofi|kofinn|hús| hut)( |$)/i;

function getRadiusM({ category, signals }: PlaceRecord): number {
  if (signals.includes('region')) return REGION_RADIUS_M;
  return CATEGORY_RADII_M[category] ?? (signals.includes('locality') ? LOCALITY_RADIUS_M : 0);
}

/** True for the name of one facility at a site, such as the hut Skagfjörðsskáli in Þórsmörk. */
function isFacilityName({ category, name }: PlaceRecord): boolean {
  if (category === 'hut') return BUILDING_NAME_PATTERN.test(name);
  return category === 'campsite' || category === 'viewpoint';
}

/** The name of the place that is nearest relative to its radius. A facility's name is the fallback. */
export function selectEndName(end: PlanePoint, places: PlaceRecord[]): string | null {
  const getRelativeDistance = (place: PlaceRecord): number =>
    getPlaneDistanceM(end, place.shape.position) / getRadiusM(place);
  const candidates = places.filter((place) => getRelativeDistance(place) <= 1);
  const sites = candidates.filter((place) => !isFacilityName(place));
  return least(sites.length > 0 ? sites : candidates, getRelativeDistance)?.name ?? null;
}
