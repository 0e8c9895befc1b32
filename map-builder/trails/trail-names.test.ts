import { cleanTrailName } from './trail-names';

const NEARBY_NAMES = ['Bláhnúkur', 'Vík', 'Svartifoss', 'Dettifoss', 'Selfoss', 'Hólmatungur'];

test.each([
  ['Blahnukur', 'Bláhnúkur'],
  ['Svatifoss', 'Svartifoss'],
  ['Úr Holmatungum', 'Úr Holmatungum'],
  ['Strandwanderung bei Vik', 'Vík'],
  ['Selfoss und Dettifoss', 'Selfoss – Dettifoss'],
  ['Trail Grænagil', 'Grænagil'],
  ['Dreki-Askja', 'Dreki – Askja'],
  ['Stóri hringur', 'Stóri hringur'],
])('cleans %s to %s', (name, expectedName) => {
  expect(cleanTrailName(name, NEARBY_NAMES)).toBe(expectedName);
});

test.each([
  '13',
  'S3',
  'N-4',
  'GR 11.10',
  'Gönguleið B',
  'Göngustígur',
  'Red trail',
  'fixme',
  'Auf der Halbinsel',
])('rejects %s', (name) => {
  expect(cleanTrailName(name, NEARBY_NAMES)).toBeNull();
});
