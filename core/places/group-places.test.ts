import { createCoordinatesPlace } from './coordinates-place';
import { groupPlaces } from './group-places';
import type { Place, PlaceType } from './place';

function createPlaces(type: PlaceType, count = 1): Place[] {
  return Array.from({ length: count }, () => ({ ...createCoordinatesPlace({ lat: 64, lon: -19 }), type }));
}

test('groups are ordered by their best result', () => {
  const groups = groupPlaces([...createPlaces('hut'), ...createPlaces('town', 2), ...createPlaces('hut')]);
  expect(groups.map(({ type }) => type)).toEqual(['hut', 'town']);
});

test('weak results are hidden so that the next group stays in view', () => {
  const [streets] = groupPlaces([
    ...createPlaces('street'),
    ...createPlaces('trail'),
    ...createPlaces('street', 8),
  ]);
  expect(streets?.previewCount).toBe(3);
});

test('the leading run of the ranking is shown whole', () => {
  const [huts] = groupPlaces([...createPlaces('hut', 12), ...createPlaces('place')]);
  expect(huts?.previewCount).toBe(12);
});

test('mountains and peaks are one group', () => {
  const mountains = createPlaces('place').map((place): Place => ({ ...place, category: 'mountain' }));
  expect(groupPlaces([...createPlaces('peak'), ...mountains])).toHaveLength(1);
});
