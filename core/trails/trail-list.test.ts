import { createTrail } from '@/test/support/trail-fixtures';
import {
  EMPTY_FILTER,
  indexTrails,
  sortTrails,
  summarizeRegions,
  type SortOrder,
  type TrailFilter,
} from './trail-list';

const ORIGIN = { lat: 66, lon: -19 };
const TRAILS = [
  createTrail('Þórsmörk', { lengthM: 5000, walkMinutes: 120, ascentM: 200, isLoop: true, hutCount: 1 }),
  createTrail('Laugavegur', {
    lengthM: 54_000,
    walkMinutes: 1000,
    ascentM: 1400,
    hutCount: 6,
    fordCount: 4,
    startName: 'Landmannalaugar',
  }),
  createTrail('Súlur', {
    walkMinutes: 200,
    ascentM: 800,
    region: 'north',
    trailhead: ORIGIN,
    otherNames: ['Ytri-Súla'],
  }),
];

test('sorts names in Icelandic alphabetical order', () => {
  const names = [
    'Askja',
    'Austurdalur',
    'Álftavatn',
    'Hadda',
    'Haðarsund',
    'Hafrafell',
    'Vík',
    'Þakgil',
    'Æðey',
    'Öxi',
  ];
  const trails = [...names].reverse().map((name) => createTrail(name));
  expect(sortTrails(trails, 'name', ORIGIN).map(({ name }) => name)).toEqual(names);
});

test.each<[SortOrder, string[]]>([
  ['nearest', ['Súlur', 'Þórsmörk', 'Laugavegur']],
  ['shortest', ['Súlur', 'Þórsmörk', 'Laugavegur']],
  ['longest', ['Laugavegur', 'Þórsmörk', 'Súlur']],
  ['quickest', ['Þórsmörk', 'Súlur', 'Laugavegur']],
  ['mostAscent', ['Laugavegur', 'Súlur', 'Þórsmörk']],
])('sorts by the order %s', (order, expectedNames) => {
  expect(sortTrails(TRAILS, order, ORIGIN).map(({ name }) => name)).toEqual(expectedNames);
});

test.each<[Partial<TrailFilter>, string[]]>([
  [{ query: ' THORSMORK ' }, ['Þórsmörk']],
  [{ query: 'Þórsmörk'.normalize('NFD') }, ['Þórsmörk']],
  [{ query: 'landmanna laugav' }, ['Laugavegur']],
  [{ query: 'ytri' }, ['Súlur']],
  [{ query: 'Hekla' }, []],
  [{ durations: ['short', 'multiDay'] }, ['Þórsmörk', 'Laugavegur']],
  [{ features: ['loop'] }, ['Þórsmörk']],
  [{ features: ['huts', 'noFords'] }, ['Þórsmörk']],
])('filters by %j', (filter, expectedNames) => {
  expect(indexTrails(TRAILS)({ ...EMPTY_FILTER, ...filter }).map(({ name }) => name)).toEqual(expectedNames);
});

test('summarizes only the regions that have trails', () => {
  expect(summarizeRegions(TRAILS)).toEqual([
    { region: 'highlands', trailCount: 2, lengthM: 59_000 },
    { region: 'north', trailCount: 1, lengthM: 4000 },
  ]);
});
