import { createPointIndex } from '@/map-builder/geometry/point-index';
import { createPointShape } from '@/map-builder/geometry/shapes';
import { inferWaterfalls } from './infer-waterfalls';
import { createPlaceRecord, type PlaceRecord } from './place-record';

const ON_RIVER = createPointShape({ lat: 64, lon: -19 });
const OFF_RIVER = createPointShape({ lat: 64.01, lon: -19 });
const findRiverVertices = createPointIndex([ON_RIVER.position], (point) => point);

test.each<[string, Partial<PlaceRecord>, string]>([
  ['a water name with a viewpoint', { signals: ['viewpoint'] }, 'waterfall'],
  ['a water name that nobody visits', {}, 'place'],
  ['a sight away from rivers', { signals: ['viewpoint'], shape: OFF_RIVER }, 'place'],
  ['a sight that is named as a pool', { name: 'Berghylur', signals: ['viewpoint'] }, 'place'],
  ['a land name in -foss', { name: 'Vörðufoss', theme: 'land' }, 'waterfall'],
  ['a name in -foss with an address', { name: 'Vörðufoss', theme: 'land', signals: ['address'] }, 'place'],
])('classifies %s', (_description, fields, expected) => {
  const record = createPlaceRecord({
    source: 'placeNames',
    name: 'Drynjandi',
    category: 'place',
    role: 'feature',
    theme: 'water',
    shape: ON_RIVER,
    ...fields,
  });
  expect(inferWaterfalls([record], { findRiverVertices })[0]?.category).toBe(expected);
});
