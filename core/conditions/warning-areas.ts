import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getDistanceToLineM, ICELAND_RULER } from '@/core/geo/iceland-ruler';
import { getBounds, type Coordinate } from '@/core/geo/lat-lon';
import type { Warning } from './weather-records';

/** The areas' outlines are coarse, and cut off stretches of coast road. */
const MARGIN_M = 3000;

function containsAnyPoint(ring: Coordinate[], coordinates: Coordinate[]): boolean {
  const bounds = ICELAND_RULER.bufferBBox(getBounds(ring), MARGIN_M);
  const candidates = coordinates.filter((point) => ICELAND_RULER.insideBBox(point, bounds));
  return (
    candidates.some((point) => booleanPointInPolygon(point, { type: 'Polygon', coordinates: [ring] })) ||
    candidates.some((point) => getDistanceToLineM(point, ring) <= MARGIN_M)
  );
}

/** The warnings whose area holds any of `coordinates`. */
export function selectWarningsAt(coordinates: Coordinate[], warnings: Warning[]): Warning[] {
  return warnings.filter(
    ({ polygons }) => polygons.length === 0 || polygons.some((ring) => containsAnyPoint(ring, coordinates)),
  );
}
