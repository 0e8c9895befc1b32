import { getBounds, type Coordinate } from '@/core/geo/lat-lon';
import type { OsmData } from '@/map-builder/sources/osm';
import { assembleOsmAreas } from '@/map-builder/sources/osm-areas';
import { createLineIndex } from './line-index';
import { sampleLine, type WayEdge } from './way-edges';

const SAMPLE_STEP_M = 50;

/** The edges of which any part lies on a glacier. */
export function findGlacierEdges(osm: OsmData, edges: WayEdge[]): Set<WayEdge> {
  const edgeBounds = edges.map((edge) => getBounds(edge.coordinates));
  const glacierEdges = new Set<WayEdge>();
  for (const { geometry } of assembleOsmAreas(osm, (tags) => tags.natural === 'glacier')) {
    const rings = geometry.coordinates.flat();
    const [west, south, east, north] = getBounds(rings.flat());
    const outline = createLineIndex(rings.map((coordinates) => ({ coordinates })));

    // Ray casting against an index, because an ice cap's outline has tens of thousands of points.
    const isInside = ([lon, lat]: Coordinate): boolean =>
      outline
        .findPieces([lon, lat, east, lat])
        .filter(({ from, to }) => from[1] > lat !== to[1] > lat)
        .filter(({ from, to }) => lon < from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]))
        .length %
        2 ===
      1;

    edges.forEach((edge, index) => {
      const bounds = edgeBounds[index]!;
      const overlaps = bounds[0] <= east && bounds[2] >= west && bounds[1] <= north && bounds[3] >= south;
      if (overlaps && sampleLine(edge, SAMPLE_STEP_M).some(isInside)) glacierEdges.add(edge);
    });
  }
  return glacierEdges;
}
