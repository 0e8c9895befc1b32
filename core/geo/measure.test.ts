import { getBearingDeltaDeg, getCompassPoint, getDistanceM } from './measure';

test('measures a minute of latitude as a nautical mile', () => {
  expect(getDistanceM({ lat: 64, lon: -19 }, { lat: 64 + 1 / 60, lon: -19 })).toBeCloseTo(1853, 0);
});

test('takes the shorter rotation across north', () => {
  expect([getBearingDeltaDeg(350, 10), getBearingDeltaDeg(10, 350)]).toEqual([20, -20]);
});

test.each([
  [350, 'N'],
  [50, 'NE'],
  [-90, 'W'],
])('maps bearing %d to %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
