import { createRecord } from '@/test/support/place-fixtures';
import { createMentionCounter } from './mentions';
import type { PlaceRecord } from './place-record';

function createCampsite(northKm: number, name: string): PlaceRecord {
  return createRecord(northKm, { name, category: 'campsite', role: 'facility' });
}

function createRoad(name: string): PlaceRecord {
  return createRecord(1, { name, category: 'road', role: 'way' });
}

test.each([
  ['a derived name 6 km away', 'Vörðufell', createCampsite(6, 'Tjaldsvæðið á Vörðufellssandi'), 1],
  ['the same name 2 km away', 'Vörðufell', createCampsite(2, 'Vörðufell'), 1],
  ['the same name 6 km away', 'Vörðufell', createCampsite(6, 'Vörðufell'), 0],
  ['a declined short name 300 m away', 'Goði', createCampsite(0.3, 'Við Goða'), 1],
  ['a declined short name 2 km away', 'Goði', createCampsite(2, 'Við Goða'), 0],
  ['a public road', 'Vörðufell', createRoad('35 Vörðufellsvegur'), 1],
  ['a farm road', 'Vörðufell', createRoad('3510 Vörðufellsvegur'), 0],
])('the mention count with %s', (_description, name, neighbor, expected) => {
  const record = createRecord(0, { name });
  expect(createMentionCounter([record, neighbor])(record)).toBe(expected);
});
