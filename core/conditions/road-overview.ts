import { mapInSlices } from '@/core/async/map-in-slices';
import { METERS_PER_DEGREE } from '@/core/geo/iceland-ruler';
import { ICELAND_BOUNDS, type Coordinate } from '@/core/geo/lat-lon';
import { getSegmentLines, type RoadSegment } from './road-segments';

interface OverviewPath {
  segmentId: string;
  /** SVG path data within `OVERVIEW_SIZE`. */
  path: string;
}

const METERS_PER_UNIT = 500;
const MIN_STEP_UNITS = 4;
const [WEST, SOUTH, EAST, NORTH] = ICELAND_BOUNDS;

function projectCoordinate(coordinate: Coordinate): { x: number; y: number } {
  return {
    x: Math.round(((coordinate[0] - WEST) * METERS_PER_DEGREE.lon) / METERS_PER_UNIT),
    y: Math.round(((NORTH - coordinate[1]) * METERS_PER_DEGREE.lat) / METERS_PER_UNIT),
  };
}

export const OVERVIEW_SIZE = projectCoordinate([EAST, SOUTH]);

function formatLine(coordinates: Coordinate[]): string {
  let previous = projectCoordinate(coordinates[0]!);
  let path = `M${previous.x} ${previous.y}`;
  coordinates.forEach((coordinate, index) => {
    const point = projectCoordinate(coordinate);
    const isLast = index === coordinates.length - 1;
    if (!isLast && Math.hypot(point.x - previous.x, point.y - previous.y) < MIN_STEP_UNITS) return;
    path += `L${point.x} ${point.y}`;
    previous = point;
  });
  return path;
}

/** Coarse outlines for a small drawing of the whole road network. */
export function createOverviewPaths(segments: RoadSegment[]): Promise<OverviewPath[]> {
  return mapInSlices(segments, (segment) => ({
    segmentId: segment.segmentId,
    path: getSegmentLines(segment).map(formatLine).join(''),
  }));
}
