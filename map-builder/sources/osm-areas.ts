import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { sum } from 'd3-array';
import { getBounds, type Coordinate } from '@/core/geo/lat-lon';
import { joinNodeChains } from './join-node-chains';
import type { OsmData, OsmRelation, OsmTags } from './osm';

/** An outer ring followed by its holes. */
export type PolygonRings = Coordinate[][];

interface OsmArea {
  elementType: 'way' | 'relation';
  id: number;
  tags: OsmTags;
  geometry: { type: 'MultiPolygon'; coordinates: PolygonRings[] };
  areaM2: number;
}

export function computePolygonAreaM2(rings: PolygonRings): number {
  return new CheapRuler(rings[0]![0]![1], 'meters').area(rings);
}

/** Null when `nodeIds` is not closed, or when the extract lacks one of its nodes. */
function resolveRing(osm: OsmData, nodeIds: number[]): Coordinate[] | null {
  if (nodeIds.length < 4 || nodeIds[0] !== nodeIds.at(-1)) return null;
  const ring = nodeIds.map((nodeId) => osm.getNodeCoordinate(nodeId));
  return ring.every((coordinate) => coordinate !== null) ? ring : null;
}

function assembleRings(osm: OsmData, members: OsmRelation['members']): Coordinate[][] {
  const chains = members.map(({ ref }) => osm.ways.get(ref)?.nodeIds ?? []);
  return joinNodeChains(chains)
    .map((nodeIds) => resolveRing(osm, nodeIds))
    .filter((ring) => ring !== null);
}

function assemblePolygons(osm: OsmData, relation: OsmRelation): PolygonRings[] {
  const wayMembers = relation.members.filter(({ type }) => type === 'way');
  const outerMembers = wayMembers.filter(({ role }) => role === 'outer' || role === '');
  const innerMembers = wayMembers.filter(({ role }) => role === 'inner');
  // Smallest first, so that a hole goes to the innermost outer ring that contains it.
  const outlines = assembleRings(osm, outerMembers)
    .map((ring) => ({
      polygon: { type: 'Polygon' as const, coordinates: [ring], bbox: getBounds(ring) },
      areaM2: computePolygonAreaM2([ring]),
      rings: [ring],
    }))
    .sort((first, second) => first.areaM2 - second.areaM2);

  for (const hole of assembleRings(osm, innerMembers)) {
    // Two vertices are tested, because a hole can touch a ring that does not contain it.
    const vertices = [hole[0]!, hole[hole.length >> 1]!];
    outlines
      .find(({ polygon }) => vertices.every((vertex) => booleanPointInPolygon(vertex, polygon)))
      ?.rings.push(hole);
  }
  return outlines.map(({ rings }) => rings);
}

/**
 * Converts the closed ways and the multipolygon and boundary relations whose tags satisfy `isIncluded`.
 * Rings that the extract leaves incomplete are dropped.
 */
export function assembleOsmAreas(osm: OsmData, isIncluded: (tags: OsmTags) => boolean): OsmArea[] {
  const areas: OsmArea[] = [];

  function addArea(element: Pick<OsmArea, 'elementType' | 'id' | 'tags'>, polygons: PolygonRings[]): void {
    if (polygons.length === 0) return;
    const areaM2 = sum(polygons, computePolygonAreaM2);
    areas.push({ ...element, geometry: { type: 'MultiPolygon', coordinates: polygons }, areaM2 });
  }

  for (const { id, tags, nodeIds } of osm.ways.values()) {
    const ring = tags.area !== 'no' && isIncluded(tags) && resolveRing(osm, nodeIds);
    if (ring) addArea({ elementType: 'way', id, tags }, [[ring]]);
  }
  for (const relation of osm.relations) {
    const { id, tags } = relation;
    if ((tags.type === 'multipolygon' || tags.type === 'boundary') && isIncluded(tags))
      addArea({ elementType: 'relation', id, tags }, assemblePolygons(osm, relation));
  }
  return areas;
}
