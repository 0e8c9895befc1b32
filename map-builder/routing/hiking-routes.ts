import type { OsmData, OsmTags } from '@/map-builder/sources/osm';

export function isHikingRoute(tags: OsmTags): boolean {
  return tags.route === 'hiking' || tags.route === 'foot';
}

export function findHikingWayIds(osm: OsmData): Set<number> {
  const members = osm.relations.filter(({ tags }) => isHikingRoute(tags)).flatMap((route) => route.members);
  return new Set(members.filter(({ type }) => type === 'way').map(({ ref }) => ref));
}
