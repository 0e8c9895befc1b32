import type { SlicedTile } from '@/map-builder/tiles/encode-vector-tiles';
import { interpolatePoint, type TilePoint } from '@/map-builder/tiles/tile-geometry';
import { createEdgeIndex, type Edge } from './edge-index';

/** `water` is the sea, a lake or a wide river. */
type Surface = 'ground' | 'ice' | 'water';

interface SurfaceMask {
  getSurface(point: TilePoint): Surface;
  /** Splits `line` wherever it crosses a shore or the edge of a glacier. */
  splitLine(line: TilePoint[]): { surface: Surface; points: TilePoint[] }[];
}

/** The fraction of the way from `start` to `end` at which `edge` is crossed; null when it is not. */
function findCrossing(start: TilePoint, end: TilePoint, edge: Edge): number | null {
  const edgeX = edge.end.x - edge.start.x;
  const edgeY = edge.end.y - edge.start.y;
  const offsetX = edge.start.x - start.x;
  const offsetY = edge.start.y - start.y;
  const determinant = (end.x - start.x) * edgeY - (end.y - start.y) * edgeX;
  const fraction = (offsetX * edgeY - offsetY * edgeX) / determinant;
  const edgeFraction = (offsetX * (end.y - start.y) - offsetY * (end.x - start.x)) / determinant;
  return fraction > 0 && fraction <= 1 && edgeFraction >= 0 && edgeFraction < 1 ? fraction : null;
}

export function createSurfaceMask(tile: SlicedTile): SurfaceMask {
  const { findEdges } = createEdgeIndex(tile, ['land', 'glaciers', 'water']);

  // Winding numbers instead of the even-odd rule, because mapped polygons can overlap.
  function getSurface({ x, y }: TilePoint): Surface {
    const windingNumbers: Record<string, number> = { land: 0, glaciers: 0, water: 0 };
    for (const { layerName, start, end } of findEdges({ x: -Infinity, y }, { x, y })) {
      const direction = Number(end.y > y) - Number(start.y > y);
      if (direction !== 0 && interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x < x)
        windingNumbers[layerName]! += direction;
    }
    if (windingNumbers.land === 0 || windingNumbers.water !== 0) return 'water';
    return windingNumbers.glaciers === 0 ? 'ground' : 'ice';
  }

  function splitLineAtEdges(line: TilePoint[]): TilePoint[][] {
    const parts = [line.slice(0, 1)];
    for (let index = 1; index < line.length; index++) {
      const start = line[index - 1]!;
      const end = line[index]!;
      const fractions = findEdges(start, end)
        .map((edge) => findCrossing(start, end, edge))
        .filter((fraction) => fraction !== null);
      for (const fraction of fractions.sort((first, second) => first - second)) {
        const crossing = interpolatePoint(start, end, fraction);
        parts.at(-1)!.push(crossing);
        parts.push([crossing]);
      }
      if (!fractions.includes(1)) parts.at(-1)!.push(end);
    }
    return parts.filter((points) => points.length > 1);
  }

  return {
    getSurface,
    splitLine: (line) =>
      splitLineAtEdges(line).map((points) => ({
        points,
        surface: getSurface(interpolatePoint(points[0]!, points[1]!, 0.5)),
      })),
  };
}
