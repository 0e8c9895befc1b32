import { toCoordinate } from '@/core/geo/lat-lon';
import { parseWaypoints } from '@/test/support/synthetic-network';
import { chooseMaxZoom } from './choose-max-zoom';

test.each([
  [300, 10],
  [20, 13],
  [1, 13],
])('roads with a vertex every %d m give tiles to zoom %d', (spacingM, expected) => {
  expect(chooseMaxZoom([parseWaypoints(`0,0 ${spacingM},0`).map(toCoordinate)])).toBe(expected);
});
