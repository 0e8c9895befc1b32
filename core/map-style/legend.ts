import { createArtwork, type Artwork, type PatternName } from './artwork';
import type { MapPalette } from './palettes';
import { createRoadSymbols, LEGEND_ZOOM, type RoadSymbol } from './road-symbols';

export const SWATCH_SIZE = { width: 56, height: 32 };
const { width: WIDTH, height: HEIGHT } = SWATCH_SIZE;
const STRAIGHT_PATH = `M0 ${HEIGHT / 2}H${WIDTH}`;

export const LEGEND_SECTIONS = {
  roads: [
    'trunk',
    'primary',
    'secondary',
    'tertiary',
    'unpaved',
    'fRoad',
    'track',
    'hikingRoute',
    'path',
    'ford',
    'tunnel',
    'ferry',
  ],
  terrain: ['heightTints', 'indexContour', 'contour', 'peak', 'cliff', 'glacier', 'water', 'river'],
  ground: [
    'lava',
    'scree',
    'rock',
    'sand',
    'wetland',
    'heath',
    'grass',
    'farmland',
    'wood',
    'protectedArea',
    'builtUp',
    'farm',
    'runway',
    'powerLine',
  ],
} as const;

export type LegendSectionName = keyof typeof LEGEND_SECTIONS;
export type LegendEntryName = (typeof LEGEND_SECTIONS)[LegendSectionName][number];

function drawFill(color: string, x = 0): string {
  return `<rect x="${x}" width="${WIDTH - x}" height="${HEIGHT}" fill="${color}"/>`;
}

function drawLine(path: string, color: string, width: number, attributes = ''): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

function drawCurves(offsetsY: number[], color: string, width: number): string {
  return drawLine(offsetsY.map((y) => `M0 ${y + 2}q14-9 28-2t28-2`).join(''), color, width);
}

function drawRoad({ casing, fill }: RoadSymbol): string {
  return (casing ? [casing, fill] : [fill])
    .map(({ color, widths: { [LEGEND_ZOOM]: width }, dashes }) => {
      const dashArray = dashes?.map((length) => length * width).join(' ');
      return drawLine(STRAIGHT_PATH, color, width, dashArray && `stroke-dasharray="${dashArray}"`);
    })
    .join('');
}

/** Centres `count` copies of `artwork` side by side. */
function drawRow({ width, height, elements }: Artwork, count = 1): string {
  return Array.from({ length: count }, (_, index) => {
    const x = (WIDTH - count * width) / 2 + index * width;
    return `<g transform="translate(${x} ${(HEIGHT - height) / 2})">${elements}</g>`;
  }).join('');
}

/** The SVG content of each entry's swatch, in the map's own colours, strokes and artwork. */
export function drawLegendEntries(palette: MapPalette): Record<LegendEntryName, string> {
  const { heightTints, contour, ice, water, landCover, protectedArea, building } = palette;
  const roads = createRoadSymbols(palette);
  const artwork = createArtwork(palette);

  function drawPattern(name: PatternName): string {
    return drawFill(landCover[name]) + drawRow(artwork[name], Math.round(WIDTH / artwork[name].width));
  }

  return {
    trunk: drawRoad(roads.trunk),
    primary: drawRoad(roads.primary),
    secondary: drawRoad(roads.secondary),
    tertiary: drawRoad(roads.tertiary),
    unpaved: drawRoad(roads.secondary) + drawRoad(roads.unpaved),
    fRoad: drawRoad(roads.fRoad),
    track: drawRoad(roads.track),
    hikingRoute: drawRoad(roads.hikingRoute),
    path: drawRoad(roads.path),
    ford: drawRow(artwork.ford),
    tunnel: drawRoad(roads.tunnel),
    ferry: drawFill(water.fill) + drawRoad(roads.ferry),
    heightTints: heightTints
      .map((color, index) => drawFill(color, (index * WIDTH) / heightTints.length))
      .join(''),
    indexContour: drawCurves([16], contour.land, 1.3),
    contour: drawCurves([8, 16, 24], contour.land, 0.6),
    peak: drawRow(artwork.peak),
    cliff: `<g transform="rotate(180 ${WIDTH / 2} ${HEIGHT / 2})">${drawRow(artwork.cliff, 11)}</g>`,
    glacier: drawFill(ice.fill) + drawCurves([8, 16, 24], contour.ice, 0.7),
    water: drawFill(water.fill),
    river: drawCurves([16], water.line, 2),
    lava: drawPattern('lava'),
    scree: drawPattern('scree'),
    rock: drawFill(landCover.rock),
    sand: drawPattern('sand'),
    wetland: drawPattern('wetland'),
    heath: drawFill(landCover.heath),
    grass: drawFill(landCover.grass),
    farmland: drawFill(landCover.farmland),
    wood: drawFill(landCover.wood),
    protectedArea:
      drawLine(STRAIGHT_PATH, protectedArea, 7, 'opacity="0.25"') +
      drawLine(`M0 12.5H${WIDTH}`, protectedArea, 1),
    builtUp:
      drawFill(landCover.builtUp) +
      `<path d="M8 7h12v8H8zM25 7h8v18h-8zM38 12h11v13H38zM10 20h9v5h-9z" fill="${building.fill}" stroke="${building.edge}"/>`,
    farm: drawRow(artwork.farm),
    runway: drawLine('M10 22L46 10', palette.structure, 5),
    powerLine: drawLine(STRAIGHT_PATH, palette.rock, 0.6),
  };
}
