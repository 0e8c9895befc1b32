import { createHazard, createLine, createRoute, UNRESTRICTED_OPTIONS } from '@/test/support/synthetic-route';
import { getPlanChange } from './saved-plan';

const closure = createHazard('closed', 100, { segmentId: '1' });
const route = createRoute([createLine([0, 0], [5000, 0])], { hazards: [closure] });
const savedPlan = { ...UNRESTRICTED_OPTIONS, ...route, name: 'Plan', waypoints: [] };

test.each([
  { expected: 'none', changes: {} },
  { expected: 'distance', changes: { distanceM: 9000 } },
  { expected: 'newFord', changes: { hazards: [closure, createHazard('ford', 900)] } },
  { expected: 'newClosure', changes: { hazards: [{ ...closure, segmentId: '2' }] } },
])('reports the change $expected', ({ expected, changes }) => {
  expect(getPlanChange(savedPlan, { ...route, ...changes })).toBe(expected);
});
