import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { OVERLAY_SLOTS, type MapTheme } from '@/core/map/map-view';
import type { InstalledPackage } from '@/core/packages/installed-package';
import type { PoiType } from '@/core/places/place';

export interface MapStyleOptions {
  theme: MapTheme;
  base: InstalledPackage;
  detailed: InstalledPackage | null;
  /** `FileSystem.getUri`. Sources use `pmtiles://file:///…`; glyphs and sprites use `file:///…`. */
  getUri(path: string): string;
  showContours: boolean;
  hiddenPoiTypes: PoiType[];
  /** Adds `terrain` and `sky`, which only the maplibre-gl renderer supports. */
  isTerrain3d: boolean;
}

/** Layers whose features have a `placeId` property, in order of press priority. */
export const PLACE_LAYER_IDS: string[] = [];

// SKELETON
export function buildMapStyle(_options: MapStyleOptions): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': '#dde5d5' } },
      ...OVERLAY_SLOTS.map((id) => ({
        id,
        type: 'background' as const,
        layout: { visibility: 'none' as const },
      })),
    ],
  };
}
