import { openIndexFile, writeFixtureIndex, type PlaceFixture } from '@/test/support/place-fixtures';
import { createCoordinatesPlace } from './coordinates-place';
import type { Place } from './place';
import { addRecentPlace, MAX_RECENT_PLACE_COUNT, resolveRecentPlace } from './recent-places';

const HEKLA: Place = {
  ...createCoordinatesPlace({ lat: 63.99, lon: -19.67 }),
  id: '0',
  name: 'Hekla',
  category: 'place',
};
const KATLA: Place = { ...HEKLA, id: '1', name: 'Katla', lat: 63.63, lon: -19.06 };

async function resolveHekla(fixtures: PlaceFixture[]): Promise<Place> {
  const placeIndex = await openIndexFile(writeFixtureIndex(fixtures));
  return resolveRecentPlace(placeIndex, HEKLA).finally(placeIndex.close);
}

test('a place that is chosen again moves to the top', () => {
  expect(addRecentPlace([KATLA, HEKLA], HEKLA)).toEqual([HEKLA, KATLA]);
});

test('the oldest place is dropped from a full list', () => {
  const places = Array.from({ length: MAX_RECENT_PLACE_COUNT }, (_, index) => ({
    ...KATLA,
    name: `Place ${index}`,
  }));
  expect(addRecentPlace(places, HEKLA)).toEqual([HEKLA, ...places.slice(0, -1)]);
});

test('a recent place is found under its new id after a map update', async () => {
  const fixtures = [
    { name: 'Katla', lat: 63.63, lon: -19.06 },
    { name: 'Hekla', lat: 63.991, lon: -19.67 },
  ];
  expect(await resolveHekla(fixtures)).toMatchObject({ id: '1', name: 'Hekla' });
});

test('a recent place that an update removed becomes its coordinates, not a distant namesake', async () => {
  expect(await resolveHekla([{ name: 'Hekla', lat: 65.26, lon: -14 }])).toEqual(
    createCoordinatesPlace(HEKLA),
  );
});
