import { toLatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { sampleLine, type MeasuredLine } from '@/core/geo/measured-line';
import type { LineIndex } from '@/map-builder/geometry/line-index';

/** Of two duplicates, the one from the earlier source is kept. */
export const TRAIL_SOURCES = ['file', 'route', 'path'] as const;

const SAMPLE_STEP_M = 50;
/** A loop can end at the other side of its car park or village. */
const MAX_LOOP_OPENING_M = 400;
const MAX_LOOP_OPENING_FRACTION = 0.1;

/** A named, uninterrupted line that may become a trail. */
export interface TrailLine extends MeasuredLine {
  name: string;
  otherNames: string[];
  source: (typeof TRAIL_SOURCES)[number];
  isPartial: boolean;
}

export function getMaxLoopOpeningM(lengthM: number): number {
  return Math.min(MAX_LOOP_OPENING_M, lengthM * MAX_LOOP_OPENING_FRACTION);
}

export function isLoop({ coordinates, distanceM }: MeasuredLine): boolean {
  const openingM = getDistanceM(toLatLon(coordinates[0]!), toLatLon(coordinates.at(-1)!));
  return openingM <= getMaxLoopOpeningM(distanceM);
}

/** The fraction of `line`, from 0 to 1, that is within `radiusM` of a line in `index`. */
export function computeNearFraction(line: MeasuredLine, index: LineIndex<unknown>, radiusM: number): number {
  const samples = sampleLine(line, SAMPLE_STEP_M);
  return samples.filter((sample) => index.projectPoint(sample, radiusM).length > 0).length / samples.length;
}
