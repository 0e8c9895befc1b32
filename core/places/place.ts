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

export interface Place extends LatLon {
  /** Unique within one version of the Base package. Label tiles carry it as the `placeId` property. */
  id: string;
  name: string;
  type: PlaceType;
  locality: string | null;
  elevationM: number | null;
  /** Set when `type` is `trail`. */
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
  close(): Promise<void>;
}
