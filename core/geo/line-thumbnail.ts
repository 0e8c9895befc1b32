import simplify from 'simplify-js';
import { getBounds, type Coordinate } from './lat-lon';

/** The side of the square that a thumbnail path is fitted to. */
export const THUMBNAIL_EXTENT = 100;
const TOLERANCE = 1;

/** SVG path data for a small north-up drawing of a line. Lists store it, so that they read no geometry. */
export function createThumbnailPath(segments: Coordinate[][]): string {
  const [west, south, east, north] = getBounds(segments.flat());
  const centerLon = (west + east) / 2;
  const centerLat = (south + north) / 2;
  const lonScale = Math.cos((centerLat * Math.PI) / 180);
  const scale = THUMBNAIL_EXTENT / (Math.max((east - west) * lonScale, north - south) || 1);

  function formatSubpath(segment: Coordinate[]): string {
    const vertices = segment.map((coordinate) => ({
      x: THUMBNAIL_EXTENT / 2 + (coordinate[0] - centerLon) * lonScale * scale,
      y: THUMBNAIL_EXTENT / 2 - (coordinate[1] - centerLat) * scale,
    }));
    const positions = simplify(vertices, TOLERANCE).map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
    return `M${positions.join('L')}`;
  }

  return segments.map(formatSubpath).join('');
}

/** The first position of a thumbnail path; null for an empty path. */
export function getThumbnailStart(path: string): { x: number; y: number } | null {
  const match = /^M(\d+) (\d+)/.exec(path);
  return match && { x: Number(match[1]), y: Number(match[2]) };
}
