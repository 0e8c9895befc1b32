import { computeClimb } from './climb';

test('counts each climb and descent in full', () => {
  expect(computeClimb([100, 102, 104, 150, 148, 200, 120, 130])).toEqual({ ascentM: 110, descentM: 80 });
});

test('ignores undulations below the threshold', () => {
  expect(computeClimb([100, 103, 99, 102, 100, 103])).toEqual({ ascentM: 0, descentM: 0 });
});
