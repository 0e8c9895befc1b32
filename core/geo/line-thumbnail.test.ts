import { offsetOrigin } from '@/test/support/synthetic-fixes';
import { createThumbnailPath } from './line-thumbnail';

test('draws north up, centred and in true proportions', () => {
  const line = [offsetOrigin(0, 0), offsetOrigin(0, 1000), offsetOrigin(0, 2000), offsetOrigin(1000, 2000)];

  expect(createThumbnailPath([line])).toBe('M25 100L25 0L75 0');
});

test('centres a track of one point', () => {
  expect(createThumbnailPath([[offsetOrigin(0, 0)]])).toBe('M50 50');
});
