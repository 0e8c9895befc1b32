import { toCoordinate } from '@/core/geo/lat-lon';
import { measureLine } from '@/core/geo/measured-line';
import type { OsmTags } from '@/map-builder/sources/osm';
import {
  createNetworkSources,
  createWay,
  parseWaypoints,
  toPoint,
  type NetworkFixture,
  type RelationFixture,
  type WayFixture,
} from '@/test/support/synthetic-network';
import { buildTrails } from './build-trails';
import type { TrailLine } from './trail-line';

const NAME = 'Heiðarleið';
const ROAD = createWay('Road', '0,-500 0,0');

function createPath(points: string, tags: OsmTags = {}): WayFixture {
  return createWay(NAME, points, { highway: 'path', ...tags });
}

function createRoute(name: string, members: RelationFixture['members']): RelationFixture {
  return { tags: { route: 'hiking', name }, members };
}

/** Every fixture has a road at `0,0`. */
function buildFixture(fixture: NetworkFixture, fileLines: TrailLine[] = []) {
  const { osm, elevationModel } = createNetworkSources({ ...fixture, ways: [...fixture.ways, ROAD] });
  return buildTrails({ osm, elevationModel, fileLines, placeNames: [], findRegion: () => 'south' });
}

async function buildLines(ways: WayFixture[], relations?: RelationFixture[]) {
  return (await buildFixture({ ways, relations })).map(({ geometry }) => geometry.map(toPoint).join(' '));
}

describe('ordering', () => {
  test('joins shuffled and reversed ways into one line from the road', async () => {
    const ways = ['2000,1000 1000,1000', '0,0 1000,0', '1000,1000 1000,0'].map((points) =>
      createPath(points),
    );
    expect(await buildLines(ways)).toEqual(['0,0 1000,0 1000,1000 2000,1000']);
  });

  test('drops a spur', async () => {
    expect(await buildLines([createPath('1000,0 1000,300'), createPath('0,0 1000,0 3000,0')])).toEqual([
      '0,0 3000,0',
    ]);
  });

  test('walks a loop from the road and back', async () => {
    const ways = [createPath('500,0 1500,0 1500,1000 500,1000 500,0'), createPath('500,0 0,0')];
    expect(await buildFixture({ ways })).toMatchObject([
      { isLoop: true, lengthM: 5000, trailhead: parseWaypoints('0,0')[0] },
    ]);
  });

  test('does not replace the way to the far end with a loop halfway', async () => {
    const ways = [createPath('0,0 1000,0 4000,0'), createPath('0,0 0,1800 1000,1800 1000,0')];
    expect(await buildLines(ways)).toEqual([expect.stringContaining('4000,0')]);
  });

  test('splits a trail at a gap, and marks both sections', async () => {
    const trails = await buildFixture({ ways: [createPath('0,0 2000,0'), createPath('2100,0 3100,0')] });
    expect(trails).toMatchObject([
      { id: 'heidarleid', lengthM: 2000, isPartial: true },
      { id: 'heidarleid-2', lengthM: 1000, isPartial: true },
    ]);
  });

  test('continues across an unnamed footbridge', async () => {
    const bridge = createPath('2000,0 2030,0', { name: undefined, bridge: 'yes' });
    expect(await buildLines([createPath('0,0 2000,0'), bridge, createPath('2030,0 3000,0')])).toEqual([
      '0,0 3000,0',
    ]);
  });

  test("leaves out a route's excursion", async () => {
    const ways = [createPath('0,0 2000,0', { name: '1' }), createPath('2000,0 2000,900', { name: '2' })];
    expect(
      await buildLines(ways, [
        createRoute(NAME, [
          ['', '1'],
          ['excursion', '2'],
        ]),
      ]),
    ).toEqual(['0,0 2000,0']);
  });
});

describe('selection', () => {
  test('lists a route and the path that it follows once', async () => {
    const trails = await buildFixture({
      ways: [createPath('0,0 2000,0')],
      relations: [createRoute('Fossaleið', [['', NAME]])],
    });
    expect(trails).toMatchObject([{ name: 'Fossaleið', otherNames: [NAME] }]);
  });

  test('prefers a file to the mapped path that it duplicates', async () => {
    const line = measureLine(parseWaypoints('0,10 2000,10').map(toCoordinate));
    const fileLine: TrailLine = {
      ...line,
      name: 'Fossaleið',
      otherNames: [],
      source: 'file',
      isPartial: false,
    };
    expect(await buildFixture({ ways: [createPath('0,0 2000,0')] }, [fileLine])).toMatchObject([
      { name: 'Fossaleið' },
    ]);
  });

  test('keeps distant namesakes as whole trails', async () => {
    const trails = await buildFixture({ ways: [createPath('0,0 2000,0'), createPath('50000,0 52000,0')] });
    expect(trails).toMatchObject([{ isPartial: false }, { isPartial: false }]);
  });

  test.each<[string, WayFixture[]]>([
    [
      'a path beside a town street',
      [createPath('0,0 2000,0'), createWay('Street', '0,40 2000,40', { highway: 'residential' })],
    ],
    ['a private path', [createPath('0,0 2000,0', { access: 'private' })]],
    ['a very short path', [createPath('0,0 200,0')]],
  ])('leaves out %s', async (_, ways) => {
    expect(await buildLines(ways)).toEqual([]);
  });
});

test('computes the walking time from length, ascent and descent', async () => {
  const trails = await buildFixture({
    ways: [createPath('0,0 4000,0')],
    getElevationM: ([eastM]) => eastM * 0.15,
  });
  expect(trails).toMatchObject([{ lengthM: 4000, ascentM: 600, descentM: 0, walkMinutes: 150 }]);
});

describe('the name of an end', () => {
  async function buildEndName(hutName: string, regionDistanceM: number) {
    const [trail] = await buildFixture({
      ways: [createPath('0,0 3000,0')],
      nodes: [
        { point: [3000, 50], tags: { tourism: 'alpine_hut', name: hutName } },
        { point: [3000, regionDistanceM], tags: { place: 'region', name: 'Mörkin' } },
      ],
    });
    return trail!.endName;
  }

  test('is that of a hut that is named after its site', async () => {
    expect(await buildEndName('Hvanngil', 500)).toBe('Hvanngil');
  });

  test("is that of the area when the hut has a building's name", async () => {
    expect(await buildEndName('Jónsskáli', 500)).toBe('Mörkin');
  });

  test("is a building's name when no other place is near", async () => {
    expect(await buildEndName('Jónsskáli', 2000)).toBe('Jónsskáli');
  });
});

describe('waypoints', () => {
  test('lists fords and nearby huts in walking order', async () => {
    const [trail] = await buildFixture({
      ways: [
        createPath('0,0 1000,0 3000,0'),
        createWay('Kaldá', '1000,-90 1000,0 1000,90', { highway: undefined, waterway: 'river' }),
      ],
      nodes: [
        { point: [2000, 200], tags: { tourism: 'alpine_hut', name: 'Nærskáli' } },
        { point: [500, 900], tags: { tourism: 'alpine_hut', name: 'Fjarskáli' } },
        { point: [1000, 0], tags: { ford: 'yes' } },
      ],
    });
    expect(trail!.waypoints).toEqual([
      { type: 'ford', name: 'Kaldá', distanceFromStartM: 1000, distanceFromTrailM: 0 },
      {
        type: 'hut',
        name: 'Nærskáli',
        distanceFromStartM: 2000,
        distanceFromTrailM: expect.closeTo(200, -1),
      },
    ]);
  });

  test('does not list the vehicle ford beside a footbridge', async () => {
    const ways = [
      createPath('0,0 3000,0'),
      createWay('Ford', '990,8 1010,8', { highway: 'track', ford: 'yes' }),
    ];
    expect(await buildFixture({ ways })).toMatchObject([{ fordCount: 0 }]);
  });

  test('lists a ford on the way to a loop for each crossing', async () => {
    const ways = [createPath('0,0 250,0 500,0'), createPath('500,0 1500,0 1500,1000 500,1000 500,0')];
    const [trail] = await buildFixture({ ways, nodes: [{ point: [250, 0], tags: { ford: 'yes' } }] });
    expect(trail!.waypoints.map(({ distanceFromStartM }) => distanceFromStartM)).toEqual([250, 4750]);
  });
});
