import { toCoordinate } from '@/core/geo/lat-lon';
import type { OsmWay } from '@/map-builder/sources/osm';
import { getFixturePoint } from '@/test/support/place-fixtures';
import { indexSurroundings } from './surroundings';

test('a footpath ends only where it meets no other way', () => {
  const ways: OsmWay[] = [
    { id: 1, nodeIds: [0, 1], tags: { highway: 'track' } },
    { id: 2, nodeIds: [1, 2], tags: { highway: 'path' } },
    { id: 3, nodeIds: [2, 3], tags: { highway: 'path' } },
  ];
  const { findFootpathEnds } = indexSurroundings({
    taggedNodes: [],
    ways: new Map(ways.map((way) => [way.id, way])),
    relations: [],
    getNodeCoordinate: (nodeId) => toCoordinate(getFixturePoint(nodeId)),
  });
  const { x, y } = getFixturePoint(3);
  expect(findFootpathEnds(getFixturePoint(0), 5000)).toEqual([{ x, y }]);
});
