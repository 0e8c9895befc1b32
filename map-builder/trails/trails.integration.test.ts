import { join } from 'node:path';
import { getDistanceM } from '@/core/geo/measure';
import { measureLine } from '@/core/geo/measured-line';
import { REGION_IDS, type Trail } from '@/core/trails/trail';
import type { TrailGuide } from '@/core/trails/trail-guide';
import { summarizeRegions } from '@/core/trails/trail-list';
import { NATIONAL_MAP, REFERENCE_DATA_DIRECTORY } from '@/dev/paths';
import { createLineIndex } from '@/map-builder/geometry/line-index';
import { openBuiltPackages, type BuiltPackages } from '@/map-builder/query/open-built-packages';
import { getWayCoordinates, parseOsmFile, type OsmData } from '@/map-builder/sources/osm';
import { buildTrails } from './build-trails';
import { computeNearFraction } from './trail-line';

const LANDMANNALAUGAR = { lat: 63.991, lon: -19.061 };

describe('the national map', () => {
  let packages: BuiltPackages;
  let trailGuide: TrailGuide;
  let laugavegur: Trail;

  beforeAll(async () => {
    packages = await openBuiltPackages(NATIONAL_MAP.hostDirectory);
    trailGuide = (await packages.mapData.trailGuide.load())!;
    laugavegur = (await trailGuide.getTrail('laugavegur'))!;
  });
  afterAll(() => packages.close());

  test('Laugavegur is 52 to 57 km long', () => {
    expect(laugavegur.lengthM).toBeGreaterThanOrEqual(52_000);
    expect(laugavegur.lengthM).toBeLessThanOrEqual(57_000);
  });

  test('Laugavegur starts at Landmannalaugar', () => {
    expect(getDistanceM(laugavegur.trailhead, LANDMANNALAUGAR)).toBeLessThan(500);
  });

  test('Laugavegur ends in Þórsmörk', () => {
    expect(laugavegur.endName).toBe('Þórsmörk');
  });

  test("Látrabjarg's ascent is within 30 % of the 441 m of its cliff", async () => {
    const { ascentM } = (await trailGuide.getTrail('latrabjarg'))!;
    expect(Math.abs(ascentM / 441 - 1)).toBeLessThan(0.3);
  });

  test('Laugavegur passes its huts and fords in order', () => {
    const expectedNames = ['Álftavatn', 'Bratthálskvísl', 'Hvanngil', 'Bláfjallakvísl', 'Emstrur', 'Þröngá'];
    const names = laugavegur.waypoints.map(({ name }) => name ?? '');
    expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
  });

  test.each(['Laugavegur', 'Fimmvörðuháls', 'Hellismannaleið', 'Hengifoss', 'Kjalvegur'])(
    'lists %s once',
    (trailName) => {
      expect(trailGuide.trails.filter(({ name }) => name === trailName)).toHaveLength(1);
    },
  );

  test('has no bare code or town pavement', () => {
    const names = trailGuide.trails.map(({ name }) => name);
    expect(names.filter((name) => /^([A-Z]?-?\d+|Gönguleið .|Kársnesstígur|Sólarleið)$/.test(name))).toEqual(
      [],
    );
  });

  test('every region has trails', () => {
    expect(summarizeRegions(trailGuide.trails).map(({ region }) => region)).toEqual(REGION_IDS);
  });

  test('the catalog has the true count', () => {
    expect(packages.installed.base!.entry.statistics.trailCount).toBe(trailGuide.trails.length);
  });

  test.each(['Laugavegur', 'Fimmvörðuháls', 'Leggjabrjótur', 'Glymur'])(
    'search finds the trail %s',
    async (name) => {
      const places = await (await packages.mapData.placeIndex.load())!.searchPlaces(name);
      const trailId = places.find((place) => place.trailId)?.trailId ?? '';
      expect(await trailGuide.getTrail(trailId)).toMatchObject({ name });
    },
  );
});

describe("Andorra's untouched extract", () => {
  let osm: OsmData;
  let trails: Trail[];

  beforeAll(async () => {
    osm = await parseOsmFile(join(REFERENCE_DATA_DIRECTORY, 'iceland/andorra.osm.pbf'));
    trails = await buildTrails({
      osm,
      placeNames: [],
      fileLines: [],
      elevationModel: { sampleElevations: async (coordinates) => coordinates.map(() => 0) },
      findRegion: () => 'highlands',
    });
  });

  test('every trail stays on mapped ways', () => {
    const highways = [...osm.ways.values()].filter(({ tags }) => tags.highway);
    const wayIndex = createLineIndex(highways.map((way) => ({ coordinates: getWayCoordinates(osm, way) })));
    const offNetworkTrails = trails.filter(
      ({ geometry }) => computeNearFraction(measureLine(geometry), wayIndex, 2) < 1,
    );
    expect(trails.length).toBeGreaterThan(50);
    expect(offNetworkTrails.map(({ name }) => name)).toEqual([]);
  });

  test('a route whose members leave the extract is marked as partial', () => {
    expect(trails.find(({ name }) => name === 'Ruta dels Estanys Amagats')?.isPartial).toBe(true);
  });

  test('the tour of the country passes wilderness huts', () => {
    expect(trails.find(({ name }) => name === 'GRP La volta a Andorra')?.hutCount).toBeGreaterThan(5);
  });
});
