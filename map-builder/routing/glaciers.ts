import { getBounds, type Coordinate } from '@/core/geo/lat-lon';
import { sampleLine } from '@/core/geo/measured-line';
import { createLineIndex, type LineIndex } from '@/map-builder/geometry/line-index';
import type { OsmData } from '@/map-builder/sources/osm';
import { assembleOsmAreas } from '@/map-builder/sources/osm-areas';
import type { WayEdge } from './way-edges';

const SAMPLE_STEP_M = 50;

/** Casts a ray eastward through an index, because an ice cap's outline has tens of thousands of points. */
function isInsideOutline(outline: LineIndex<unknown>, [lon, lat]: Coordinate): boolean {
  const crossings = outline.findLineSegments([lon, lat, 180, lat]).filter(({ from, to }) => {
    const spansLatitude = Math.min(from[1], to[1]) <= lat && lat < Math.max(from[1], to[1]);
    return spansLatitude && lon < from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]);
  });
  return crossings.length % 2 === 1;
}

/** The edges of which any part lies on a glacier. */
export function findGlacierEdges(osm: OsmData, edges: WayEdge[]): Set<WayEdge> {
  const edgeBounds = edges.map((edge) => getBounds(edge.coordinates));
  const glacierEdges = new Set<WayEdge>();
  for (const { geometry } of assembleOsmAreas(osm, (tags) => tags.natural === 'glacier')) {
    const rings = geometry.coordinates.flat();
    const [west, south, east, north] = getBounds(rings.flat());
    const outline = createLineIndex(rings.map((coordinates) => ({ coordinates })));

    edges.forEach((edge, index) => {
      const bounds = edgeBounds[index]!;
      const overlaps = bounds[0] <= east && bounds[2] >= west && bounds[1] <= north && bounds[3] >= south;
      if (overlaps && sampleLine(edge, SAMPLE_STEP_M).some((point) => isInsideOutline(outline, point)))
        glacierEdges.add(edge);
    });
  }
  return glacierEdges;
}
