import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Geometry, Polygon } from 'geojson';
import { toCoordinate } from '@/core/geo/lat-lon';
import { writeGeoJsonSource } from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import type { PlaceRecord } from './place-record';
import { readPlaceNames } from './read-place-names';

const POINT: Geometry = { type: 'Point', coordinates: [-19, 64] };

function readFeatures(propertySets: object[], geometry: Geometry = POINT): Promise<PlaceRecord[]> {
  const sourcesDirectory = createTemporaryDirectory();
  const features = propertySets.map((properties) => ({ type: 'Feature', properties, geometry }));
  writeGeoJsonSource(sourcesDirectory, 'placeNames', { type: 'FeatureCollection', features });
  return readPlaceNames(sourcesDirectory);
}

test.each([
  ['Vörðufoss', 'Vatnaörnefni Lítið', 'waterfall'],
  ['Foss', 'Landörnefni Lítið', 'place'],
  ['Selfoss', 'Þéttbýli', 'place'],
  ['Vörðuhellir', 'Landörnefni Lítið', 'cave'],
  ['Vörðuhver', 'Vatnaörnefni Lítið', 'hotSpring'],
  ['Illviti', 'Landörnefni Lítið', 'place'],
  ['Vörðuá í Dal', 'Vatnaörnefni Mið', 'river'],
  ['Vörðujökull', 'Jökla- og snævarörnefni Stórt', 'glacier'],
])('%s of the class %s is a %s', async (ornefni, ornefnaflokkur, category) => {
  expect(await readFeatures([{ ornefni, ornefnaflokkur }])).toMatchObject([{ category }]);
});

test('the kind of feature decides when the source gives it', async () => {
  const records = await readFeatures([
    { ornefni: 'Rjúkandi', ornefnaflokkur: 'Vatnaörnefni Lítið', nafnberi: 'foss' },
  ]);
  expect(records).toMatchObject([{ category: 'waterfall' }]);
});

test('a second name is kept', async () => {
  expect(await readFeatures([{ ornefni: 'Vörðufell', tvinefni: ' Vörðufjall ' }])).toMatchObject([
    { otherNames: ['Vörðufjall'] },
  ]);
});

test('a feature that no longer exists is left out', async () => {
  const records = await readFeatures([
    { ornefni: 'Vörðufell' },
    { ornefni: 'Horfin', tilvist: 'Er ekki til' },
  ]);
  expect(records.map(({ name }) => name)).toEqual(['Vörðufell']);
});

test('a line is positioned halfway along it', async () => {
  const [record] = await readFeatures([{ ornefni: 'Vörðuá' }], {
    type: 'LineString',
    coordinates: [
      [-19, 64],
      [-19, 64.01],
      [-19, 64.2],
    ],
  });
  expect(record?.shape.position.lat).toBeCloseTo(64.1, 4);
});

test('a concave area is positioned inside it', async () => {
  const polygon: Polygon = {
    type: 'Polygon',
    coordinates: [
      [
        [-19, 64],
        [-18, 64],
        [-18, 64.1],
        [-18.8, 64.1],
        [-18.8, 65],
        [-19, 65],
        [-19, 64],
      ],
    ],
  };
  const [record] = await readFeatures([{ ornefni: 'Vörðuhraun' }], polygon);
  expect(booleanPointInPolygon(toCoordinate(record!.shape.position), polygon)).toBe(true);
});

test('a file without names is rejected with the expected property', async () => {
  await expect(readFeatures([{ name: 'Vörðufell' }])).rejects.toThrow(
    /ornefni\.geojson\.gz: no feature has a name in the property "ornefni"/,
  );
});
