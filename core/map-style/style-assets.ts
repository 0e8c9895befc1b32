/** Font stacks for `text-font`. The archive holds `glyphs/<font stack>/<range>.pbf` for each. */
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
