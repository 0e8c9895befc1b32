import type { NearestPlace, PlaceIndex } from '@/core/places/place';
import { createPositionWaypoint } from './position-waypoint';

test.each([
  [1500, 70, 'Reykjavík'],
  [3000, 70, 'Vonarstræti'],
  [3000, 2500, '64.14598, -21.94224'],
])(
  'a position %d m from a town and %d m from a street is labelled %s',
  async (townDistanceM, streetDistanceM, expected) => {
    const town = { place: { name: 'Reykjavík' }, distanceM: townDistanceM } as NearestPlace;
    const street = { place: { name: 'Vonarstræti' }, distanceM: streetDistanceM } as NearestPlace;
    const index = {
      findNearestPlace: async (_point, options) => (options?.isProminentOnly ? town : street),
    } as PlaceIndex;
    const placeIndex = { getPath: () => null, load: async () => index };

    const waypoint = await createPositionWaypoint({ placeIndex }, { lat: 64.14598, lon: -21.94224 });

    expect(waypoint.label).toBe(expected);
  },
);
