import type { Coordinate } from '@/core/geo/lat-lon';
import type { SegmentSpan } from '@/core/routing/route';
import {
  createRoadNotice,
  createStationForecast,
  createWarning,
  FIXTURE_TIME_MS,
} from '@/test/fakes/fake-conditions-client';
import {
  findStrongestWind,
  getUnreportedDistanceM,
  sampleRoute,
  selectRouteNotices,
  summarizeRouteStatuses,
} from './route-conditions';
import { selectWarningsAt } from './warning-areas';

function createSpan(fields: Partial<SegmentSpan>): SegmentSpan {
  return {
    segmentId: '100',
    roadNumber: '1',
    name: null,
    status: 'open',
    isMountainVehiclesOnly: false,
    startIndex: 0,
    endIndex: 1,
    distanceFromStartM: 0,
    distanceM: 10_000,
    ...fields,
  };
}

function createBox(west: number, south: number, east: number, north: number): Coordinate[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function createStation(name: string, [lon, lat]: Coordinate, windMs: number[]) {
  return { id: name, name, lat, lon, elevationM: null, forecast: createStationForecast({ windMs }) };
}

/** 95 km due east in three hours. */
const route = {
  geometry: [
    [-21, 65],
    [-19, 65],
  ] as Coordinate[],
  distanceM: 95_000,
  durationS: 3 * 3600,
  segmentSpans: [createSpan({})],
};
const samples = sampleRoute(route);

test('sums the distance of each status, leaving closures to the hazard list', () => {
  const segmentSpans = [
    createSpan({ status: 'unknown' }),
    createSpan({ status: 'difficult' }),
    createSpan({ status: 'difficult' }),
    createSpan({ status: 'difficult', isMountainVehiclesOnly: true }),
    createSpan({ status: 'closed' }),
  ];
  expect(summarizeRouteStatuses({ segmentSpans }).map(({ type, distanceM }) => [type, distanceM])).toEqual([
    ['mountainVehiclesOnly', 10_000],
    ['difficult', 20_000],
    ['unknown', 10_000],
  ]);
});

test('measures the part that has no report', () => {
  expect(getUnreportedDistanceM(route)).toBe(85_000);
});

test.each([
  ['between two distant vertices', [createBox(-20.1, 64.9, -19.9, 65.1)], 1],
  ['1 km from the route', [createBox(-20.1, 65.01, -19.9, 65.2)], 1],
  ['11 km from the route', [createBox(-20.1, 65.1, -19.9, 65.2)], 0],
  ['without an outline', [], 1],
])('a warning area %s', (_, polygons, expectedCount) => {
  expect(
    selectWarningsAt(
      samples.map(({ coordinate }) => coordinate),
      [createWarning({ polygons })],
    ),
  ).toHaveLength(expectedCount);
});

test.each([
  ['on the route', { lat: 65, lon: -20 }, 1],
  ['on an unused part of the segment', { lat: 65, lon: -18 }, 0],
  ['of a closure anywhere on the segment', { lat: 65, lon: -18, isClosure: true }, 1],
  ['on the segment without a position', { lat: null, lon: null }, 1],
  ['on the route without a segment', { lat: 65, lon: -20, segmentId: null }, 1],
  ['of a distant closure without a segment', { lat: 66, lon: -20, segmentId: null, isClosure: true }, 0],
  ['on a crossing road', { lat: 65, lon: -20, segmentId: '999' }, 0],
])('a notice %s', (_, fields, expectedCount) => {
  expect(selectRouteNotices(route, [createRoadNotice(fields)])).toHaveLength(expectedCount);
});

test('takes each wind at the time when the route passes', () => {
  const stations = [
    createStation('start', [-21, 65], [4, 4, 30, 30]),
    createStation('end', [-19, 65], [25, 10, 18, 25]),
  ];
  expect(findStrongestWind(samples, stations, FIXTURE_TIME_MS)).toMatchObject({
    windMs: 18,
    station: { name: 'end' },
  });
});

test('ignores a station far from the route', () => {
  expect(
    findStrongestWind(samples, [createStation('far', [-20, 66], [30, 30, 30, 30])], FIXTURE_TIME_MS),
  ).toBeNull();
});
