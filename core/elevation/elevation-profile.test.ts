import { interpolateGaps } from './elevation-profile';

test('interpolates inner gaps and levels those at the ends', () => {
  expect(interpolateGaps([null, 10, null, 30, null])).toEqual([10, 10, 20, 30, 30]);
});
