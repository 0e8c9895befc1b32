import Flatbush from 'flatbush';
import type { MultiPolygon, Polygon } from 'geojson';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { projectToPlane, type PlanePoint } from '@/core/geo/plane';
import { computeBox, createShape } from '@/map-builder/geometry/shapes';
import { readGeoJson } from '@/map-builder/sources/geojson';
import { readSource } from '@/map-builder/sources/source-files';
import { createPlaceRecord, normalizeName, type PlaceRecord } from './place-record';

/** Skerries, harbours and fjords belong to the municipality of the nearest shore. */
const MAX_OFFSHORE_DISTANCE_M = 8000;

export interface Municipalities {
  records: PlaceRecord[];
  findName(point: PlanePoint): string | null;
}

interface Edge {
  name: string;
  start: PlanePoint;
  end: PlanePoint;
}

function listEdges(name: string, geometry: Polygon | MultiPolygon): Edge[] {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return rings.flatMap((ring) => {
    const points = ring.map((coordinate) => projectToPlane(toLatLon(coordinate as Coordinate)));
    return points.slice(1).map((end, index) => ({ name, start: points[index]!, end }));
  });
}

function isCrossedEastOf({ x, y }: PlanePoint, { start, end }: Edge): boolean {
  return start.y > y !== end.y > y && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}

/** Ray casting over an R-tree of edges, because the outlines have too many vertices to test one by one. */
function createNameFinder(edges: Edge[]): Municipalities['findName'] {
  const edgeTree = new Flatbush(edges.length);
  for (const { start, end } of edges) edgeTree.add(...computeBox([start, end]));
  edgeTree.finish();

  return (point) => {
    const oddlyCrossedNames = new Set<string>();
    for (const edgeIndex of edgeTree.search(point.x, point.y, Infinity, point.y)) {
      const edge = edges[edgeIndex]!;
      if (isCrossedEastOf(point, edge) && !oddlyCrossedNames.delete(edge.name))
        oddlyCrossedNames.add(edge.name);
    }
    const [enclosingName] = oddlyCrossedNames;
    if (enclosingName) return enclosingName;
    const [nearestIndex] = edgeTree.neighbors(point.x, point.y, 1, MAX_OFFSHORE_DISTANCE_M);
    return nearestIndex === undefined ? null : edges[nearestIndex]!.name;
  };
}

export function readMunicipalities(sourcesDirectory: string): Promise<Municipalities> {
  return readSource(sourcesDirectory, 'municipalities', async () => {
    const features = await readGeoJson<Polygon | MultiPolygon>(sourcesDirectory, 'municipalities');
    const areas = features.flatMap(({ properties, geometry }) => {
      // Sveitarfélagið means "the municipality".
      const name = normalizeName(String(properties?.sveitarfelag ?? '')).replace(/^Sveitarfélagið /, '');
      return name ? { name, geometry } : [];
    });
    if (areas.length === 0) throw new Error('no feature has a name in the property "sveitarfelag"');
    return {
      records: areas.map(({ name, geometry }) =>
        createPlaceRecord({
          source: 'municipalities',
          name,
          category: 'district',
          role: 'feature',
          shape: createShape(geometry),
        }),
      ),
      findName: createNameFinder(areas.flatMap(({ name, geometry }) => listEdges(name, geometry))),
    };
  });
}
