import type { MapPalette } from './palettes';
import type { RoadClass } from './tile-schema';

/** The zoom whose widths the legend shows. Every stroke has a width for it. */
export const LEGEND_ZOOM = 13;

export interface Stroke {
  color: string;
  /** In points, by zoom. */
  widths: Record<number, number> & { [LEGEND_ZOOM]: number };
  /** Dash and gap lengths, in multiples of the width. */
  dashes?: number[];
  /** Set when the stroke appears later than its road. */
  minZoom?: number;
}

/** All casings are drawn before all fills, so that roads merge at junctions. */
export interface RoadSymbol {
  casing?: Stroke;
  fill: Stroke;
}

export type RoadSymbolName = RoadClass | 'hikingRoute' | 'tunnel' | 'unpaved';

/** From the bottom of the drawing order to the top. */
export function createRoadSymbols({ road, water }: MapPalette): Record<RoadSymbolName, RoadSymbol> {
  const path: Stroke = { color: road.path, widths: { 9: 0.7, 13: 1.3, 18: 2.6 }, dashes: [2.4, 1.8] };
  return {
    ferry: { fill: { color: water.line, widths: { 6: 0.6, 13: 1.3 }, dashes: [5, 4] } },
    tunnel: {
      fill: { color: road.tunnel, widths: { 4: 0.8, 8: 2, 13: 3.4, 18: 10 }, dashes: [1, 0.8] },
    },
    footway: { fill: { color: road.footway, widths: { 13: 0.6, 18: 2.4 }, dashes: [2, 1.4] } },
    path: { fill: path },
    hikingRoute: { casing: { color: road.hikingRoute, widths: { 8: 2, 13: 5, 18: 10 } }, fill: path },
    track: { fill: { color: road.track, widths: { 8: 0.5, 10: 0.9, 13: 1.6, 18: 4 }, dashes: [6, 1.8] } },
    service: {
      casing: { color: road.street.casing, widths: { 11: 0.7, 13: 2.2, 18: 15 } },
      fill: { color: road.street.fill, widths: { 11: 0, 13: 1.1, 18: 13 } },
    },
    street: {
      casing: { color: road.street.casing, widths: { 10: 0.5, 13: 3.6, 18: 28 } },
      fill: { color: road.street.fill, widths: { 10: 0, 13: 2.4, 18: 25.5 } },
    },
    minor: {
      casing: { color: road.local.casing, widths: { 9: 0.6, 11: 2.2, 13: 3.8, 18: 26 } },
      fill: { color: road.local.fill, widths: { 9: 0, 11: 1.1, 13: 2.4, 18: 23.5 } },
    },
    tertiary: {
      casing: { color: road.local.casing, widths: { 7: 0.5, 9: 2, 13: 5, 18: 32 } },
      fill: { color: road.local.fill, widths: { 7: 0, 9: 1.1, 13: 3.5, 18: 29 } },
    },
    fRoad: {
      casing: { color: road.fRoad.casing, widths: { 4: 0.7, 6: 1.2, 8: 1.9, 10: 3.6, 13: 5.4, 18: 22 } },
      fill: {
        color: road.fRoad.fill,
        widths: { 9: 1.1, 10: 1.7, 13: 2.8, 18: 14 },
        dashes: [3, 3],
        minZoom: 9,
      },
    },
    secondary: {
      casing: { color: road.secondary.casing, widths: { 6: 0.5, 8: 2.2, 10: 3.2, 13: 5.8, 18: 35 } },
      fill: { color: road.secondary.fill, widths: { 6: 0, 8: 1.1, 10: 2, 13: 4.2, 18: 32 } },
    },
    primary: {
      casing: { color: road.primary.casing, widths: { 4: 0.6, 6: 1.4, 8: 3.1, 10: 3.8, 13: 6.4, 18: 37 } },
      fill: { color: road.primary.fill, widths: { 5: 0, 8: 1.7, 10: 2.5, 13: 4.8, 18: 34 } },
    },
    trunk: {
      casing: { color: road.trunk.casing, widths: { 4: 1.3, 6: 2.4, 8: 3.6, 10: 4.6, 13: 7.2, 18: 40 } },
      fill: { color: road.trunk.fill, widths: { 4: 0.3, 6: 1.2, 8: 2.3, 10: 3.2, 13: 5.5, 18: 37 } },
    },
    unpaved: { fill: { color: road.unpaved, widths: { 9: 0.7, 13: 1.6, 18: 3.5 }, dashes: [1, 2.5] } },
  };
}
