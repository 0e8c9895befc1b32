import type { PoiType } from '@/core/places/place';
import type { MapPalette } from './palettes';

/** SVG elements and their size in points. The map builder renders them to sprites; the legend draws them as is. */
export interface Artwork {
  width: number;
  height: number;
  elements: string;
}

export const PATTERN_NAMES = ['lava', 'scree', 'sand', 'wetland'] as const;
export type PatternName = (typeof PATTERN_NAMES)[number];
export type ArtworkName = PatternName | 'town' | 'farm' | 'peak' | 'ford' | 'cliff';

export type ShieldClass = keyof MapPalette['shield'];
export const SHIELD_CLASSES: ShieldClass[] = ['trunk', 'local', 'fRoad'];
export const MAX_SHIELD_CHARACTERS = 4;

/** Services are drawn as a glyph on a badge. Sights are a bare glyph, which is less prominent. */
export const BADGE_POI_TYPES: PoiType[] = ['hut', 'shelter', 'campsite', 'pool', 'fuel'];

export function serializeArtwork({ width, height, elements }: Artwork): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements}</svg>`;
}

function createSquare(size: number, elements: string): Artwork {
  return { width: size, height: size, elements };
}

function drawStrokes(path: string, color: string, width: number, opacity = 1): string {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"`;
  return `<path d="${path}" fill="none" ${stroke} stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function createArtwork(palette: MapPalette): Record<ArtworkName, Artwork> {
  const { rock, label, water, symbolBackground } = palette;
  return {
    lava: createSquare(
      32,
      drawStrokes(
        'M3 7l2-3 2 2 2-1M19 4l2 2 3-2M12 16l1-3 3 1 1 2M24 17l3-2 2 3M3 24l3-2 1 3M16 28l2-3 2 2 2-1',
        rock,
        0.8,
        0.45,
      ),
    ),
    scree: createSquare(
      24,
      drawStrokes('M3 4h.6M13 2v.5M20 7h.4M9 10l.5.4M16 14h.6M3 16v.4M10 20h.5M21 20v.5', rock, 1.3, 0.4),
    ),
    sand: createSquare(
      16,
      drawStrokes('M2 2h.1M9 3h.1M14 6h.1M5 7h.1M10 10h.1M2 12h.1M7 14h.1M14 14h.1', rock, 0.9, 0.35),
    ),
    wetland: createSquare(24, drawStrokes('M2 4.5h8M4 7.5h4M14 16.5h8M16 19.5h4', water.line, 0.8, 0.6)),
    town: createSquare(
      10,
      `<circle cx="5" cy="5" r="3.2" fill="${symbolBackground}" stroke="${label.town}" stroke-width="1.4"/>`,
    ),
    farm: createSquare(6, `<rect x="1" y="1" width="4" height="4" rx="0.6" fill="${label.land}"/>`),
    peak: createSquare(10, `<path d="M5 1.4L9 8.4H1z" fill="${label.land}"/>`),
    ford: createSquare(
      16,
      `<circle cx="8" cy="8" r="6.8" fill="${symbolBackground}" stroke="${label.water}" stroke-width="1.4"/>` +
        drawStrokes('M4.4 6.4q1.2-1.5 2.4 0t2.4 0t2.4 0M4.4 10q1.2-1.5 2.4 0t2.4 0t2.4 0', label.water, 1.2),
    ),
    // A line pattern's upper half lies on the right of the line.
    cliff: {
      width: 4,
      height: 12,
      elements: `<path d="M0 6.7H4V5.5H2.9L2 .5L1.1 5.5H0z" fill="${rock}"/>`,
    },
  };
}

export function createShieldArtwork(
  palette: MapPalette,
  shieldClass: ShieldClass,
  characterCount: number,
): Artwork {
  const { fill, edge } = palette.shield[shieldClass];
  const width = Math.max(16, 8 + 6 * characterCount);
  return {
    width,
    height: 16,
    elements: `<rect x="0.5" y="0.5" width="${width - 1}" height="15" rx="3.5" fill="${fill}" stroke="${edge}"/>`,
  };
}
