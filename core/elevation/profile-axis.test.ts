import { getElevationTicksM } from './profile-axis';

test.each([
  [
    [590, 1060],
    [400, 600, 800, 1000, 1200],
  ],
  [
    [100, 100],
    [100, 120, 140, 160],
  ],
])('encloses %j in the ticks %j', (elevationsM, expected) => {
  expect(getElevationTicksM(elevationsM)).toEqual(expected);
});
