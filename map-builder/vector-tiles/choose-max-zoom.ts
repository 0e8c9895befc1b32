import { median } from 'd3-array';
import { clamp } from 'es-toolkit/math';
import type { Coordinate } from '@/core/geo/lat-lon';
import { measureLine } from '@/core/geo/measured-line';
import { findZoomForSize } from '@/map-builder/tiles/tile-scale';

/** At the upper limit a tile unit is a quarter of a metre, which is finer than any survey in the sources. */
const MAX_ZOOM_LIMITS = { lower: 9, upper: 13 };
const RESOLVED_SEGMENT_PT = 8;

/** The zoom at which the median road segment is resolved. Higher zooms would add bytes but no detail. */
export function chooseMaxZoom(roadLines: Coordinate[][]): number {
  const segmentLengthsM = roadLines
    .filter((line) => line.length > 1)
    .map((line) => measureLine(line).distanceM / (line.length - 1));
  const zoom = findZoomForSize(median(segmentLengthsM) ?? Infinity, RESOLVED_SEGMENT_PT);
  return clamp(zoom, MAX_ZOOM_LIMITS.lower, MAX_ZOOM_LIMITS.upper);
}
