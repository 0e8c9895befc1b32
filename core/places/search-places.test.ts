import { openIndexFile, writeFixtureIndex, type PlaceFixture } from '@/test/support/place-fixtures';
import type { PlaceCategory, PlaceIndex } from './place';

const WEST = { locality: 'Vesturland', lat: 64.9, lon: -23 };
const NORTH = { locality: 'Norðurland', lat: 66, lon: -18 };
const SOUTH = { locality: 'Suðurland', lat: 63.6, lon: -19 };

const FIXTURES: PlaceFixture[] = [
  { name: 'Kirkjufell', category: 'peak', prominence: 60, ...WEST },
  { name: 'Kirkjufellsfoss', category: 'waterfall', prominence: 50, ...WEST },
  { name: 'Perlan', category: 'attraction', prominence: 50, ...SOUTH },
  { name: 'Kjarvalsstaðir', category: 'museum', prominence: 40, ...SOUTH },
  { name: 'Glaumbær', category: 'museum', prominence: 40, ...NORTH },
  { name: 'Turf Houses', category: 'attraction', prominence: 50, ...SOUTH },
  { name: 'Askja', category: 'volcano', prominence: 70, ...NORTH },
  { name: 'Víti', category: 'lake', prominence: 26, ...NORTH },
  { name: 'Víti', category: 'volcano', prominence: 45, ...WEST },
  { name: 'Reykholt', category: 'town', prominence: 75, ...SOUTH },
  { name: 'Reykholt', category: 'town', prominence: 60, ...WEST },
  { name: 'Borgarfjörður', category: 'bay', prominence: 28, ...NORTH },
  { name: 'Borgarfjörður', category: 'bay', prominence: 26, ...WEST },
  { name: 'Langidalur', category: 'valley', prominence: 52, ...NORTH },
  { name: 'Langidalur', category: 'valley', prominence: 48, ...SOUTH },
  { name: 'Skagfjörðsskáli', category: 'hut', ...SOUTH },
  { name: 'Þórsmörk', category: 'district', prominence: 75, ...SOUTH },
  { name: 'Básar', prominence: 50, ...SOUTH },
  { name: 'Hamrar', category: 'campsite', ...SOUTH },
  { name: 'Orkan', category: 'charger', ...WEST },
  { name: 'Vörðubraut', category: 'skiLift' as PlaceCategory, ...NORTH },
  { name: 'Landspítali', category: 'hospital', ...SOUTH },
  { name: 'Læknastofan', category: 'health', ...NORTH },
  { name: 'Grímsey', category: 'town', prominence: 60, ...NORTH },
  { name: 'Grímsey', prominence: 26, ...WEST },
  { name: 'Laugarvegur', category: 'street', prominence: 22, ...NORTH },
  { name: 'Laugarvegur', category: 'street', prominence: 17, ...WEST },
  { name: 'Laugavegur', category: 'street', prominence: 53, ...SOUTH },
  { name: 'Laugavegur', prominence: 26, ...WEST },
];

let placeIndex: PlaceIndex;

beforeAll(async () => {
  placeIndex = await openIndexFile(writeFixtureIndex(FIXTURES));
});
afterAll(() => placeIndex.close());

async function searchLabels(query: string): Promise<string[]> {
  return (await placeIndex.searchPlaces(query)).map(({ name, locality }) => `${name}, ${locality}`);
}

test.each([
  ['a compound with its last part in English', 'kirkjufell waterfall', 'Kirkjufellsfoss, Vesturland'],
  ['a sight called a museum', 'perlan museum', 'Perlan, Suðurland'],
  ['a village called an island', 'grimsey island', 'Grímsey, Norðurland'],
  ['a name with a description', 'glaumbaer turf houses', 'Glaumbær, Norðurland'],
  ['a name that is only a description', 'turf houses', 'Turf Houses, Suðurland'],
  ['a category word as a name beside a landmark', 'viti askja', 'Víti, Norðurland'],
  ['an area that has a namesake', 'Reykholt í Borgarfirði', 'Reykholt, Vesturland'],
  ['an area followed by a name', 'thorsmork basar', 'Básar, Suðurland'],
  ['a facility that only one namesake has', 'langidalur hut', 'Skagfjörðsskáli, Suðurland'],
  ['an unfinished category word', 'reykholt campsi', 'Hamrar, Suðurland'],
  ['a name with the country in Icelandic', 'Laugavegur, Ísland', 'Laugavegur, Suðurland'],
])('finds a place by %s', async (_kind, query, expected) => {
  expect((await searchLabels(query))[0]).toBe(expected);
});

test('a search for a hospital excludes clinics', async () => {
  expect(await searchLabels('hospital')).toEqual(['Landspítali, Suðurland']);
});

test.each(['EV charging', 'hleðslustöð'])('%s finds chargers', async (query) => {
  expect(await searchLabels(query)).toEqual(['Orkan, Vesturland']);
});

test('a category from a newer map is read as a plain place', async () => {
  expect(await placeIndex.searchPlaces('Vörðubraut')).toMatchObject([{ type: 'place', category: 'place' }]);
});

test('a search for a doctor includes hospitals', async () => {
  expect(await searchLabels('doctor')).toContain('Landspítali, Suðurland');
});

test('a well-known correction comes before the minor namesakes of the best match', async () => {
  expect((await searchLabels('Laugarvegur')).slice(0, 3)).toEqual([
    'Laugarvegur, Norðurland',
    'Laugavegur, Suðurland',
    'Laugarvegur, Vesturland',
  ]);
});
