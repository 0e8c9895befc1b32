import { getScaleBar } from './scale';

test.each([
  [4.5, 100_000, 66],
  [12, 500, 60],
  [16, 50, 96],
])('at zoom %d the bar is %d m and %d points', (zoom, distanceM, width) => {
  expect(getScaleBar({ center: { lat: 64, lon: -19 }, zoom })).toEqual({ distanceM, width });
});
