import type { Feature as SlicedFeature } from '@maplibre/vt-pbf';
import { mean, pairs } from 'd3-array';
import simplify from 'simplify-js';
import type { SlicedTile } from '@/map-builder/tiles/encode-vector-tiles';
import {
  createSlicedFeature,
  interpolatePoint,
  listFeatureLines,
  measureDistance,
  type TilePoint,
} from '@/map-builder/tiles/tile-geometry';

const NAME_LAYERS = ['waterwayNames', 'routeNames'] as const;

/** In tile units, of which 16 make a point. */
const SAMPLE_SPACING = 64;
const SIMPLIFICATION_TOLERANCE = 4;
/** The samples that are averaged on each side. The highest zoom is overzoomed, so it must stay nearer the original. */
const WINDOW_RADIUS = { default: 7, atMaxZoom: 3 };

function resampleLine(points: TilePoint[]): TilePoint[] {
  const samples: TilePoint[] = [];
  let offset = 0;
  for (const [start, end] of pairs(points)) {
    const length = measureDistance(start, end);
    for (; offset < length; offset += SAMPLE_SPACING)
      samples.push(interpolatePoint(start, end, offset / length));
    offset -= length;
  }
  return [...samples, points.at(-1)!];
}

function smoothLine(points: TilePoint[], windowRadius: number): TilePoint[] {
  const averages = resampleLine(points).map((_, index, samples) => {
    const radius = Math.min(windowRadius, index, samples.length - 1 - index);
    const neighbors = samples.slice(index - radius, index + radius + 1);
    return { x: mean(neighbors, ({ x }) => x)!, y: mean(neighbors, ({ y }) => y)! };
  });
  return simplify(averages, SIMPLIFICATION_TOLERANCE);
}

/** Applies a moving average to the lines that names follow. Renderers place no text on a sharp bend. */
export function smoothNameLines(tile: SlicedTile, isMaxZoom: boolean): SlicedTile {
  const windowRadius = isMaxZoom ? WINDOW_RADIUS.atMaxZoom : WINDOW_RADIUS.default;

  function smoothFeature(feature: SlicedFeature): SlicedFeature {
    const lines = listFeatureLines(feature).map((line) => smoothLine(line, windowRadius));
    return createSlicedFeature('line', lines, feature.tags);
  }

  const layers = { ...tile.layers };
  for (const layerName of NAME_LAYERS) layers[layerName] = (layers[layerName] ?? []).map(smoothFeature);
  return { ...tile, layers };
}
