import fc from 'fast-check';
import type { Fix } from '@/core/location/fix';
import { createRoadStatuses } from '@/test/support/routing-harness';
import { createFixAt, createFixes } from '@/test/support/synthetic-fixes';
import {
  createDriveFixes,
  createHazard,
  createLine,
  createManeuver,
  createTestTrip,
  type Offset,
} from '@/test/support/synthetic-route';
import {
  getFollowZoom,
  getRemainingDurationS,
  getSignalStatus,
  getUpcomingManeuver,
  getWarnedHazards,
} from './guidance';
import { reduceNavigation } from './navigation-reducer';
import type { GuidingState, NavigationState } from './navigation-state';
import { getRerouteStops } from './reroute-rules';
import type { Trip } from './trip';

function createEastOffsets(...eastingsM: number[]): Offset[] {
  return eastingsM.map((eastM) => [eastM, 0]);
}

const STRAIGHT_TRIP = createTestTrip(createEastOffsets(0, 10_000));
const VIA_TRIP = createTestTrip(createEastOffsets(0, 2000, 6000));
const OUT_AND_BACK_TRIP = createTestTrip(createEastOffsets(0, 3000, 0));

function replayFixes(trip: Trip, fixes: Fix[]): NavigationState {
  return fixes.reduce(
    (state, fix) => reduceNavigation(state, { type: 'fixReceived', fix }),
    reduceNavigation({ status: 'idle' }, { type: 'started', trip }),
  );
}

function replayGuidance(trip: Trip, fixes: Fix[]): GuidingState {
  const state = replayFixes(trip, fixes);
  if (state.status !== 'guiding') throw new Error(`Expected status guiding, got ${state.status}`);
  return state;
}

function createFixesThrough(...offsets: Offset[]): Fix[] {
  return createDriveFixes(createLine([0, 0], ...offsets));
}

function getRerouteLabels(state: GuidingState) {
  return state.pendingReroute && getRerouteStops(state).map(({ label }) => label);
}

describe('progress', () => {
  test('is on the outward pass of an out-and-back route first', () => {
    const state = replayGuidance(OUT_AND_BACK_TRIP, createFixesThrough([1000, 0]));
    expect(state.progressM).toBeCloseTo(1000, -1);
  });

  test('is on the return pass after the turning point', () => {
    const state = replayGuidance(OUT_AND_BACK_TRIP, createFixesThrough([3000, 0], [1000, 0]));
    expect(state.progressM).toBeCloseTo(5000, -1);
  });

  test('follows a walker with noise and no course out and back', () => {
    const noiseM = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 97, maxLength: 97 });
    const property = fc.property(noiseM, (errorsM) => {
      const fixes = createFixes(0, 4000, (elapsedS) => ({
        eastM: 3000 - Math.abs(3000 - elapsedS * 1.25) + errorsM[elapsedS % 97]!,
        northM: errorsM[(elapsedS * 7) % 97],
      }));
      const state = replayGuidance(OUT_AND_BACK_TRIP, fixes);
      expect(Math.abs(state.progressM - 5000)).toBeLessThan(30);
    });
    fc.assert(property, { seed: 1, numRuns: 10 });
  });

  test('starts part-way along the route', () => {
    expect(replayGuidance(STRAIGHT_TRIP, [createFixAt(0, { eastM: 7000 })]).progressM).toBeCloseTo(7000, -2);
  });

  test('ignores late and repeated fixes', () => {
    const fixes = createFixesThrough([1000, 0]);
    expect(replayFixes(STRAIGHT_TRIP, [...fixes, ...fixes])).toEqual(replayFixes(STRAIGHT_TRIP, fixes));
  });

  test('ignores a fix whose accuracy is worse than 50 m', () => {
    expect(
      replayGuidance(STRAIGHT_TRIP, [createFixAt(0), createFixAt(1, { eastM: 60, accuracyM: 51 })]).progressM,
    ).toBe(0);
  });

  test('ignores a single jump along the route', () => {
    const fixes = [createFixAt(0), createFixAt(1, { eastM: 4000 }), createFixAt(2, { eastM: 40 })];
    expect(replayGuidance(STRAIGHT_TRIP, fixes).progressM).toBeCloseTo(40, -1);
  });
});

describe('five minutes in a tunnel', () => {
  const approachFixes = createFixesThrough([1000, 0]);
  const outlier = createFixAt(350, { eastM: 4000, northM: 900 });

  test('one outlier leaves the signal lost', () => {
    expect(getSignalStatus(replayGuidance(STRAIGHT_TRIP, [...approachFixes, outlier]), outlier.timeMs)).toBe(
      'lost',
    );
  });

  test('one outlier causes no re-route and adds no distance', () => {
    const { progressM } = replayGuidance(STRAIGHT_TRIP, approachFixes);
    expect(replayFixes(STRAIGHT_TRIP, [...approachFixes, outlier])).toMatchObject({
      progressM,
      offRoute: null,
      pendingReroute: null,
    });
  });

  test('guidance continues from the exit', () => {
    const exitFixes = createDriveFixes(createLine([7000, 0], [7020, 0]), { startS: 351 });
    expect(replayGuidance(STRAIGHT_TRIP, [...approachFixes, outlier, ...exitFixes]).progressM).toBeCloseTo(
      7020,
      -2,
    );
  });
});

describe('re-routing', () => {
  test.each([
    { northM: 55, durationS: 10, expected: true },
    { northM: 55, durationS: 9, expected: false },
    { northM: 45, durationS: 60, expected: false },
  ])('$northM m off the route for $durationS s: $expected', ({ northM, durationS, expected }) => {
    const fixes = [
      createFixAt(0),
      ...createFixes(1, 1 + durationS, (elapsedS) => ({ eastM: elapsedS * 20, northM })),
    ];
    expect(replayGuidance(STRAIGHT_TRIP, fixes).pendingReroute !== null).toBe(expected);
  });

  test('omits a via point that has been passed', () => {
    const state = replayGuidance(VIA_TRIP, createFixesThrough([3000, 0], [3000, 400]));
    expect(getRerouteLabels(state)).toEqual(['C']);
  });

  test('keeps a via point that is ahead', () => {
    const state = replayGuidance(VIA_TRIP, createFixesThrough([1000, 0], [1000, 400]));
    expect(getRerouteLabels(state)).toEqual(['B', 'C']);
  });

  test('does not happen after a short way back along the route', () => {
    expect(replayGuidance(STRAIGHT_TRIP, createFixesThrough([1500, 0], [1200, 0])).pendingReroute).toBeNull();
  });

  test('keeps the turning point when the driver doubles back early', () => {
    const state = replayGuidance(OUT_AND_BACK_TRIP, createFixesThrough([1500, 0], [900, 0]));
    expect(getRerouteLabels(state)).toEqual(['B', 'C']);
  });

  test.each([
    { position: 'far before the start', eastM: -5000, expected: ['A', 'B', 'C'] },
    { position: 'near the start', eastM: -200, expected: ['B', 'C'] },
    { position: 'beside the last leg', eastM: 4000, expected: ['C'] },
  ])('from $position, before joining the route, goes through $expected', ({ eastM, expected }) => {
    const fixes = createFixes(0, 10, () => ({ eastM, northM: 200 }));
    expect(getRerouteLabels(replayGuidance(VIA_TRIP, fixes))).toEqual(expected);
  });

  test('does not happen on a ferry that sails 600 m from its mapped line', () => {
    const sections = [{ ...STRAIGHT_TRIP.route.sections[0]!, wayType: 'ferry' as const }];
    const trip = createTestTrip(createEastOffsets(0, 10_000), { sections });
    expect(replayGuidance(trip, createFixesThrough([3000, 600])).pendingReroute).toBeNull();
  });

  test('stays within the limit of via points when the start is far away', () => {
    const trip = createTestTrip(createEastOffsets(...Array.from({ length: 12 }, (_, index) => index * 1000)));
    const fixes = createFixes(0, 10, () => ({ eastM: -5000 }));
    expect(getRerouteLabels(replayGuidance(trip, fixes))).toHaveLength(11);
  });

  test('is cancelled when a late batch has rejoined the route', () => {
    expect(replayGuidance(STRAIGHT_TRIP, createFixesThrough([0, 400], [600, 0])).pendingReroute).toBeNull();
  });

  test.each([
    ['closed', 'roadStatus'],
    ['impassable', 'roadStatus'],
    ['difficult', null],
  ] as const)('a segment ahead that becomes %s gives the reason %s', (status, expected) => {
    const state = replayFixes(STRAIGHT_TRIP, [createFixAt(0)]);
    const roadStatuses = createRoadStatuses(status);
    expect(reduceNavigation(state, { type: 'roadStatusesChanged', roadStatuses })).toMatchObject({
      pendingReroute: expected,
    });
  });
});

describe('guidance', () => {
  test.each([
    { eastM: 3980, expectedCount: 0 },
    { eastM: 4020, expectedCount: 1 },
    { eastM: 5500, expectedCount: 1 },
    { eastM: 6100, expectedCount: 0 },
  ])('at $eastM m, a closure from 5 to 6 km gives $expectedCount warnings', ({ eastM, expectedCount }) => {
    const trip = createTestTrip(createEastOffsets(0, 10_000), {
      hazards: [createHazard('closed', 5000, { distanceM: 1000 })],
    });
    expect(getWarnedHazards(replayGuidance(trip, [createFixAt(0, { eastM })]))).toHaveLength(expectedCount);
  });

  test.each([
    { eastM: 0, expected: 'uTurn' },
    { eastM: 500, expected: 'roundabout' },
    { eastM: 1030, expected: 'roundabout' },
    { eastM: 1075, expected: 'roundabout' },
    { eastM: 1100, expected: 'arrive' },
  ])('at $eastM m, the instruction is $expected', ({ eastM, expected }) => {
    const maneuvers = [
      createManeuver('depart', 0),
      createManeuver('uTurn', 0),
      createManeuver('roundabout', 1000, { lengthM: 80 }),
      createManeuver('arrive', 2000),
    ];
    const state = replayGuidance(createTestTrip(createEastOffsets(0, 2000), { maneuvers }), [
      createFixAt(0, { eastM }),
    ]);
    expect(getUpcomingManeuver(state).maneuver.type).toBe(expected);
  });

  test.each([
    { northM: 0, expected: 15.5 },
    { northM: 100, expected: 14.5 },
    { northM: 5000, expected: 13.5 },
  ])('at a standstill $northM m from the route, the zoom is $expected', ({ northM, expected }) => {
    expect(getFollowZoom(replayGuidance(STRAIGHT_TRIP, [createFixAt(0, { northM, speedMs: 0 })]))).toBe(
      expected,
    );
  });

  test('the remaining time counts each section at its own speed', () => {
    const section = { ...STRAIGHT_TRIP.route.sections[0]!, distanceM: 5000 };
    const sections = [
      { ...section, durationS: 200 },
      { ...section, distanceFromStartM: 5000, durationS: 900 },
    ];
    const state = replayGuidance(createTestTrip(createEastOffsets(0, 10_000), { sections }), [
      createFixAt(0, { eastM: 2500 }),
    ]);
    expect(getRemainingDurationS(state)).toBeCloseTo(1000, 0);
  });
});

describe('arrival', () => {
  test('happens at the end of the route', () => {
    expect(replayFixes(OUT_AND_BACK_TRIP, createFixesThrough([3000, 0], [0, 0])).status).toBe('arrived');
  });

  test('does not happen at the start of a round trip', () => {
    expect(replayFixes(OUT_AND_BACK_TRIP, [createFixAt(0, { speedMs: 3, courseDeg: 270 })]).status).toBe(
      'guiding',
    );
  });

  test('happens at once on a route of no length', () => {
    expect(replayFixes(createTestTrip(createEastOffsets(0, 0)), [createFixAt(0)]).status).toBe('arrived');
  });
});
