import { group, sum } from 'd3-array';
import { measureLine } from '@/core/geo/measured-line';
import { foldName } from '@/core/places/fold-name';
import { listOsmNames } from '@/map-builder/places/osm-records';
import { isHikingRoute } from '@/map-builder/routing/hiking-routes';
import type { WayEdge } from '@/map-builder/routing/way-edges';
import type { OsmData, OsmRelation, OsmTags } from '@/map-builder/sources/osm';
import { closeLoops, connectComponents } from './connect-components';
import { orderEdges } from './order-edges';
import type { TrailLine } from './trail-line';
import type { WalkingNetwork } from './walking-network';

/** A component with less than this fraction of its route's length is marked as partial. */
const MIN_COMPLETE_FRACTION = 0.9;
const PATH_HIGHWAYS = ['path', 'footway', 'bridleway', 'steps'];
const SIDE_ROLE_PATTERN = /^(alternat|excursion|approach|connection|link|shortcut|variant)/;

function getFoldedName(tags: OsmTags): string {
  return foldName(listOsmNames(tags)[0] ?? '');
}

function isNamedRoute({ tags }: OsmRelation): boolean {
  return isHikingRoute(tags) && tags.state !== 'proposed' && getFoldedName(tags) !== '';
}

function isNamedPath({ way: { tags } }: WayEdge): boolean {
  const isPath = PATH_HIGHWAYS.includes(tags.highway ?? '') && tags.footway !== 'sidewalk';
  return isPath && getFoldedName(tags) !== '';
}

function createNamedLine(
  component: WayEdge[],
  tags: OsmTags,
  network: WalkingNetwork,
): Omit<TrailLine, 'source' | 'isPartial'> {
  const [name, ...otherNames] = listOsmNames(tags);
  return { ...measureLine(orderEdges(component, network.getRoadDistanceM)), name: name!, otherNames };
}

/**
 * One line for each connected component of each named route, and for each connected run of paths that have one name.
 * The stages of a long route are routes themselves.
 */
export function listOsmLines(osm: OsmData, network: WalkingNetwork): TrailLine[] {
  const pathEdgesByName = group(network.edges.filter(isNamedPath), ({ way }) => getFoldedName(way.tags));

  function listRouteLines({ tags, members }: OsmRelation): TrailLine[] {
    const mainMembers = members.filter(({ type, role }) => type !== 'node' && !SIDE_ROLE_PATTERN.test(role));
    const wayMembers = mainMembers.filter(({ type, ref }) => type === 'way' && osm.ways.has(ref));
    const memberEdges = new Set(wayMembers.flatMap(({ ref }) => network.edgesByWayId.get(ref) ?? []));
    // A relation can stop short of paths that carry its name.
    const edges = new Set([...memberEdges, ...(pathEdgesByName.get(getFoldedName(tags)) ?? [])]);
    const components = connectComponents([...edges], network).filter((component) =>
      component.some((edge) => memberEdges.has(edge)),
    );
    const minCompleteLengthM = sum(components.flat(), (edge) => edge.distanceM) * MIN_COMPLETE_FRACTION;
    return components.map((component) => ({
      ...createNamedLine(closeLoops(component, network), tags, network),
      source: 'route',
      isPartial:
        wayMembers.length < mainMembers.length ||
        sum(component, (edge) => edge.distanceM) < minCompleteLengthM,
    }));
  }

  function listPathLines(edges: WayEdge[]): TrailLine[] {
    return connectComponents(edges, network).map((component) => ({
      ...createNamedLine(component, component[0]!.way.tags, network),
      source: 'path',
      isPartial: false,
    }));
  }

  return [
    ...osm.relations.filter(isNamedRoute).flatMap(listRouteLines),
    ...[...pathEdgesByName.values()].flatMap(listPathLines),
  ];
}
