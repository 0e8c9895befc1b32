import { toLatLon } from '@/core/geo/lat-lon';
import { getBearingDeg, getBearingDeltaDeg } from '@/core/geo/measure';
import { getCoordinateAt, type MeasuredLine } from '@/core/geo/measured-line';
import type { Maneuver } from '@/core/routing/route';

/** A roundabout's arm curves where it joins the ring, so its bearing is measured from this distance outwards. */
const ARM_OFFSET_M = 12;
const ARM_LENGTH_M = 25;
/** An exit at a larger angle is the entry's own road, which is reached by a full anticlockwise turn. */
const MAX_RIGHT_ANGLE_DEG = 150;

/** The bearing of the `lengthM` of `line` after `startM`. A span beyond either end is shifted onto the line. */
export function getSpanBearingDeg(line: MeasuredLine, startM: number, lengthM: number): number {
  const fromM = Math.max(0, Math.min(startM, line.distanceM - lengthM));
  return getBearingDeg(
    toLatLon(getCoordinateAt(line, fromM)),
    toLatLon(getCoordinateAt(line, fromM + lengthM)),
  );
}

/** The change of direction through a roundabout: 90 is right, 0 straight on, -90 left and -180 back. */
export function getRoundaboutAngleDeg(line: MeasuredLine, { distanceFromStartM, lengthM }: Maneuver): number {
  const angleDeg = getBearingDeltaDeg(
    getSpanBearingDeg(line, distanceFromStartM - ARM_OFFSET_M - ARM_LENGTH_M, ARM_LENGTH_M),
    getSpanBearingDeg(line, distanceFromStartM + lengthM + ARM_OFFSET_M, ARM_LENGTH_M),
  );
  return angleDeg > MAX_RIGHT_ANGLE_DEG ? -180 : angleDeg;
}
