import * as materialIcons from '@mdi/js';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import {
  BADGE_POI_TYPES,
  createArtwork,
  createShieldArtwork,
  MAX_SHIELD_CHARACTERS,
  SHIELD_CLASSES,
  type Artwork,
} from '@/core/map-style/artwork';
import { MAP_PALETTES, type MapPalette } from '@/core/map-style/palettes';
import { getSpriteId, OVERLAY_SPRITES, type SpriteName } from '@/core/map-style/style-assets';
import type { MapTheme } from '@/core/map/map-view';
import { POI_TYPES, type PoiType } from '@/core/places/place';

const ICON_SIZE = 24;
const POI_SIZE = 22;
/** Padding around an overlay glyph for its distance field, and so for a halo. */
const OVERLAY_MARGIN = 4;

export interface Sprite {
  id: string;
  artwork: Artwork;
  isSdf: boolean;
}

/** Centres a Material Design Icons glyph, given by its kebab-case name, on a square. */
function drawIcon(iconName: string, glyphSize: number, squareSize: number, attributes = ''): string {
  const exportName = `mdi-${iconName}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const path = (materialIcons as Record<string, unknown>)[exportName];
  if (typeof path !== 'string')
    throw new Error(`iconName "${iconName}": @mdi/js has no export ${exportName}`);
  const offset = (squareSize - glyphSize) / 2;
  return `<path transform="translate(${offset} ${offset}) scale(${glyphSize / ICON_SIZE})" d="${path}" ${attributes}/>`;
}

function createPoiArtwork({ poi, symbolBackground }: MapPalette, type: PoiType): Artwork {
  const { icon, color } = PLACE_SYMBOLS[type];
  const outline = `stroke="${symbolBackground}" stroke-linejoin="round"`;
  const elements = BADGE_POI_TYPES.includes(type)
    ? [
        `<rect x="1.5" y="1.5" width="19" height="19" rx="5" fill="${poi[color]}" ${outline}/>`,
        drawIcon(icon, 14, POI_SIZE, `fill="${symbolBackground}"`),
      ]
    : [
        drawIcon(icon, 17, POI_SIZE, `fill="${symbolBackground}" ${outline} stroke-width="4.5"`),
        drawIcon(icon, 17, POI_SIZE, `fill="${poi[color]}"`),
      ];
  return { width: POI_SIZE, height: POI_SIZE, elements: elements.join('') };
}

function listThemeSprites(theme: MapTheme): Sprite[] {
  const palette = MAP_PALETTES[theme];
  const artworks: Partial<Record<SpriteName, Artwork>> = createArtwork(palette);
  for (const type of POI_TYPES) artworks[`poi-${type}`] = createPoiArtwork(palette, type);
  for (const shieldClass of SHIELD_CLASSES) {
    for (let length = 1; length <= MAX_SHIELD_CHARACTERS; length++)
      artworks[`shield-${shieldClass}-${length}`] = createShieldArtwork(palette, shieldClass, length);
  }
  return (Object.entries(artworks) as [SpriteName, Artwork][]).map(([name, artwork]) => ({
    id: getSpriteId(theme, name),
    artwork,
    isSdf: false,
  }));
}

function createOverlayGlyph(iconName: string): Artwork {
  const size = ICON_SIZE + 2 * OVERLAY_MARGIN;
  return { width: size, height: size, elements: drawIcon(iconName, ICON_SIZE, size) };
}

function listOverlaySprites(): Sprite[] {
  const artworks: Record<keyof typeof OVERLAY_SPRITES, Artwork> = {
    headingCone: { width: 64, height: 64, elements: '<path d="M32 32L16 6.6A30 30 0 0 1 48 6.6z"/>' },
    navigationArrow: createOverlayGlyph('navigation'),
    windArrow: createOverlayGlyph('arrow-up-thin'),
    pin: createOverlayGlyph('map-marker'),
    ford: createOverlayGlyph('waves'),
    closure: createOverlayGlyph('minus-circle'),
    webcam: createOverlayGlyph('camera'),
    flag: createOverlayGlyph('flag-checkered'),
  };
  return Object.entries(OVERLAY_SPRITES).map(([name, id]) => ({
    id,
    artwork: artworks[name as keyof typeof OVERLAY_SPRITES],
    isSdf: true,
  }));
}

export function listSprites(): Sprite[] {
  return [...listThemeSprites('day'), ...listThemeSprites('night'), ...listOverlaySprites()];
}
