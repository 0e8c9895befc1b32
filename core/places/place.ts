import type { LatLon } from '@/core/geo/lat-lon';

/** Types that the map draws with an icon and that the Layers sheet can hide. */
export const POI_TYPES = [
  'hut',
  'shelter',
  'campsite',
  'waterfall',
  'hotSpring',
  'pool',
  'cave',
  'lighthouse',
  'viewpoint',
  'attraction',
  'fuel',
] as const;
export type PoiType = (typeof POI_TYPES)[number];

export const PLACE_TYPES = [
  'place',
  'town',
  'street',
  'peak',
  'lake',
  'glacier',
  'road',
  'trail',
  ...POI_TYPES,
] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

/** Finer kinds of place, each with the type that it is grouped and drawn under. */
const TYPES_BY_SUBTYPE = {
  volcano: 'peak',
  mountain: 'place',
  valley: 'place',
  river: 'place',
  bay: 'place',
  island: 'place',
  beach: 'place',
  district: 'place',
  protectedArea: 'place',
  farm: 'place',
  building: 'place',
  airport: 'place',
  church: 'place',
  museum: 'attraction',
  lodging: 'place',
  food: 'place',
  groceries: 'place',
  health: 'place',
  hospital: 'place',
  pharmacy: 'place',
  police: 'place',
  toilets: 'place',
  ferry: 'place',
  charger: 'place',
  service: 'place',
  address: 'street',
  coordinates: 'place',
} as const satisfies Record<string, PlaceType>;
export type PlaceSubtype = keyof typeof TYPES_BY_SUBTYPE;

/** A place's subtype where it has one, and otherwise its type. */
export type PlaceCategory = PlaceType | PlaceSubtype;
export const PLACE_CATEGORIES = [...PLACE_TYPES, ...Object.keys(TYPES_BY_SUBTYPE)] as PlaceCategory[];

export function isPlaceSubtype(category: PlaceCategory): category is PlaceSubtype {
  return category in TYPES_BY_SUBTYPE;
}

export function getPlaceType(category: PlaceCategory): PlaceType {
  return isPlaceSubtype(category) ? TYPES_BY_SUBTYPE[category] : category;
}

export interface Place extends LatLon {
  /** Unique within one version of the Base package. Label tiles carry it as the `placeId` property. */
  id: string;
  /** Empty for a point of interest that has no name in the sources. */
  name: string;
  type: PlaceType;
  category: PlaceCategory;
  locality: string | null;
  elevationM: number | null;
  /** Approximate diameter; 0 for a point. */
  extentM: number;
  /** Set for a trail that the trail guide describes. */
  trailId: string | null;
}

export interface NearestPlace {
  place: Place;
  distanceM: number;
}

export interface PlaceIndex {
  /** Best match first. */
  searchPlaces(query: string, options?: { proximity?: LatLon }): Promise<Place[]>;
  getPlace(placeId: string): Promise<Place | null>;
  /** With `isProminentOnly`, considers only places that a rescuer or another traveller would know. */
  findNearestPlace(point: LatLon, options?: { isProminentOnly?: boolean }): Promise<NearestPlace | null>;
  /** The best-known place within 3 km. */
  findLandmark(point: LatLon): Promise<Place | null>;
  close(): Promise<void>;
}
