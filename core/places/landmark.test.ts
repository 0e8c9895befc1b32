import { findLandmark } from './landmark';
import type { PlaceRow } from './place-row';

function createNearbyRow(name: string, prominence: number, distanceM: number) {
  return { row: { name, prominence, category: 'place' } as PlaceRow, distanceM };
}

test.each([
  [
    'a better-known place a short walk away',
    [createNearbyRow('Hut', 57, 30), createNearbyRow('Valley', 73, 500)],
    'Valley',
  ],
  [
    'a lesser place when the better-known one is far',
    [createNearbyRow('Hut', 57, 30), createNearbyRow('Valley', 73, 2200)],
    'Hut',
  ],
  ['nothing beyond 3 km', [createNearbyRow('Town', 100, 3100)], undefined],
])('finds %s', async (_description, rows, expected) => {
  const landmark = await findLandmark(async () => rows, { lat: 64, lon: -19 });

  expect(landmark?.name).toBe(expected);
});
