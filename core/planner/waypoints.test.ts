import { createWaypoint } from '@/test/support/synthetic-route';
import { getDefaultPlanName, reduceWaypoints } from './waypoints';

const start = createWaypoint('Start', 0);
const via = createWaypoint('Via', 5000);
const destination = createWaypoint('Destination', 9000);

test('adds a via point to the leg where it is the smallest detour', () => {
  const waypoint = createWaypoint('New', 2000, 300);
  expect(reduceWaypoints([start, via, destination], { type: 'addVia', waypoint })).toEqual([
    start,
    waypoint,
    via,
    destination,
  ]);
});

test('refuses an eleventh via point', () => {
  const waypoints = [start, ...Array(10).fill(via), destination];
  expect(reduceWaypoints(waypoints, { type: 'insert', index: 1, waypoint: via })).toBe(waypoints);
});

test('reorders a full list', () => {
  const viaPoints = Array(10).fill(via);
  const waypoints = reduceWaypoints([start, ...viaPoints, destination], {
    type: 'move',
    fromIndex: 11,
    toIndex: 1,
  });
  expect(waypoints).toEqual([start, destination, ...viaPoints]);
});

test('makes the last via point the destination when the destination is removed', () => {
  expect(reduceWaypoints([start, via, destination], { type: 'remove', index: 2 })).toEqual([start, via]);
});

test('keeps an empty row when one of two points is removed', () => {
  expect(reduceWaypoints([start, destination], { type: 'remove', index: 0 })).toEqual([null, destination]);
});

test('reverses the waypoints', () => {
  expect(reduceWaypoints(['position', via, destination], { type: 'reverse' })).toEqual([
    destination,
    via,
    'position',
  ]);
});

test('names a plan by its start and destination', () => {
  expect(getDefaultPlanName([start, via, destination])).toBe('Start → Destination');
});

test('names a round trip by its furthest point too', () => {
  expect(getDefaultPlanName([start, via, destination, start])).toBe('Start → Destination → Start');
});
