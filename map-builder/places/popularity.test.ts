import { createPointIndex } from '@/map-builder/geometry/point-index';
import { createRecord, getFixturePoint } from '@/test/support/place-fixtures';
import type { PlaceRecord } from './place-record';
import { createPopularityScorer } from './popularity';
import type { Surroundings } from './surroundings';

const WATERFALL = createRecord(0, { name: 'Vörðufoss', category: 'waterfall' });

function indexPoints(...northKms: number[]) {
  return createPointIndex(northKms.map(getFixturePoint), (point) => point);
}

function createScorer(surroundings: Partial<Surroundings>, records: PlaceRecord[] = []) {
  const emptySurroundings = {
    findAmenities: indexPoints(),
    findTourismSites: indexPoints(),
    findFootpathVertices: indexPoints(),
    findFootpathEnds: indexPoints(),
  };
  return createPopularityScorer(
    records,
    { ...emptySurroundings, ...surroundings },
    { isInTown: () => false },
  );
}

test('a car park 1 km away counts for a wide mountain and not for a small one', () => {
  const scorePopularity = createScorer({ findAmenities: indexPoints(1) });
  const mountain = createRecord(0, { category: 'mountain', theme: 'land' });
  expect(scorePopularity(mountain, 3000)).toBeGreaterThan(scorePopularity(mountain, 0));
});

test('a footpath that ends at a place counts for more than one that passes it', () => {
  const findFootpathVertices = indexPoints(0, 2);
  const scoreAtEnd = createScorer({ findFootpathVertices, findFootpathEnds: indexPoints(0) });
  const scoreOnPath = createScorer({ findFootpathVertices, findFootpathEnds: indexPoints(2) });
  expect(scoreAtEnd(WATERFALL, 0)).toBeGreaterThan(scoreOnPath(WATERFALL, 0));
});

test('a car park counts for less when another sight shares it', () => {
  const surroundings = { findAmenities: indexPoints(0.2) };
  const cave = createRecord(0.4, { name: 'Vörðuhellir', category: 'cave' });
  const scoreShared = createScorer(surroundings, [WATERFALL, cave]);
  const scoreAlone = createScorer(surroundings, [WATERFALL]);
  expect(scoreShared(WATERFALL, 0)).toBeLessThan(scoreAlone(WATERFALL, 0));
});

test('tourism in the region counts for a place', () => {
  expect(createScorer({ findTourismSites: indexPoints(6, 8) })(WATERFALL, 0)).toBeGreaterThan(0);
});
