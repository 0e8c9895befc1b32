import { createPointIndex } from '@/map-builder/geometry/point-index';
import { createPointShape, toPosition } from '@/map-builder/geometry/shapes';
import { createPlaceRecord, type PlaceRecord } from './place-record';
import { createPopularityScorer } from './popularity';
import { computeProminence } from './prominence';

function createRecord(fields: Partial<PlaceRecord>): PlaceRecord {
  const shape = createPointShape({ lat: 64, lon: -19 });
  return createPlaceRecord({
    source: 'osm',
    name: 'Varða',
    category: 'place',
    role: 'feature',
    shape,
    ...fields,
  });
}

test('a village with businesses outranks one with more addresses and few businesses', () => {
  const village = createRecord({ category: 'town', role: 'town', settlementRank: 'village' });
  expect(
    computeProminence(village, { popularityPoints: 0, townAddressCount: 200, townBusinessCount: 30 }),
  ).toBeGreaterThan(
    computeProminence(village, { popularityPoints: 0, townAddressCount: 400, townBusinessCount: 3 }),
  );
});

test('a car park 1 km away counts for a wide mountain and not for a hillock', () => {
  const findAmenities = createPointIndex([toPosition({ lat: 64.009, lon: -19 })], (point) => point);
  const scorePopularity = createPopularityScorer(
    [],
    { findAmenities, findFootpathVertices: () => [] },
    { isInTown: () => false },
  );
  const mountain = createRecord({ category: 'mountain', theme: 'land' });
  expect(scorePopularity(mountain, 3000)).toBeGreaterThan(scorePopularity(mountain, 0));
});
