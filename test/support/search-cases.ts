import { describe, expect, test } from '@jest/globals';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { PlaceIndex, PlaceType } from '@/core/places/place';

const THORSMORK = { name: 'Þórsmörk', lat: 63.69, lon: -19.49 };
const SEYDISFJORDUR = { name: 'Seyðisfjörður', type: 'town', lat: 65.26, lon: -14 } as const;

const FIRST_RESULTS: [query: string, expected: LatLon & { name: string; type?: PlaceType }][] = [
  ['thorsmork', THORSMORK],
  ['ÞÓRSMÖRK', THORSMORK],
  ['porsmork', THORSMORK],
  ['thorsmoerk', THORSMORK],
  ['Þórsmörk'.normalize('NFD'), THORSMORK],
  ['seydisfjordur', SEYDISFJORDUR],
  ['seythisfjorthur', SEYDISFJORDUR],
  ['Thingvellir', { name: 'Þingvellir', lat: 64.26, lon: -21.12 }],
  ['Gullfoss', { name: 'Gullfoss', type: 'waterfall', lat: 64.327, lon: -20.12 }],
  ['Selfoss', { name: 'Selfoss', type: 'town', lat: 63.93, lon: -21 }],
  ['Höfn í Hornafirði', { name: 'Höfn', type: 'town', lat: 64.25, lon: -15.21 }],
  ['Landmannalaugum', { name: 'Landmannalaugar', lat: 63.99, lon: -19.06 }],
  ['Laugavegur 12', { name: 'Laugavegur 12', type: 'street', lat: 64.146, lon: -21.93 }],
];

/** Declares the tests of queries that other map apps get wrong. They hold for the sample and the national map. */
export function describeSearchCases(getPlaceIndex: () => PlaceIndex): void {
  describe.each([
    ['without a position', undefined],
    ['in Reykjavík', { lat: 64.14, lon: -21.9 }],
  ])('%s', (_situation, proximity) => {
    function searchPlaces(query: string): ReturnType<PlaceIndex['searchPlaces']> {
      return getPlaceIndex().searchPlaces(query, { proximity });
    }

    test.each(FIRST_RESULTS)(
      '%s finds the well-known place first',
      async (query, { lat, lon, ...expected }) => {
        const [place] = await searchPlaces(query);
        expect(place).toMatchObject(expected);
        expect(getDistanceM(place!, { lat, lon })).toBeLessThan(2500);
      },
    );

    test.each([
      ['Öldugötu', 'Öldugata'],
      ['Laugavegurinn', 'Laugavegur'],
      ['F208', 'F208 Fjallabaksleið nyrðri'],
      ['f 208', 'F208 Fjallabaksleið nyrðri'],
      ['208', 'F208 Fjallabaksleið nyrðri'],
      ['F35', '35 Kjalvegur'],
    ])('%s finds %s first', async (query, name) => {
      expect((await searchPlaces(query))[0]?.name).toBe(name);
    });

    test('namesakes follow the famous place, each with a locality', async () => {
      const namesakes = (await searchPlaces('Gullfoss')).filter(
        ({ name, type }) => name === 'Gullfoss' && type === 'waterfall',
      );
      expect(namesakes.map(({ locality }) => locality)).toEqual(Array(8).fill(expect.any(String)));
    });

    test('Laugarvegur finds that street, and also Laugavegur', async () => {
      const places = await searchPlaces('Laugarvegur');
      expect(places[0]).toMatchObject({ name: 'Laugarvegur', locality: 'Siglufjörður' });
      expect(places.slice(1, 3)).toContainEqual(
        expect.objectContaining({ name: 'Laugavegur', locality: 'Reykjavík' }),
      );
    });

    test('Laugavegur finds both the street and the trail', async () => {
      const places = (await searchPlaces('Laugavegur')).slice(0, 2);
      expect(places.map(({ type }) => type).sort()).toEqual(['street', 'trail']);
    });
  });
}
