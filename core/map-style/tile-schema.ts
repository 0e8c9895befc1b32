import type { PlaceType } from '@/core/places/place';

/** The lowest zoom of the tile archives. It holds the whole country in two tiles. */
export const MIN_TILE_ZOOM = 3;

/** Side of a terrain tile in pixels. The tiles are lossless WebP in the Terrarium encoding. */
export const TERRAIN_TILE_SIZE = 512;

export type ContourIntervalM = 100 | 20 | 10;

/** The first zoom at which each class of contour is drawn. */
export const CONTOUR_MIN_ZOOMS: Record<ContourIntervalM, number> = { 100: 9, 20: 11, 10: 13 };
export const CLIFF_MIN_ZOOM = 11;
export const FORD_MIN_ZOOM = 9;
export const COASTAL_BAND_MAX_ZOOM = 7;

export const LAND_COVER_CLASSES = [
  'heath',
  'grass',
  'farmland',
  'builtUp',
  'rock',
  'scree',
  'lava',
  'sand',
  'wetland',
  'park',
  'scrub',
  'wood',
] as const;
export type LandCoverClass = (typeof LAND_COVER_CLASSES)[number];

/** The first zoom at which each class of road is drawn. */
export const ROAD_MIN_ZOOMS = {
  trunk: MIN_TILE_ZOOM,
  primary: MIN_TILE_ZOOM,
  fRoad: MIN_TILE_ZOOM,
  secondary: 6,
  tertiary: 7,
  minor: 9,
  street: 10,
  service: 11,
  track: 8,
  path: 9,
  footway: 13,
  ferry: 6,
};
export type RoadClass = keyof typeof ROAD_MIN_ZOOMS;
export const HIKING_ROUTE_MIN_ZOOM = 8;
/** These classes are dashed and winding, so their names are drawn beside the line, along `routeNames`. */
export const ROUTE_NAME_CLASSES: RoadClass[] = ['fRoad', 'track', 'path'];

/** Selects the typography of a point label. `poi` and `peak` labels have an icon. */
export type LabelClass = 'town' | 'farm' | 'land' | 'water' | 'sea' | 'ice' | 'peak' | 'poi';

/** The position of a label's text relative to its point. */
export type LabelSide = 'center' | 'north' | 'south' | 'east' | 'west';

/** Wherever the icon of one of these is drawn, so is its name. */
export const ALWAYS_LABELLED_TYPES: PlaceType[] = ['hut', 'shelter'];

type NoProperties = Record<string, never>;

/** The feature properties of each vector tile layer. */
export interface TileLayerProperties {
  /** The square of each tile that has land. The sea is drawn over it, and over the relief. */
  land: NoProperties;
  sea: NoProperties;
  /** Overlapping strips of sea along the coast, which together make a vignette. They do not show depth. */
  coastalBands: NoProperties;
  landCover: { class: LandCoverClass };
  glaciers: NoProperties;
  water: NoProperties;
  /** `size` runs from 0 (a ditch) through 1 (a stream) to 4 (one of the longest rivers). */
  waterways: { size: number };
  /** Smoothed copies of the named waterways: text cannot follow their meanders. */
  waterwayNames: { name: string };
  protectedAreas: { name?: string };
  buildings: NoProperties;
  /** Lines and polygons. */
  structures: { class: 'runway' | 'taxiway' | 'pier' | 'powerLine' };
  roads: { class: RoadClass; name?: string; isTunnel?: true; isUnpaved?: true; isHikingRoute?: true };
  /** Smoothed copies of the named roads of ROUTE_NAME_CLASSES. */
  routeNames: { class: RoadClass; name: string };
  /** Points along numbered roads. */
  roadShields: { class: RoadClass; number: string; minZoom: number };
  /** `isOnRoad` is false on tracks and paths. */
  fords: { isOnRoad: boolean };
  /** `rank` runs from 0 (the largest type) to 3. Labels with a lower `sortKey` are placed first. */
  labels: {
    placeId: string;
    name: string;
    class: LabelClass;
    type: PlaceType;
    rank: number;
    minZoom: number;
    sortKey: number;
    /** Only labels with an icon have it. The default is `east`. */
    side?: LabelSide;
    elevationM?: number;
  };
  /** `intervalM` is the largest of 100, 20 and 10 that divides `elevationM`. */
  contours: { elevationM: number; intervalM: ContourIntervalM; isOnIce: boolean };
  /** Lines with the downhill side on their right. */
  cliffs: NoProperties;
}

export type TileLayerName = keyof TileLayerProperties;
