import type { OsmTags } from '@/map-builder/sources/osm';
import {
  createNetworkSources,
  createSegment,
  createWay,
  type NetworkFixture,
} from '@/test/support/synthetic-network';
import { computeMatchedShare } from './segment-coverage';
import { classifyNetwork, mergeWayParts } from './way-classification';

function classifyFixture(fixture: NetworkFixture) {
  return classifyNetwork(createNetworkSources(fixture));
}

async function listMatches(fixture: NetworkFixture): Promise<string[]> {
  return (await classifyFixture(fixture))
    .filter((edge) => edge.segmentLine)
    .map(
      (edge) =>
        `${edge.way.tags.name} ${edge.segmentLine!.segment.segmentId} ${Math.round(edge.distanceM / 100) / 10} km`,
    );
}

describe('F-roads', () => {
  test('only the listed section of a numbered highland road counts', async () => {
    const edges = await classifyFixture({
      ways: [createWay('Kjalvegur', '0,0 10000,0', { ref: '35' })],
      segments: [createSegment('90001', '0,0 4000,0', '35'), createSegment('91312', '4000,0 10000,0', '35')],
    });
    expect(edges.map(({ wayType }) => wayType)).toEqual(['road', 'fRoad']);
  });

  test.each<[OsmTags, string]>([
    [{ highway: 'unclassified' }, 'F910'],
    [{ ref: '910' }, 'F910'],
    [{ ref: 'F910' }, '910'],
  ])('the F is taken from either source: %j on segment %s', async (tags, segmentRoadNumber) => {
    const edges = await classifyFixture({
      ways: [createWay('Road', '0,0 1000,0', tags)],
      segments: [createSegment('90001', '0,0 1000,0', segmentRoadNumber)],
    });
    expect(edges).toMatchObject([{ wayType: 'fRoad', roadNumber: 'F910' }]);
  });

  test.each<[OsmTags, number, number, string]>([
    [{ highway: 'unclassified' }, 3000, 250, 'fRoad'],
    [{ highway: 'service' }, 3000, 250, 'fRoad'],
    [{ highway: 'unclassified' }, 2400, 250, 'road'],
    [{ highway: 'unclassified' }, 3000, 190, 'road'],
    [{ highway: 'unclassified', ref: '5259' }, 3000, 250, 'road'],
    [{ highway: 'unclassified', surface: 'asphalt' }, 3000, 250, 'road'],
  ])(
    'two touching ways %j of %d m at a height of %d m are each a %s',
    async (tags, lengthM, elevationM, wayType) => {
      const edges = await classifyFixture({
        ways: [createWay('East', `0,0 ${lengthM},0`, tags), createWay('North', `0,0 0,${lengthM}`, tags)],
        getElevationM: () => elevationM,
      });
      expect(edges).toMatchObject([{ wayType }, { wayType }]);
    },
  );
});

describe('segment matching', () => {
  test('a segment does not spill onto side roads, parallel roads or its own road’s continuation', async () => {
    const matches = await listMatches({
      ways: [
        createWay('Main', '0,0 1000,0 2000,0 2080,0', { ref: '1' }),
        createWay('Driveway', '1000,0 1000,15', { highway: 'service' }),
        createWay('Fork', '1000,0 1400,-25', { ref: '264' }),
        createWay('Frontage road', '200,12 900,12', { highway: 'residential' }),
        createWay('Crossing road', '2000,-500 2000,0 2000,500', { ref: '26' }),
      ],
      segments: [createSegment('90001', '0,8 2000,8', '1')],
    });
    expect(matches).toEqual(['Main 90001 1 km', 'Main 90001 1 km']);
  });

  test('a way is cut where one segment ends and the next begins', async () => {
    const matches = await listMatches({
      ways: [createWay('Main', '0,0 5000,0', { ref: '1' })],
      segments: [createSegment('90001', '0,0 2000,0', '1'), createSegment('90002', '2030,0 5000,0', '1')],
    });
    expect(matches).toEqual(['Main 90001 2 km', 'Main 90002 3 km']);
  });

  test('a road that leaves its segment’s line and rejoins it stays in the segment', async () => {
    const edges = await classifyFixture({
      ways: [createWay('Main', '0,0 1000,0 1500,800 2000,0 3000,0', { ref: '60' })],
      segments: [createSegment('90001', '0,0 3000,0', '60')],
    });
    expect(edges.filter((edge) => !edge.segmentLine)).toEqual([]);
  });

  test('the matched share leaves out a segment that has no road', async () => {
    const sources = createNetworkSources({
      ways: [createWay('Main', '0,0 3000,0')],
      segments: [createSegment('90001', '0,0 3000,0'), createSegment('90002', '0,900 1000,900')],
    });
    expect(computeMatchedShare(await classifyNetwork(sources), sources.segments)).toBeCloseTo(0.75);
  });
});

test('the edges of a way are rejoined for drawing', async () => {
  const edges = await classifyFixture({
    ways: [createWay('Main', '0,0 500,0 900,0'), createWay('Side', '500,0 500,300')],
  });
  expect(mergeWayParts(edges).map(({ coordinates }) => coordinates.length)).toEqual([3, 2]);
});

test('a way is cut where the extract lacks a node', async () => {
  const sources = createNetworkSources({ ways: [createWay('Main', '0,0 100,0 200,0 300,0 400,0')] });
  const getNodeCoordinate = (nodeId: number) => (nodeId === 2 ? null : sources.osm.getNodeCoordinate(nodeId));
  const edges = await classifyNetwork({ ...sources, osm: { ...sources.osm, getNodeCoordinate } });
  expect(edges.map(({ nodeKeys }) => nodeKeys.join())).toEqual(['0,1', '3,4']);
});
