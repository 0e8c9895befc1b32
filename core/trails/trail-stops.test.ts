import { createTrail } from '@/test/support/trail-fixtures';
import type { TrailWaypoint } from './trail';
import { listTrailStops, selectMarkedWaypoints } from './trail-stops';

const HUT: TrailWaypoint = { type: 'hut', name: 'Dreki', distanceFromStartM: 20, distanceFromTrailM: 30 };
const FORD: TrailWaypoint = { type: 'ford', name: null, distanceFromStartM: 900, distanceFromTrailM: 0 };

test('a hut at the trailhead is one stop with it', () => {
  const stops = listTrailStops(createTrail('Askja', { startName: HUT.name, waypoints: [HUT, FORD] }));
  expect(stops.map(({ types }) => types)).toEqual([['trailhead', 'hut'], ['ford'], ['end']]);
});

test('unnamed fords are marked on a trail with few waypoints', () => {
  expect(selectMarkedWaypoints([HUT, FORD])).toEqual([HUT, FORD]);
});

test('unnamed fords are not marked on a trail with many waypoints', () => {
  expect(selectMarkedWaypoints([HUT, ...Array(12).fill(FORD)])).toEqual([HUT]);
});
