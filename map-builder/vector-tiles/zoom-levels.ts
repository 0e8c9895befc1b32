import { clamp } from 'es-toolkit/math';
import { ICELAND_CENTER, type Coordinate } from '@/core/geo/lat-lon';
import { measureLine } from '@/core/geo/measured-line';
import { getMetersPerPoint } from '@/core/map/camera';

/** At the upper limit a tile unit is a quarter of a metre, which is finer than any survey in the sources. */
const MAX_ZOOM_LIMITS = { lower: 9, upper: 13 };
const RESOLVED_SEGMENT_PT = 8;

/** The first zoom at which `sizeM` on the ground measures at least `sizePt` on the screen. */
export function findZoomForSize(sizeM: number, sizePt: number): number {
  return Math.ceil(Math.log2((sizePt * getMetersPerPoint({ center: ICELAND_CENTER, zoom: 0 })) / sizeM));
}

/** The zoom at which the typical road segment is plainly resolved. Higher zooms would add bytes but no detail. */
export function chooseMaxZoom(roadLines: Coordinate[][]): number {
  const segmentLengthsM = roadLines
    .filter((line) => line.length > 1)
    .map((line) => measureLine(line).distanceM / (line.length - 1))
    .sort((first, second) => first - second);
  const medianM = segmentLengthsM[segmentLengthsM.length >> 1] ?? Infinity;
  const zoom = findZoomForSize(medianM, RESOLVED_SEGMENT_PT);
  return clamp(zoom, MAX_ZOOM_LIMITS.lower, MAX_ZOOM_LIMITS.upper);
}
