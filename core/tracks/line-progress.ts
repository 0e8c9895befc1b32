import CheapRuler from 'cheap-ruler';
import { minBy } from 'es-toolkit/array';
import { getBounds, toCoordinate, toLatLon, type Bounds, type Coordinate } from '@/core/geo/lat-lon';
import { getBearingDeg, getBearingDeltaDeg } from '@/core/geo/measure';
import { measureSegments, type MeasuredLine } from '@/core/geo/measured-line';
import { getReliableCourseDeg, type Fix } from '@/core/location/fix';

export interface LineProgress {
  isReversed: boolean;
  /** To the line's end, or to its start when `isReversed`. */
  remainingM: number;
  /** The furthest position reached in the current direction, as a distance from the start. */
  furthestM: number;
}

/** A line with one bounding box for each run of `EDGES_PER_BLOCK` edges. */
export interface IndexedLine extends MeasuredLine {
  blockBounds: Bounds[];
}

interface Projection {
  edgeIndex: number;
  distanceFromStartM: number;
  offsetM: number;
}

const EDGES_PER_BLOCK = 64;
const MAX_OFFSET_M = 75;
/** Going back this far counts as turning around. */
const REVERSAL_DISTANCE_M = 25;
/** Where a line passes a point twice, the pass that continues the walk wins unless it is this much further away. */
const MAX_DISCONTINUITY_PENALTY_M = 40;
const DISCONTINUITY_PENALTY_PER_M = 0.1;

export function indexLine(segments: Coordinate[][]): IndexedLine {
  const line = measureSegments(segments);
  const blockCount = Math.ceil((line.coordinates.length - 1) / EDGES_PER_BLOCK);
  const blockBounds = Array.from({ length: blockCount }, (_, index) =>
    getBounds(line.coordinates.slice(index * EDGES_PER_BLOCK, (index + 1) * EDGES_PER_BLOCK + 1)),
  );
  return { ...line, blockBounds };
}

function findProjections(
  { coordinates, distancesM, blockBounds }: IndexedLine,
  position: Coordinate,
): Projection[] {
  const ruler = new CheapRuler(position[1], 'meters');
  const [west, south, east, north] = ruler.bufferPoint(position, MAX_OFFSET_M);
  const projections: Projection[] = [];
  blockBounds.forEach((bounds, blockIndex) => {
    if (bounds[0] > east || bounds[1] > north || bounds[2] < west || bounds[3] < south) return;
    const endIndex = Math.min((blockIndex + 1) * EDGES_PER_BLOCK, coordinates.length - 1);
    for (let edgeIndex = blockIndex * EDGES_PER_BLOCK; edgeIndex < endIndex; edgeIndex++) {
      const edgeLengthM = distancesM[edgeIndex + 1]! - distancesM[edgeIndex]!;
      // The gap between two segments is an edge of no length.
      if (edgeLengthM === 0) continue;
      const { point, t } = ruler.pointOnLine(coordinates.slice(edgeIndex, edgeIndex + 2), position);
      const offsetM = ruler.distance(point, position);
      if (offsetM <= MAX_OFFSET_M)
        projections.push({
          edgeIndex,
          offsetM,
          distanceFromStartM: distancesM[edgeIndex]! + t * edgeLengthM,
        });
    }
  });
  return projections;
}

/** By the GPS course; someone who is standing still is taken to face the further end. */
function isFacingStart(line: IndexedLine, { edgeIndex, distanceFromStartM }: Projection, fix: Fix): boolean {
  const courseDeg = getReliableCourseDeg(fix);
  if (courseDeg === null) return distanceFromStartM > line.distanceM / 2;
  const edgeBearingDeg = getBearingDeg(
    toLatLon(line.coordinates[edgeIndex]!),
    toLatLon(line.coordinates[edgeIndex + 1]!),
  );
  return Math.abs(getBearingDeltaDeg(edgeBearingDeg, courseDeg)) > 90;
}

/** Null when the fix is off the line. */
export function advanceLineProgress(
  line: IndexedLine,
  previous: LineProgress | null,
  fix: Fix,
): LineProgress | null {
  const projections = findProjections(line, toCoordinate(fix));
  if (projections.length === 0) return null;

  function getCost({ offsetM, distanceFromStartM }: Projection): number {
    const jumpM = Math.abs(distanceFromStartM - (previous?.furthestM ?? 0));
    return offsetM + Math.min(MAX_DISCONTINUITY_PENALTY_M, jumpM * DISCONTINUITY_PENALTY_PER_M);
  }

  const projection = minBy(projections, getCost)!;
  const positionM = projection.distanceFromStartM;
  let isReversed = previous?.isReversed ?? isFacingStart(line, projection, fix);
  let furthestM = previous?.furthestM ?? positionM;
  const advanceM = isReversed ? furthestM - positionM : positionM - furthestM;
  const hasTurnedAround = advanceM < -REVERSAL_DISTANCE_M;
  if (hasTurnedAround) isReversed = !isReversed;
  if (hasTurnedAround || advanceM > 0) furthestM = positionM;
  return { isReversed, furthestM, remainingM: isReversed ? positionM : line.distanceM - positionM };
}
