import type { MapTheme } from '@/core/map/map-view';
import type { PoiType } from '@/core/places/place';
import type { ArtworkName, ShieldClass } from './artwork';

/** Paths within the style assets archive. MapLibre appends the pixel ratio and the extension to the sprite's. */
export const GLYPH_PATH_TEMPLATE = 'glyphs/{fontstack}/{range}.pbf';
export const SPRITE_PATH = 'sprite';

/** Font stacks for `text-font`. */
export const MAP_FONTS = {
  regular: 'SourceSans3-Regular',
  semiBold: 'SourceSans3-SemiBold',
  italic: 'SourceSans3-Italic',
} as const;

/** Sprites for overlays. They are signed distance fields, so `icon-color` tints them. */
export const OVERLAY_SPRITES = {
  /** 64 pt square, with the apex at its centre, opening upwards. */
  headingCone: 'overlay-heading-cone',
  /** The others are 24 pt glyphs. Both arrows point up. */
  navigationArrow: 'overlay-navigation-arrow',
  windArrow: 'overlay-wind-arrow',
  pin: 'overlay-pin',
  ford: 'overlay-ford',
  closure: 'overlay-closure',
  webcam: 'overlay-webcam',
  flag: 'overlay-flag',
} as const;

export type SpriteName = ArtworkName | `poi-${PoiType}` | `shield-${ShieldClass}-${number}`;

/** The map's own sprites are drawn in full colour, once for each theme. */
export function getSpriteId(theme: MapTheme, name: SpriteName): string {
  return `${theme}-${name}`;
}
