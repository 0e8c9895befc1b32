import { writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { getDistanceM } from '@/core/geo/measure';
import { searchStrings } from '@/locales/search';
import { openIndexFile, writeFixtureIndex, type PlaceFixture } from '@/test/support/place-fixtures';
import { POI_TYPES, type PlaceIndex } from './place';
import { parseQuery } from './parse-query';

const REYKJAVIK = { lat: 64.14, lon: -21.9 };
const AKUREYRI = { lat: 65.68, lon: -18.1 };

const FIXTURES: PlaceFixture[] = [
  { name: 'Reykjavík', category: 'town', prominence: 100, ...REYKJAVIK },
  { name: 'Akureyri', category: 'town', prominence: 88, ...AKUREYRI },
  { name: 'Akureyrarflugvöllur', category: 'airport', otherNames: ['AEY'], lat: 65.66, lon: -18.07 },
  { name: 'Hótel Akureyri', category: 'lodging', ...AKUREYRI },
  { name: 'Selfoss', category: 'town', prominence: 88, locality: 'Árborg', lat: 63.93, lon: -21 },
  { name: 'Selfoss', category: 'waterfall', prominence: 60, locality: 'Norðurþing', lat: 65.8, lon: -16.4 },
  {
    name: 'Gullfoss',
    category: 'waterfall',
    prominence: 75,
    locality: 'Bláskógabyggð',
    lat: 64.33,
    lon: -20.12,
  },
  { name: 'Gullfoss', category: 'waterfall', prominence: 26, locality: 'Dalabyggð', lat: 65.3, lon: -22.3 },
  { name: 'Seljalandsfoss', category: 'waterfall', prominence: 60, lat: 63.62, lon: -19.99 },
  { name: 'Foss', category: 'farm', lat: 64.2, lon: -21.7 },
  { name: 'Víti', category: 'lake', lat: 65.05, lon: -16.7 },
  { name: 'Gróttuviti', category: 'lighthouse', lat: 64.16, lon: -22.02 },
  { name: 'Eyjafjallajökull', category: 'glacier', prominence: 70, lat: 63.63, lon: -19.6 },
  { name: 'Bláa lónið', otherNames: ['Blue Lagoon'], prominence: 60, lat: 63.88, lon: -22.45 },
  { name: 'Mývatn', category: 'lake', prominence: 70, lat: 65.6, lon: -17 },
  { name: 'Stekkur', locality: 'Kjós', lat: 64.3, lon: -21.6 },
  { name: 'Stekkur', locality: 'Þingeyjarsveit', lat: 65.55, lon: -17.1 },
  {
    name: 'Laugavegur',
    category: 'street',
    prominence: 55,
    locality: 'Reykjavík',
    houseLabels: ['12', '12B'],
    ...REYKJAVIK,
  },
  {
    name: 'Laugarvegur',
    category: 'street',
    prominence: 22,
    locality: 'Siglufjörður',
    lat: 66.14,
    lon: -18.9,
  },
  { name: 'Hafnarstræti', category: 'street', prominence: 45, locality: 'Reykjavík', ...REYKJAVIK },
  { name: 'Hafnarstræti', category: 'street', prominence: 40, locality: 'Akureyri', ...AKUREYRI },
  { name: '35 Kjalvegur', category: 'road', otherNames: ['35', 'Kjalvegur'], lat: 64.6, lon: -19.7 },
];

let placeIndex: PlaceIndex;

beforeAll(async () => {
  placeIndex = await openIndexFile(writeFixtureIndex(FIXTURES));
});
afterAll(() => placeIndex.close());

async function searchLabels(query: string, proximity = REYKJAVIK): Promise<string[]> {
  const places = await placeIndex.searchPlaces(query, { proximity });
  return places.map(({ name, locality }) => (locality ? `${name}, ${locality}` : name));
}

test.each([
  ['a first letter', 'r', 'Reykjavík'],
  ['a word inside the name', 'lonid', 'Bláa lónið'],
  ['another name in any word order', 'lagoon blue', 'Bláa lónið'],
  ['an airport code', 'AEY', 'Akureyrarflugvöllur'],
  ['a compound typed as two words', 'seljalands foss', 'Seljalandsfoss'],
  ['a declined form', 'Eyjafjallajökli', 'Eyjafjallajökull'],
  ['a typo in the first letter', 'dtekkur', 'Stekkur, Kjós'],
  ['three typos in a long name', 'eyafjatlajokutl', 'Eyjafjallajökull'],
  ['a typo in an unfinished name', 'seljslan', 'Seljalandsfoss'],
  ['a street with its town', 'hafnarstraeti akureyri', 'Hafnarstræti, Akureyri'],
  ['a town before its street', 'akureyri hafnarstraeti', 'Hafnarstræti, Akureyri'],
  ['a name with a nearby landmark', 'Stekkur við Mývatn', 'Stekkur, Þingeyjarsveit'],
  ['a name with its category', 'selfoss waterfall', 'Selfoss, Norðurþing'],
  ['a business named after its town', 'akureyri hotel', 'Hótel Akureyri'],
  ['a category with a town', 'akureyri airport', 'Akureyrarflugvöllur'],
  ['a name with filler words', 'the Seljalandsfoss, Iceland', 'Seljalandsfoss'],
  ['a name that folds to a category word', 'Víti', 'Víti'],
  ['that name with a category', 'viti crater', 'Víti'],
  ['a house number', 'Laugavegi 12', 'Laugavegur 12, Reykjavík'],
  ['a whole postal address', 'Laugavegur 12 b, 101 Reykjavík', 'Laugavegur 12B, Reykjavík'],
  ['a house number that does not exist', 'Laugavegur 999', 'Laugavegur, Reykjavík'],
  ['a road number with an F that it lacks', 'F35', '35 Kjalvegur'],
  ['a road number with a word', 'road 35', '35 Kjalvegur'],
  ['coordinates', '63,99333, -19,06100', '63.99333, -19.06100'],
])('finds a place by %s', async (_kind, query, expected) => {
  expect((await searchLabels(query))[0]).toBe(expected);
});

test('a famous place comes before a namesake that is nearer', async () => {
  expect(await searchLabels('gullfoss', { lat: 65.3, lon: -22.3 })).toEqual([
    'Gullfoss, Bláskógabyggð',
    'Gullfoss, Dalabyggð',
  ]);
});

test('equally prominent namesakes are ordered by distance', async () => {
  expect(await searchLabels('stekkur', AKUREYRI)).toEqual(['Stekkur, Þingeyjarsveit', 'Stekkur, Kjós']);
});

test('an exact name comes first, followed by the well-known name that it resembles', async () => {
  expect(await searchLabels('Laugarvegur')).toEqual(['Laugarvegur, Siglufjörður', 'Laugavegur, Reykjavík']);
});

test('a category word lists that category nearest first, and then names', async () => {
  expect(await searchLabels('foss')).toEqual([
    'Gullfoss, Bláskógabyggð',
    'Seljalandsfoss',
    'Gullfoss, Dalabyggð',
    'Selfoss, Norðurþing',
    'Foss',
  ]);
});

test.each(['en', 'is'] as const)(
  'each %s group title of a point of interest is its category word',
  (language) => {
    const queries = POI_TYPES.map((type) => parseQuery(searchStrings[language].groups[type]));
    expect(queries).toMatchObject(POI_TYPES.map((type) => ({ categories: [type], words: [] })));
  },
);

test.each([
  '',
  '  ',
  '%',
  '_',
  '"',
  `'; DROP TABLE places; --`,
  '🌋',
  '\0',
  'constructor',
  'x'.repeat(10_000),
  '48.85, 2.35',
])('finds nothing for text that is no name, case %#', async (query) => {
  expect(await searchLabels(query)).toEqual([]);
});

test('punctuation and emoji around a name are ignored', async () => {
  expect(await searchLabels('"Mývatn" 🌋%')).toEqual(['Mývatn']);
});

test('any text gives a list', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) =>
      Array.isArray(await searchLabels(query)),
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each(['Gullfoss', 'Laugavegur 12B'])('the id of the result for %s leads back to it', async (query) => {
  const [place] = await placeIndex.searchPlaces(query);
  expect(await placeIndex.getPlace(place!.id)).toEqual(place);
});

test.each(['9999', '0:7', 'undefined'])('the unknown id %s gives null', async (placeId) => {
  expect(await placeIndex.getPlace(placeId)).toBeNull();
});

test('the nearest prominent place skips minor names', async () => {
  const nearest = await placeIndex.findNearestPlace({ lat: 65.55, lon: -17.1 }, { isProminentOnly: true });
  expect(nearest?.place.name).toBe('Mývatn');
});

test('a file that is not a place index is rejected', async () => {
  const path = writeFixtureIndex([]);
  writeFileSync(path, '');
  await expect(openIndexFile(path)).rejects.toThrow('expected format version 1, got 0');
});

describe('with thousands of namesakes', () => {
  const point = fc.noBias(
    fc.record({
      lat: fc.nat(3e5).map((units) => 63.5 + units / 1e5),
      lon: fc.nat(1e6).map((units) => -24 + units / 1e5),
    }),
  );
  const fixtures = fc
    .sample(point, { seed: 2, numRuns: 3000 })
    .map((position) => ({ name: 'Stekkur', ...position }));
  let largeIndex: PlaceIndex;

  beforeAll(async () => {
    largeIndex = await openIndexFile(
      writeFixtureIndex([...fixtures, { name: 'Stykkishólmur', prominence: 80, lat: 62, lon: -12 }]),
    );
  });
  afterAll(() => largeIndex.close());

  function getMinDistanceM(origin: { lat: number; lon: number }): number {
    return Math.min(...fixtures.map((fixture) => getDistanceM(origin, fixture)));
  }

  test('the nearest place is the one that an exhaustive search finds', async () => {
    await fc.assert(
      fc.asyncProperty(point, async (origin) => {
        expect((await largeIndex.findNearestPlace(origin))!.distanceM).toBeLessThan(
          getMinDistanceM(origin) + 2,
        );
      }),
      { seed: 3, numRuns: 60, examples: [[{ lat: 67.5, lon: -26 }]] },
    );
  });

  test('the nearest namesake comes first', async () => {
    const [place] = await largeIndex.searchPlaces('stekkur', { proximity: AKUREYRI });
    expect(getDistanceM(AKUREYRI, place!)).toBeCloseTo(getMinDistanceM(AKUREYRI), 0);
  });

  test('a prominent name is found although they all sort before it', async () => {
    expect((await largeIndex.searchPlaces('st'))[0]?.name).toBe('Stykkishólmur');
  });
});
