import { join } from 'node:path';
import { foldName } from '@/core/places/fold-name';
import type { PlaceIndex } from '@/core/places/place';
import { NATIONAL_MAP, REFERENCE_DATA_DIRECTORY } from '@/dev/paths';
import { answerQueryLine } from '@/map-builder/query/answer-query-line';
import { openBuiltPackages, type BuiltPackages } from '@/map-builder/query/open-built-packages';
import { parseOsmFile } from '@/map-builder/sources/osm';
import { describeSearchCases } from '@/test/support/search-cases';
import {
  addTypos,
  listMissedCases,
  readMixedCases,
  readWellKnownPlaces,
  type SearchCase,
} from '@/test/support/search-evaluation';
import { listOsmRecords } from './osm-records';
import { readAddresses } from './read-addresses';

const REYKJAVIK = { lat: 64.14, lon: -21.9 };
const WELL_KNOWN_PLACES = readWellKnownPlaces();
const TYPED_NAMES = WELL_KNOWN_PLACES.map(({ name }) => foldName(name));

let packages: BuiltPackages;
let placeIndex: PlaceIndex;

beforeAll(async () => {
  packages = await openBuiltPackages(NATIONAL_MAP.hostDirectory);
  placeIndex = (await packages.mapData.placeIndex.load())!;
});
afterAll(() => packages.close());

/** `queries` has one entry for each well-known place. An empty one is skipped. */
function createCases(queries: string[]): SearchCase[] {
  return queries
    .map((query, index) => ({ query, expected: WELL_KNOWN_PLACES[index]! }))
    .filter(({ query }) => query !== '');
}

async function measureSuccessRate(cases: SearchCase[], resultCount: number): Promise<number> {
  const missedCases = await listMissedCases(placeIndex, cases, { resultCount, proximity: REYKJAVIK });
  return 1 - missedCases.length / cases.length;
}

describeSearchCases(() => placeIndex);

test('at least 95 % of well-known places come first when typed without Icelandic letters', async () => {
  expect(await measureSuccessRate(createCases(TYPED_NAMES), 1)).toBeGreaterThanOrEqual(0.95);
});

test('at least 90 % of well-known places are in the top three with a typo', async () => {
  expect(await measureSuccessRate(createCases(addTypos(TYPED_NAMES, 7)), 3)).toBeGreaterThanOrEqual(0.9);
});

test('at least 90 % of well-known places are in the top three when declined', async () => {
  const queries = WELL_KNOWN_PLACES.map(({ declinedName }) => declinedName);
  expect(await measureSuccessRate(createCases(queries), 3)).toBeGreaterThanOrEqual(0.9);
});

test('at least 90 % of the mixed queries have the expected place first', async () => {
  expect(await measureSuccessRate(readMixedCases(), 1)).toBeGreaterThanOrEqual(0.9);
});

test('at least 90 % of the datives in the address register have their nominative in the top three', async () => {
  const addresses = await readAddresses(NATIONAL_MAP.sourcesDirectory);
  const pairs = [...new Map(addresses.map(({ name, dativeName }) => [name, dativeName]))]
    .filter(([name, dativeName]) => dativeName !== '' && dativeName !== name && !name.includes(' '))
    .filter((_, index) => index % 10 === 0);
  let foundCount = 0;
  for (const [name, dativeName] of pairs) {
    const places = (await placeIndex.searchPlaces(dativeName)).slice(0, 3);
    if (places.some((place) => place.name === name)) foundCount++;
  }
  expect(foundCount / pairs.length).toBeGreaterThanOrEqual(0.9);
});

test('map:query answers a search', async () => {
  const answer = await answerQueryLine(
    packages.mapData,
    '{"search":"diamond beach","proximity":[64.14,-21.9]}',
  );
  expect(answer).toHaveProperty('results.0', {
    name: 'Eystri-Fellsfjara',
    type: 'place',
    locality: 'Hornafjörður',
    lat: expect.closeTo(64.04, 1),
    lon: expect.closeTo(-16.17, 1),
  });
});

test('map:query answers with the nearest place', async () => {
  const answer = await answerQueryLine(packages.mapData, '{"nearest":[63.993,-19.666]}');
  expect(answer).toEqual({
    name: 'Hekla',
    type: 'peak',
    distanceM: expect.any(Number),
    elapsedMs: expect.any(Number),
  });
});

test('huts that an untouched Geofabrik extract maps as outlines get a position', async () => {
  const osm = await parseOsmFile(join(REFERENCE_DATA_DIRECTORY, 'iceland/andorra.osm.pbf'));
  const huts = listOsmRecords(osm).filter(({ category, shape }) => category === 'hut' && shape.areaM2 > 0);
  expect(huts.length).toBeGreaterThan(10);
  expect(huts.filter(({ shape }) => !(Math.abs(shape.position.lat - 42.55) < 0.3))).toEqual([]);
});
